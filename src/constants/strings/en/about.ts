export const about = {
  title: 'About Gallabahi',
  tagline: 'Your credit book and cashbook, with or without a signal.',
  version: 'Version {{version}}',
  links: {
    support: 'Help and support',
    privacyPolicy: 'Privacy policy',
    terms: 'Terms of use',
    accountDeletion: 'Ask to delete a cloud account',
  },
  cannotOpen: 'No app on this phone can open {{address}}',
  data: 'Where your book is kept',
  dataWithCloud:
    'Your book is kept on this phone. If you sign in, a copy is also kept in your cloud account. It is not part of the phone’s own Google or iCloud backup.',
  dataWithoutCloud:
    'Your book is kept only on this phone. It is not part of the phone’s own Google or iCloud backup.',
};
