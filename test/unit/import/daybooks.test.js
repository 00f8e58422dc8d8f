import {
  importContent,
  openEmptyBook,
  readRupees,
  testSample,
} from './support';

const HEADER = 'Date,Party,Party type,Type,Credit sale,Cash in,Cash out';

testSample(
  'a receipt lowers the debt of a credit sale',
  `${HEADER}
  15/03/2026,Ramesh,Customer,Sale,500,,
  17/03/2026,Ramesh,,Receipt,,200,`,
  { owed: { Ramesh: 300 }, moneyIn: 200 },
);

testSample(
  'a sale or a purchase that was paid on the spot is no debt',
  `${HEADER}
  16/03/2026,Suresh,Customer,Cash sale,,300,
  18/03/2026,Mill,Supplier,Cash purchase,,,900
  22/03/2026,Walk in,Customer,Sale,,700,`,
  { moneyIn: 1000, moneyOut: 900 },
);

testSample(
  'a name that is neither a customer nor a supplier gets no ledger',
  `${HEADER}
  19/03/2026,Chotu,Staff,Salary,,,4000
  20/03/2026,Landlord,,Payment,,,6000`,
  { moneyOut: 10_000 },
);

describe('a customer’s money of an unknown type', () => {
  const content = `${HEADER}
  19/03/2026,Ramesh,Customer,Token,,100,`;

  testSample('goes to the cashbook, with a question', content, {
    moneyIn: 100,
    questions: ['type'],
  });

  testSample('is a payment if the owner says so', content, {
    answers: { type: 'paymentIn' },
    owed: { Ramesh: -100 },
    moneyIn: 100,
    questions: ['type'],
  });
});

testSample(
  'each day’s opening, total and closing rows are checks',
  `${HEADER}
  15/03/2026,,,Opening balance,,1000,
  15/03/2026,Ramesh,Customer,Sale,500,,
  15/03/2026,,,Sale,,300,
  15/03/2026,,,Day total,500,1300,
  16/03/2026,,,Opening balance,,1300,
  16/03/2026,Ramesh,Customer,Receipt,,200,
  16/03/2026,,,Total,,1500,
  16/03/2026,,,Closing balance,,,1500`,
  { owed: { Ramesh: 300 }, moneyIn: 500, opening: 1000, totals: 'agree' },
);

testSample(
  'columns for discounts, expenses and the drawer’s balance',
  `${HEADER},Discount,Expense,Balance
  14/03/2026,,,Opening balance,,1000,,,,1000
  15/03/2026,Ramesh,Customer,Sale,500,,,,,1000
  18/03/2026,Ramesh,Customer,Receipt,,480,,20,,1480
  19/03/2026,,,Tea,,,,,80,1400`,
  {
    owed: { Ramesh: 0 },
    moneyIn: 480,
    moneyOut: 80,
    opening: 1000,
    totals: 'agree',
  },
);

testSample(
  'Amount counts only in a row that has no other figure',
  `${HEADER},Amount
  15/03/2026,Ramesh,Customer,Sale,500,,,500
  16/03/2026,Mill,Supplier,Purchase,,,,9000
  17/03/2026,Ramesh,Customer,Sales return,,,,100
  18/03/2026,Ramesh,Customer,Receipt,,200,,200
  19/03/2026,Mill,Supplier,Payment,,,,1000`,
  { owed: { Ramesh: 200, Mill: -8000 }, moneyIn: 200, moneyOut: 1000 },
);

testSample(
  'a cash sale is no debt with a discount, or with only an Amount',
  `${HEADER},Discount,Amount
  15/03/2026,Suresh,Customer,Cash sale,,480,,20,500
  16/03/2026,Suresh,Customer,Cash sale,,,,,300`,
  { moneyIn: 780 },
);

testSample(
  'an Amount above the money paid leaves the rest owed',
  `${HEADER},Amount
  16/03/2026,Mill,Supplier,Purchase,,,1000,9000`,
  { owed: { Mill: -8000 }, moneyOut: 1000 },
);

testSample(
  'a customer’s closing balance is not a sale',
  `${HEADER}
  14/03/2026,Ramesh,Customer,Opening balance,1000,,
  15/03/2026,Ramesh,Customer,Sale,500,,
  16/03/2026,Ramesh,Customer,Closing balance,1500,,`,
  { owed: { Ramesh: 1500 } },
);

test('a receipt from a customer in the book needs no party type', async () => {
  const book = await openEmptyBook();
  await importContent(book, `${HEADER}\n15/03/2026,Mahesh,Customer,Sale,900,,`);

  await importContent(book, `${HEADER}\n16/03/2026,Mahesh,,Receipt,,200,`);

  expect((await readRupees(book)).owed).toEqual({ Mahesh: 700 });
});
