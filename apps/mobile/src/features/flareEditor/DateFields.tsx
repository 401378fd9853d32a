import { useState } from 'react';
import { useController } from 'react-hook-form';
import { formatDate } from '@/domain/dateFormats';
import type { CalendarDate } from '@/domain/dates';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { Button } from '@/ui/Button';
import { Card, CardFooter } from '@/ui/Card';
import { DateChips } from '@/ui/DateChips';
import { FieldMessage } from '@/ui/FieldMessage';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import type { FlareFieldProps } from './types';

export function DateFields({ control }: FlareFieldProps) {
  const today = useAppSelector(selectToday);
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({ control, name: 'endDate' });
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);

  function chooseEndDate(endDate: CalendarDate | null): void {
    end.field.onChange(endDate);
    setIsEndSheetOpen(false);
  }

  return (
    <Card title="Started">
      <DateChips
        label="Start date"
        value={start.field.value}
        today={today}
        onChange={start.field.onChange}
      />
      <FieldMessage error={start.fieldState.error?.message} />
      <CardFooter>
        <ListRow
          title="Ended"
          value={end.field.value ? formatDate(end.field.value, today) : 'Still going'}
          onPress={() => setIsEndSheetOpen(true)}
        />
      </CardFooter>
      <FieldMessage error={end.fieldState.error?.message} />
      {isEndSheetOpen && (
        <Sheet title="When did it end?" onClose={() => setIsEndSheetOpen(false)}>
          <DateChips
            label="End date"
            value={end.field.value}
            today={today}
            onChange={chooseEndDate}
          />
          <Button
            variant="secondary"
            size="medium"
            label="It’s still going"
            onPress={() => chooseEndDate(null)}
          />
        </Sheet>
      )}
    </Card>
  );
}
