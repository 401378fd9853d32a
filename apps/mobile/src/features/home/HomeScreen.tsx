import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { AppointmentsRow } from '@/features/appointments/AppointmentsRow';
import { DailyMessagePrompt } from '@/features/dailyMessage/DailyMessagePrompt';
import { MedicinesRow } from '@/features/medicines/MedicinesRow';
import { RemissionRow } from '@/features/remission/RemissionRow';
import { SyncStatusLine } from '@/features/syncStatus/SyncStatusLine';
import { useAppSelector } from '@/store/hooks';
import { selectActiveFlares } from '@/store/recordSelectors';
import { selectToday } from '@/store/runtimeSlice';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { ActiveFlareCard } from './ActiveFlareCard';
import { LatestUricCard } from './LatestUricCard';
import { StreakCard } from './StreakCard';

/** More cards would push "Flare now" off the screen. The Flares tab lists them all. */
const MAX_ACTIVE_FLARE_COUNT = 2;

export function HomeScreen() {
  const activeFlares = useAppSelector(selectActiveFlares);
  const today = useAppSelector(selectToday);
  return (
    <Screen>
      <StreakCard />
      {activeFlares.slice(0, MAX_ACTIVE_FLARE_COUNT).map((flare) => (
        <ActiveFlareCard key={flare.id} flare={flare} today={today} />
      ))}
      <Button
        variant="alert"
        icon={Flame}
        label="Flare now"
        onPress={() => router.navigate('/care-plan')}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="min-w-[45%] grow"
          variant="secondary"
          size="medium"
          icon={Plus}
          label="Log flare"
          onPress={() => router.navigate('/flare-editor')}
        />
        <Button
          className="min-w-[45%] grow"
          variant="secondary"
          size="medium"
          icon={Droplet}
          label="Add reading"
          onPress={() => router.navigate('/reading-editor')}
        />
      </View>
      <DailyMessagePrompt />
      <LatestUricCard />
      <SyncStatusLine />
      <RowGroup>
        <RemissionRow />
        <AppointmentsRow />
        <MedicinesRow />
      </RowGroup>
    </Screen>
  );
}
