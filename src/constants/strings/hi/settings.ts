import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  groups: {
    book: 'बही',
    cloud: 'क्लाउड और प्लान',
    privacy: 'गोपनीयता',
    app: 'ऐप',
  },
  profile: 'कारोबार की जानकारी',
  businessName: 'कारोबार का नाम',
  ownerName: 'आपका नाम',
  phone: 'फ़ोन (वैकल्पिक)',
  address: 'पता (वैकल्पिक)',
  upiId: 'UPI आईडी (वैकल्पिक)',
  upiHint: 'यह तकाज़े के संदेश में जाती है और हर खाते में भुगतान का QR बनाती है।',
  currency: 'मुद्रा',
  language: 'भाषा',
  accounts: 'भुगतान खाते',
  accountsDetail: 'नकद, बैंक और UPI, शुरुआती बाकी के साथ',
  categories: 'खर्च की श्रेणियाँ',
  bin: 'रद्दी',
  binDetail: 'पिछले {{days}} दिन में हटाई चीज़ें वापस लाएँ',
};
