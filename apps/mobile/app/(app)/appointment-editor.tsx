import { AppointmentEditorScreen } from '@/features/appointmentEditor/AppointmentEditorScreen';
import { PremiumGate } from '@/features/premium/PremiumGate';

export default function AppointmentEditorRoute() {
  return (
    <PremiumGate isEditor feature="appointments">
      <AppointmentEditorScreen />
    </PremiumGate>
  );
}
