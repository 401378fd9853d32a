import { useState } from 'react';
import { formatTime } from '@/domain/dateFormats';
import { getInstantOfTime, getLocalTime } from '@/domain/dates';
import { DateTimeDialog } from './DateTimeDialog';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeRow({ title, value, onChange }: Props) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const instant = getInstantOfTime(value);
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
