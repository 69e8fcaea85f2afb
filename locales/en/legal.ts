export const legal = {
  contact: {
    title: 'Contact',
    message: 'Questions, appeals and requests about your data',
    memberId: 'Your member ID. Include it so we can find your account.',
    write: 'Write an email',
    noMailApp: 'No mail app is set up. Press and hold the address to copy it.',
  },
  about: {
    title: 'About and contact',
    version: 'Version {{version}}',
    disclaimerTitle: 'Before you drive',
    independence: 'Aiteru isn’t run by an expressway operator, and its forecasts are estimates from past reports.',
    credits: {
      title: 'Data credits',
      coordinates: {
        label: 'Rest area coordinates',
        source: '© OpenStreetMap contributors, ODbL 1.0, through Awakehsh/kaido-routes',
      },
      umihotaru: { label: 'Umihotaru’s coordinates', source: 'Japanese Wikipedia' },
      holidays: { label: 'National holidays', source: 'holiday_jp, MIT licence' },
    },
  },
  rules: {
    title: 'Community rules',
    introduction: 'Drivers decide where to stop from what you post. These rules keep it worth trusting.',
    sections: {
      safety: {
        title: 'Park first',
        items: [
          'Never use Aiteru while driving. Post once you’ve parked, or ask a passenger.',
          'Don’t organise or encourage racing, dangerous driving or gatherings that block a rest area.',
        ],
      },
      honesty: {
        title: 'Report what you see',
        items: [
          'Post a status only for a rest area you’re at or have just passed, and use photos you took there.',
          'No made-up closures, rumours, ads or repeated posts.',
        ],
      },
      privacy: {
        title: 'Leave others out of it',
        items: [
          'Keep faces and number plates out of photos. Don’t post anyone’s name, contact details or whereabouts.',
        ],
      },
      respect: {
        title: 'Be decent',
        items: [
          'No abuse, threats, discrimination, or sexual or illegal content. That goes for nicknames and profile photos too.',
        ],
      },
      enforcement: {
        title: 'When a rule is broken',
        items: [
          'Press and hold a post or comment to report it or block its author. A post that three members report is hidden until an administrator has looked at it.',
          'Administrators can delete content and restrict an account for 1, 7 or 30 days or permanently, also for false reports. A restricted member can still read. If you think we got it wrong, write to us.',
        ],
      },
    },
  },
  privacy: {
    title: 'Privacy notice',
    introduction: 'What Aiteru stores, who can see it and how long it stays. You can browse without an account.',
    sections: {
      account: {
        title: 'Your account',
        items: [
          'We store the identifier Google gives us for you, but not your name, email address or Google photo.',
          'With it we keep your nickname, profile photo, language, role and the date you joined, until you delete your account. Everyone can see your nickname and profile photo.',
        ],
      },
      content: {
        title: 'What you post',
        items: ['Status reports, messages, comments and photos are public, with their time.'],
      },
      moderation: {
        title: 'Reports and restrictions',
        items: ['A report stores its reason, your note and the reported text.'],
      },
      features: { title: 'Alerts and Premium', items: ['We store the rest areas you follow and your purchases.'] },
      technical: {
        title: 'Technical records',
        items: ['Crash reports go to Sentry with the app version and your member ID.'],
      },
      device: { title: 'On your phone', items: ['Your location never leaves your phone.'] },
      deletion: { title: 'Deleting your account', items: ['Choose Delete account in Profile.'] },
    },
  },
};
