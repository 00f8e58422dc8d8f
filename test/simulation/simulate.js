import assert from 'node:assert/strict';
import { seededRandom } from '../../dev/random';
import { saveBusiness } from '../../src/database';
import { chosenCurrency } from '../../src/database/syncValues';
import { DAY_MS } from '../../src/domain/calendar/days';
import { Refusal } from '../../src/domain/records/refusal';
import {
  HOUR_MS,
  MINUTE_MS,
  Phone,
  SHOP,
  YEAR_MS,
} from '../unit/support/phones';
import { DeletionTracker } from './deletions';
import { createHistory, RecordingStorage } from './history';
import {
  assertBookConsistent,
  assertJobsWhole,
  assertNoVersionLost,
  assertRecentDeletionsInBin,
} from './invariants';
import { makeRandomEdit } from './randomEdits';

const SKEWS_MS = [0, 0, YEAR_MS, -YEAR_MS, 7 * MINUTE_MS, -HOUR_MS];
const INJECTED_FAULT = /^(dropped|database or disk is full)$/;
const READ_CALLS = [
  'nowMs',
  'getHead',
  'get',
  'list',
  'revisionSum',
  'getJournalChunk',
];
const WRITE_CALLS = ['push', 'putJournalChunk', 'openJournal', 'removeJournal'];
const MAX_SETTLING_ROUNDS = 12;

function ignoreExpectedError(error) {
  if (!(error instanceof Refusal || INJECTED_FAULT.test(error.message)))
    throw error;
}

/** Three phones that edit, sync, crash and change their clocks at random, over a network that loses and delays messages. */
class Simulation {
  history = createHistory();
  phones = [];
  syncingPhones = new Set();
  pendingCalls = new Set();
  delayedWrites = [];
  injectsFaults = false;
  idCount = 0;

  constructor(seed, server, isInMemory) {
    this.isInMemory = isInMemory;
    this.random = seededRandom(seed);
    this.server = server;
    this.deletions = new DeletionTracker(server);
  }

  createId = () => `w${this.idCount++}`;

  async start() {
    for (const hasBook of [1, 0.4, 0.4].map(this.random.chance)) {
      const phone = await Phone.open(
        this.server,
        new RecordingStorage(this.history),
      );
      phone.cloud = this.injectFaults(this.deletions.track(phone.cloud));
      this.phones.push(phone);
      if (!hasBook) continue;
      await phone.write(saveBusiness, SHOP);
      for (const name of ['Ram', 'Sita'])
        await phone.addParty(this.createId(), { name });
    }
    if (this.random.chance(0.7))
      for (const phone of [...this.phones, ...this.phones])
        await this.sync(phone);
    this.injectsFaults = true;
  }

  injectFaults(cloud) {
    const happens = odds => this.injectsFaults && this.random.chance(odds);
    const attemptCall = async (name, input) => {
      const isWrite = WRITE_CALLS.includes(name);
      if (happens(isWrite ? 0.25 : 0.02)) await this.runRandomEvent();
      const odds = isWrite ? 0.08 : 0.006;
      if (happens(odds)) {
        if (isWrite) this.delayedWrites.push(() => cloud[name](...input));
        throw new Error('dropped');
      }
      const reply = await cloud[name](...input);
      if (happens(odds)) await this.runRandomEvent();
      if (happens(odds)) throw new Error('dropped');
      return reply;
    };
    const wrapped = { ...cloud };
    for (const name of [...READ_CALLS, ...WRITE_CALLS])
      wrapped[name] = (...input) => {
        const call = attemptCall(name, input);
        this.pendingCalls.add(call);
        return call;
      };
    return wrapped;
  }

  async edit(phone) {
    const recordIds = await phone.book.recordIds();
    if (recordIds.accounts.length > 0)
      await makeRandomEdit({ ...this, phone, recordIds });
  }

  async answerQuestion(phone, { question, currencies }) {
    if (question === 'download') await phone.replace();
    if (question === 'twoBooks') await phone.merge(this.pickChoices);
    if (question !== 'currency') return;
    await phone.write(
      chosenCurrency.set,
      this.injectsFaults ? this.random.pick(currencies) : 'INR',
    );
    phone.lastOutcome = undefined;
  }

