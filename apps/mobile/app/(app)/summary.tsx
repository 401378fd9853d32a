import { PremiumGate } from '@/features/premium/PremiumGate';
import { SummaryScreen } from '@/features/summary/SummaryScreen';

export default function SummaryRoute() {
  return (
    <PremiumGate feature="appointments">
      <SummaryScreen />
    </PremiumGate>
  );
}
