import { findNamesakeIds } from '../../../src/domain/ledger/partyList';
import {
  DEFAULT_LIST_CHOICE,
  selectParties,
} from '../../../src/domain/search/partySearch';
import { loadPhoneticEncoder } from '../../../src/domain/search/phonetics';
import { getInitials } from '../../../src/utils/initials';

const TODAY = '2027-01-07';

let encode;
beforeAll(async () => {
  encode = await loadPhoneticEncoder();
});

/** Each of `parties` is a name or a partial party. A later one is more recent. */
const createParties = parties =>
  parties.map((party, index) => ({
    id: String(index),
    type: 'customer',
    activeAt: index,
    balanceMinor: 0,
    dues: { days: [], amountsMinor: [] },
    ...(typeof party === 'string' ? { name: party } : party),
  }));

const select = (parties, choice) =>
  selectParties(
    createParties(parties),
    { ...DEFAULT_LIST_CHOICE, ...choice },
    TODAY,
    encode,
  );

const listNames = (parties, choice) =>
  select(parties, choice).ofType.map(party => party.name);

const SAME_NAMES = [
  ['Ramesh', 'रमेश'],
  ['Mahesh', 'महेश'],
  ['Laxmi', 'Lakshmi'],
  ['Laxmi', 'लक्ष्मी'],
  ['Puja', 'Pooja'],
  ['Dipak', 'Deepak'],
  ['Chaudhary', 'चौधरी'],
  ['Singh', 'सिंह'],
  ['Krishna', 'कृष्णा'],
  ['Gyan', 'ज्ञान'],
  ['Chopra', 'चोपड़ा'],
  ['Sampat', 'संपत'],
  ['Faiz', 'फ़ैज़'],
  ['Doctor', 'डॉक्टर'],
  ['Tailors', 'टेलर्स'],
  ['Gurpreet', 'ਗੁਰਪ੍ਰੀਤ'],
  ['Venkatesh', 'వెంకటేష్'],
  ['Selvam', 'செல்வம்'],
  ['Murugan', 'முருகன்'],
  ['Ganesh', 'கணேஷ்'],
  ['Balaji', 'பாலாஜி'],
  ['Lakshmi', 'லட்சுமி'],
  ['Meenakshi', 'மீனாட்சி'],
  ['Chandran', 'சந்திரன்'],
  ['Devi', 'தேவி'],
  ['Gopi', 'கோபி'],
  ['Mahesh', 'மகேஷ்'],
  ['Manjula', 'மஞ்சுளா'],
  ['Shankar', 'சங்கர்'],
  ['Vetri', 'வெற்றி'],
  ['Fathima', 'ஃபாத்திமா'],
  ['Biswas', 'বিশ্বাস'],
  ['Biswajit', 'বিশ্বজিৎ'],
  ['Sanjay', 'সঞ্জয়'],
  ['Ambika', 'অম্বিকা'],
  ['Biswal', 'ବିଶ୍ୱାଳ'],
  ['Muhammad', 'محمد'],
  ['Duc', 'Đức'],
  ['Lukasz', 'Łukasz'],
];

test.each([...SAME_NAMES, ...SAME_NAMES.map(([a, b]) => [b, a])])(
  '%s finds %s, after a name that is written as typed',
  (search, name) => {
    expect(listNames([search, name, 'Bhola'], { search })).toEqual([
      search,
      name,
    ]);
  },
);

test.each([
  ['jose', 'José Müller'],
  ['MULLER  josé', 'José Müller'],
  ['josemu', 'José Müller'],
  ['जैद', 'ज़ैद किराना'],
  ['ज़ैदकिराना', 'ज़ैद किराना'],
  ['علی', 'عِمران علي'],
  ['ramlal', 'राम लाल'],
  ['chay rame', 'रमेश चाय'],
  ['flat १२', 'Flat 12'],
])('"%s" finds %s', (search, name) => {
  expect(listNames([name], { search })).toEqual([name]);
});

test.each(['joseph', '555', '.*', '😀', 'gopal'])(
  '"%s" finds nobody',
  search => {
    expect(listNames(['José Müller', 'रमेश', 'Kapil'], { search })).toEqual([]);
  },
);

test.each(['Kopi', 'कोपी', 'Kopi ஸ்டோர்'])(
  'k and g stay distinct outside Tamil words: %s',
  name => {
    expect(listNames([name], { search: 'gopi' })).toEqual([]);
  },
);

test.each(['+91 98765-43210', '65 432', '९८७६', '09876543210'])(
  'the number %s finds a party by its phone',
  search => {
    const parties = [{ name: 'Asha', phone: '098765 43210' }, 'Bilal'];
    expect(listNames(parties, { search })).toEqual(['Asha']);
  },
);

describe('the order of matches', () => {
  const names = ['Ram', 'Ram Singh', 'Rama Devi', 'Vikram', 'राम'];

  test('is closest first by default', () => {
    expect(listNames(names, { search: 'ram' })).toEqual(names);
  });

  test('follows a chosen sort', () => {
    const parties = names.map((name, index) => ({ name, balanceMinor: index }));
    expect(listNames(parties, { search: 'ram', sort: 'amount' })).toEqual(
      [...names].reverse(),
    );
  });
});

describe('a name that shares only its consonants', () => {
  test('is listed as approximate when nothing else matches', () => {
    expect(select(['Mohammed'], { search: 'muhammad' })).toMatchObject({
      ofType: [{ name: 'Mohammed' }],
      isApproximate: true,
    });
  });

  test('is left out when another name matches', () => {
    expect(listNames(['Meena', 'Mona', 'मोनू'], { search: 'meena' })).toEqual([
      'Meena',
    ]);
  });
});

test('a search lists the other type apart', () => {
  const parties = ['Gupta Stores', { name: 'Gupta Mills', type: 'supplier' }];
  expect(select(parties, { search: 'gupta' })).toMatchObject({
    ofType: [{ name: 'Gupta Stores' }],
    ofOtherType: [{ name: 'Gupta Mills' }],
  });
});

test('numbers in names sort by value', () => {
  const expected = ['Flat 1-20', 'Flat 2', 'Flat 10', 'Flat १२', 'Flat 101'];
  expect(listNames([...expected].reverse(), { sort: 'name' })).toEqual(
    expected,
  );
});

test.each(['recent', 'amount', 'name', 'due'])(
  'ties in the %s order are broken by id',
  sort => {
    const parties = ['c', 'a', 'b'].map(id => ({
      id,
      name: 'Asha',
      activeAt: 1,
    }));
    expect(select(parties, { sort }).ofType.map(party => party.id)).toEqual([
      'a',
      'b',
      'c',
    ]);
  },
);

test('namesakes are parties of one type with the same name', () => {
  const parties = createParties([
    'Ramesh',
    'Suresh',
    'ramesh',
    { name: 'Suresh', type: 'supplier' },
  ]);
  expect([...findNamesakeIds(parties)]).toEqual(['0', '2']);
});

test.each([
  ['Corner Dhaba', 'CD'],
  ['Sharma & Sons', 'SS'],
  ['pooja', 'P'],
  ['Flat 10', 'F10'],
  ['लक्ष्मी टेलर्स', 'ल'],
  ['Đức Anh', 'ĐA'],
  ['😀', '😀'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
