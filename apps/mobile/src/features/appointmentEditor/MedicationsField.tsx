import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { excludeDrugs, listDistinctDrugs } from '@/domain/medications';
import { capitalizeText } from '@/domain/text';
import { MedicationPicker } from '@/features/medicines/MedicationPicker';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FieldMessage } from '@/ui/FieldMessage';
import type { AppointmentFieldProps } from './types';

export function MedicationsField({ control }: AppointmentFieldProps) {
  const { field, fieldState } = useController({ control, name: 'medications' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const drugs = field.value;

  return (
    <Card title="Medicines · optional">
      {drugs.length > 0 && (
        <ChipGroup label="Medicines">
          {drugs.map((drug, index) => (
            <Chip
              key={index}
              isSelected
              icon={X}
              label={capitalizeText(drug.name)}
              accessibilityLabel={`Remove ${drug.name}`}
              onPress={() => field.onChange(excludeDrugs(drugs, [drug]))}
            />
          ))}
        </ChipGroup>
      )}
      <FieldMessage
        hint="Your summary also lists everything you take now, from Medicines."
        error={fieldState.error?.message}
      />
      <Button
        variant="secondary"
        size="small"
        icon={Plus}
        label="Add medicine"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MedicationPicker
          chosenDrugs={drugs}
          onPick={(drug) => field.onChange(listDistinctDrugs([...drugs, drug]))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
