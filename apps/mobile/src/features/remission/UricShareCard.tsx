import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { calculateGoalShare, filterLastYearReadings, type GoalShare } from '@/domain/remission';
import { formatCount } from '@/domain/text';
import { formatMeasurement } from '@/domain/units';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences, selectReadings } from '@/store/recordSelectors';
import { selectNowMs } from '@/store/runtimeSlice';
import { Button } from '@/ui/Button';
import { Card, CardFooter } from '@/ui/Card';
import { IconHeading } from '@/ui/IconHeading';
import { ListRow } from '@/ui/ListRow';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

function openGoalEditor(): void {
  router.navigate('/profile-editor');
}

function ShareSummary({ atGoalCount, readingCount, percent }: GoalShare) {
  return (
    <View className="gap-2">
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="title">{`${atGoalCount} of ${readingCount} (${percent}%)`}</Text>
        <Text variant="caption" color="secondary">
          at or below your goal
        </Text>
      </View>
      <ProgressBar label="Readings at or below your goal" progress={atGoalCount / readingCount} />
    </View>
  );
}

export function UricShareCard() {
  const { uricGoal, uricUnit } = useAppSelector(selectPreferences);
  const allReadings = useAppSelector((state) => selectReadings(state, 'uric'));
  const readings = filterLastYearReadings(allReadings, useAppSelector(selectNowMs));

  return (
    <Card>
      <IconHeading icon={Droplet} title="Uric acid" detail="Last 12 months">
        <Button
          variant="secondary"
          size="small"
          icon={Plus}
          label="Add"
          accessibilityLabel="Add reading"
          onPress={() => router.navigate('/reading-editor')}
        />
      </IconHeading>
      {readings.length > 0 && uricGoal !== null ? (
        <ShareSummary {...calculateGoalShare(readings, uricGoal, uricUnit)} />
      ) : (
        <Text variant="title">
          {readings.length === 0 ? 'No readings yet' : formatCount(readings.length, 'reading')}
        </Text>
      )}
      {uricGoal === null ? (
        <>
          <Text color="secondary">
            Agree on a goal with your doctor, then set it here to see how often you meet it.
          </Text>
          <Button size="medium" label="Set your goal" onPress={openGoalEditor} />
        </>
      ) : (
        <CardFooter>
          <ListRow
            title="Your goal"
            subtitle="Agreed with your doctor"
            value={formatMeasurement(uricGoal, uricUnit)}
            onPress={openGoalEditor}
          />
        </CardFooter>
      )}
    </Card>
  );
}
