import { useController } from 'react-hook-form';
import { combineDateAndTime, getLocalDate, getLocalTime } from '@/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { Card, CardFooter } from '@/ui/Card';
import { DateChips } from '@/ui/DateChips';
import { FieldMessage } from '@/ui/FieldMessage';
import { TimeRow } from '@/ui/TimeRow';
import type { ReadingFieldProps } from './types';

export function MeasuredAtField({ form }: ReadingFieldProps) {
  const today = useAppSelector(selectToday);
  const { field, fieldState } = useController({ control: form.control, name: 'measuredAt' });
  const date = getLocalDate(field.value);
  const time = getLocalTime(field.value);

  return (
    <Card title="Measured">
      <DateChips
        label="Date measured"
        value={date}
        today={today}
        onChange={(nextDate) => field.onChange(combineDateAndTime(nextDate, time).toISOString())}
      />
      <CardFooter>
        <TimeRow
          title="Time"
          value={time}
          onChange={(nextTime) => field.onChange(combineDateAndTime(date, nextTime).toISOString())}
        />
      </CardFooter>
      <FieldMessage error={fieldState.error?.message} />
    </Card>
  );
}
