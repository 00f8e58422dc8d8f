import { seededRandom } from '../../../dev/random';
import { saveBusiness } from '../../../src/database';
import { Refusal } from '../../../src/domain/records/refusal';
import { FaultyStorage } from './books';
import { HOUR_MS, MINUTE_MS, Phone, SHOP, syncAll, YEAR_MS } from './phones';
import { randomEdit } from './randomEdits';

const SKEWS_MS = [0, 0, YEAR_MS, -YEAR_MS, 7 * MINUTE_MS, -HOUR_MS];
const FAULTS = /^(dropped|database or disk is full)$/;
const BY_SYNC =
  /^(partyBack|typeKept|partySplit|currencyKept|otherCurrency|moved)-/;

const UNTYPED = /^(updatedAt|editId|createdAt|deletedAt|remoteKey|syncState)$/;
/** What a version says, leaving out what nobody types. */
const gist = record =>
  JSON.stringify(
    Object.entries(record)
      .filter(([field, value]) => !UNTYPED.test(field) && value !== undefined)
      .sort(),
  );

/** Tells `history` of every version that reaches the disk, so that it need not take the engine's word. */
class WatchedStorage extends FaultyStorage {
  constructor(history) {
    super();
    this.history = history;
  }

  async setMany(entries) {
    const keys = Object.keys(entries).filter(key => key.includes('/r/'));
    const olds = keys.map(key => JSON.parse(this.values.get(key) ?? '{}'));
    await super.setMany(entries);
    for (const [index, key] of keys.entries()) {
      const before = olds[index].record;
      const { record, syncState } = JSON.parse(entries[key]);
      if (syncState === 'synced' || record.editId === before?.editId) continue;
      if (!BY_SYNC.test(record.editId) && record.editId !== 'built-in')
        this.history.saved.add(gist(record));
      if (before) this.history.editedLater.add(gist(before));
      if (key.includes('/parties/') && record.deleted && !before?.deleted)
        for (const known of this.values.keys())
          this.history.binnedKnowingly.add(
            `${record.id} ${known.split('/r/entries/')[1]}`,
          );
    }
  }
}

/** Three phones that edit, sync, crash and change their clocks at random, over a network that loses and delays messages. */
class Simulation {
  history = {
    saved: new Set(),
    editedLater: new Set(),
    binnedKnowingly: new Set(),
  };
  phones = [];
  syncing = new Set();
  calls = new Set();
  latePushes = [];
  stormy = false;
  words = 0;

  constructor(seed, server) {
    this.random = seededRandom(seed);
    this.server = server;
  }

  async start() {
    for (const hasBook of [1, 0.4, 0.4].map(this.random.chance)) {
      const storage = new WatchedStorage(this.history);
      const phone = await Phone.open(this.server, storage);
      phone.cloud = this.unreliable(phone.cloud);
      this.phones.push(phone);
      if (!hasBook) continue;
      await phone.write(saveBusiness, SHOP);
      for (const name of ['Ram', 'Sita'])
        await phone.addParty(`w${this.words++}`, { name });
    }
    if (this.random.chance(0.7))
      for (const phone of [...this.phones, ...this.phones])
        await this.sync(phone);
    this.stormy = true;
  }

  unreliable(cloud) {
    const happens = odds => this.stormy && this.random.chance(odds);
    const attempt = async (name, input) => {
      if (happens(0.03)) await this.meanwhile();
      if (name === 'push' && happens(0.3)) await this.meanwhile();
      const odds = name === 'push' ? 0.1 : 0.008;
      if (happens(odds)) {
        if (name === 'push') this.latePushes.push(() => cloud.push(...input));
        throw new Error('dropped');
      }
      const reply = await cloud[name](...input);
      if (happens(odds)) await this.meanwhile();
      if (happens(odds)) throw new Error('dropped');
      return reply;
    };
    const wrapped = { ...cloud };
    for (const name of ['nowMs', 'get', 'list', 'revisionSum', 'push'])
      wrapped[name] = (...input) => {
        const call = attempt(name, input);
        this.calls.add(call);
        return call;
      };
    return wrapped;
  }

