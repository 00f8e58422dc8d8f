import type { daybook as english } from '../en/daybook';

export const daybook: typeof english = {
  title: 'सभी एंट्री',
  share: 'फ़ाइल बनाकर भेजें',
  search: 'नोट, बिल नंबर या रकम',
  searchLedger: 'इस खाते में खोजें',
  start: 'कोई एंट्री खोजें',
  startHelp: 'रकम, बिल नंबर या एंट्री का कोई भी शब्द लिखें।',
  noMatchHelp: 'लिखा हुआ जाँच लें, या कम शब्द लिखें।',
  empty: 'यहाँ कोई एंट्री नहीं',
  emptyHelp: 'आपकी हर बिक्री, भुगतान और खर्च यहाँ तारीख के हिसाब से दिखेगा।',
  showEverything: 'पूरी बही में देखें',
  entryCount_one: '{{count}} एंट्री',
  entryCount_other: '{{count}} एंट्री',
  filters: {
    all: 'सब कुछ',
    creditSales: 'उधार बिक्री',
    collected: 'ग्राहकों से मिले',
    supplierBills: 'सप्लायर के बिल',
    moneyIn: 'पैसा आया',
    moneyOut: 'पैसा गया',
    reductions: 'वापसी और छूट',
    transfers: 'ट्रांसफ़र',
  },
  dayTotals: {
    creditSales: 'उधार\u00a0{{amount}}',
    supplierBills: 'खरीद\u00a0{{amount}}',
    moneyIn: 'आया\u00a0{{amount}}',
    moneyOut: 'गया\u00a0{{amount}}',
  },
};
