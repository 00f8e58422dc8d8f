import {
  getLogoUri,
  queueLength,
  removeLogo,
  saveLogo,
} from '../../../src/database';
import { MemoryServer } from '../support/memoryCloud';
import { syncAll, twoPhones } from '../support/phones';

const LOGO_URI = 'data:image/png;base64,TG9nbw==';

describe('a logo in a book whose account has no Premium', () => {
  let server, a, b, outcome;
  beforeEach(async () => {
    server = new MemoryServer();
    [a, b] = await twoPhones(server);
    server.forbids = record => Boolean(record.dataUri);
    await a.write(saveLogo, LOGO_URI, 'yearly');
    await a.save('sale', 100);
    outcome = await a.sync();
  });

  test('stays on its phone', async () => {
    expect(await a.read(getLogoUri)).toBe(LOGO_URI);
  });

  test('is neither refused nor waiting', async () => {
    expect(outcome).toMatchObject({ sent: 1, refused: 0 });
    for (const queue of ['refused', 'unsent'])
      expect(await a.read(queueLength, queue)).toBe(0);
  });

  test('is not sent again under the same plan', async () => {
    const push = jest.spyOn(a.cloud, 'push');

    await a.sync();

    expect(push).not.toHaveBeenCalled();
  });

  test('reaches the other phone once the account has Premium', async () => {
    server.forbids = () => false;
    server.head.planVersion++;
    server.head.changeCount++;

    await a.poll();
    await b.poll();

    expect(await b.read(getLogoUri)).toBe(LOGO_URI);
  });

  test('can be removed', async () => {
    await a.write(removeLogo);

    expect((await syncAll(a, b))['logos/logo'].dataUri).toBeUndefined();
  });
});
