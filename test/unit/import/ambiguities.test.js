import { openEmptyBook, planContent, testSample } from './support';

describe('a figure', () => {
  testSample(
    'with an exponent raises no question',
    'Date,In\n13/12/2026,4.500E+03\n14/12/2026,50',
    { moneyIn: 4550 },
  );

  testSample(
    'with three decimals, among figures with two, is a question',
    'Date,In\n13/12/2026,4.500\n14/12/2026,50.25',
    {
      answers: { decimalSign: 'thousands' },
      moneyIn: 4550.25,
      questions: ['decimalSign'],
    },
  );

  testSample(
    'with a payment after it in a typed line is reported',
    'Ramesh 500 paid 200\nSita 300 baki',
    { owed: { Sita: 300 }, problems: ['1 amountInvalid'] },
  );
});

describe('an unquoted amount with a comma', () => {
  testSample(
    'before an empty note is a question',
    'Name,Due,Note\nRam,1,250\nSita,300,milk',
    {
      owed: { Ram: 1250, Sita: 300 },
      questions: ['splitAmount'],
    },
  );

  testSample(
    'in lakhs, before a note, is joined',
    'Name,Due,Note\nRam,1,25,000.50,rice\nSita,300,milk',
    {
      owed: { Ram: 125000.5, Sita: 300 },
      questions: ['splitAmount'],
    },
  );

  testSample(
    'before another amount column is joined in a row that is too long',
    'Date,In,Out\n13/12/2026,1,250,\n14/12/2026,,2,100\n15/12/2026,5,100',
    {
      moneyIn: 1255,
      moneyOut: 2200,
      questions: ['splitAmount', 'splitAmount'],
    },
  );

  testSample(
    'stays two cells if the owner says so',
    'Name,Due,Note\nRam,1,250\nSita,300,milk',
    {
      answers: { splitAmount: 'separateCells' },
      owed: { Ram: 1, Sita: 300 },
      questions: ['splitAmount'],
    },
  );

  testSample(
    'is suggested to stay two cells before a column of flat numbers',
    'Name,Due,Note\nRam,500,101\nSita,300,102\nMohan,40,103',
    {
      owed: { Ram: 500, Sita: 300, Mohan: 40 },
      questions: ['splitAmount'],
    },
  );
});

describe('a status', () => {
  const buildRegister = status =>
    `Date,Customer,Amount,Status\n13/12/2026,Ramesh,500,${status}`;

  testSample(
    'that names how a bill was paid is paid',
    buildRegister('Paid by UPI'),
    {
      owed: { Ramesh: 0 },
      moneyIn: 500,
    },
  );

  testSample('that is not known is a question', buildRegister('Completed'), {
    answers: { modeMeansPaid: 'paidInFull' },
    owed: { Ramesh: 0 },
    moneyIn: 500,
    questions: ['modeMeansPaid'],
  });

  testSample(
    'of Not cancelled keeps the bill',
    buildRegister('Not cancelled'),
    {
      owed: { Ramesh: 500 },
    },
  );

  testSample(
    'of Paid is kept beside a Cancelled column that says No',
    'Date,Customer,Amount,Status,Cancelled\n13/12/2026,Ramesh,500,Paid,No',
    { owed: { Ramesh: 0 }, moneyIn: 500 },
  );
});

describe('a type', () => {
  testSample(
    'that names a demand draft is not a draft bill',
    `
    Date,Name,Type,Amount
    15/12/2026,Ramesh,Sale,500
    16/12/2026,Ramesh,Received by demand draft,200`,
    { owed: { Ramesh: 300 }, moneyIn: 200 },
  );

  testSample(
    'of Payment, for a customer, is a question where others have Receipt',
    `
    Date,Name,Type,Amount
    15/12/2026,Ramesh,Sale,500
    16/12/2026,Ramesh,Payment,200
    17/12/2026,Sita,Sale,300
    18/12/2026,Sita,Receipt,100`,
    { owed: { Ramesh: 300, Sita: 200 }, moneyIn: 300, questions: ['type'] },
  );
});

testSample(
  'names whose digits are grouped differently are different parties',
  `
  Date,Customer,Gave,Got
  15/12/2026,Flat 1-12,500,
  16/12/2026,Flat 11-2,100,
  17/12/2026,flat 1/12,,50`,
  { owed: { 'Flat 1-12': 450, 'Flat 11-2': 100 }, moneyIn: 50 },
);

test('a long note is not cut inside an emoji', async () => {
  const note = 'x'.repeat(199);
  const { changes } = await planContent(
    await openEmptyBook(),
    `Name,Due,Note\nRamesh,5,${note}🙂`,
  );
  expect(changes.parties[0].notes).toBe(note);
});
