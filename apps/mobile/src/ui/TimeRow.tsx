import { useState } from 'react';
import { formatTime } from '@/domain/dateFormats';
import { combineDateAndTime, getLocalTime } from '@/domain/dates';
import { DateTimeDialog } from './DateTimeDialog';
import { ListRow } from './ListRow';

/** The picker needs a Date. On today's date a clock change could skip the chosen time. */
const REFERENCE_DATE = '2020-01-15';

interface Props {
  title: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeRow({ title, value, onChange }: Props) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const instant = combineDateAndTime(REFERENCE_DATE, value);
  return (
    <>
      <ListRow title={title} value={formatTime(instant)} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <DateTimeDialog
          title={title}
          mode="time"
          initialValue={instant}
          onConfirm={(pickedInstant) => {
            setIsDialogOpen(false);
            onChange(getLocalTime(pickedInstant));
          }}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
