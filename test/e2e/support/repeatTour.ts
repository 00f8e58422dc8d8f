import type { BookFile, FileRepeat } from '../../../dev/replay/bookFile';
import { addDays } from '../../../src/domain/calendar/days';
import { ALL_WEEKDAYS } from '../../../src/domain/repeats/schedule';
import { row } from './book';
import { device } from './device';
import { loadBook } from './loadBook';
import type { TourBook } from './tourBooks';
import type { TourDriver } from './tourDriver';

/** The tour's book with a sale and an expense that have waited for three days. The expense's category is archived. */
function createBookWithRepeats(book: TourBook): BookFile {
  const { file, customerName, typedAmount } = book;
  const partyId = file.parties?.find(({ name }) => name === customerName)?.id;
  const category = { id: 'old', name: 'Old', archived: true };
  const entries = [
    { kind: 'credit', partyId, note: 'Milk' },
    { kind: 'expense', categoryId: category.id },
  ] as const;
  return {
    ...file,
    categories: [...(file.categories ?? []), category],
    steps: file.steps.filter(({ op }) => op !== 'recordRepeats'),
    repeats: entries.map((entry): FileRepeat => ({
      id: entry.kind,
      from: addDays(file.today, -2),
      weekdays: ALL_WEEKDAYS,
      entry: {
        ...entry,
        accountId: 'cash',
        amountMinor: 0,
        amountText: typedAmount,
      },
    })),
  };
}

export async function tourRepeatScreens(driver: TourDriver) {
  const { app, t, book } = driver;
  await loadBook(driver, createBookWithRepeats(book));

  await driver.tap('repeats.round.notice', { count: 2 });
  await driver.inspectScreen('Round', app.getByRole('checkbox'));
  await row(
    app,
    `${book.customerName}: ${t('repeats.round.quantity')}`,
  ).click();
  await driver.inspectScreen('quantity sheet', driver.getButton('common.done'));
  await driver.tap('repeats.detail.open');
  await driver.tap('repeats.detail.pause');
  await driver.tap('repeats.detail.pauseDays', { count: 7 });
  await driver.inspectScreen(
    'RepeatDetail',
    app.getByRole('heading', { name: t('repeats.detail.pauses') }),
  );
  await driver.tap('common.edit');
  await driver.inspectScreen('RepeatForm', driver.getButton('common.save'));
  await driver.goBack();
  await driver.goBack();
  await driver.inspectScreen('Round with a pause');
  await driver.tap('repeats.round.missed', { count: 2 });
  await driver.inspectScreen(
    'MissedDays',
    driver.getButton('repeats.missed.skip'),
  );
  await driver.goBack();
  await driver.tap('repeats.round.seeAll');
  await driver.inspectScreen('Repeats', driver.getButton('repeats.add'));
  await driver.goBack();
  await driver.goBack();

  await driver.openTab('Settings');
  await device(driver.page).set({ notificationsDenied: true });
  await app.getByRole('switch', { name: t('comingUp.morning.title') }).click();
  await driver.inspectScreen(
    'denied notifications',
    driver.getButton('common.openSettings'),
  );
  await driver.tap('comingUp.title');
  await driver.inspectScreen('ComingUp', app.getByText(t('comingUp.payTotal')));
}
