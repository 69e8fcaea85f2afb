export const premium = {
  backToCalendar: 'カレンダーに戻る',
  continue: '続ける',
  plans: {
    free: {
      label: 'Aiteru プレミアム',
      title: '空いている日をねらおう',
      description: '状況・チャット・今日の予測はずっと無料',
    },
    pass: { label: '24時間パス利用中', title: '残り{{duration}}', progress: 'パスの残り時間' },
    subscription: {
      label: '定期購入中',
      title: '応援ありがとうございます',
      description: '毎月自動更新されます。確認や解約はストアのアカウントから行えます。',
    },
  },
  benefits: {
    calendar: { title: '30日分の混雑予測', description: 'すべてのPAのカレンダーが見放題' },
    alerts: { title: '何か所でも通知', description: '無料会員は2か所まで' },
    noAds: { title: 'バナー広告なし', description: '一覧がすっきり見やすく' },
  },
  purchase: {
    action: '月額{{price}}で登録',
    terms: '毎月自動更新。ストアでいつでも解約できます。',
    cancelled: '購入をキャンセルしました。料金は発生していません。',
    failed: 'ストアで購入を完了できませんでした。もう一度お試しください。',
    unavailable: '現在、定期購入はご利用いただけません。',
    offerFailed: 'ストアから価格を取得できませんでした。',
  },
  restore: {
    action: '購入を復元',
    restored: '定期購入を復元しました。',
    notFound: 'このストアアカウントに復元できる定期購入はありません。',
    failed: '購入を復元できませんでした。もう一度お試しください。',
    unavailable: '現在、購入の復元はご利用いただけません。',
  },
  ad: {
    action: '広告を見て24時間無料',
    terms: '24時間に1回、すべての特典を無料で使えます。',
    nextToday: '次のパスは今日の{{time}}から受け取れます',
    nextTomorrow: '次のパスは明日の{{time}}から受け取れます',
    noAd: '表示できる広告がありません。時間をおいてお試しください',
    cancelled: 'パスを受け取るには、広告を最後までご覧ください。',
    failed: '広告を再生できませんでした。もう一度お試しください。',
    unavailable: '現在、広告による24時間パスはご利用いただけません。',
  },
  outcomes: {
    activated: 'プレミアムが有効になりました。',
    alreadySubscribed: 'すでに定期購入中です。',
    pending: 'お手続きは完了しています。確認が取れ次第、プレミアムが始まります。',
  },
};
