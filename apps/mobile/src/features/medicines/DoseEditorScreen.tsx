import { zodResolver } from '@hookform/resolvers/zod';
import Pill from 'lucide-react-native/icons/pill';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { applyDoseChange, createDoseChangeSchema, type DoseChange } from '@/domain/medicationForm';
import { formatMedication, formatMedicationDates } from '@/domain/medications';
import type { Medication } from '@/domain/records';
import { EditorScreen } from '@/features/editor/EditorScreen';
import { useEditedRecord } from '@/features/editor/useEditedRecord';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { writeRecords } from '@/store/recordThunks';
import { selectToday } from '@/store/runtimeSlice';
import { Card, RowGroup } from '@/ui/Card';
import { DateChips } from '@/ui/DateChips';
import { FieldMessage } from '@/ui/FieldMessage';
import { FormTextField } from '@/ui/FormTextField';
import { ListRow } from '@/ui/ListRow';
import { doseFieldProps, noteFieldProps } from './fieldProps';

function DoseEditor({ medication }: { medication: Medication }) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [nextId] = useState(useServices().generateId);
  const form = useForm({
    resolver: zodResolver(createDoseChangeSchema(medication)),
    defaultValues: { dose: '', startDate: today, note: medication.note ?? '' },
  });
  const { control } = form;
  const start = useController({ control, name: 'startDate' });

  function saveDoseChange(change: DoseChange): Promise<void> {
    const periods = applyDoseChange(medication, change, nextId);
    return dispatch(
      writeRecords(periods.map((period) => ({ recordType: 'medication', ...period }))),
    );
  }

  return (
    <EditorScreen
      title="Change dose"
      noun="new dose"
      form={form}
      reference={{ recordType: 'medication', id: medication.id }}
      onSave={saveDoseChange}
    >
      <RowGroup>
        <ListRow
          icon={Pill}
          title={formatMedication(medication)}
          subtitle={formatMedicationDates(medication, today)}
        />
      </RowGroup>
      <Card>
        <FormTextField
          control={control}
          name="dose"
          label="New dose"
          autoFocus
          {...doseFieldProps}
        />
      </Card>
      <Card title="First day of the new dose">
        <DateChips
          label="First day of the new dose"
          value={start.field.value}
          today={today}
          allowsFuture
          onChange={start.field.onChange}
        />
        <FieldMessage
          hint={
            start.field.value === medication.startDate
              ? 'The old dose started on this same day, so the new one replaces it.'
              : 'The old dose ends the day before, and stays in your history.'
          }
          error={start.fieldState.error?.message}
        />
      </Card>
      <Card>
        <FormTextField control={control} name="note" {...noteFieldProps} />
      </Card>
    </EditorScreen>
  );
}

export function DoseEditorScreen() {
  const { record: medication } = useEditedRecord('medication');
  return medication ? <DoseEditor medication={medication} /> : <NotFoundScreen noun="medicine" />;
}
