export const premium = {
  backToCalendar: 'Back to the calendar',
  continue: 'Continue',
  plans: {
    free: {
      label: 'Aiteru Premium',
      title: 'Pick the right night to drive',
      description: 'Live status, chat and today’s estimate are always free.',
    },
    pass: { label: '24-hour pass active', title: '{{duration}} left', progress: 'Time left on your pass' },
    subscription: {
      label: 'Subscription active',
      title: 'Thanks for supporting Aiteru',
      description: 'Renews monthly. Manage or cancel it in your store account.',
    },
  },
  benefits: {
    calendar: { title: 'Plan 30 days ahead', description: 'The full calendar for every rest area' },
    alerts: { title: 'Alerts for every rest area', description: 'Free members get alerts for 2' },
    noAds: { title: 'No banner ads', description: 'More room for the list' },
  },
  purchase: {
    action: 'Subscribe · {{price}} / month',
    terms: 'Renews monthly. Cancel any time in your store account.',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    failed: 'The store couldn’t complete the purchase. Please try again.',
    unavailable: 'Subscriptions are unavailable right now.',
    offerFailed: 'Couldn’t get the price from the store.',
  },
  restore: {
    action: 'Restore purchase',
    restored: 'Your subscription is restored.',
    notFound: 'This store account has no subscription to restore.',
    failed: 'The store couldn’t restore your purchase. Please try again.',
    unavailable: 'Restoring purchases is unavailable right now.',
  },
  ad: {
    action: 'Watch ad for 24 h',
    terms: 'Everything in Premium for free, once every 24 hours.',
    nextToday: 'Next pass available today at {{time}}',
    nextTomorrow: 'Next pass available tomorrow at {{time}}',
    noAd: 'No ad available, try later',
    cancelled: 'Watch the ad to the end to get the pass.',
    failed: 'The ad couldn’t be played. Please try again.',
    unavailable: 'The 24-hour ad pass is unavailable right now.',
  },
  outcomes: {
    activated: 'Premium is active.',
    alreadySubscribed: 'You already have a subscription.',
    pending: 'Saved on this phone. Premium starts as soon as Aiteru can confirm it.',
  },
};
