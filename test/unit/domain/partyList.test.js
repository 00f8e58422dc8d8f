import fc from 'fast-check';
import { addDays, dayNumber } from '../../../src/domain/calendar/days';
import { NO_DUES } from '../../../src/domain/ledger/bills';
import { summariseOverdue } from '../../../src/domain/ledger/followUps';
import {
  findNamesakeIds,
  getSortedParties,
  PARTY_SORTS,
  sortParties,
} from '../../../src/domain/ledger/partyList';

const TODAY = '2027-01-07';

const fields = fc
  .record({
    type: fc.constantFrom('customer', 'supplier'),
    name: fc.constantFrom('Ram', 'ram', 'Sita', 'Shop 2', 'Shop 10', 'Anita'),
    balanceMinor: fc.nat(5),
    activeAt: fc.nat(5),
    lateDays: fc.nat(2),
  })
  .map(party => ({
    ...party,
    dues:
      party.balanceMinor > 0
        ? {
            days: [dayNumber(TODAY) - party.lateDays],
            amountsMinor: [party.balanceMinor],
          }
        : NO_DUES,
  }));

/** Successive lists of parties, in which each step changes one party or adds one. */
const histories = fc
  .array(fc.tuple(fc.nat(8), fields), { maxLength: 40, size: 'max' })
  .map(steps => {
    const partiesById = new Map();
    return steps.map(([number, party]) => {
      const id = `party${number}`;
      return [...partiesById.set(id, { ...party, id }).values()];
    });
  });

function checkEachList(check) {
  fc.assert(
    fc.property(histories, lists => lists.forEach(check)),
    { seed: 7, numRuns: 30 },
  );
}

test.each(PARTY_SORTS)(
  'the cached order by %s equals a fresh sort after each change',
  sort =>
    checkEachList(parties =>
      expect(getSortedParties(parties, sort)).toEqual(
        sortParties(parties, sort),
      ),
    ),
);

test('the overdue total is current after each change', () =>
  checkEachList(parties => {
    const amounts = parties
      .filter(party => party.type === 'customer' && party.lateDays > 0)
      .map(party => party.balanceMinor)
      .filter(Boolean);
    expect(summariseOverdue(parties, 'customer', TODAY)).toEqual({
      partyCount: amounts.length,
      lateMinor: amounts.reduce((total, amount) => total + amount, 0),
    });
  }));

test('the overdue total of an unchanged list follows the day', () => {
  const dues = { days: [dayNumber(TODAY)], amountsMinor: [5] };
  const parties = [{ id: 'ram', type: 'customer', balanceMinor: 5, dues }];
  summariseOverdue(parties, 'customer', TODAY);

  expect(summariseOverdue(parties, 'customer', addDays(TODAY, 1))).toEqual({
    partyCount: 1,
    lateMinor: 5,
  });
});

test('the namesakes are current after each change', () =>
  checkEachList(parties => {
    const hasNamesake = party =>
      parties.some(
        other =>
          other !== party &&
          other.type === party.type &&
          other.name.toLowerCase() === party.name.toLowerCase(),
      );
    expect(findNamesakeIds(parties)).toEqual(
      new Set(parties.filter(hasNamesake).map(({ id }) => id)),
    );
  }));
