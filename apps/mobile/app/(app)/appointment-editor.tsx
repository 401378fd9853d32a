import { AppointmentEditorScreen } from '@/features/appointmentEditor/AppointmentEditorScreen';
import { PremiumGate } from '@/features/premium/PremiumGate';

export default function AppointmentEditorRoute() {
  return (
    <PremiumGate feature="appointments">
      <AppointmentEditorScreen />
    </PremiumGate>
  );
}
