import {
  type CalendarDate,
  combineDateAndTime,
  getLocalDate,
  getLocalMidnight,
} from '@/domain/dates';
import { DateTimeDialog } from './DateTimeDialog';

interface Props {
  title: string;
  value: CalendarDate;
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

/** The system's date picker, with calendar dates in place of instants. */
export function CalendarDateDialog({ title, value, maximumDate, onChange, onClose }: Props) {
  return (
    <DateTimeDialog
      title={title}
      mode="date"
      initialValue={getLocalMidnight(value)}
      maximumDate={maximumDate ? combineDateAndTime(maximumDate, '23:59') : undefined}
      onConfirm={(instant) => {
        onClose();
        onChange(getLocalDate(instant));
      }}
      onCancel={onClose}
    />
  );
}
