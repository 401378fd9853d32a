import type { RecordReference } from '@/domain/records';
import { capitalizeText } from '@/domain/text';
import { useAction } from '@/features/shell/useAction';
import { useAppDispatch } from '@/store/hooks';
import { deleteRecord } from '@/store/recordThunks';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { useShowToast } from '@/ui/Toast';

interface Props {
  reference: RecordReference;
  /** What the user calls the record, in lower case. */
  noun: string;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteRecordSheet({ reference, noun, onClose, onDeleted }: Props) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const deletion = useAction(async () => {
    onClose();
    const diskWrite = dispatch(deleteRecord(reference));
    // The record has left the store, so its screen must not stay open during the write.
    onDeleted?.();
    await diskWrite;
    showToast('success', `${capitalizeText(noun)} deleted`);
  });
  const scope = reference.recordType === 'flare' ? 'it, with any photos and voice memos,' : 'it';

  return (
    <ConfirmSheet
      title={`Delete this ${noun}?`}
      message={`This removes ${scope} from all your phones. It can’t be undone.`}
      confirmLabel="Yes, delete"
      cancelLabel="Keep it"
      onConfirm={deletion.run}
      onCancel={onClose}
    />
  );
}
