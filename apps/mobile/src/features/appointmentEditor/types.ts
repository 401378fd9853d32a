import type { Control } from 'react-hook-form';
import type { AppointmentFormOutput, AppointmentFormValues } from '@/domain/appointmentForm';

export interface AppointmentFieldProps {
  control: Control<AppointmentFormValues, unknown, AppointmentFormOutput>;
}
