import assert from 'node:assert/strict';
import {
  binPage,
  Book,
  getListed,
  getOverview,
  getRecord,
  getStored,
  saveBusiness,
  saveEntry,
  saveParty,
} from '../../../src/database';
import { editLogPage } from '../../../src/database/editLog';
import { COLLECTIONS } from '../../../src/domain/records';
import { CloudCopy } from '../../../src/sync/cloudCopy';
import { findDoubles, stepsFor } from '../../../src/sync/merge';
import { syncBook } from '../../../src/sync/syncBook';
import { allLines, entryOf, FaultyStorage } from './books';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const YEAR_MS = 365 * 24 * HOUR_MS;
export const SHOP = { name: 'Stores', ownerName: 'Owner', currency: 'INR' };
/** In the past by any of the clocks that the tests set. */
export const LONG_AGO = '2024-03-10';

/** A phone with its own storage and clock, signed in to a server's account. */
export class Phone {
  skewMs = 0;

  static async open(server, storage = new FaultyStorage()) {
    const phone = Object.assign(new Phone(), { server, storage });
    phone.cloud = await server.connect();
    await phone.restart();
    return phone;
  }

  /** With a book of its own, which has never been synced. */
  static async withBook(server, business) {
    const phone = await Phone.open(server);
    await phone.write(saveBusiness, { ...SHOP, ...business });
    return phone;
  }

  async restart() {
    this.storage.writesLeft = Infinity;
    this.lastOutcome = undefined;
    this.book = await Book.open(this.storage, {
      nowMs: () => this.server.nowMs() + this.skewMs,
    });
  }

  read = (query, ...input) => this.book.read(tx => query(tx, ...input));
  write = (command, ...input) => this.book.write(tx => command(tx, ...input));
  sync = () => this.#syncAfter(undefined);
  /** A scheduled sync, which pulls only if the head has changed. */
  poll = () => this.#syncAfter(this.lastOutcome);
  record = (collection, id) => this.read(getRecord, collection, id);
  overview = () => this.read(getOverview);
  log = () => allLines(this.book, editLogPage);
  bin = () => allLines(this.book, binPage);

  stateOf = async id => (await this.read(getStored, 'entries', id)).syncState;

  addParty = (id, fields) =>
    this.write(saveParty, { id, type: 'customer', name: id, ...fields });

  /** Cash in or, given a party, credit. */
  save = (id, amountMinor, fields = {}) =>
    this.write(
      saveEntry,
      entryOf({
        id,
        amountMinor,
        kind: fields.partyId ? 'credit' : 'cash_in',
        date: LONG_AGO,
        ...fields,
      }),
    );

  async #syncAfter(previous) {
    const { book, cloud, appVersion } = this;
    this.lastOutcome = undefined;
    this.lastOutcome = await syncBook(book, cloud, { previous, appVersion });
    return this.lastOutcome;
  }

  async #download() {
    this.lastOutcome = undefined;
    const copy = await CloudCopy.open(this.book, this.cloud);
    await copy.download();
    return copy;
  }

  async replace() {
    await (await this.#download()).replace();
  }

  /** Gives what was shown as being in both books. */
  async merge(choose = () => ({})) {
    const copy = await this.#download();
    const doubles = await findDoubles({ phone: this.book, cloud: copy.book });
    await copy.merge(stepsFor(doubles, choose(doubles)));
    return doubles;
  }

  /** Every record with its sync state, by collection and id. */
  async contents() {
    const ids = await this.book.recordIds();
    const places = COLLECTIONS.flatMap(collection =>
      ids[collection].map(id => ({ collection, id })),
    );
    const found = await this.read(getListed, places);
    return Object.fromEntries(
      found.map(({ record, syncState }, index) => [
        `${places[index].collection}/${record.id}`,
        { ...record, syncState },
      ]),
    );
  }
}

/** Two phones that share a book with the customer `ram`. */
export async function twoPhones(server) {
  const a = await Phone.withBook(server);
  await a.addParty('ram');
  await a.sync();
  const b = await Phone.open(server);
  await b.replace();
  await server.pass(HOUR_MS);
  return [a, b];
}

/** Syncs in turn until nothing moves, then checks that the books are the same and wholly synced. */
export async function syncAll(...phones) {
  for (let round = 0, moved = true; moved; round++) {
    if (round === 8) throw new Error('The phones never come to rest');
    moved = false;
    for (const phone of phones) {
      const { sent, received } = await phone.sync();
      if (sent + received > 0) moved = true;
    }
  }
  const contents = await phones[0].contents();
  assert.deepEqual(
    Object.values(contents).filter(({ syncState }) => syncState !== 'synced'),
    [],
  );
  for (const phone of phones.slice(1)) {
    assert.deepEqual(await phone.contents(), contents);
    assert.deepEqual(await phone.overview(), await phones[0].overview());
  }
  return contents;
}
