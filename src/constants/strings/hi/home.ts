import type { home as english } from '../en/home';

export const home: typeof english = {
  customer: {
    first: 'अपना पहला ग्राहक जोड़ें',
    firstHelp: 'अपनी कागज़ की बही से नाम उतारें, हर नाम के साथ आज की बाकी।',
    advances: 'जमा एडवांस',
    count_one: '{{count}} ग्राहक',
    count_other: '{{count}} ग्राहक',
  },
  supplier: {
    first: 'अपना पहला सप्लायर जोड़ें',
    firstHelp: 'उधार खरीदे माल और चुकाई रकम का हिसाब रखें।',
    advances: 'दिया हुआ एडवांस',
    count_one: '{{count}} सप्लायर',
    count_other: '{{count}} सप्लायर',
  },
  advances: 'एडवांस {{amount}}',
  net: 'एडवांस घटाकर',
  dueTomorrow: 'भुगतान कल तक',
  dueInDays: 'भुगतान {{days}} दिन में',
  noSuchName: 'यह नाम या फ़ोन किसी का नहीं है',
  similarNames: 'यह नाम नहीं मिला। मिलते-जुलते नाम:',
  lastEntry: 'आख़िरी एंट्री {{day}}',
  newEntry: '{{name}} की नई एंट्री',
  overdue: '{{parties}} लेट · {{amount}}',
  toFollowUp: '{{parties}} पर ध्यान दें',
  sortAndFilter: 'क्रम और फ़िल्टर',
  sortBy: 'क्रम',
  show: 'दिखाएँ',
  sorts: {
    recent: 'हाल के',
    amount: 'रकम',
    name: 'नाम',
    due: 'भुगतान की तारीख',
  },
  filters: {
    all: 'सभी',
    overdue: 'लेट',
    settled: 'हिसाब बराबर',
    archived: 'आर्काइव में',
  },
  addNamed: '“{{name}}” जोड़ें',
  nobody: 'यहाँ कोई नहीं',
  showInstead: {
    all: 'सभी दिखाएँ',
    archived: 'आर्काइव दिखाएँ',
  },
};
