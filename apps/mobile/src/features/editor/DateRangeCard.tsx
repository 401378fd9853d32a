import { useState } from 'react';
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

/** The part of a `useController` result that the card uses. */
interface FieldController<Value> {
  field: { value: Value; onChange: (value: Value) => void };
  fieldState: { error?: { message?: string } };
}

interface Props {
  start: FieldController<CalendarDate>;
  end: FieldController<CalendarDate | null>;
  labels: { end: string; endQuestion: string; noEnd: string; clearEnd: string };
  allowsFuture?: boolean;
}

/** The fields of a start date and an optional end date. */
export function DateRangeCard({ start, end, labels, allowsFuture }: Props) {
  const today = useAppSelector(selectToday);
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
        allowsFuture={allowsFuture}
        onChange={start.field.onChange}
      />
      <FieldMessage error={start.fieldState.error?.message} />
      <CardFooter>
        <ListRow
          title={labels.end}
          value={end.field.value ? formatDate(end.field.value, today) : labels.noEnd}
          onPress={() => setIsEndSheetOpen(true)}
        />
      </CardFooter>
      <FieldMessage error={end.fieldState.error?.message} />
      {isEndSheetOpen && (
        <Sheet title={labels.endQuestion} onClose={() => setIsEndSheetOpen(false)}>
          <DateChips
            label="End date"
            value={end.field.value}
            today={today}
            allowsFuture={allowsFuture}
            onChange={chooseEndDate}
          />
          <Button
            variant="secondary"
            size="medium"
            label={labels.clearEnd}
            onPress={() => chooseEndDate(null)}
          />
        </Sheet>
      )}
    </Card>
  );
}
