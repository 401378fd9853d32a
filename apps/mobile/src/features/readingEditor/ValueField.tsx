import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import {
  formatRange,
  parseMeasurement,
  suggestUricUnit,
  valueRanges,
} from '@/domain/measurementInput';
import {
  listUnitOptions,
  readingTypeLabels,
  type Unit,
  units,
  unitsByReadingType,
} from '@/domain/units';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FormTextField } from '@/ui/FormTextField';
import { Notice } from '@/ui/Notice';
import { PickerSheet } from '@/ui/PickerSheet';
import type { ReadingFieldProps } from './types';

export function ValueField({ form, autoFocus }: ReadingFieldProps & { autoFocus: boolean }) {
  const { control } = form;
  const [type, unit, valueText] = useWatch({ control, name: ['type', 'unit', 'valueText'] });
  const { errors } = useFormState({ control, name: 'valueText' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const suggestedUnit =
    type === 'uric' && errors.valueText ? suggestUricUnit(valueText, unit) : undefined;
  const isInRange = parseMeasurement(valueText, unit, valueRanges[type]).error === undefined;

  function changeUnit(nextUnit: Unit): void {
    form.setValue('unit', nextUnit, { shouldDirty: true });
    form.clearErrors('valueText');
  }

  function confirmUnit(): void {
    form.setValue('confirmedValueText', valueText);
    form.clearErrors('valueText');
  }

  return (
    <Card>
      <FormTextField
        control={control}
        name="valueText"
        label={readingTypeLabels[type]}
        hint={`Accepts ${formatRange(valueRanges[type], unit)}`}
        isNumeric
        inputMode="decimal"
        autoFocus={autoFocus}
        accessory={
          <Button
            variant="plain"
            size="small"
            icon={ChevronDown}
            label={units[unit].label}
            accessibilityLabel={`Unit: ${units[unit].label}`}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {suggestedUnit && (
        <Notice
          tone="info"
          message={`Did you mean ${valueText.trim()} ${units[suggestedUnit].label}?`}
        >
          <ChipGroup label="Suggested unit">
            <Chip
              label={`Use ${units[suggestedUnit].label}`}
              onPress={() => changeUnit(suggestedUnit)}
            />
            {isInRange && <Chip label={`Keep ${units[unit].label}`} onPress={confirmUnit} />}
          </ChipGroup>
        </Notice>
      )}
      {isPickerOpen && (
        <PickerSheet<Unit>
          title="Unit"
          options={listUnitOptions(unitsByReadingType[type])}
          initialValue={unit}
          confirmLabel="Use this unit"
          onConfirm={changeUnit}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
