import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

export function CarePlanLink() {
  return (
    <RowGroup>
      <ListRow
        icon={Flame}
        title="Having a flare right now?"
        subtitle="Open the care plan"
        onPress={() => router.navigate('/care-plan')}
      />
    </RowGroup>
  );
}
