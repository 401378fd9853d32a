import { type PropsWithChildren, useEffect, useState } from 'react';
import {
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import type { RecordReference } from '@/domain/records';
import { capitalizeText } from '@/domain/text';
import { useAction } from '@/features/shell/useAction';
import { RejectedNotice } from '@/features/syncStatus/RejectedNotice';
import { Button } from '@/ui/Button';
import { closeScreen, Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { useShowToast } from '@/ui/Toast';
import { DeleteRecordButton } from './DeleteRecordButton';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface Props<Values extends FieldValues, Output> {
  title: string;
  /** What the user calls the record, in lower case. */
  noun: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolves once the values are on disk. */
  onSave: (values: Output) => Promise<void>;
  /** The stored record being edited. Adds a delete button. */
  deletableRecord?: RecordReference;
  /** Adds a button that saves, then calls this instead of closing the screen. */
  onAddAnother?: () => void;
}

/** The frame of every editor: saving, its failure, deletion, and the unsaved-changes question. */
export function EditorScreen<Values extends FieldValues, Output>({
  title,
  noun,
  form,
  onSave,
  deletableRecord,
  onAddAnother,
  children,
}: PropsWithChildren<Props<Values, Output>>) {
  const showToast = useShowToast();
  const { isDirty } = useFormState({ control: form.control });
  const [isFinished, setIsFinished] = useState(false);

  // The screen closes in an effect, after the render that lifts the guard.
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  async function saveValues(values: Output, onSaved: () => void): Promise<void> {
    await onSave(values);
    showToast('success', `${capitalizeText(noun)} saved`);
    onSaved();
  }

  // The invalid field may be scrolled out of view.
  function showFirstError(errors: FieldErrors<Values>): void {
    showToast(
      'error',
      `Not saved. ${Object.values(errors)[0]?.message ?? 'Check the marked field.'}`,
    );
  }

  const submission = useAction((onSaved: () => void) =>
    form.handleSubmit((values) => saveValues(values, onSaved), showFirstError)(),
  );

  return (
    <Screen
      header={<Header title={title} navigation="close" />}
      footer={
        <Button
          label={`Save ${noun}`}
          isBusy={submission.isRunning || isFinished}
          onPress={() => submission.run(() => setIsFinished(true))}
        />
      }
    >
      {deletableRecord && <RejectedNotice reference={deletableRecord} />}
      {children}
      {onAddAnother && (
        <Button
          variant="secondary"
          size="medium"
          label="Save and add another"
          onPress={() => submission.run(onAddAnother)}
        />
      )}
      {deletableRecord && (
        <DeleteRecordButton
          reference={deletableRecord}
          noun={noun}
          onDeleted={() => setIsFinished(true)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isFinished} />
    </Screen>
  );
}
