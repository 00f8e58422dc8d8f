import type { Locator } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { MAX_ROWS } from '../../src/reports/request';
import { type Device, expect, test } from './fixtures';
import {
  addEntry,
  addParty,
  button,
  choose,
  detail,
  headline,
  loadSampleShop,
  onboard,
  openTab,
  pickDay,
  row,
  text,
} from './support/book';
import { orderPlan, submitNewAccount } from './support/cloud';
import { device as phone } from './support/device';
import { ledgerBook, loadBook, TODAY } from './support/loadBook';
import { setPin, stayAway, typePin } from './support/lock';
import { totalsIn, csvRows, paiseIn, pdfPages } from './support/reportFiles';

const share = ({ page, app }: Device, format: string) =>
  phone(page).sharedFile(() => button(app, `Share ${format}`).click());

async function pick(app: Locator, filter: string, choice: string) {
  await row(app, `${filter}:`).click();
  await choose(app, new RegExp(`^${choice}`));
}

/** From the Reports tab. A statement is of the sample shop's Ramesh Tea Stall. */
async function openReport(app: Locator, title: string) {
  await button(app, title).click();
  if (title !== 'Statement') return;
  await app.getByRole('searchbox').fill('Ramesh Tea');
  await row(app, 'Ramesh Tea Stall').click();
}

async function openStatement(app: Locator, party: string) {
  await row(app, party).click();
  await button(app, 'Statement').click();
}

test('reports: a CSV for chosen dates includes both end days and carries the earlier balance', async ({
  device,
  page,
  app,
  context,
}) => {
  await page.clock.install({ time: `${TODAY}T06:00:00Z` });
  await onboard(device);
  await addParty(app, 'Ramesh');
  for (const [opener, amount, day] of [
    ['Gave', '1000', '2026-02-28'],
    ['Gave', '500', '2026-03-01'],
    ['Got', '200', '2026-03-09'],
    ['Gave', '75.5', '2026-03-20'],
    ['Got', '100', '2026-03-31'],
    ['Gave', '9', '2026-04-01'],
  ])
    await addEntry(app, opener, amount, async () => {
      await row(app, 'Date').click();
      await pickDay(app, day, TODAY);
    });

  await context.setOffline(true);
  await button(app, 'Statement').click();
  await row(app, 'Period').click();
  await row(app, 'Choose dates').click();
  await pickDay(app, '2026-03-01', TODAY);
  await pickDay(app, '2026-03-31', '2026-03-01');
  await choose(app, 'CSV');
  const { name, bytes } = await share(device, 'CSV');

  expect(name).toBe('Statement_Ramesh_2026-03-01_2026-03-31.csv');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csvRows(bytes).map(cells => cells.join('|'))).toEqual([
    'Date|Details|Note|Due date|Previous balance|Gave|Got|Balance',
    '2026-03-01|Sale|||1000.00|500.00||1500.00',
    '2026-03-09|Payment (Cash)|||1500.00||200.00|1300.00',
    '2026-03-20|Sale|||1300.00|75.50||1375.50',
    '2026-03-31|Payment (Cash)|||1375.50||100.00|1275.50',
    '|Closing balance|||1000.00|575.50|300.00|1275.50',
  ]);
});

test('reports: Excel asks for Premium and keeps the choices; then all 15 files have the screens’ totals', async ({
  device,
  app,
}) => {
  test.slow();
  await loadSampleShop(device);
  const shown = async (label: string) => {
    await expect(headline(app)).toContainText(new RegExp(`${label}.*₹`));
    return paiseIn(await headline(app).innerText())[0];
  };
  // The figure that each report ends on, as the rest of the app shows it.
  const elsewhere = { 'Customer summary': await shown('To receive') };
  await choose(app, 'Suppliers');
  elsewhere['Supplier summary'] = await shown('To pay');
  await choose(app, 'Customers');
  elsewhere['Statement'] = paiseIn(
    await row(app, 'Ramesh Tea Stall').innerText(),
  ).at(-1);
  await openTab(app, 'Cashbook');
  elsewhere['Cashbook'] = await shown('Cash in hand');
  await openTab(app, 'Expenses');
  elsewhere['Expenses'] = await shown('');

  await openTab(app, 'Reports');
  await openReport(app, 'Statement');
  await pick(app, 'Period', 'All time');
  await choose(app, 'Excel');
  await button(app, 'Share Excel').click();
  await orderPlan(app, 'yearly');
  const { name } = await phone(device.page).sharedFile(() =>
    submitNewAccount(app),
  );
  expect(name).toMatch(/^Statement_Ramesh-Tea-Stall_Up-to-.+\.xlsx$/);

  for (const [report, lastFigure] of Object.entries(elsewhere)) {
    await button(app, 'Back').click();
    await openReport(app, report);
    await pick(
      app,
      'Period',
      report === 'Expenses' ? 'This month' : 'Last 7 days',
    );
    await expect(detail(app, '').last()).toBeVisible();
    const figures = paiseIn((await detail(app, '').allInnerTexts()).join(' '));
    expect(figures.at(-1), report).toBe(lastFigure);
    for (const [format, read] of Object.entries(totalsIn)) {
      await choose(app, format);
      const { bytes } = await share(device, format);
      expect(await read(bytes, device.page), `${report} as ${format}`).toEqual(
        figures,
      );
    }
  }
});

