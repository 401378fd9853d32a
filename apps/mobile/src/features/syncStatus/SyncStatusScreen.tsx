import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { formatDateTime } from '@/domain/dateFormats';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { rejectionsCleared } from '@/store/recordsSlice';
import { refreshRequested, selectIsOnline, selectToday } from '@/store/runtimeSlice';
import { uploadsQueued } from '@/store/uploadsSlice';
import { Button } from '@/ui/Button';
import { RowGroupItem, SectionLabel } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { ListScreen } from '@/ui/ListScreen';
import { Text } from '@/ui/Text';
import { selectSyncSummary } from './selectSyncSummary';
import { selectUnsyncedItems } from './selectUnsyncedItems';

function SyncOverview({ hasBlockedItems }: { hasBlockedItems: boolean }) {
  const dispatch = useAppDispatch();
  const summary = useAppSelector(selectSyncSummary);
  const isOnline = useAppSelector(selectIsOnline);
  const today = useAppSelector(selectToday);
  const lastSyncedAtMs = useAppSelector((state) => state.runtime.lastSyncedAtMs);
  const uploads = useAppSelector((state) => state.account.uploads);

  function retryEverything(): void {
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
          label={hasBlockedItems ? 'Try again' : 'Sync now'}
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

export function SyncStatusScreen() {
  const items = useAppSelector(selectUnsyncedItems);
  const blockedCount = items.filter((item) => item.isBlocked).length;
  const blockedSection = { title: 'Couldn’t sync', startIndex: 0, rowCount: blockedCount };
  const waitingSection = {
    title: 'Waiting',
    startIndex: blockedCount,
    rowCount: items.length - blockedCount,
  };

  return (
    <ListScreen
      header={<Header title="Sync" />}
      data={items}
      ListHeaderComponent={<SyncOverview hasBlockedItems={blockedCount > 0} />}
      renderItem={({ item: { title, subtitle, href, isBlocked }, index }) => {
        const section = isBlocked ? blockedSection : waitingSection;
        return (
          <>
            {index === section.startIndex && (
              <View className={`pb-2 ${index > 0 ? 'pt-5' : ''}`}>
                <SectionLabel>{`${section.title} · ${section.rowCount}`}</SectionLabel>
              </View>
            )}
            <RowGroupItem index={index - section.startIndex} rowCount={section.rowCount}>
              <ListRow
                title={title}
                subtitle={subtitle}
                onPress={href === undefined ? undefined : () => router.navigate(href)}
              />
            </RowGroupItem>
          </>
        );
      }}
    />
  );
}
