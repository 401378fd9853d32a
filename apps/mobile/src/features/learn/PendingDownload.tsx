import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { refreshRequested, selectIsOnline } from '@/store/runtimeSlice';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Skeleton } from '@/ui/Skeleton';

/** The loading, offline and error states of lessons that are not on this phone yet. */
export function PendingDownload({ skeletonHeights }: { skeletonHeights: number[] }) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasFailed = useAppSelector((state) => state.runtime.hasContentDownloadFailed);

  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title="You’re offline"
        message="Connect once to download your lessons. After that, you can read them anywhere."
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon={CloudOff}
        title="Lessons didn’t download"
        message="We couldn’t get them from Evenstep just now."
      >
        <Button label="Try again" onPress={() => dispatch(refreshRequested())} />
      </EmptyState>
    );
  }
  return <Skeleton label="Downloading lessons" heights={skeletonHeights} />;
}
