import { runJob, saveParty } from '../../../src/database';
import { MAX_ROWS } from '../../../src/reports';
import { openShop, saveAll } from '../support/books';
import { fileOf, gave, MARCH, STATEMENT } from './support';

test('a summary of one row is printed in a book of 2,501 customers', async () => {
  const { book, add } = await openShop();
  const idleCustomers = Array.from({ length: MAX_ROWS.pdf }, (_, index) => ({
    id: `idle${index}`,
    type: 'customer',
    name: `Idle ${index}`,
  }));
  await runJob(book, { itemCount: idleCustomers.length }, (tx, job) =>
    job.forEach('parties', idleCustomers, party => saveParty(tx, party)),
  );
  await add(gave('03-01', 500));

  const { html } = await fileOf(
    book,
    { kind: 'customers', period: MARCH },
    'pdf',
  );

  expect(html).toContain('Ramesh');
  expect(html).toContain('Page 1 of 1');
});

test('2,500 rows with long notes are refused for their pages', async () => {
  const { book } = await openShop();
  const note = 'Mustard oil, 5 L tin. '.repeat(9);
  await saveAll(book, Array(MAX_ROWS.pdf).fill(gave('03-01', 1, { note })));

  await expect(fileOf(book, STATEMENT, 'pdf')).rejects.toMatchObject({
    name: 'ReportStopped',
    why: 'tooManyPages',
  });
});
