import { Controller, useWatch } from 'react-hook-form';
import { formatRange, valueRanges } from '@/domain/measurementInput';
import { parseGoal } from '@/domain/profileForm';
import {
  formatValue,
  listUnitOptions,
  units,
  unitsByReadingType,
  type UricUnit,
} from '@/domain/units';
import { Card, SectionLabel } from '@/ui/Card';
import { FormTextField } from '@/ui/FormTextField';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { DailyMessageFields } from './DailyMessageFields';
import type { ProfileForm } from './useProfileForm';

export function ProfileFields({ form }: { form: ProfileForm }) {
  const { control, getValues, setValue } = form;
  const uricUnit = useWatch({ control, name: 'uricUnit' });

  /** Converts a valid goal. An invalid one stays as typed, since it may be meant in `nextUnit`. */
  function changeUricUnit(nextUnit: UricUnit): void {
    const goalMgdl = parseGoal(getValues()).value;
    setValue('uricUnit', nextUnit, { shouldDirty: true });
    form.clearErrors('goalText');
    if (!goalMgdl) return;
    setValue('exactGoalMgdl', goalMgdl);
    setValue('goalText', formatValue(goalMgdl, nextUnit));
  }

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="displayName"
          label="Your name"
          isOptional
          autoComplete="name"
          autoCapitalize="words"
          hint="Appears on summaries for your doctor."
        />
      </Card>
      <Card title="Uric acid unit">
        <SegmentedControl
          label="Uric acid unit"
          options={listUnitOptions(unitsByReadingType.uric)}
          value={uricUnit}
          onChange={changeUricUnit}
        />
        <SectionLabel>Weight unit</SectionLabel>
        <Controller
          control={control}
          name="weightUnit"
          render={({ field }) => (
            <SegmentedControl
              label="Weight unit"
              options={listUnitOptions(unitsByReadingType.weight)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="goalText"
          label="Uric acid goal"
          isOptional
          isNumeric
          inputMode="decimal"
          hint={`Set this with your doctor, or leave it empty for now. Accepts ${formatRange(valueRanges.uricGoal, uricUnit)}.`}
          accessory={
            <Text color="secondary" className="pr-3.5">
              {units[uricUnit].label}
            </Text>
          }
        />
      </Card>
      <DailyMessageFields control={control} />
    </>
  );
}
