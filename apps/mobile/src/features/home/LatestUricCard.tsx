import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import { Pressable, View } from 'react-native';
import { formatDate } from '@/domain/dateFormats';
import { getLocalDate } from '@/domain/dates';
import { formatValue, units } from '@/domain/units';
import { GoalBadge } from '@/features/readings/GoalBadge';
import { Sparkline } from '@/features/readings/Sparkline';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences, selectReadings } from '@/store/recordSelectors';
import { selectToday } from '@/store/runtimeSlice';
import { Card, RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Measurement } from '@/ui/Measurement';
import { Text } from '@/ui/Text';

const SPARKLINE_READING_COUNT = 8;

export function LatestUricCard() {
  const readings = useAppSelector((state) => selectReadings(state, 'uric'));
  const { uricUnit, uricGoal } = useAppSelector(selectPreferences);
  const today = useAppSelector(selectToday);
  const [latest] = readings;

  if (!latest) {
    return (
      <RowGroup>
        <ListRow
          icon={Droplet}
          title="No uric acid result yet"
          subtitle="Add a lab or home meter result"
          onPress={() => router.navigate('/reading-editor')}
        />
      </RowGroup>
    );
  }

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/readings?type=uric')}
      className="active:opacity-70"
    >
      <Card>
        <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-2">
          <Text
            variant="label"
            color="secondary"
          >{`Uric acid · ${formatDate(getLocalDate(latest.measuredAt), today)}`}</Text>
          <GoalBadge reading={latest} />
        </View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="shrink">
            <Measurement
              isLarge
              value={formatValue(latest.value, uricUnit)}
              suffix={units[uricUnit].label}
            />
            <Text variant="caption" color="secondary">
              {uricGoal === null
                ? 'Agree on a goal with your doctor'
                : `Your goal: ${formatValue(uricGoal, uricUnit)} or lower`}
            </Text>
          </View>
          {readings.length > 1 && (
            <Sparkline
              readings={readings.slice(0, SPARKLINE_READING_COUNT)}
              unit={uricUnit}
              goal={uricGoal}
            />
          )}
        </View>
      </Card>
    </Pressable>
  );
}
