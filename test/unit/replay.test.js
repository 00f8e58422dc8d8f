import { replay } from '../../dev/replay/replay';
import { sampleShop } from '../../dev/sampleShop';

test.each(['shop', 'typed', 'bills', 'names', 'repeats'])(
  'the %s book replays to its figures',
  async name => {
    expect(await replay(require(`../cases/${name}.book.json`))).toEqual(
      require(`../cases/${name}.figures.json`),
    );
  },
);

test('the sample shop breaks no rule, and has cash, debts, an advance and a late customer', async () => {
  const figures = await replay(sampleShop('2027-01-07'));
  expect(figures.refused).toEqual([]);
  expect(
    Math.min(
      figures.cashInHand,
      figures.accounts.upi,
      figures.toReceive,
      figures.toPay,
      figures.customerAdvances,
      figures.parties.ramesh.overdue,
    ),
  ).toBeGreaterThan(0);
});
