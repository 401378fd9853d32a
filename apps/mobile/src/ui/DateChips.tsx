import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { formatDate } from '@/domain/dateFormats';
import { addDays, type CalendarDate } from '@/domain/dates';
import { CalendarDateDialog } from './CalendarDateDialog';
import { Chip, ChipGroup } from './Chip';

interface Props {
  label: string;
  value: CalendarDate | null;
  today: CalendarDate;
  allowsFuture?: boolean;
  onChange: (date: CalendarDate) => void;
}

/** Chooses today, yesterday, or any other date from the system's picker. */
export function DateChips({ label, value, today, allowsFuture = false, onChange }: Props) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const yesterday = addDays(today, -1);
  const isOtherDate = value !== null && value !== today && value !== yesterday;

  return (
    <>
      <ChipGroup role="radiogroup" label={label}>
        <Chip
          role="radio"
          label="Today"
          isSelected={value === today}
          onPress={() => onChange(today)}
        />
        <Chip
          role="radio"
          label="Yesterday"
          isSelected={value === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <Chip
          role="radio"
          icon={Calendar}
          label={isOtherDate ? formatDate(value, today) : 'Pick date'}
          isSelected={isOtherDate}
          onPress={() => setIsDialogOpen(true)}
        />
      </ChipGroup>
      {isDialogOpen && (
        <CalendarDateDialog
          title={label}
          value={value ?? today}
          maximumDate={allowsFuture ? undefined : today}
          onChange={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
