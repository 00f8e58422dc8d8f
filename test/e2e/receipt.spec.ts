import { writeFile } from 'node:fs/promises';
import type { EntryInput } from '../../src/database';
import { expect, test } from './fixtures';
import { button, openTab, row } from './support/book';
import { device as phone } from './support/device';
import { ledgerBook, loadBook } from './support/loadBook';
import { pdfPages } from './support/reportFiles';

const ENTRIES: Partial<EntryInput>[] = [
  { amountMinor: 50_000, note: 'Rice', dueDate: '2026-03-17' },
  { amountMinor: 20_000, note: 'Part', kind: 'payment', date: '2026-03-12' },
];

for (const { note, date, lines } of [
  {
    note: 'Rice',
    date: '2026-03-10',
    lines:
      'Your purchase|₹500|Sharma & Sons|Date|10 Mar 2026|Due date|17 Mar 2026|Note|Rice|Balance after this|₹500 to pay',
  },
  {
    note: 'Part',
    date: '2026-03-12',
    lines:
      'Your payment|₹200|Sharma & Sons|Date|12 Mar 2026|Payment account|Cash|Note|Part|Balance|₹300 to pay',
  },
])
  test(`reports: the receipt card is shared as a picture: ${lines.split('|')[0]}`, async ({
    device,
    page,
    app,
  }, info) => {
    await loadBook(device, ledgerBook('Sharma & Sons', ENTRIES));
    await row(app, 'Sharma').click();
    await row(app, note).click();
    await button(app, 'Share receipt').click();
    const card = app.getByTestId('receipt');
    expect((await card.innerText()).replace(/\n/g, '|')).toBe(
      `SS|Sample Stores|${lines}|Thank you`,
    );

    const { name, bytes } = await phone(page).sharedFile(() =>
      button(app, 'Share as a picture').click(),
    );
    await writeFile(info.outputPath(name), bytes);
    expect(name).toBe(`Receipt_Sharma-Sons_${date}.png`);
    expect(bytes.toString('latin1', 1, 4)).toBe('PNG');
    const { width, height } = await card.boundingBox();
    expect(bytes.readUInt32BE(20) / bytes.readUInt32BE(16)).toBeCloseTo(
      height / width,
      1,
    );
  });

test("reports: an older sale's receipt with a UPI id has only today's balance", async ({
  device,
  app,
}) => {
  await loadBook(
    device,
    ledgerBook('Sharma & Sons', ENTRIES, { upiId: 'shop@bank' }),
  );
  await row(app, 'Sharma').click();
  await row(app, 'Rice').click();

  await button(app, 'Share receipt').click();

  await expect(app.getByTestId('paymentRequest')).toContainText('₹300');
  await expect(app.getByTestId('receipt')).not.toContainText('Balance');
});

for (const [which, business] of Object.entries({
  usual: {
    name: 'Sharma & <Sons>',
    ownerName: 'Asha Sharma',
    phone: '98765 43210',
    upiId: 'sharma@example',
    address: '12 Market Road, Indore',
  },
  longest: {
    name: 'WHOLESALE '.repeat(6).trim(),
    ownerName: 'MAHESHWAR '.repeat(6).trim(),
    phone: '+91 98765 43210',
    upiId: `${'a'.repeat(40)}@example`,
    address: 'MAIN ROAD '.repeat(20).trim(),
    taxId: '7'.repeat(40),
  },
}))
  test(`reports: the business card is one page with the ${which} details`, async ({
    device,
    page,
    app,
  }, info) => {
    await loadBook(device, ledgerBook('Ramesh', [], business));
    await openTab(app, 'Settings');
    await row(app, 'Business card').click();
    await expect(app.getByTestId('businessCard')).toContainText(
      business.address,
    );
    const { name, bytes } = await phone(page).sharedFile(() =>
      button(app, 'Share as a PDF').click(),
    );
    await writeFile(info.outputPath(name), bytes);
    const pages = await pdfPages(bytes, page);
    expect(name).toMatch(/^Business-card_.+\.pdf$/);
    expect(pages).toHaveLength(1);
    for (const value of Object.values(business))
      expect(pages[0]).toContain(value);
  });
