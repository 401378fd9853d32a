import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { PremiumGate } from '@/features/premium/PremiumGate';
import { RowGroup } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { StreakMilestoneCard } from './StreakMilestoneCard';
import { TophiCard } from './TophiCard';
import { UricShareCard } from './UricShareCard';

export function RemissionScreen() {
  return (
    <PremiumGate feature="remission">
      <Screen header={<Header title="Remission journey" />}>
        <StreakMilestoneCard />
        <UricShareCard />
        <TophiCard />
        <RowGroup>
          <ListRow
            icon={BookOpen}
            title="What remission means"
            subtitle="Only your doctor can say whether your gout is in remission."
            onPress={() => router.navigate('/lesson/what-remission-means')}
          />
        </RowGroup>
      </Screen>
    </PremiumGate>
  );
}
