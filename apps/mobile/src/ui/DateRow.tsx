import { useState } from 'react';
import { formatFullDate } from '@/domain/dateFormats';
import type { CalendarDate } from '@/domain/dates';
import { CalendarDateDialog } from './CalendarDateDialog';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  value: CalendarDate;
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DateRow(props: Props) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        title={props.title}
        value={formatFullDate(props.value)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <CalendarDateDialog {...props} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
