import { AppointmentsScreen } from '@/features/appointments/AppointmentsScreen';
import { PremiumGate } from '@/features/premium/PremiumGate';

export default function AppointmentsRoute() {
  return (
    <PremiumGate feature="appointments">
      <AppointmentsScreen />
    </PremiumGate>
  );
}
