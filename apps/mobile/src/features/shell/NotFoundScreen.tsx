import Compass from 'lucide-react-native/icons/compass';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { closeScreen, Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen({ noun = 'page' }: { noun?: string }) {
  return (
    <Screen header={<Header title="Evenstep" />}>
      <EmptyState
        icon={Compass}
        title={`This ${noun} isn’t here`}
        message="It may have been deleted, or the link may be out of date."
      >
        <Button label="Go back" onPress={closeScreen} />
      </EmptyState>
    </Screen>
  );
}
