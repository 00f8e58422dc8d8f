import { LinkBookScreen } from './LinkBookScreen';
import { SyncScreen } from './SyncScreen';

export type SyncRoutes = {
  Sync: undefined;
  /** Asks whatever must be asked before the book can sync, and closes once it can. */
  LinkBook: undefined;
};

export const syncScreens = { Sync: SyncScreen, LinkBook: LinkBookScreen };
