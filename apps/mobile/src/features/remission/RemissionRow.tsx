import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { PremiumBadge } from '@/features/premium/PremiumBadge';
import { ListRow } from '@/ui/ListRow';

export function RemissionRow() {
  return (
    <ListRow
      icon={Target}
      title="Remission journey"
      subtitle="Streak, uric acid and tophi"
      accessory={<PremiumBadge isIconOnly />}
      onPress={() => router.navigate('/remission')}
    />
  );
}
