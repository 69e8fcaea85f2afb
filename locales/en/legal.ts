export const legal = {
  contact: {
    title: 'Contact',
    message: 'Questions, appeals and requests about your data',
    memberId: 'Your member ID, to include when you write',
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
        items: [
          'Status reports, messages, comments and photos are public, with their time, and stay until you or an administrator delete them. Status reports also feed the forecast. Location and other metadata are removed from photos.',
          'Deleting erases the text at once, except a copy kept in a report. A record of who posted, where, when and which status stays, but isn’t used. The photo is erased within 25 hours, or once its reports are closed. So is a replaced profile photo, or an upload you never posted.',
          'Your likes, hidden posts and blocked members are kept until you undo them. Others see only the number of likes.',
        ],
      },
      moderation: {
        title: 'Reports and restrictions',
        items: [
          'A report stores who sent it, when, the reason, the note and the text as it was. Only administrators see it. It is kept after it is closed.',
          'We store any restriction on your account, and keep a permanent log of what administrators did, when, and to which post or member ID.',
        ],
      },
      features: {
        title: 'Alerts and Premium',
        items: [
          'Until you delete your account we keep the rest areas you follow, your alert settings and quiet hours, and the last alert sent for each rest area. Your phone’s push token is kept until you sign out.',
          'For as long, we keep each subscription’s store receipt and each pass’s ad reference, with their dates. We never see your payment details.',
        ],
      },
      technical: {
        title: 'Technical records',
        items: [
          'A sign-in is stored as a hash until you sign out, or for 90 days after its last use. The times of your recent actions are kept for up to 2 hours to enforce the posting limits.',
          'Your IP address is held in memory for a minute to limit floods of requests, and isn’t stored. The server’s log has each request’s time, path and result, but not who sent it or what it said.',
          'If the app crashes, the error, its time, the app version and your member ID go to Sentry, which keeps them for up to 90 days.',
        ],
      },
      device: {
        title: 'On your phone',
        items: [
          'Your location is used only to sort by distance, and never leaves your phone.',
          'The app keeps your sign-in, settings, drafts, hidden and blocked lists, the rest area list, the latest 50 messages of each chat and photos you viewed, and a purchase until it is confirmed. Signing out removes your sign-in, drafts and lists.',
        ],
      },
      deletion: {
        title: 'Deleting your account',
        items: [
          'Choose Delete account in Profile. At once you are signed out everywhere, your photos stop being shown, and your posts and comments show “Deleted user”. You can choose to delete them too.',
          'Normally within minutes, and always within 30 days, we erase your profile, photos, likes, lists, alert settings, purchase records, your report notes and the copies of your text in reports.',
          'We keep a SHA-256 hash of your Google identifier, with any restriction and the time of your next free pass, for 30 days or until the restriction ends, so that signing up again resets neither. After a permanent restriction it is kept permanently. For up to 2 hours the times of your recent actions stay with it, for the posting limits.',
        ],
      },
    },
  },
};
