export const en = {
  welcome: {
    explore: {
      title: 'Find your mountain',
      message: 'Compare trails by distance, time and climb, and check the weather before you go.',
    },
    record: {
      title: 'Keep every step',
      message: 'Your route is recorded with the screen off, even where there’s no signal.',
    },
    summit: {
      title: 'Just reach the top',
      message: 'Summits are added to your hike as you arrive. Your phone can stay in your pocket.',
    },
    continueWithEmail: 'Continue with e-mail',
    freeFeatures: 'Recording and map search are always free.',
  },
  email: {
    title: 'What’s your e-mail?',
    message: 'We’ll send you a code to sign in or create your account. No password needed.',
    label: 'E-mail address',
    invalid: 'Enter an address like name@example.com.',
    submit: 'Send code',
    consent: 'By continuing, you agree to the terms of use.',
  },
  code: {
    title: 'Check your inbox',
    message: 'Enter the code we sent to {{email}}. It works for {{minutes}} minutes.',
    label: 'Sign-in code',
    submit: 'Sign in',
    invalid: 'That code isn’t right. Check the latest e-mail.',
    expired: 'That code no longer works. Send a new one.',
    spamHint: 'Can’t find it? Look in your spam folder.',
    resend: 'Send a new code',
    resendCountdown: 'You can ask for a new code in {{seconds}} s.',
    resent: 'We sent you a new code.',
  },
  limited: {
    title: 'Too many tries',
    message: 'Please try again in {{duration}}.',
    enterCode: 'I have a code',
  },
  displayName: {
    title: 'What’s your name?',
    message: 'This is how other hikers will see you. You can change it in Settings.',
    label: 'Display name',
    invalid: 'Enter a name of 1 to {{maxLength}} characters, without offensive words.',
  },
  skipLocation: 'Browse without location',
  expired: {
    title: 'Backup is paused',
    message:
      'Your sign-in has expired. Your hikes are safe on this phone and will be backed up once you sign in.',
    action: 'Sign in again',
  },
} as const;
