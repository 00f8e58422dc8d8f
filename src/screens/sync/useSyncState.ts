import type { IconName } from '../../components/Icon';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { type SyncStatus, useSyncStatus } from '../../store/syncStatus';

const ALERT = 'cloud-alert-outline';

const ICONS = {
  noCloud: 'cloud-off-outline',
  signedOut: 'cloud-off-outline',
  offline: 'cloud-off-outline',
  unreachable: 'cloud-off-outline',
  question: ALERT,
  failed: ALERT,
  cloudFault: 'cloud-off-outline',
  refused: ALERT,
  unreadable: ALERT,
  syncing: 'cloud-sync-outline',
  waiting: 'cloud-sync-outline',
  photosWaiting: 'cloud-upload-outline',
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
  if (failure) return failure;
  if (isBehind) return 'waiting';
  if (status.refused) return 'refused';
  if (status.hasUnreadable) return 'unreadable';
  return status.photosWaiting > 0 ? 'photosWaiting' : 'done';
}

/** How sync stands, in a word. */
export function useSyncState(): {
  state: State;
  title: string;
  icon: IconName;
  needsUser: boolean;
} {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const state = useSyncStatus(status =>
    firebase ? stateOf(status) : 'noCloud',
  );
  const count = useSyncStatus(status => status.photosWaiting);
  const title =
    state === 'photosWaiting'
      ? t('sync.photosWaiting', { count })
      : t(`sync.states.${state}`);
  return {
    state,
    title,
    icon: ICONS[state],
    needsUser: ICONS[state] === ALERT,
  };
}
