export const cloud = {
  title: 'Cloud account',
  notSignedIn: 'Not signed in',
  notInBuild: 'Not available in this version',
  localOnly: 'Your book stays on this phone',
  localOnlyHint:
    'This version of Gallabahi has no cloud. Everything else works as usual.',
  email: 'E-mail',
  password: 'Password',
  newPasswordHint: 'At least {{count}} characters',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  forgot: 'Forgot password?',
  backToSignIn: 'Back to sign in',
  resetSent:
    'If {{email}} has an account, a link to set a new password is on its way. Look in the spam folder too.',
  signIn: {
    title: 'Sign in',
    headline: 'Keep your book safe if this phone is lost',
    hint: 'An account is free, and the app still works without internet.',
    submit: 'Sign in',
    waiting: 'Signing in…',
  },
  create: {
    title: 'New account',
    headline: 'One account for all your phones',
    hint: 'Use an e-mail that you can open, in case you forget the password.',
    submit: 'Create account',
    waiting: 'Creating your account…',
  },
  reset: {
    title: 'Reset password',
    headline: 'We will e-mail you a link',
    hint: 'Open it to set a new password, then sign in here.',
    submit: 'Send link',
    waiting: 'Sending the link…',
  },
  forBook: {
    headline: 'Get your book on this phone',
    hint: 'Use the e-mail that you signed in with before.',
  },
  toCreate: 'New here? Make an account',
  toSignIn: 'I already have an account',
  useOnAnotherPhone:
    'Sign in with this e-mail on another phone to open your book there.',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
  signOutKeepsBook: 'Your book stays on this phone, and stops syncing.',
  signOutDropsPremium:
    'Premium stops on this phone until you sign in again. Your subscription is not cancelled.',
  unsent_one:
    '{{count}} change has not reached the cloud yet. It is only on this phone until you sign in again.',
  unsent_other:
    '{{count}} changes have not reached the cloud yet. They are only on this phone until you sign in again.',
  unsentPhotos_one:
    '{{count}} photo has not reached the cloud yet. It is only on this phone until you sign in again.',
  unsentPhotos_other:
    '{{count}} photos have not reached the cloud yet. They are only on this phone until you sign in again.',
  accountDeleted:
    'The cloud account {{email}} was deleted. Your book is still on this phone.',
  offer: 'Keep a free copy in the cloud',
  sessionLost:
    'You were signed out of {{email}}. Sign in again to keep your book in the cloud.',
  bookStillWorks: 'Your book still works on this phone.',
  problems: {
    emailEmpty: 'Type your e-mail.',
    emailInvalid: 'Type a full e-mail, like name@example.com.',
    passwordEmpty: 'Type your password.',
    passwordShort: 'Use at least {{count}} characters.',
    passwordWeak:
      'This password is too easy to guess. Choose a longer one, with letters and numbers.',
    wrongCredentials:
      'The e-mail or password is wrong. Check them and try again.',
    wrongAccount: 'This is not the account that this book belongs to.',
    emailTaken: 'This e-mail already has an account. Sign in instead.',
    tooManyTries: 'Too many tries. Wait a few minutes and try again.',
    disabled:
      'This account has been switched off. Your book is still on this phone.',
    unreachable:
      'Could not reach the cloud. Check your internet and try again.',
    failed: 'That did not work. Try again in a while.',
  },
};
