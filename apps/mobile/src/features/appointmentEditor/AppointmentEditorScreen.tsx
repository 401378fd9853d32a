import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { appointmentFormSchema, getAppointmentFormDefaults } from '@/domain/appointmentForm';
import { EditorScreen } from '@/features/editor/EditorScreen';
import { useEditedRecord } from '@/features/editor/useEditedRecord';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveRecord } from '@/store/recordThunks';
import { selectToday } from '@/store/runtimeSlice';
import { selectCurrentMedications } from '@/store/visitSelectors';
import { Card } from '@/ui/Card';
import { FormTextField } from '@/ui/FormTextField';
import { DateTimeFields } from './DateTimeFields';
import { DoctorField } from './DoctorField';
import { MedicationsField } from './MedicationsField';
import { QuestionsField } from './QuestionsField';

export function AppointmentEditorScreen() {
  const dispatch = useAppDispatch();
  const { id, record: appointment } = useEditedRecord('appointment');
  const currentMedications = useAppSelector(selectCurrentMedications);
  const today = useAppSelector(selectToday);
  const form = useForm({
    resolver: zodResolver(appointmentFormSchema),
    defaultValues: getAppointmentFormDefaults(appointment, currentMedications, today),
  });

  return (
    <EditorScreen
      title={appointment ? 'Edit appointment' : 'Add an appointment'}
      noun="appointment"
      form={form}
      reference={{ recordType: 'appointment', id }}
      onSave={(data) => dispatch(saveRecord({ recordType: 'appointment', id, data }))}
    >
      <DoctorField control={form.control} />
      <DateTimeFields control={form.control} />
      <QuestionsField control={form.control} />
      <MedicationsField control={form.control} />
      <Card>
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          isOptional
          multiline
          placeholder="What to bring, or what the doctor said"
        />
      </Card>
    </EditorScreen>
  );
}
