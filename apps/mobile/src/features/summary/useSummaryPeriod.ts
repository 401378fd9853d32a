import { useMemo, useState } from 'react';
import { findPreviousVisitDate } from '@/domain/appointments';
import type { DateRange } from '@/domain/dateRanges';
import type { Appointment } from '@/domain/records';
import { listPeriodPresets, type PeriodPreset } from '@/domain/summary/period';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { selectAppointments } from '@/store/visitSelectors';

export interface SummaryPeriod {
  range: DateRange;
  presets: PeriodPreset[];
  /** Null while the range is a custom one. */
  selectedLabel: string | null;
  selectPreset: (label: string) => void;
  setCustomRange: (range: DateRange) => void;
}

/** A preset is kept by its label, so that its dates follow a change of day. */
export function useSummaryPeriod(appointment: Appointment | undefined): SummaryPeriod {
  const appointments = useAppSelector(selectAppointments);
  const today = useAppSelector(selectToday);
  const [choice, setChoice] = useState<{ label?: string; customRange?: DateRange }>({});
  const { presets, defaultPreset } = useMemo(
    () => listPeriodPresets(findPreviousVisitDate(appointments, appointment, today), today),
    [appointments, appointment, today],
  );
  const preset = presets.find(({ label }) => label === choice.label) ?? defaultPreset;

  return {
    range: choice.customRange ?? preset.range,
    presets,
    selectedLabel: choice.customRange ? null : preset.label,
    selectPreset: (label) => setChoice({ label }),
    setCustomRange: (customRange) => setChoice({ customRange }),
  };
}
