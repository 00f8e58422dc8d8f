import type { IconName } from '../../components/Icon';
import { useServices } from '../../hooks/useServices';
import { type SyncStatus, useSyncStatus } from '../../store/syncStatus';

const ALERT = 'cloud-alert-outline';

const ICONS = {
  noCloud: 'cloud-off-outline',
  signedOut: 'cloud-off-outline',
  offline: 'cloud-off-outline',
  unreachable: 'cloud-off-outline',
  question: ALERT,
  failed: ALERT,
  refused: ALERT,
  unreadable: ALERT,
  syncing: 'cloud-sync-outline',
  waiting: 'cloud-sync-outline',
  done: 'cloud-check-outline',
} as const;

type State = keyof typeof ICONS;

function stateOf(status: SyncStatus): State {
  const { failure } = status;
  const isBehind =
    status.waiting > 0 ||
    !status.lastSyncAtMs ||
    status.link?.uid !== status.uid;
  if (!status.uid) return 'signedOut';
  if (status.question) return 'question';
  if (status.offline) return 'offline';
  // A routine look at the cloud does not make the icon flicker.
  if (status.busy && (isBehind || status.progress)) return 'syncing';
  if (failure) return failure === 'unreachable' ? failure : 'failed';
  if (isBehind) return 'waiting';
  if (status.refused) return 'refused';
  return status.unreadable ? 'unreadable' : 'done';
}

/** How sync stands, in a word. */
export function useSyncState(): {
  state: State;
  icon: IconName;
  needsUser: boolean;
} {
  const { firebase } = useServices();
  const state = useSyncStatus(status =>
    firebase ? stateOf(status) : 'noCloud',
  );
  return { state, icon: ICONS[state], needsUser: ICONS[state] === ALERT };
}
