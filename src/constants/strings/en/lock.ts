export const lock = {
  title: 'PIN lock',
  about: 'Ask for a 4-digit PIN when the app opens',
  lockNow: 'Lock now',
  change: 'Change PIN',
  changeDetail: 'Also gives a new recovery code',
  biometric: 'Unlock with fingerprint or face',
  biometricPrompt: 'Unlock Gallabahi',
  biometricFailed:
    'Your fingerprint or face was not confirmed, so this stays off.',

  pin: 'PIN',
  erase: 'Erase a digit',
  enter: 'Enter your PIN',
  confirm: 'Enter your PIN to go on',
  wrongPin: 'Wrong PIN.',
  wrongCode: 'That is not the recovery code.',
  triesLeft_one: '{{count}} try left before a wait.',
  triesLeft_other: '{{count}} tries left before a wait.',
  wait_one: 'Too many wrong tries. Try again in {{count}} second.',
  wait_other: 'Too many wrong tries. Try again in {{count}} seconds.',
  clockBehind:
    'This phone’s date has gone back. Correct it, or ask the owner to unlock.',
  unreadable:
    'The phone could not check that. Try again, restart the phone, or use Forgot PIN when the app opens.',

  choose: 'Choose a 4-digit PIN',
  repeat: 'Enter the same PIN again',
  mismatch: 'The two PINs were different. Start again.',
  notSet:
    'The phone could not store this PIN, so nothing has changed. Try again.',
  goWithout: 'Go on without a PIN',
  isSet: 'Your PIN is set',
  recoveryCode: 'Recovery code',
  writeDown:
    'Write this code on paper and keep it away from the phone. It opens your book if you forget the PIN, and it will not be shown again.',
  written: 'I have written it down',

  forgot: 'Forgot PIN',
  codeHint: 'The 12 digits you wrote down when you set the PIN.',
  codeLength: 'A recovery code has 12 digits.',
  useCode: 'Use recovery code',
  orSignIn: 'Or sign in to this book’s cloud account',
  passwordForgotten:
    'Forgot the password too? Reset it from another device: open Gallabahi there, go to Sign in and tap “Forgot password?”. Then use the new password here.',
  bookNotOpen:
    'Your book is not open yet. If it has a cloud account, you can sign in here once it opens.',
  damaged:
    'The PIN lock saved on this phone is damaged, so your PIN and recovery code cannot be checked. Your book stays locked.',
  signInToReset: 'Sign in to this book’s cloud account to set a new PIN',
  damagedNoAccount:
    'This book is not linked to a cloud account, so the lock cannot be reset here. Do not uninstall the app: that would delete the book.',
  noAccount:
    'This book is not linked to a cloud account, so only the recovery code can open it. Do not uninstall the app: that would delete the book.',
};
