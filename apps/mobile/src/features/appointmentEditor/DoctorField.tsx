import { useController } from 'react-hook-form';
import { useAppSelector } from '@/store/hooks';
import { selectAppointments } from '@/store/visitSelectors';
import { Card } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FormTextField } from '@/ui/FormTextField';
import type { AppointmentFieldProps } from './types';

const MAX_SUGGESTION_COUNT = 3;

export function DoctorField({ control }: AppointmentFieldProps) {
  const appointments = useAppSelector(selectAppointments);
  const { field } = useController({ control, name: 'doctorLabel' });
  const recentLabels = [...new Set(appointments.map(({ doctorLabel }) => doctorLabel))];

  return (
    <Card>
      <FormTextField
        control={control}
        name="doctorLabel"
        label="Doctor or clinic"
        placeholder="Who you’ll see"
        autoCapitalize="words"
      />
      {field.value === '' && recentLabels.length > 0 && (
        <ChipGroup label="Doctors you’ve seen">
          {recentLabels.slice(0, MAX_SUGGESTION_COUNT).map((label) => (
            <Chip key={label} label={label} onPress={() => field.onChange(label)} />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}
