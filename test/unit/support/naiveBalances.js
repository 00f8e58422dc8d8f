// Counts and opening balances for a NaiveBook. They share no code with the app.

const sumMoved = (model, entries) =>
  entries.reduce((total, entry) => total + model.moved(entry), 0);

const listBalanceEntries = (model, accountId, reason) =>
  model.entries.filter(
    entry =>
      !entry.gone &&
      !entry.partyId &&
      entry.accountId === accountId &&
      entry.reason === reason,
  );

/** Bins `existing` and, unless `signedMinor` is 0, inserts one entry at `index`. */
function replaceEntries(model, existing, { signedMinor, ...fields }, index) {
  existing.forEach(entry => (entry.gone = 'alone'));
  if (signedMinor === 0) return;
  const entry = {
    ...fields,
    id: existing.length === 1 ? existing[0].id : fields.id,
    kind: signedMinor > 0 ? 'cash_in' : 'cash_out',
    amountMinor: Math.abs(signedMinor),
  };
  model.entries.splice(index, 0, entry);
  model.entries = model.entries.filter(
    each => each === entry || each.id !== entry.id,
  );
}

function getDifference(model, accountId, date) {
  const entries = listBalanceEntries(model, accountId, 'count').filter(
    entry => entry.date === date,
  );
  return { entries, signedMinor: sumMoved(model, entries) };
}

function addToDifference(model, accountId, date, changeMinor) {
  const { entries, signedMinor } = getDifference(model, accountId, date);
  const fields = {
    id: `count-${date}-${accountId}`,
    reason: 'count',
    accountId,
    date,
    signedMinor: signedMinor + changeMinor,
  };
  replaceEntries(model, entries, fields, model.entries.length);
}

const findCountedDayAfter = (model, accountId, date) =>
  [...model.counts, ...listBalanceEntries(model, accountId, 'count')]
    .filter(each => each.accountId === accountId && each.date > date)
    .map(each => each.date)
    .sort()[0];

export function countDrawer(model, { accountId, date, amountMinor }) {
  for (const opening of listBalanceEntries(model, accountId, 'opening'))
    if (model.getOpeningDate(opening) > date) opening.date = date;
  const { closingMinor } = model.summary([accountId], { from: date, to: date });
  model.counts.push({ accountId, date });
  addToDifference(model, accountId, date, amountMinor - closingMinor);
  const nextDate = findCountedDayAfter(model, accountId, date);
  if (nextDate && amountMinor !== closingMinor)
    addToDifference(model, accountId, nextDate, closingMinor - amountMinor);
}

export function setOpening(model, { accountId, date, amountMinor }) {
  const existing = listBalanceEntries(model, accountId, 'opening');
  const changeMinor = amountMinor - sumMoved(model, existing);
  if (changeMinor === 0 && existing[0]?.date === date) return;
  const fields = {
    id: `opening-${accountId}`,
    reason: 'opening',
    accountId,
    date,
    signedMinor: amountMinor,
  };
  const index = existing[0]
    ? model.entries.indexOf(existing[0]) + 1
    : model.entries.length;
  replaceEntries(model, existing, fields, index);
  const firstDate = findCountedDayAfter(model, accountId, '');
  const { signedMinor } = getDifference(model, accountId, firstDate);
  if (Math.abs(signedMinor - changeMinor) < Math.abs(signedMinor))
    addToDifference(model, accountId, firstDate, -changeMinor);
}
