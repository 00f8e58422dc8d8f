import { countDrawer, setOpening } from './naiveBalances';

const sum = numbers => numbers.reduce((a, b) => a + b, 0);

/** The bookkeeping rules over a plain array. It shares no code with the app. */
export class NaiveBook {
  entries = [];
  counts = [];

  constructor(partyTypes) {
    this.partyTypes = partyTypes;
    this.binned = new Set();
  }

  find(id) {
    return this.entries.find(entry => entry.id === id);
  }

  /** Gives the change to make, or nothing if the step is refused. */
  plan({ op, id, entry, balance }) {
    if (op === 'count') return () => countDrawer(this, balance);
    if (op === 'opening') return () => setOpening(this, balance);
    const old = this.find(id ?? entry.id);
    const of = partyId => this.entries.filter(each => each.partyId === partyId);
    if (op === 'deleteParty') {
      return () => {
        this.binned.add(id);
        of(id).forEach(each => (each.gone ??= 'withParty'));
      };
    }
    if (op === 'restoreParty') {
      return () => {
        this.binned.delete(id);
        of(id).forEach(each => each.gone === 'withParty' && delete each.gone);
      };
    }
    if (op === 'save') {
      if (old?.gone || this.binned.has(entry.partyId)) return undefined;
      return () =>
        (this.entries[old ? this.entries.indexOf(old) : this.entries.length] = {
          ...entry,
        });
    }
    if (!old || this.binned.has(old.partyId)) return undefined;
    if (op === 'restore' && this.isSecondOpening(old)) return undefined;
    return () => (old.gone = op === 'delete' ? 'alone' : undefined);
  }

  /** Only openings with format 1's random ids can share an account. */
  isSecondOpening(entry) {
    const isOpening = ({ reason, partyId, accountId }) =>
      reason === 'opening' && !partyId && accountId === entry.accountId;
    const others = this.live().filter(isOpening);
    return (
      entry.gone &&
      isOpening(entry) &&
      others.length > 0 &&
      [entry, ...others].some(({ id }) => id.startsWith('opening-'))
    );
  }

  live() {
    return this.entries
      .filter(entry => !entry.gone)
      .sort((a, b) => a.date.localeCompare(b.date));
  }

  moved({ kind, reason, partyId, amountMinor, paidNowMinor }) {
    const side = this.partyTypes[partyId] === 'customer' ? 1 : -1;
    if (paidNowMinor) return side * paidNowMinor;
    if (kind === 'credit')
      return ['loan', 'refund'].includes(reason) ? -side * amountMinor : 0;
    if (kind === 'payment') return reason ? 0 : side * amountMinor;
    return kind === 'cash_in' ? amountMinor : -amountMinor;
  }

  ledger(partyId) {
    const isOwn = entry => entry.partyId === partyId && !entry.gone;
    const isOpening = ({ reason }) => reason === 'opening';
    const entries = [
      ...this.entries.filter(isOwn).filter(isOpening),
      ...this.live().filter(entry => isOwn(entry) && !isOpening(entry)),
    ];
    const getCredit = entry =>
      entry.kind === 'credit' ? entry.amountMinor : 0;
    const getPaid = ({
      kind,
      amountMinor,
      paidNowMinor = 0,
      discountMinor = 0,
    }) => (kind === 'credit' ? paidNowMinor : amountMinor + discountMinor);
    const allocations = entries.flatMap(entry => [
      { billId: entry.id, amountMinor: entry.paidNowMinor ?? 0 },
      ...(entry.allocations ?? []),
    ]);
    const getAllocated = entry =>
      Math.min(
        getCredit(entry),
        sum(
          allocations
            .filter(({ billId }) => billId === entry.id)
            .map(({ amountMinor }) => amountMinor),
        ),
      );

    let unspent = sum(entries.map(getPaid)) - sum(entries.map(getAllocated));
    let balance = 0;
    return entries.map((entry, index) => {
      const unallocated = getCredit(entry) - getAllocated(entry);
      const covered = Math.min(unspent, unallocated);
      unspent -= covered;
      balance += getCredit(entry) - getPaid(entry);
      const date = isOpening(entry)
        ? entries
            .slice(index)
            .map(each => each.date)
            .sort()[0]
        : entry.date;
      return { ...entry, date, balance, left: unallocated - covered };
    });
  }

  standing(partyId, today) {
    const ledger = this.ledger(partyId);
    const open = ledger.filter(({ left }) => left > 0);
    const undisputed = open.filter(({ disputed }) => !disputed);
    const paid = ledger.findLast(
      ({ kind, reason, amountMinor, paidNowMinor }) =>
        (kind === 'payment' && !reason) || paidNowMinor > amountMinor,
    );
    return {
      balance: ledger.at(-1)?.balance ?? 0,
      overdue: sum(
        undisputed
          .filter(({ dueDate }) => dueDate < today)
          .map(({ left }) => left),
      ),
      nextDue: undisputed.map(({ dueDate }) => dueDate).sort()[0],
      unpaidSince: open[0] && [open[0].date, paid?.date ?? ''].sort()[1],
    };
  }

  ageing(partyId, today) {
    const bands = {
      notDue: 0,
      upTo30: 0,
      upTo60: 0,
      upTo90: 0,
      over90: 0,
      disputed: 0,
    };
    for (const { date, dueDate, disputed, left } of this.ledger(partyId)) {
      const days =
        (Date.parse(today) - Date.parse(dueDate ?? date)) / 86_400_000;
      const limit = [30, 60, 90].find(each => days <= each);
      if (disputed) bands.disputed += left;
      else if (dueDate >= today) bands.notDue += left;
      else bands[limit ? `upTo${limit}` : 'over90'] += left;
    }
    return bands;
  }

  getOpeningDate({ accountId, date }) {
    const movements = this.entries.filter(
      entry =>
        !entry.gone &&
        entry.reason !== 'opening' &&
        this.moved(entry) &&
        [entry.accountId, entry.toAccountId].includes(accountId),
    );
    return [date, ...movements.map(entry => entry.date)].sort()[0];
  }

  cashbook(accounts) {
    const isOpening = ({ reason, partyId }) => reason === 'opening' && !partyId;
    const entries = [
      ...this.entries
        .filter(entry => !entry.gone && isOpening(entry))
        .map(entry => ({ ...entry, date: this.getOpeningDate(entry) })),
      ...this.live().filter(entry => !isOpening(entry)),
    ].sort((a, b) => a.date.localeCompare(b.date));
    let balance = 0;
    return entries.flatMap(entry => {
      const [own, other] = [
        accounts.includes(entry.accountId),
        accounts.includes(entry.toAccountId),
      ];
      if (!this.moved(entry) || !(own || other)) return [];
      const effect =
        (own ? this.moved(entry) : 0) + (other ? entry.amountMinor : 0);
      balance += effect;
      return [{ ...entry, effect, balance }];
    });
  }

  summary(accounts, { from, to }) {
    const lines = this.cashbook(accounts).filter(({ date }) => date <= to);
    const listEffects = predicate =>
      lines.filter(predicate).map(({ effect }) => effect);
    const effects = listEffects(
      ({ date, reason }) => date >= from && reason !== 'opening',
    );
    return {
      openingMinor: sum(listEffects(({ date }) => date < from)),
      addedMinor: sum(
        listEffects(({ date, reason }) => date >= from && reason === 'opening'),
      ),
      inMinor: sum(effects.filter(effect => effect > 0)),
      outMinor: sum(effects.filter(effect => effect < 0).map(Math.abs)),
      closingMinor: lines.at(-1)?.balance ?? 0,
    };
  }
}
