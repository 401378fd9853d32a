import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import { View } from 'react-native';
import { getDisplayUnit } from '@/domain/units';
import { PagedListScreen } from '@/features/shell/PagedListScreen';
import { SyncStatusLine } from '@/features/syncStatus/SyncStatusLine';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences, selectReadings } from '@/store/recordSelectors';
import { Button } from '@/ui/Button';
import { RowGroupItem } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { TabTitle } from '@/ui/Header';
import { ReadingRow } from './ReadingRow';
import { ReadingTypeControl } from './ReadingTypeControl';
import { TrendCard } from './TrendCard';
import { useReadingTypeParam } from './useReadingTypeParam';

const emptyStates = {
  uric: {
    icon: Droplet,
    title: 'No uric acid readings yet',
    message: 'Add a lab result or a home meter reading. Older results count too.',
  },
  weight: {
    icon: Weight,
    title: 'No weights yet',
    message: 'Add your weight now and then to see the trend.',
  },
};

export function ReadingsScreen() {
  const type = useReadingTypeParam();
  const readings = useAppSelector((state) => selectReadings(state, type));
  const preferences = useAppSelector(selectPreferences);
  const unit = getDisplayUnit(preferences, type);
  const openEditor = () => router.navigate(`/reading-editor?type=${type}`);

  return (
    <PagedListScreen
      data={readings}
      ListHeaderComponent={
        <View className="gap-gap pb-gap">
          <TabTitle title="Readings">
            <Button
              size="small"
              icon={Plus}
              label="Add"
              accessibilityLabel="Add reading"
              onPress={openEditor}
            />
          </TabTitle>
          <ReadingTypeControl
            value={type}
            onChange={(nextType) => router.setParams({ type: nextType })}
          />
          {readings.length > 0 && (
            <TrendCard
              key={type}
              readings={readings}
              unit={unit}
              goal={type === 'uric' ? preferences.uricGoal : null}
              hasOverlays={type === 'uric'}
            />
          )}
          <SyncStatusLine />
        </View>
      }
      ListEmptyComponent={
        <EmptyState {...emptyStates[type]}>
          <Button label="Add your first reading" onPress={openEditor} />
        </EmptyState>
      }
      renderItem={({ item: reading, index }) => (
        <RowGroupItem index={index} rowCount={readings.length}>
          <ReadingRow reading={reading} unit={unit} />
        </RowGroupItem>
      )}
    />
  );
}
