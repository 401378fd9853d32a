import { AppointmentDetailScreen } from '@/features/appointments/AppointmentDetailScreen';
import { PremiumGate } from '@/features/premium/PremiumGate';

export default function AppointmentDetailRoute() {
  return (
    <PremiumGate feature="appointments">
      <AppointmentDetailScreen />
    </PremiumGate>
  );
}
