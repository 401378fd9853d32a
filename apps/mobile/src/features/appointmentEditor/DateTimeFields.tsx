import { useController } from 'react-hook-form';
import { RowGroup } from '@/ui/Card';
import { DateRow } from '@/ui/DateRow';
import { FieldMessage } from '@/ui/FieldMessage';
import { TimeRow } from '@/ui/TimeRow';
import type { AppointmentFieldProps } from './types';

export function DateTimeFields({ control }: AppointmentFieldProps) {
  const date = useController({ control, name: 'date' });
  const time = useController({ control, name: 'time' });
  return (
    <>
      <RowGroup>
        <DateRow title="Date" value={date.field.value} onChange={date.field.onChange} />
        <TimeRow title="Time" value={time.field.value} onChange={time.field.onChange} />
      </RowGroup>
      <FieldMessage error={date.fieldState.error?.message} />
    </>
  );
}
