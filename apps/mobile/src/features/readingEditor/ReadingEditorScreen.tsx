import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import {
  createReadingFormSchema,
  getReadingFormDefaults,
  type ReadingFormValues,
} from '@/domain/readingForm';
import { getDisplayUnit, type ReadingType } from '@/domain/units';
import { EditorScreen } from '@/features/editor/EditorScreen';
import { useEditedRecord } from '@/features/editor/useEditedRecord';
import { ReadingTypeControl } from '@/features/readings/ReadingTypeControl';
import { useReadingTypeParam } from '@/features/readings/useReadingTypeParam';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/recordSelectors';
import { saveRecord } from '@/store/recordThunks';
import { Card } from '@/ui/Card';
import { FormTextField } from '@/ui/FormTextField';
import { MeasuredAtField } from './MeasuredAtField';
import { ValueField } from './ValueField';

/** The values that the next reading of a series starts with. */
type RetainedValues = Pick<ReadingFormValues, 'type' | 'unit' | 'measuredAt'>;

interface Props {
  retainedValues: RetainedValues | undefined;
  onAddAnother: (values: RetainedValues) => void;
}

function ReadingEditor({ retainedValues, onAddAnother }: Props) {
  const dispatch = useAppDispatch();
  const { id, record: reading } = useEditedRecord('reading');
  const preferences = useAppSelector(selectPreferences);
  const requestedType = useReadingTypeParam();
  const initialType = reading?.type ?? requestedType;
  const [defaultValues] = useState(() => ({
    ...getReadingFormDefaults(reading, initialType, getDisplayUnit(preferences, initialType)),
    ...retainedValues,
  }));
  const form = useForm({ resolver: zodResolver(createReadingFormSchema(reading)), defaultValues });

  function changeType(type: ReadingType): void {
    form.setValue('type', type);
    form.setValue('unit', getDisplayUnit(preferences, type));
    form.clearErrors('valueText');
  }

  return (
    <EditorScreen
      title={reading ? 'Edit reading' : 'Add a reading'}
      noun="reading"
      form={form}
      onSave={(data) => dispatch(saveRecord({ recordType: 'reading', id, data }))}
      onAddAnother={reading ? undefined : () => onAddAnother(form.getValues())}
      reference={{ recordType: 'reading', id }}
      isDeletable={reading !== undefined}
    >
      {!reading && (
        <Controller
          control={form.control}
          name="type"
          render={({ field }) => <ReadingTypeControl value={field.value} onChange={changeType} />}
        />
      )}
      <ValueField form={form} autoFocus={!reading} />
      <MeasuredAtField form={form} />
      <Card>
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          isOptional
          multiline
          placeholder="Where it was measured, or anything to remember"
        />
      </Card>
    </EditorScreen>
  );
}

export function ReadingEditorScreen() {
  const [series, setSeries] = useState<RetainedValues[]>([]);

  return (
    <ReadingEditor
      // A new key gives the next reading its own id and form.
      key={series.length}
      retainedValues={series.at(-1)}
      onAddAnother={({ type, unit, measuredAt }) =>
        setSeries([...series, { type, unit, measuredAt }])
      }
    />
  );
}
