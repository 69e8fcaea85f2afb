export const auth = {
  tagline: 'Tell the next driver what the rest area looks like right now.',
  google: 'Sign in with Google',
  guest: 'Keep browsing as a guest',
  consent: 'By signing in you accept:',
  rules: 'Community rules',
  privacy: 'Privacy notice',
  cancelled: 'Sign-in was cancelled.',
  refused: 'Google didn’t allow the sign-in. Please try again.',
  setup: {
    title: 'Set up your profile',
    subtitle: 'This is how other drivers see you',
    submit: 'Continue',
    skip: 'Skip',
  },
  welcome: {
    tagline: 'Is it open? Is there space?\nAsk the drivers who are there.',
    live: { title: 'Live from the car park', message: 'Status, photos and chat for Tokyo’s expressway rest areas.' },
    disclaimerTitle: 'Always double-check',
    safety: { title: 'Don’t use this while driving', message: 'Park first, or hand the phone to a passenger.' },
    accept: 'I understand',
  },
};
