import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { formatDateTime } from '@/domain/dateFormats';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { rejectionsCleared } from '@/store/recordsSlice';
import { refreshRequested } from '@/store/runtimeSlice';
import { uploadsQueued } from '@/store/uploadsSlice';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { selectSyncSummary } from './selectSyncSummary';

export function SyncOverview({ hasBlockedItems }: { hasBlockedItems: boolean }) {
  const dispatch = useAppDispatch();
  const { getCurrentTimeMs } = useServices();
  const summary = useAppSelector(selectSyncSummary);
  const { isOnline, hasSyncFailed, lastSyncedAtMs, today } = useAppSelector(
    (state) => state.runtime,
  );
  const uploads = useAppSelector((state) => state.account.uploads);
  const [requestedAtMs, setRequestedAtMs] = useState(0);

  function retryEverything(): void {
    setRequestedAtMs(getCurrentTimeMs());
    dispatch(rejectionsCleared());
    dispatch(uploadsQueued(Object.keys(uploads)));
    dispatch(refreshRequested());
  }

  return (
    <EmptyState {...summary}>
      {isOnline && (
        <Button
          variant="secondary"
          size="medium"
          icon={RefreshCw}
          label={hasBlockedItems || hasSyncFailed ? 'Try again' : 'Sync now'}
          isBusy={!hasSyncFailed && requestedAtMs > (lastSyncedAtMs ?? 0)}
          onPress={retryEverything}
        />
      )}
      {lastSyncedAtMs !== null && (
        <Text variant="caption" color="secondary" className="text-center">
          Last synced {formatDateTime(new Date(lastSyncedAtMs).toISOString(), today)}
        </Text>
      )}
    </EmptyState>
  );
}
