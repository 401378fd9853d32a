import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { getMedicationFormDefaults, medicationFormSchema } from '@/domain/medicationForm';
import { DateRangeCard } from '@/features/editor/DateRangeCard';
import { EditorScreen } from '@/features/editor/EditorScreen';
import { useEditedRecord } from '@/features/editor/useEditedRecord';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveRecord } from '@/store/recordThunks';
import { selectToday } from '@/store/runtimeSlice';
import { Card, Divider } from '@/ui/Card';
import { FormTextField } from '@/ui/FormTextField';
import { DrugField } from './DrugField';
import { doseFieldProps, noteFieldProps } from './fieldProps';

const dateLabels = {
  end: 'Last day',
  endQuestion: 'When is the last day?',
  noEnd: 'Still taking',
  clearEnd: 'I’m still taking it',
};

export function MedicineEditorScreen() {
  const dispatch = useAppDispatch();
  const { id, record: medication } = useEditedRecord('medication');
  const today = useAppSelector(selectToday);
  const form = useForm({
    resolver: zodResolver(medicationFormSchema),
    defaultValues: getMedicationFormDefaults(medication, today),
  });
  const { control } = form;
  const drug = useController({ control, name: 'drug' });
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({ control, name: 'endDate' });

  return (
    <EditorScreen
      title={medication ? 'Edit medicine' : 'Add a medicine'}
      noun="medicine"
      form={form}
      onSave={(data) => dispatch(saveRecord({ recordType: 'medication', id, data }))}
      reference={{ recordType: 'medication', id }}
      isDeletable={medication !== undefined}
    >
      <Card title="Medicine">
        <DrugField
          value={drug.field.value}
          error={drug.fieldState.error?.message}
          onChange={drug.field.onChange}
        />
        <Divider />
        <FormTextField control={control} name="dose" label="Dose" isOptional {...doseFieldProps} />
      </Card>
      <DateRangeCard start={start} end={end} labels={dateLabels} allowsFuture />
      <Card>
        <FormTextField control={control} name="note" {...noteFieldProps} />
      </Card>
    </EditorScreen>
  );
}
