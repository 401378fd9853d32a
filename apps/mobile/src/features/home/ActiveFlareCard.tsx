import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import type { CalendarDate } from '@/domain/dates';
import { calculateDurationDays, formatActiveFlareEnd } from '@/domain/flares';
import { formatJoints } from '@/domain/joints';
import type { Flare } from '@/domain/records';
import { EndFlareButton } from '@/features/flares/EndFlareButton';
import { SeverityCard } from '@/features/flares/SeverityCard';
import { FlexibleColumn } from '@/ui/FlexibleColumn';
import { Text } from '@/ui/Text';

export function ActiveFlareCard({ flare, today }: { flare: Flare; today: CalendarDate }) {
  return (
    <SeverityCard severity={flare.severity}>
      <View className="flex-row flex-wrap items-center gap-2">
        <FlexibleColumn>
          <Pressable
            role="button"
            onPress={() => router.navigate(`/flare/${flare.id}`)}
            className="min-h-touch justify-center active:opacity-60"
          >
            <Text variant="rowStrong">{`${formatJoints(flare.joints)} · day ${calculateDurationDays(flare, today)}`}</Text>
            <Text
              variant="caption"
              color="secondary"
            >{`Severity ${flare.severity} · ${formatActiveFlareEnd(flare, today)}`}</Text>
          </Pressable>
        </FlexibleColumn>
        {flare.endDate === null && <EndFlareButton flare={flare} />}
      </View>
    </SeverityCard>
  );
}
