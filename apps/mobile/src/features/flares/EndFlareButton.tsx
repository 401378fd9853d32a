import { useState } from 'react';
import { formatDate } from '@/domain/dateFormats';
import type { CalendarDate } from '@/domain/dates';
import { END_BEFORE_START_MESSAGE } from '@/domain/fieldSchemas';
import { type Flare, getRecordData } from '@/domain/records';
import { useAction } from '@/features/shell/useAction';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveRecord } from '@/store/recordThunks';
import { selectToday } from '@/store/runtimeSlice';
import { Button } from '@/ui/Button';
import { DateChips } from '@/ui/DateChips';
import { FieldMessage } from '@/ui/FieldMessage';
import { Sheet } from '@/ui/Sheet';
import { useShowToast } from '@/ui/Toast';

function EndFlareSheet({ flare, onClose }: { flare: Flare; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const today = useAppSelector(selectToday);
  const [error, setError] = useState<string>();
  const startText = `It started on ${formatDate(flare.startDate, today)}.`;

  const ending = useAction(async (endDate: CalendarDate) => {
    if (endDate < flare.startDate) return setError(`${END_BEFORE_START_MESSAGE} ${startText}`);
    onClose();
    await dispatch(
      saveRecord({ recordType: 'flare', id: flare.id, data: { ...getRecordData(flare), endDate } }),
    );
    showToast('success', 'Saved. We’re glad it’s over.');
  });

  return (
    <Sheet title="When did it end?" onClose={onClose}>
      <DateChips label="End date" value={null} today={today} onChange={ending.run} />
      <FieldMessage hint={startText} error={error} />
    </Sheet>
  );
}

export function EndFlareButton({ flare }: { flare: Flare }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        label="It has ended"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <EndFlareSheet flare={flare} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
