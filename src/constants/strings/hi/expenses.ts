import type { expenses as english } from '../en/expenses';

export const expenses: typeof english = {
  add: 'खर्च जोड़ें',
  spent: 'कुल खर्च',
  spentOn: 'खर्च: {{category}}',
  shareOf: '{{total}} का {{percent}}',
  total: 'कुल',
  category: 'श्रेणी',
  allCategories: 'सभी श्रेणियाँ',
  showAll: 'सब दिखाएँ',
  categories: 'श्रेणियाँ',
  accounts: 'खाते',
  picture: 'श्रेणी के हिसाब से खर्च',
  tail: '{{more}} और',
  empty: 'यहाँ कोई खर्च नहीं',
  emptyHelp:
    'किराया, तनख़्वाह, बिल वगैरह के लिए “खर्च जोड़ें” दबाएँ, या ऊपर के फ़िल्टर बदलें। “पैसा गया” की एंट्री श्रेणी चुनने पर ही यहाँ दिखती है।',
};
