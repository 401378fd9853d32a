import { View } from 'react-native';
import { moveRangeEnd } from '@/domain/summary/period';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { Chip, ChipGroup } from '@/ui/Chip';
import { DateRow } from '@/ui/DateRow';
import type { SummaryPeriod } from './useSummaryPeriod';

export function PeriodField({
  range,
  presets,
  selectedLabel,
  selectPreset,
  setCustomRange,
}: SummaryPeriod) {
  const today = useAppSelector(selectToday);
  const isCustom = selectedLabel === null;
  return (
    <>
      <ChipGroup role="radiogroup" label="Period">
        {presets.map(({ label }) => (
          <Chip
            key={label}
            className="grow"
            role="radio"
            label={label}
            isSelected={label === selectedLabel}
            onPress={() => selectPreset(label)}
          />
        ))}
        <Chip
          className="grow"
          role="radio"
          label="Custom"
          isSelected={isCustom}
          onPress={() => setCustomRange(range)}
        />
      </ChipGroup>
      {isCustom && (
        <View className="-my-2">
          <DateRow
            title="From"
            value={range.startDate}
            maximumDate={today}
            onChange={(date) => setCustomRange(moveRangeEnd(range, 'startDate', date))}
          />
          <DateRow
            title="To"
            value={range.endDate}
            maximumDate={today}
            onChange={(date) => setCustomRange(moveRangeEnd(range, 'endDate', date))}
          />
        </View>
      )}
    </>
  );
}
