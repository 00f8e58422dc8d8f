import type { AmountFormat } from '../../domain/money/typedAmount';
import { type DateOrder, findDateOrder } from '../cells/dates';
import { getOtherSign, guessDecimalSign } from '../cells/decimalSign';
import type { Question } from '../questions';
import type { Reading } from '../reading';
import { holdsAmounts } from './columns';
import { isMoneyRole, type Role, ROLES_BY_SHAPE } from './roles';
import { isMoneyTerm } from './terms';
import { suggestRoles } from './suggestRoles';
import { type Shape, SHAPES } from './shapes';
import { type TableGroup, findGroups } from './groups';
import { selectGroups } from './selectGroups';

export interface Layout extends TableGroup {
  shape: Shape;
  roles: Role[];
  format: AmountFormat;
  dateOrder: DateOrder;
  /** The settings behind `shape` and `roles`, which the preview always offers. */
  shapeSetting: Question;
  columnSettings: Question[];
}

function* iterateCells(
  { tables }: TableGroup,
  roles: Role[],
  matches: (role: Role) => boolean,
): Iterable<string> {
  const indexes = roles.flatMap((role, index) => (matches(role) ? index : []));
  for (const { rows } of tables)
    for (const row of rows)
      for (const index of indexes) if (row[index]) yield row[index];
}

function chooseFormat(
  { context, questions }: Reading,
  group: TableGroup,
  roles: Role[],
): AmountFormat {
  const phoneSign = context.format.decimalSign;
  const { decimalSign, ambiguousCell } = guessDecimalSign(
    iterateCells(group, roles, isMoneyRole),
    phoneSign,
  );
  if (!ambiguousCell) return { ...context.format, decimalSign };
  const answer = questions.ask({
    kind: 'decimalSign',
    key: group.key,
    subject: ambiguousCell,
    options: ['thousands', 'decimals'],
    suggested: decimalSign === phoneSign ? 'decimals' : 'thousands',
  });
  return {
    ...context.format,
    decimalSign: answer === 'decimals' ? phoneSign : getOtherSign(phoneSign),
  };
}

function chooseDateOrder(
  { context, questions }: Reading,
  group: TableGroup,
  roles: Role[],
): DateOrder {
  const { order, ambiguousCell, swappedCell } = findDateOrder(
    iterateCells(group, roles, role => role === 'date' || role === 'dueDate'),
  );
  if (
    swappedCell &&
    questions.ask({
      kind: 'swappedDates',
      key: '',
      subject: swappedCell,
      options: ['swapBack', 'keepDates'],
      suggested: 'swapBack',
    }) === 'swapBack'
  )
    return 'swapped';
  if (!ambiguousCell) return order ?? context.dateOrder;
  return questions.ask({
    kind: 'dateOrder',
    key: '',
    subject: ambiguousCell,
    options: ['dayFirst', 'monthFirst'],
    suggested: context.dateOrder,
  });
}

function buildLayout(reading: Reading, group: TableGroup): Layout {
  const { questions } = reading;
  const shapeSetting = questions.resolve({
    kind: 'shape',
    key: group.key,
    options: SHAPES,
    suggested: group.guess.shape,
  });
  if (group.guess.isGuess) questions.ask(shapeSetting);
  const shape = shapeSetting.answer;

  const suggestedRoles = suggestRoles(group, shape);
  const columnSettings = group.columns.map(column =>
    questions.resolve({
      kind: 'column',
      key: `${group.key}/${shape}/${column.index}`,
      subject: column.heading || column.samples[0],
      options: ROLES_BY_SHAPE[shape],
      suggested: suggestedRoles[column.index] ?? 'unused',
    }),
  );
  const roles = columnSettings.map(({ answer }) => answer);
  return {
    ...group,
    shape,
    roles,
    shapeSetting,
    columnSettings,
    format: chooseFormat(reading, group, roles),
    dateOrder: chooseDateOrder(reading, group, roles),
  };
}

export async function findLayouts(reading: Reading): Promise<Layout[]> {
  return selectGroups(reading, await findGroups(reading)).map(group =>
    buildLayout(reading, group),
  );
}

/** Asks about each column whose role is a guess, and each unknown column that holds amounts. */
export function askAboutColumns(
  { questions }: Reading,
  { columns, columnSettings }: Layout,
): void {
  for (const column of columns) {
    const setting = columnSettings[column.index];
    if (!setting) continue;
    const spec = { ...setting, suggested: setting.answer };
    // Two columns with equally good headings compete for one role.
    const hasRival =
      isMoneyTerm(column.term) &&
      column.term !== 'opening' &&
      setting.answer === 'unused' &&
      columns.some(
        ({ rank, index, samples }) =>
          rank === column.rank &&
          columnSettings[index]?.answer !== 'unused' &&
          samples.join() !== column.samples.join(),
      );
    if (column.isGuess || (hasRival && holdsAmounts(column)))
      questions.ask(spec);
    else if (
      (column.term === 'discount'
        ? setting.answer === 'unused'
        : !column.term && setting.suggested === 'unused') &&
      holdsAmounts(column) &&
      column.samples.some(cell => /[1-9]/.test(cell))
    )
      questions.askUnlessVerified(spec);
  }
}
