import type { Control } from 'react-hook-form';
import type { FlareFormOutput, FlareFormValues } from '@/domain/flareForm';

export interface FlareFieldProps {
  control: Control<FlareFormValues, unknown, FlareFormOutput>;
}
