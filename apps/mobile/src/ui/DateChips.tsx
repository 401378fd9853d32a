import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { formatDate } from '@/domain/dateFormats';
import {
  addDays,
  type CalendarDate,
  combineDateAndTime,
  getLocalDate,
  getLocalMidnight,
} from '@/domain/dates';
import { Chip, ChipGroup } from './Chip';
import { DateTimeDialog } from './DateTimeDialog';

interface Props {
  label: string;
  value: CalendarDate | null;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Chooses a date up to today: today, yesterday, or any other from the system's picker. */
export function DateChips({ label, value, today, onChange }: Props) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const yesterday = addDays(today, -1);
  const isOtherDate = value !== null && value !== today && value !== yesterday;

  return (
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
      {isDialogOpen && (
        <DateTimeDialog
          title={label}
          mode="date"
          initialValue={getLocalMidnight(value ?? today)}
          maximumDate={combineDateAndTime(today, '23:59')}
          onConfirm={(date) => {
            setIsDialogOpen(false);
            onChange(getLocalDate(date));
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </ChipGroup>
  );
}