test('reports: a PDF has its header on every page, hides no row, and prints text as typed', async ({
  device,
  app,
}, info) => {
  const notes = [
    '',
    '<b>bold?</b> & "so"',
    'to عمران',
    'श्री लक्ष्मी',
    'W'.repeat(190),
    'one\ntwo\nthree',
    'Mustard oil, 5 L tin. '.repeat(8),
  ];
  const entries = Array.from({ length: 140 }, (_, n) => ({
    note: `#${n}# ${notes[n % notes.length]}`,
    amountMinor: 9_999_999_999,
    dueDate: '2026-03-31',
  }));
  await loadBook(
    device,
    ledgerBook('Ramesh <b>', entries, { address: 'Market Road\n'.repeat(12) }),
  );
  await openStatement(app, 'Ramesh');
  await pick(app, 'Period', 'Last month');
  const { bytes } = await share(device, 'PDF');
  await writeFile(info.outputPath('statement.pdf'), bytes);
  const pages = await pdfPages(bytes, device.page);

  expect(pages.length).toBeGreaterThan(3);
  for (const [index, page] of pages.entries()) {
    expect(page).toContain(
      'Date Details Due date Billed to you You paid Balance',
    );
    expect(page).toContain('Ramesh <b>');
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  }
  const whole = pages.join(' ');
  expect(whole.match(/#\d+#/g)).toEqual(entries.map((_, n) => `#${n}#`));
  expect(whole).toContain('Previous balance ₹0.00');
  expect(whole).toContain('<b>bold?</b> & "so"');
});

test('reports: an empty period says so and gives the balance, and a failed file can be tried again', async ({
  device,
  page,
  app,
}) => {
  await loadBook(device, ledgerBook('Ramesh', [{ amountMinor: 100_000 }]));
  await openStatement(app, 'Ramesh');
  await pick(app, 'Period', 'This month');
  const [printed] = await pdfPages((await share(device, 'PDF')).bytes, page);
  expect(printed).toMatch(/No entries in this period Closing .*₹1,000\.00$/);

  await choose(app, 'CSV');
  await phone(page).set({ storageFails: true });
  await button(app, 'Share CSV').click();
  await expect(text(app, 'The file could not be made')).toBeVisible();
  await phone(page).set({ storageFails: false });
  expect(csvRows((await share(device, 'CSV')).bytes)).toHaveLength(2);
});

test('reports: one too long for a PDF is refused with what to do instead', async ({
  device,
  app,
}) => {
  await loadBook(
    device,
    ledgerBook('Ramesh', Array(MAX_ROWS.pdf + 1).fill({})),
  );
  await openStatement(app, 'Ramesh');
  await pick(app, 'Period', 'All time');
  await button(app, 'Share PDF').click();
  await expect(text(app, /more than 2,500 rows.*Choose CSV/)).toBeVisible();
  await choose(app, 'CSV');
  expect(csvRows((await share(device, 'CSV')).bytes)).toHaveLength(
    MAX_ROWS.pdf + 3,
  );
});

test('reports: a slow one can be cancelled, lets an entry be saved, and never opens the share sheet over the lock', async ({
  device,
  page,
  app,
}) => {
  await loadBook(device, ledgerBook('Ramesh', [{}]));
  await setPin(app, '1234');
  let letPrint: (go: unknown) => void;
  const printerFree = new Promise(resolve => (letPrint = resolve));
  await page.route('**/stand-ins/pdf', route =>
    printerFree.then(() => route.continue()),
  );

  await openTab(app, 'Reports');
  await openReport(app, 'Customer summary');
  await button(app, 'Share PDF').click();
  await button(app, 'Cancel').click();
  await button(app, 'Share PDF').click();
  await expect(
    app.getByRole('progressbar', { name: 'Making the report' }),
  ).toBeVisible();
  await button(app, 'Back').click();
  await openTab(app, 'Home');
  await row(app, 'Ramesh').click();
  await addEntry(app, 'Gave', '9');
  await button(app, 'Back').click();
  await openTab(app, 'Reports');
  await expect(button(app, 'Sales, ₹9')).toBeVisible();

  await stayAway(page, 90);
  letPrint(true);
  await expect(
    app.getByText('The report you asked for is ready'),
  ).toBeAttached();
  expect(
    await page.evaluate(() => window.devDevice.activity.getState().files),
  ).toEqual([]);
  await typePin(app, '1234');
  const { name } = await phone(page).sharedFile(() =>
    button(app, 'Share it').click(),
  );
  expect(name).toBe('Customer-summary_2026-04-01_2026-04-30.pdf');
});
