import { type ErrorBoundaryProps, router, usePathname } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CarePlanLink } from '@/features/carePlan/CarePlanLink';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { closeScreen } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

/** Replaces a screen that threw. The error can quote a record, so it is neither shown nor sent. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const isCarePlan = usePathname() === '/care-plan';
  return (
    <Screen header={<SafeAreaView edges={['top']} />}>
      <EmptyState
        icon={LifeBuoy}
        title="This screen ran into a problem"
        message="It’s nothing you did, and everything you saved is still there."
      >
        <Button label="Try again" onPress={retry} />
        {router.canGoBack() && <Button variant="secondary" label="Go back" onPress={closeScreen} />}
      </EmptyState>
      {!isCarePlan && <CarePlanLink />}
    </Screen>
  );
}
