import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { View } from 'react-native';
import { useAppSelector } from '@/store/hooks';
import { RowGroupItem, SectionLabel } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { ListScreen } from '@/ui/ListScreen';
import { Screen } from '@/ui/Screen';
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

  const blockedCount = items.filter((item) => item.isBlocked).length;
  const blockedSection = { title: 'Couldn’t sync', startIndex: 0, rowCount: blockedCount };
  const waitingSection = {
    title: 'Waiting',
    startIndex: blockedCount,
    rowCount: items.length - blockedCount,
  };

  return (
    <ListScreen
      header={header}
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
                icon={isBlocked ? CloudAlert : Clock}
                isDestructive={isBlocked}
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
