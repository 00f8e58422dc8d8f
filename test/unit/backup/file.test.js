import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { readFigures } from '../../../dev/replay/figures';
import {
  editRecord,
  getLogoUri,
  moveToBin,
  saveLogo,
  savePhotos,
} from '../../../src/database';
import { createBackupFile } from '../../../src/sync/backupFile/create';
import { openBackupFile } from '../../../src/sync/backupFile/open';
import {
  adoptBackupFile,
  previewFileRestore,
  restoreBackupFile,
} from '../../../src/sync/backupFile/restore';
import { LOGO_URI } from '../papers/support';
import format2Figures from '../../cases/format-2.figures.json';
import { TODAY } from '../support/books';
import { MemoryServer } from '../support/memoryCloud';
import { HOUR_MS, Phone, syncAll, twoPhones, YEAR_MS } from '../support/phones';
import { archives, createContext } from './standIns';

let server;
let phone;
let otherPhone;
let zip;

beforeEach(async () => {
  server = new MemoryServer();
  [phone, otherPhone] = await twoPhones(server);
  await phone.save('sale', 500, { partyId: 'ram', note: 'चीनी "5 kg"' });
  await phone.save('binned', 70);
  await phone.write(moveToBin, 'entries', 'binned');
  await phone.write(
    savePhotos,
    'sale',
    [],
    [{ id: 'photo', mime: 'image/jpeg', sizeBytes: 4 }],
  );
  zip = (
    await createBackupFile(
      createContext(phone, new Map([['photo.jpg', strToU8('JPEG')]])),
    )
  ).file.uri;
});

async function adoptOnNewPhone(bytes) {
  const newPhone = await Phone.open(new MemoryServer());
  const context = createContext(newPhone);
  await adoptBackupFile(context, await openBackupFile(archives, bytes));
  return { newPhone, photos: context.photos };
}

async function readRecords(source) {
  return Object.fromEntries(
    Object.entries(await source.contents()).map(
      ([path, { syncState, ...record }]) => [path, record],
    ),
  );
}

/** Previews a restore, and returns the function that confirms it. */
async function previewRestore(mode) {
  const file = await openBackupFile(archives, zip);
  const shownPreview = (await previewFileRestore(phone.book, file))[mode];
  return () =>
    restoreBackupFile(createContext(phone), file, { mode, shownPreview });
}

test('a new phone gets the logo', async () => {
  await phone.write(saveLogo, LOGO_URI, 'yearly');
  const { file } = await createBackupFile(createContext(phone));

  const { newPhone } = await adoptOnNewPhone(file.uri);

  expect(await newPhone.book.read(getLogoUri)).toBe(LOGO_URI);
});

test('a new phone gets equal records, those in the bin too', async () => {
  const { newPhone } = await adoptOnNewPhone(zip);

  expect(await readRecords(newPhone)).toEqual(await readRecords(phone));
});

test("a new phone's bin keeps its days, whatever the date", async () => {
  const newPhone = await Phone.open(server);
  newPhone.skewMs = YEAR_MS;

  await adoptBackupFile(
    createContext(newPhone),
    await openBackupFile(archives, zip),
  );

  expect(await newPhone.bin()).toMatchObject([{ daysLeft: 30 }]);
});

test('a file written in format 2 opens with its figures', async () => {
  const { newPhone } = await adoptOnNewPhone(
    readFileSync(`${__dirname}/../../cases/format-2.backup.zip`),
  );

  expect(await newPhone.read(readFigures, TODAY)).toEqual(format2Figures);
});

test('a new phone gets the attachments’ files', async () => {
  const { photos } = await adoptOnNewPhone(zip);

  expect(strFromU8(photos.get('photo.jpg'))).toBe('JPEG');
});

test('the file has nothing of the phone or of its cloud account', async () => {
  await phone.storage.setMany({
    'device/lock': '"secret"',
    'device/cloudAccount': '"secret"',
  });
  await phone.write(editRecord, 'attachments', {
    id: 'photo',
    remoteKey: 'secret',
  });

  const { file } = await createBackupFile(createContext(phone));

  const text = Object.values(unzipSync(file.uri))
    .map(bytes => strFromU8(bytes))
    .join();
  expect(text).toContain('"sale"');
  expect(text).not.toMatch(
    new RegExp(`secret|${server.account.uid}|${server.account.email}`),
  );
});

test('an attachment that is not on the phone is counted as missing', async () => {
  expect(
    (await createBackupFile(createContext(phone))).missingAttachmentCount,
  ).toBe(1);
});

test.each([
  ['notBackup', 'gallabahi.json', () => undefined],
  ['newer', 'gallabahi.json', () => '{"format":3}'],
  [
    'newer',
    'gallabahi.json',
    text => text.replace('"collection":"parties"', '"collection":"stock"'),
  ],
  ['damaged', 'gallabahi.json', text => text.slice(0, -9)],
  ['damaged', 'records/entries-1.json', () => undefined],
  [
    'damaged',
    'records/entries-1.json',
    text => JSON.stringify(JSON.parse(text).slice(1)),
  ],
  [
    'damaged',
    'records/entries-1.json',
    text => text.replace('"amountMinor":500', '"amountMinor":-5'),
  ],
  ['damaged', 'attachments/photo.jpg', () => undefined],
])(
  'a file is refused as %s after a change to %s (%#)',
  async (expected, path, change) => {
    const { [path]: original, ...members } = unzipSync(zip);
    const text = change(strFromU8(original));

    const changedZip = zipSync(
      text ? { ...members, [path]: strToU8(text) } : members,
    );

    expect(await openBackupFile(archives, changedZip)).toBe(expected);
  },
);

test.each([
  ['merge', 530],
  ['replace', 500],
])(
  'a %s brings a deleted sale back, and reaches the other phone',
  async (mode, expectedMinor) => {
    await phone.write(moveToBin, 'entries', 'sale');
    await phone.save('later', 30, { partyId: 'ram' });
    await syncAll(phone, otherPhone);
    server.pass(HOUR_MS);
    const confirmRestore = await previewRestore(mode);

    await confirmRestore();

    await syncAll(phone, otherPhone);
    expect((await otherPhone.overview()).toReceiveMinor).toBe(expectedMinor);
  },
);

test('a replace is refused if an entry arrived after its preview', async () => {
  await phone.save('later', 30);
  const confirmRestore = await previewRestore('replace');
  await phone.save('unseen', 9);

  await expect(confirmRestore()).rejects.toMatchObject({
    name: 'BookChangedError',
  });

  expect((await phone.overview()).cashInHandMinor).toBe(39);
});
