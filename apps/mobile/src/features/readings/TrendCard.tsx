import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { formatDate } from '@/domain/dateFormats';
import { getLocalDate } from '@/domain/dates';
import { getGraphOverlays, NO_OVERLAYS } from '@/domain/graphOverlays';
import {
  chooseInitialRange,
  filterReadingsBySpan,
  getRangeSpan,
  type ReadingRange,
  readingRanges,
} from '@/domain/readingRanges';
import type { Reading } from '@/domain/records';
import { describeChange } from '@/domain/trendText';
import { formatValue, type Unit, units } from '@/domain/units';
import { useAppSelector } from '@/store/hooks';
import { selectFlares } from '@/store/recordSelectors';
import { selectToday } from '@/store/runtimeSlice';
import { selectMedicationChanges } from '@/store/visitSelectors';
import { Card } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Measurement } from '@/ui/Measurement';
import { Text } from '@/ui/Text';
import { MedicationChangeList } from './MedicationChangeList';
import { type GraphSelection, TrendGraph } from './TrendGraph';

const rangeLabels: Record<ReadingRange, string> = {
  '30days': '30 days',
  '6months': '6 months',
  all: 'All time',
};

interface Props {
  /** Newest first. */
  readings: Reading[];
  unit: Unit;
  goal: number | null;
  /** Adds flare bands and medicine markers. */
  hasOverlays: boolean;
}

export function TrendCard({ readings, unit, goal, hasOverlays }: Props) {
  const today = useAppSelector(selectToday);
  const flares = useAppSelector(selectFlares);
  const medicationChanges = useAppSelector(selectMedicationChanges);
  const [chosenRange, setChosenRange] = useState<ReadingRange | null>(null);
  const [touched, setTouched] = useState<GraphSelection | null>(null);
  const range = chosenRange ?? chooseInitialRange(readings, today);
  const span = useMemo(() => getRangeSpan(readings, range, today), [readings, range, today]);
  const visibleReadings = useMemo(() => filterReadingsBySpan(readings, span), [readings, span]);
  const overlays = useMemo(
    () => (hasOverlays ? getGraphOverlays(flares, medicationChanges, span, today) : NO_OVERLAYS),
    [hasOverlays, flares, medicationChanges, span, today],
  );

  // Until the graph is touched, the latest reading and medicine change are selected.
  const selectedReading =
    (touched && visibleReadings.find(({ id }) => id === touched.readingId)) ?? visibleReadings[0];
  const touchedChanges = overlays.medicationChanges.filter((change) =>
    touched?.changes.includes(change),
  );
  const selectedChanges =
    touchedChanges.length > 0 ? touchedChanges : overlays.medicationChanges.slice(-1);

  return (
    <Card>
      {selectedReading ? (
        <>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-gap">
            <Measurement
              isLarge
              value={formatValue(selectedReading.value, unit)}
              suffix={`${units[unit].label} · ${formatDate(getLocalDate(selectedReading.measuredAt), today)}`}
            />
            <Text variant="caption" color="secondary">
              {describeChange(visibleReadings, unit, today)}
            </Text>
          </View>
          <TrendGraph
            readings={visibleReadings}
            span={span}
            unit={unit}
            goal={goal}
            overlays={overlays}
            selection={{ readingId: selectedReading.id, changes: selectedChanges }}
            onSelect={setTouched}
          />
        </>
      ) : (
        <Text
          color="secondary"
          className="py-24 text-center"
        >{`No readings in the last ${rangeLabels[range]}.`}</Text>
      )}
      <ChipGroup role="radiogroup" label="Graph range">
        {readingRanges.map((option) => (
          <Chip
            key={option}
            className="grow"
            role="radio"
            label={rangeLabels[option]}
            isSelected={option === range}
            onPress={() => setChosenRange(option)}
          />
        ))}
      </ChipGroup>
      {selectedReading && <MedicationChangeList changes={selectedChanges} />}
    </Card>
  );
}
