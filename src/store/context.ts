import type { CloudUser } from '../api/auth';
import type { Book } from '../database';
import type { DeviceStore } from '../database/deviceStore';
import type { Services } from '../services';
import type { LoadFirebase } from '../services/cloudServices';
import type { CoalescingQueue } from '../utils/coalescingQueue';
import type { SyncRunner } from './sync';

/** What a BookSession passes to its workers. */
export interface SessionContext extends Services {
  book: Book;
  deviceStore: DeviceStore;
  sync: SyncRunner;
}

/** The context in a build that has a cloud. */
export interface CloudContext extends SessionContext {
  firebase: LoadFirebase;
  /** Serialises plan jobs, so that a slow reply cannot overwrite a newer one, and a running purchase is not treated as abandoned. */
  planQueue: CoalescingQueue<unknown>;
}

/** The context while `user` is signed in. */
export interface AccountContext extends CloudContext {
  user: CloudUser;
}
