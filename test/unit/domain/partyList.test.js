import fc from 'fast-check';
import {
  findNamesakeIds,
  getSortedParties,
  PARTY_SORTS,
  sortParties,
} from '../../../src/domain/ledger/partyList';

const fields = fc.record({
  type: fc.constantFrom('customer', 'supplier'),
  name: fc.constantFrom('Ram', 'ram', 'Sita', 'Shop 2', 'Shop 10', 'Anita'),
  balanceMinor: fc.nat(5),
  activeAt: fc.nat(5),
  dues: fc.record({ days: fc.array(fc.nat(3), { maxLength: 1 }) }),
});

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