  async sync(phone) {
    if (this.syncingPhones.has(phone)) return undefined;
    this.syncingPhones.add(phone);
    try {
      const outcome = await phone.poll();
      assert.equal(
        outcome.refused + outcome.unreadable,
        0,
        'A record was refused or unreadable',
      );
      await this.answerQuestion(phone, outcome);
      return outcome;
    } finally {
      this.syncingPhones.delete(phone);
    }
  }

  pickChoices = ({ parties, openings }) => {
    const { pick } = this.random;
    const options = ['both', 'cloud', 'phone'];
    const openingPairs = openings.concat(
      parties.flatMap(pair => pair.openings ?? []),
    );
    return Object.fromEntries([
      ...parties.map(pair => [
        pair.phone.id,
        pick([...options, 'joined', 'joined', 'both']),
      ]),
      ...openingPairs.map(pair => [pair.id, pick(options)]),
    ]);
  };

  /** Something happens on some phone, perhaps in the middle of a sync. */
  async runRandomEvent() {
    const { pick, between } = this.random;
    const phone = pick(this.phones);
    const roll = between(1, 100);
    await this.server.pass(between(1, 2000));
    if (roll <= 66) await this.edit(phone).catch(ignoreExpectedError);
    else if (roll <= 91) await this.sync(phone).catch(ignoreExpectedError);
    else if (roll <= 96) await this.delayedWrites.shift()?.();
    else phone.skewMs = pick(SKEWS_MS);
  }

  async deliverDelayedWrites() {
    for (const deliver of this.delayedWrites.splice(0)) await deliver();
  }

  /** A phone whose disk fills is then either killed or goes on once there is room. */
  async runStep() {
    const { pick, between, chance } = this.random;
    if (this.isInMemory && chance(0.01)) {
      await this.deliverDelayedWrites();
      await this.server.pass(31 * DAY_MS);
    }
    await this.server.pass(pick([0, 0, MINUTE_MS, HOUR_MS]));
    const fullPhone = chance(0.1) && pick(this.phones);
    if (fullPhone) {
      fullPhone.storage.writesLeft = between(0, 20);
      await this.sync(fullPhone).catch(ignoreExpectedError);
      await this.edit(fullPhone).catch(ignoreExpectedError);
    } else {
      await this.runRandomEvent();
    }
    for (const call of this.pendingCalls) await call.catch(ignoreExpectedError);
    this.pendingCalls.clear();
    if (!fullPhone) return;
    fullPhone.storage.writesLeft = Infinity;
    if (chance(0.7)) await fullPhone.restart();
  }

  /** Polls until nothing moves, and returns the phones that share the book. One whose own book is in another currency stays apart. */
  async settle() {
    this.injectsFaults = false;
    await this.deliverDelayedWrites();
    for (let round = 0; round < MAX_SETTLING_ROUNDS; round++) {
      const linkedPhones = [];
      let hasMoved = false;
      for (const phone of this.phones) {
        const outcome = await this.sync(phone).catch(ignoreExpectedError);
        if (!outcome) continue;
        hasMoved ||=
          Boolean(outcome.question) || outcome.sent + outcome.received > 0;
        linkedPhones.push(phone);
      }
      if (!hasMoved) return linkedPhones;
    }
    throw new Error(
      `The phones still sync after ${MAX_SETTLING_ROUNDS} rounds`,
    );
  }

  async downloadBook() {
    const phone = await Phone.open(this.server);
    if ((await phone.sync()).question === 'download') await phone.replace();
    return phone;
  }

  async check() {
    assertJobsWhole(await (await this.downloadBook()).contents(), this.history);
    const linkedPhones = await this.settle();
    const newPhone = await this.downloadBook();
    const contents = await newPhone.contents();
    for (const phone of linkedPhones) {
      assert.deepEqual(await phone.contents(), contents);
      assert.deepEqual(await phone.overview(), await newPhone.overview());
      await assertRecentDeletionsInBin(
        phone,
        this.deletions.timesMs,
        this.server.nowMs(),
      );
    }
    assert.deepEqual(Object.keys((await newPhone.cloud.getHead()).jobs), []);
    await assertNoVersionLost(this.phones, this.history);
    assertBookConsistent(contents, this.history);
  }
}

/** Rejects unless the books end equal and consistent, with nothing lost. Only a server that `isInMemory` can skip a month, or accept a newer version's field. */
export async function simulate(seed, server, { stepCount, isInMemory }) {
  const simulation = new Simulation(seed, server, isInMemory);
  await simulation.start();
  for (let step = 0; step < stepCount; step++) await simulation.runStep();
  await simulation.check();
}
