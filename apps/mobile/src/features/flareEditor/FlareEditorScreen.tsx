import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  createFlareFormSchema,
  type FlareFormOutput,
  getFlareFormDefaults,
} from '@/domain/flareForm';
import { EditorScreen } from '@/features/editor/EditorScreen';
import { useEditedRecord } from '@/features/editor/useEditedRecord';
import { saveDrafts } from '@/store/attachmentThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectFlares } from '@/store/recordSelectors';
import type { RecordWrite } from '@/store/recordThunks';
import { selectToday } from '@/store/runtimeSlice';
import { Card } from '@/ui/Card';
import { FormTextField } from '@/ui/FormTextField';
import { AttachmentsField } from './AttachmentsField';
import { DateFields } from './DateFields';
import { JointsField } from './JointsField';
import { SeverityField } from './SeverityField';
import { TriggersField } from './TriggersField';

export function FlareEditorScreen() {
  const dispatch = useAppDispatch();
  const { id, record: flare } = useEditedRecord('flare');
  const today = useAppSelector(selectToday);
  const previousFlare = useAppSelector((state) =>
    flare ? undefined : selectFlares(state).find((other) => other.id !== id),
  );
  const form = useForm({
    resolver: zodResolver(createFlareFormSchema(today)),
    defaultValues: getFlareFormDefaults(flare, today),
  });

  function saveFlare({
    attachmentEdits,
    isAddingAttachment,
    ...values
  }: FlareFormOutput): Promise<void> {
    const createdAt = flare?.createdAt ?? new Date().toISOString();
    const flareWrite: RecordWrite = { recordType: 'flare', id, data: { ...values, createdAt } };
    const deletions = attachmentEdits.removedIds.map((removedId): RecordWrite => ({
      recordType: 'attachment',
      id: removedId,
      data: null,
    }));
    return dispatch(saveDrafts(attachmentEdits.draftIds, [flareWrite, ...deletions]));
  }

  return (
    <EditorScreen
      title={flare ? 'Edit flare' : 'Log a flare'}
      noun="flare"
      form={form}
      reference={{ recordType: 'flare', id }}
      onSave={saveFlare}
    >
      <DateFields control={form.control} />
      <JointsField control={form.control} previousJoints={previousFlare?.joints} />
      <SeverityField control={form.control} />
      <TriggersField form={form} />
      <Card>
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          isOptional
          multiline
          placeholder="What it felt like, what you took, what helped"
        />
      </Card>
      <AttachmentsField flareId={id} form={form} />
    </EditorScreen>
  );
}
