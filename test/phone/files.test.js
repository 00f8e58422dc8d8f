import { NativeModules, Platform } from 'react-native';
import { localMedia } from '../../dev/phone/media';
import { A4 } from '../../src/reports/writers/pageLayout';
import { files, snapshots } from '../../src/services/phone/files';
import { pdf } from '../../src/services/phone/pdf';

const { HtmlToPdf, ReactNativeFs, RNViewShot } = NativeModules;
const { disk } = ReactNativeFs;

/** As Android's Uri and iOS's NSURL read it. */
const pathIn = uri => decodeURIComponent(new URL(uri).pathname);
const contentAt = uri => disk.get(pathIn(uri));

beforeEach(() => disk.clear());

test('a written file lies in the cache under its own name, whatever is in the name', async () => {
  const name = 'श्री #1 & 50% off?.csv';
  const content = '\ufeffनाम,₹';
  const { uri } = await files.write({
    name,
    mime: 'text/csv',
    content,
    encoding: 'utf8',
  });
  expect(pathIn(uri)).toBe(`/app/cache/shared/${name}`);
  expect(contentAt(uri)).toEqual(Buffer.from(content));
});

test('base64 is written as its bytes', async () => {
  const { uri } = await files.write({
    name: 'a.xlsx',
    content: 'UEv/AA==',
    encoding: 'base64',
  });
  expect([...contentAt(uri)]).toEqual([0x50, 0x4b, 0xff, 0]);
});

test('a photo is kept outside the cache, replaced, found and removed by name', async () => {
  disk.set('/app/cache/old one.jpg', 'old').set('/app/cache/new.jpg', 'new');
  await files.keepPhoto('p.jpg', 'file:///app/cache/old%20one.jpg');
  await files.keepPhoto('p.jpg', 'file:///app/cache/new.jpg');
  const uri = await files.findPhoto('p.jpg');
  expect(uri).toBe('file:///app/documents/photos/p.jpg');
  expect(contentAt(uri)).toBe('new');

  await files.removePhoto('p.jpg');
  await files.removePhoto('p.jpg');
  expect(await files.findPhoto('p.jpg')).toBeUndefined();
});

test('photos are excluded from iOS backups, as the book is', async () => {
  const mkdir = jest.spyOn(ReactNativeFs, 'mkdir');
  disk.set('/app/cache/bill.jpg', 'bytes');

  await files.keepPhoto('p.jpg', 'file:///app/cache/bill.jpg');

  expect(mkdir).toHaveBeenLastCalledWith('/app/documents/photos', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a photo that was only half copied is not found', async () => {
  ReactNativeFs.copyFile.mockImplementationOnce(async (_from, to) => {
    disk.set(to, 'ha');
    throw new Error('ENOSPC');
  });
  await expect(files.keepPhoto('p.jpg', 'file:///a.jpg')).rejects.toThrow(
    'ENOSPC',
  );
  expect(await files.findPhoto('p.jpg')).toBeUndefined();
});

test('a snapshot is moved to where the share sheet can reach it', async () => {
  disk.set('/elsewhere/shot.png', 'png');
  RNViewShot.captureRef.mockResolvedValue(
    Platform.select({
      android: 'file:///elsewhere/shot.png',
      ios: '/elsewhere/shot.png',
    }),
  );
  const { uri, mime } = await snapshots.capture(7, 'Receipt.png');
  expect([uri, mime]).toEqual([
    'file:///app/cache/shared/Receipt.png',
    'image/png',
  ]);
  expect(contentAt(uri)).toBe('png');
});

test('PDFs are printed one at a time, on white, and a failure holds up no other', async () => {
  let busy = false;
  HtmlToPdf.convert.mockImplementation(async ({ html }) => {
    if (busy) throw new Error('CONVERSION_IN_PROGRESS');
    busy = true;
    await new Promise(setImmediate);
    busy = false;
    if (html.startsWith('bad')) throw new Error('PDF_WRITE_FAILED');
    disk.set('/tmp/out.pdf', html);
    return { filePath: '/tmp/out.pdf', numberOfPages: '1', base64: '' };
  });
  const page = { widthPt: 595, heightPt: 842, marginPt: 30 };
  const [bad, good] = await Promise.allSettled(
    ['bad', 'good'].map(html => pdf.print({ name: `${html}.pdf`, html, page })),
  );

  expect(bad.reason.message).toBe('PDF_WRITE_FAILED');
  expect(good.value.uri).toBe('file:///app/cache/shared/good.pdf');
  expect(contentAt(good.value.uri)).toContain(
    Platform.select({ android: 'margin:30pt', ios: 'margin:0pt' }),
  );
  expect(HtmlToPdf.convert).toHaveBeenLastCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      padding: 30,
      bgColor: '#ffffff',
    }),
  );
});

test("the dev phone's media store gives back what it was given, until that is removed", async () => {
  disk.set('/app/cache/a.jpg', 'bill');
  const remoteKey = await localMedia.put('file:///app/cache/a.jpg');
  expect(contentAt(await localMedia.get(remoteKey))).toBe('bill');
  await localMedia.remove(remoteKey);
  await expect(localMedia.get(remoteKey)).rejects.toThrow(remoteKey);
});

test('a PDF job that never settles times out and does not block the next job', async () => {
  jest.useFakeTimers();
  disk.set('/tmp/out.pdf', 'pdf');
  HtmlToPdf.convert
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValueOnce({ filePath: '/tmp/out.pdf' });
  const job = { name: 'report.pdf', html: '<p>', page: A4 };
  const onSettled = jest.fn();

  Promise.allSettled([pdf.print(job), pdf.print(job)]).then(onSettled);
  await jest.runAllTimersAsync();
  jest.useRealTimers();

  expect(onSettled).toHaveBeenCalledWith([
    expect.objectContaining({ status: 'rejected' }),
    expect.objectContaining({ status: 'fulfilled' }),
  ]);
});
