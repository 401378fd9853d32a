import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectFlares } from '@/store/recordSelectors';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { RecentFlareDaysCards, YearlyFlareDaysCard } from './FlareDaysCards';
import { JointsCard, TriggersCard, TypicalFlareCard } from './FlareTraitCards';
import { selectLastTwelveMonths } from './selectFlareHistory';

const periodOptions = [
  { value: '12months', label: '12 months' },
  { value: 'all', label: 'All time' },
] as const;

export function PatternsScreen() {
  const allFlares = useAppSelector(selectFlares);
  const { flares: recentFlares } = useAppSelector(selectLastTwelveMonths);
  const [period, setPeriod] = useState<'12months' | 'all'>('12months');
  const flares = period === 'all' ? allFlares : recentFlares;
  const header = <Header title="Flare patterns" />;

  if (allFlares.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ChartColumn}
          title="No patterns yet"
          message="Once you log a flare, you’ll see how often they come, how long they last and where."
        >
          <Button icon={Plus} label="Log flare" onPress={() => router.navigate('/flare-editor')} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <SegmentedControl
        label="Period"
        options={periodOptions}
        value={period}
        onChange={setPeriod}
      />
      {period === 'all' ? <YearlyFlareDaysCard /> : <RecentFlareDaysCards />}
      {flares.length > 0 && (
        <>
          <TypicalFlareCard flares={flares} />
          <JointsCard flares={flares} />
          <TriggersCard flares={flares} />
        </>
      )}
    </Screen>
  );
}
