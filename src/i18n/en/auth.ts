export const auth = {
  account: 'Account',
  tagline: 'Your doors and lights, in one place.',
  email: {
    label: 'E-mail',
    placeholder: 'name@example.com',
    required: 'Enter your e-mail address',
    submit: 'Send me a code',
    hint: 'No password needed.\nNew here? The same code creates your account.',
  },
  code: {
    title: 'Check your e-mail',
    message: 'We sent a 6-digit code to {{email}}',
    label: 'Code',
    incomplete: 'Enter the 6 digits from the e-mail',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendCountdown: 'You can ask for a new code in {{seconds}} s',
    resent: 'We sent a new code',
  },
  name: {
    title: 'What’s your name?',
    message: 'The people you share a home with see it in the unlock log.',
    label: 'Your name',
    submit: 'Continue',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your locks, lights and timers keep working. You can sign in again with an e-mailed code.',
  },
};
