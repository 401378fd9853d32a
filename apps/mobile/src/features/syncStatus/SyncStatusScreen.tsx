import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useAppSelector } from '@/store/hooks';
import { Header } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { SectionListScreen } from '@/ui/SectionListScreen';
import { selectUnsyncedItems } from './selectUnsyncedItems';
import { SyncOverview } from './SyncOverview';

export function SyncStatusScreen() {
  const items = useAppSelector(selectUnsyncedItems);
  const header = <Header title="Sync" />;
  if (items.length === 0) {
    return (
      <Screen header={header}>
        <SyncOverview hasBlockedItems={false} />
      </Screen>
    );
  }

  const blockedItems = items.filter((item) => item.isBlocked);
  const pendingItems = items.filter((item) => !item.isBlocked);

  return (
    <SectionListScreen
      header={header}
      ListHeaderComponent={<SyncOverview hasBlockedItems={blockedItems.length > 0} />}
      sections={[
        { title: `Couldn’t sync · ${blockedItems.length}`, items: blockedItems },
        { title: `Waiting · ${pendingItems.length}`, items: pendingItems },
      ]}
      renderItem={({ title, subtitle, href, isBlocked }) => (
        <ListRow
          icon={isBlocked ? CloudAlert : Clock}
          isDestructive={isBlocked}
          title={title}
          subtitle={subtitle}
          onPress={href === undefined ? undefined : () => router.navigate(href)}
        />
      )}
    />
  );
}
