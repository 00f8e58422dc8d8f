import { utils, write } from 'xlsx';
import { readBookFigures, SETTINGS } from '../../../dev/import/importFile';
import {
  Book,
  cashSummary,
  getExisting,
  listParties,
  saveBusiness,
} from '../../../src/database';
import { saveImport } from '../../../src/database/commands/imports';
import { ALL_TIME, startOfDayMs } from '../../../src/domain/calendar/days';
import { planImport, readFile } from '../../../src/import';
import { FaultyStorage, TODAY } from '../support/books';

const pause = async () => {};

export async function openEmptyBook(storage = new FaultyStorage()) {
  let nowMs = startOfDayMs(TODAY);
  const book = await Book.open(storage, { nowMs: () => nowMs++ });
  await book.write(tx =>
    saveBusiness(tx, {
      name: 'Sample Stores',
      ownerName: 'Owner',
      currency: 'INR',
    }),
  );
  return book;
}

const dedent = text => text.replace(/^\n/, '').replace(/^ +/gm, '');

/** Builds a workbook from `|`-separated text by sheet name. `500 Dr` becomes a number with Dr in its format. */
export function buildWorkbook(sheets, bookType = 'xlsx') {
  const workbook = utils.book_new();
  const toCell = text => {
    const [, figure, side] =
      /^(-?\d+(?:\.\d+)?)(?: ([DC]r))?$/.exec(text) ?? [];
    return figure
      ? { t: 'n', v: Number(figure), z: side && `""0.00" ${side}"` }
      : text || undefined;
  };
  for (const [name, text] of Object.entries(sheets))
    utils.book_append_sheet(
      workbook,
      utils.aoa_to_sheet(
        dedent(text)
          .split('\n')
          .map(line => line.split('|').map(toCell)),
      ),
      name,
    );
  return write(workbook, { type: 'buffer', bookType });
}

/** `content` is text, sheets for `buildWorkbook`, or bytes. `answers` are by question kind. */
export async function planContent(
  book,
  content,
  { fileName = 'export.csv', answers = {}, fixes = {}, tier = 'free' } = {},
) {
  const bytes =
    typeof content === 'string'
      ? Buffer.from(dedent(content))
      : ArrayBuffer.isView(content)
        ? content
        : buildWorkbook(content);
  const source = await readFile(new Uint8Array(bytes), fileName, pause);
  const makePlan = answersById =>
    planImport(
      book,
      source,
      { ...SETTINGS, tier },
      { answers: answersById, fixes },
      pause,
    );
  const { questions } = await makePlan(answers);
  return makePlan({
    ...answers,
    ...Object.fromEntries(
      questions.flatMap(({ id, kind }) =>
        answers[kind] ? [[id, answers[kind]]] : [],
      ),
    ),
  });
}

export async function importContent(book, content, options) {
  const plan = await planContent(book, content, options);
  return {
    plan,
    summary: await saveImport(
      book,
      plan.changes,
      'export.csv',
      options?.tier ?? 'free',
    ),
  };
}

/** The book's figures in rupees. `owed` is what each party owes the shop. */
export async function readRupees(book) {
  const { moneyIn, moneyOut } = await readBookFigures(book);
  const { closingMinor } = await book.read(tx =>
    cashSummary(tx, 'all', ALL_TIME),
  );
  const parties = await book.read(listParties);
  return {
    owed: Object.fromEntries(
      parties.map(({ name, type, balanceMinor }) => [
        name,
        (type === 'customer' ? balanceMinor : 0 - balanceMinor) / 100,
      ]),
    ),
    moneyIn: moneyIn / 100,
    moneyOut: moneyOut / 100,
    opening: (closingMinor - moneyIn + moneyOut) / 100,
  };
}

export async function listEntries(book) {
  const { entries } = await book.recordIds();
  const stored = await book.read(tx => getExisting(tx, 'entries', entries));
  return stored
    .map(({ record }) => record)
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => a.createdAt - b.createdAt);
}

/** Declares a test that imports `content` into an empty book. Whatever `expected` omits must be empty. */
export function testSample(title, content, { fileName, answers, ...expected }) {
  test(title, async () => {
    const book = await openEmptyBook();
    const { plan } = await importContent(book, content, { fileName, answers });
    expect({
      ...(await readRupees(book)),
      questions: plan.questions.map(({ kind }) => kind),
      problems: plan.problems.map(
        ({ rowNumber, cause }) => `${rowNumber} ${cause}`,
      ),
      totals:
        plan.mismatches.length > 0
          ? 'differ'
          : plan.checkCount > 0
            ? 'agree'
            : 'none',
    }).toEqual({
      owed: {},
      moneyIn: 0,
      moneyOut: 0,
      opening: 0,
      questions: [],
      problems: [],
      totals: 'none',
      ...expected,
    });
  });
}
