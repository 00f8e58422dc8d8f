import type { bin as english } from '../en/bin';

export const bin: typeof english = {
  moved: 'रद्दी में डाला',
  restored: 'वापस आ गया',
  restore: '{{name}} वापस लाएँ',
  help: 'हटाई हुई चीज़ें यहाँ {{days}} दिन रहती हैं। वापस लाने के लिए तीर दबाएँ।',
  empty: 'रद्दी खाली है',
  emptyHelp: 'आप जो भी हटाते हैं वह {{days}} दिन यहाँ रहता है।',
  daysLeft_one: '{{count}} दिन बाकी',
  daysLeft_other: '{{count}} दिन बाकी',
  accounts: 'खाता',
  categories: 'श्रेणी',
};
