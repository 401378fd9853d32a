import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { DeleteRecordSheet } from '@/features/editor/DeleteRecordSheet';
import { LastTwelveMonthsCard } from '@/features/patterns/LastTwelveMonthsCard';
import { PagedListScreen } from '@/features/shell/PagedListScreen';
import { SyncStatusLine } from '@/features/syncStatus/SyncStatusLine';
import { useAppSelector } from '@/store/hooks';
import { selectFlares } from '@/store/recordSelectors';
import { Button } from '@/ui/Button';
import { SectionLabel } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { TabTitle } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { FlareListItem } from './FlareListItem';

function openFlareEditor(): void {
  router.navigate('/flare-editor');
}

export function FlaresScreen() {
  const flares = useAppSelector(selectFlares);
  const [flareIdToDelete, setFlareIdToDelete] = useState<string | null>(null);

  if (flares.length === 0) {
    return (
      <Screen>
        <TabTitle title="Flares" />
        <EmptyState
          icon={Flame}
          title="No flares logged yet."
          message="Log one as it happens, or add a past one you remember."
        >
          <Button icon={Plus} label="Log flare" onPress={openFlareEditor} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <>
      <PagedListScreen
        data={flares}
        ListHeaderComponent={
          <View className="gap-2">
            <TabTitle title="Flares">
              <Button size="small" icon={Plus} label="Log flare" onPress={openFlareEditor} />
            </TabTitle>
            <LastTwelveMonthsCard />
            <SyncStatusLine />
          </View>
        }
        renderItem={({ item: flare, index }) => {
          const year = flare.startDate.slice(0, 4);
          return (
            <View className="gap-gap pt-gap">
              {!flares[index - 1]?.startDate.startsWith(year) && (
                <SectionLabel>{year}</SectionLabel>
              )}
              <FlareListItem flare={flare} onDelete={setFlareIdToDelete} />
            </View>
          );
        }}
      />
      {flareIdToDelete !== null && (
        <DeleteRecordSheet
          reference={{ recordType: 'flare', id: flareIdToDelete }}
          noun="flare"
          onClose={() => setFlareIdToDelete(null)}
        />
      )}
    </>
  );
}
