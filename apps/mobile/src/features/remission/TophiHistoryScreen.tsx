import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import { formatFullDate } from '@/domain/dateFormats';
import { capitalizeText } from '@/domain/text';
import { PremiumGate } from '@/features/premium/PremiumGate';
import { RejectedBadge } from '@/features/syncStatus/RejectedNotice';
import { useAppSelector } from '@/store/hooks';
import { selectTophiHistory } from '@/store/tophiSelectors';
import { Button } from '@/ui/Button';
import { RowGroupItem } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { ListScreen } from '@/ui/ListScreen';
import { TOPHI_EXPLANATION } from './tophiText';

function openNewEntry(): void {
  router.navigate('/tophi-editor');
}

export function TophiHistoryScreen() {
  const history = useAppSelector(selectTophiHistory);
  return (
    <PremiumGate feature="remission">
      <ListScreen
        header={
          <Header
            title="Tophi history"
            action={<IconButton variant="tinted" icon={Plus} label="Add" onPress={openNewEntry} />}
          />
        }
        data={history}
        ListEmptyComponent={
          <EmptyState icon={Footprints} title="Nothing recorded yet" message={TOPHI_EXPLANATION}>
            <Button label="Record tophi status" onPress={openNewEntry} />
          </EmptyState>
        }
        renderItem={({ item: { id, status, recordedAt, note }, index }) => (
          <RowGroupItem index={index} rowCount={history.length}>
            <ListRow
              title={capitalizeText(status)}
              subtitle={[formatFullDate(recordedAt), note].filter(Boolean).join('\n')}
              accessory={<RejectedBadge reference={{ recordType: 'tophiStatus', id }} />}
              onPress={() => router.navigate(`/tophi-editor?id=${id}`)}
            />
          </RowGroupItem>
        )}
      />
    </PremiumGate>
  );
}
