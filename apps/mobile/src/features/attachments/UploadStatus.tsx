import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { shallowEqual } from 'react-redux';
import type { Attachment } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { selectUpload } from '@/store/attachmentSelectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { uploadsQueued } from '@/store/uploadsSlice';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

const CORRUPT_FILE_MESSAGE = 'The file seems damaged. Remove it, then add it again.';

const failureMessages: Record<string, string> = {
  attachment_deleted: 'It was deleted on another phone.',
  file_empty: CORRUPT_FILE_MESSAGE,
  file_too_large: 'The file is over the 15 MB limit, so it stays on this phone only.',
  file_type_unsupported: CORRUPT_FILE_MESSAGE,
  media_quota_exceeded: 'Your 5 GB of storage is full. Delete older photos or memos, then retry.',
  premium_required: 'Premium had ended by then. Renew it, then retry.',
};

/** The worst upload state among `attachments`, or nothing once all are uploaded. */
export function UploadBadge({ attachments }: { attachments: Attachment[] }) {
  const statuses = useAppSelector(
    (state) => attachments.map(({ id }) => selectUpload(state, id)?.status),
    shallowEqual,
  );
  if (statuses.includes('failed')) return <Badge tone="danger" icon={CloudAlert} label="Failed" />;
  return (
    statuses.includes('pending') && <Badge tone="warning" icon={CloudUpload} label="Pending" />
  );
}

export function FailedUploadsNotice({ attachments }: { attachments: Attachment[] }) {
  const dispatch = useAppDispatch();
  const failedIds = useAppSelector(
    (state) =>
      attachments.map(({ id }) => id).filter((id) => selectUpload(state, id)?.status === 'failed'),
    shallowEqual,
  );
  const errorCode = useAppSelector(
    (state) => failedIds[0] && selectUpload(state, failedIds[0])?.lastFailure?.errorCode,
  );

  if (!errorCode) return null;
  return (
    <Notice
      tone="danger"
      icon={CloudAlert}
      title={`${formatCount(failedIds.length, 'upload')} failed.`}
      message={failureMessages[errorCode] ?? 'Everything is still safe on this phone.'}
    >
      <Button
        variant="secondary"
        size="medium"
        label="Retry upload"
        onPress={() => dispatch(uploadsQueued(failedIds))}
      />
    </Notice>
  );
}