  async edit(phone) {
    const ids = await phone.book.recordIds();
    if (ids.business.length === 0) return;
    const edit = randomEdit(this.random, ids, `w${this.words++}`);
    const putBack = (await phone.book.write(edit))?.putBack;
    if (putBack) this.history.editedLater.add(gist(putBack));
  }

  async sync(phone) {
    if (this.syncing.has(phone)) return;
    this.syncing.add(phone);
    try {
      const { question, refused, unreadable } = await phone.sync();
      expect(refused + unreadable).toBe(0);
      if (question === 'download') await phone.replace();
      if (question === 'twoBooks') await phone.merge(this.choose);
      return question;
    } finally {
      this.syncing.delete(phone);
    }
  }

  choose = ({ parties, openings }) => {
    const keeps = ['both', 'cloud', 'phone'];
    const among = options => pair => [pair.phone.id, this.random.pick(options)];
    return Object.fromEntries([
      ...parties.map(among([...keeps, 'joined', 'joined', 'both'])),
      ...openings.map(among(keeps)),
    ]);
  };

  /** Something happens on some phone, perhaps in the middle of a sync. */
  async meanwhile() {
    const { pick, between } = this.random;
    const phone = pick(this.phones);
    const roll = between(1, 100);
    await this.server.pass(between(1, 2000));
    if (roll <= 62) await this.edit(phone).catch(this.shrug);
    else if (roll <= 90) await this.sync(phone).catch(this.shrug);
    else if (roll <= 95) await this.latePushes.shift()?.();
    else phone.skewMs = pick(SKEWS_MS);
  }

  shrug = error => {
    if (!(error instanceof Refusal || FAULTS.test(error.message))) throw error;
  };

  async step() {
    const { pick, between, chance } = this.random;
    await this.server.pass(pick([0, 0, MINUTE_MS, HOUR_MS]));
    const doomed = chance(0.1) && pick(this.phones);
    if (doomed) {
      doomed.storage.writesLeft = between(0, 15);
      await this.sync(doomed).catch(this.shrug);
    } else {
      await this.meanwhile();
    }
    for (const call of this.calls) await call.catch(this.shrug);
    this.calls.clear();
    if (doomed) await doomed.restart();
  }

  /** Gives the phones that share the book. One whose own book is in another currency stays apart. */
  async calmDown() {
    this.stormy = false;
    for (const deliver of this.latePushes) await deliver();
    for (const phone of [...this.phones, ...this.phones])
      await this.sync(phone).catch(this.shrug);
    const linked = [];
    for (const phone of this.phones)
      if (!(await phone.sync()).question) linked.push(phone);
    return linked;
  }

  async check(linked) {
    await syncAll(...linked);
    const newcomer = await Phone.open(this.server);
    await newcomer.replace();
    const contents = await syncAll(linked[0], newcomer);

    const { saved, editedLater, binnedKnowingly } = this.history;
    const lines = [];
    const accountedFor = new Set(editedLater);
    for (const phone of this.phones) {
      lines.push(...(await phone.log()));
      for (const record of Object.values(await phone.contents()))
        accountedFor.add(gist(record));
    }
    for (const { record } of lines) accountedFor.add(gist(record));
    expect([...saved].filter(kept => !accountedFor.has(kept))).toEqual([]);

    const { currency } = contents['business/business'];
    const misfits = Object.values(contents).filter(entry => {
      if (!entry.amountMinor || entry.deleted) return false;
      const party = contents[`parties/${entry.partyId}`];
      return (
        entry.partyType !== party?.type ||
        entry.currency !== currency ||
        (party?.deleted && !binnedKnowingly.has(`${party.id} ${entry.id}`))
      );
    });
    expect(misfits).toEqual([]);
  }
}

/** Rejects unless the books end equal with nothing lost. */
export async function simulate(seed, server, steps) {
  const simulation = new Simulation(seed, server);
  await simulation.start();
  for (let step = 0; step < steps; step++) await simulation.step();
  await simulation.check(await simulation.calmDown());
}
