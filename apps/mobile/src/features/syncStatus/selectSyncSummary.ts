import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import type { RootState } from '@/store/types';
import type { IconSource } from '@/ui/Icon';
import { selectUnsyncedItems } from './selectUnsyncedItems';

export interface SyncSummary {
  icon: IconSource;
  title: string;
  message: string;
}

const summaries = {
  blocked: {
    icon: CloudAlert,
    title: 'Needs a look',
    message: 'Some changes are on this phone only. Open each one to check it, or try again.',
  },
  offline: {
    icon: CloudOff,
    title: 'Offline',
    message: 'Whatever you save stays on this phone, and syncs when you’re connected again.',
  },
  failed: {
    icon: CloudOff,
    title: 'Waiting to sync',
    message:
      'We can’t reach Evenstep right now. Your records are on this phone, and we’ll keep trying.',
  },
  running: {
    icon: CloudSync,
    title: 'Syncing',
    message: 'You can carry on using Evenstep in the meantime.',
  },
  current: {
    icon: CloudCheck,
    title: 'Up to date',
    message: 'Every record on this phone is also saved in your account.',
  },
} satisfies Record<string, SyncSummary>;

export function selectSyncSummary(state: RootState): SyncSummary {
  const { isOnline, hasSyncFailed, lastSyncedAtMs } = state.runtime;
  const items = selectUnsyncedItems(state);
  if (items.some((item) => item.isBlocked)) return summaries.blocked;
  if (!isOnline) return summaries.offline;
  if (hasSyncFailed) return summaries.failed;
  if (lastSyncedAtMs === null || items.length > 0) return summaries.running;
  return summaries.current;
}
