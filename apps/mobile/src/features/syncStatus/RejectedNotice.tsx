import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { RecordReference } from '@/domain/records';
import { useAppSelector } from '@/store/hooks';
import { selectIsRejected } from '@/store/recordSelectors';
import { Badge } from '@/ui/Badge';
import { Notice } from '@/ui/Notice';

export function RejectedNotice({ reference }: { reference: RecordReference }) {
  const isRejected = useAppSelector((state) => selectIsRejected(state, reference));
  if (!isRejected) return null;
  return (
    <Notice
      tone="warning"
      title="Saved on this phone only."
      message="We couldn’t accept this entry. Check its dates and your phone’s clock, then save it again."
    />
  );
}

export function RejectedBadge({ reference }: { reference: RecordReference }) {
  const isRejected = useAppSelector((state) => selectIsRejected(state, reference));
  return isRejected ? <Badge tone="warning" icon={CloudAlert} label="Not synced" /> : null;
}
