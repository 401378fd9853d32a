import CloudOff from 'lucide-react-native/icons/cloud-off';
import { SignOutButton } from '@/features/account/SignOutSheet';
import { CarePlanLink } from '@/features/carePlan/CarePlanLink';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { refreshRequested } from '@/store/runtimeSlice';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';

export function FirstSyncScreen() {
  const dispatch = useAppDispatch();
  const isBlocked = useAppSelector(({ runtime }) => runtime.hasSyncFailed || !runtime.isOnline);
  return (
    <Screen header={<Header title="Getting your records" navigation="none" />}>
      {isBlocked ? (
        <EmptyState
          icon={CloudOff}
          title="We can’t reach your records"
          message="This first download needs a connection. After it, Evenstep works offline."
        >
          <Button label="Try again" onPress={() => dispatch(refreshRequested())} />
        </EmptyState>
      ) : (
        <Skeleton label="Downloading your records" heights={[150, 56, 48, 120]} />
      )}
      <CarePlanLink />
      <SignOutButton />
    </Screen>
  );
}
