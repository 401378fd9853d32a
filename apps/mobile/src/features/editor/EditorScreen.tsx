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
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { closeScreen, Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { useShowToast } from '@/ui/Toast';
import { DeleteRecordButton } from './DeleteRecordButton';
import { useRegisterOpenEditor } from './openEditors';
import { SignedOutNotice } from './SignedOutNotice';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useEditConflict } from './useEditConflict';

interface Props<Values extends FieldValues, Output> {
  title: string;
  /** What the user calls the record, in lower case. */
  noun: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolves once the values are on disk. */
  onSave: (values: Output) => Promise<void>;
  /** The record that `onSave` writes. */
  reference: RecordReference;
  /** Adds a delete button. */
  isDeletable?: boolean;
  /** Adds a button that saves, then calls this instead of closing the screen. */
  onAddAnother?: () => void;
}

/** A field array's error is a list, with its messages further down. */
function findErrorMessage(errors: object): string | undefined {
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  const firstError: object | undefined = Object.values(errors).find(Boolean);
  return firstError && findErrorMessage(firstError);
}

/** The frame of every editor: saving, its failure, deletion, and the questions before data is lost. */
export function EditorScreen<Values extends FieldValues, Output>({
  title,
  noun,
  form,
  onSave,
  reference,
  isDeletable = false,
  onAddAnother,
  children,
}: PropsWithChildren<Props<Values, Output>>) {
  const showToast = useShowToast();
  const { isDirty } = useFormState({ control: form.control });
  const [isFinished, setIsFinished] = useState(false);
  const [isConflictSheetOpen, setIsConflictSheetOpen] = useState(false);
  const { hasConflict, acceptStoredRevision } = useEditConflict(reference);
  useRegisterOpenEditor();

  // The screen closes in an effect, after the render that lifts the guard.
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  async function saveValues(values: Output, onSaved: () => void): Promise<void> {
    // A failed disk write leaves this editor's revision in the store.
    await onSave(values).finally(acceptStoredRevision);
    showToast('success', `${capitalizeText(noun)} saved`);
    onSaved();
  }

  // The invalid field may be scrolled out of view.
  function showFirstError(errors: FieldErrors<Values>): void {
    showToast('error', `Not saved. ${findErrorMessage(errors) ?? 'Check the marked field.'}`);
  }

  const submission = useAction((onSaved: () => void) =>
    form.handleSubmit((values) => saveValues(values, onSaved), showFirstError)(),
  );

  function saveAndClose(): void {
    setIsConflictSheetOpen(false);
    void submission.run(() => setIsFinished(true));
  }

  return (
    <Screen
      header={<Header title={title} navigation="close" />}
      footer={
        <Button
          label={`Save ${noun}`}
          isBusy={submission.isRunning || isFinished}
          onPress={() => (hasConflict() ? setIsConflictSheetOpen(true) : saveAndClose())}
        />
      }
    >
      <SignedOutNotice />
      {isDeletable && <RejectedNotice reference={reference} />}
      {children}
      {onAddAnother && (
        <Button
          variant="secondary"
          size="medium"
          label="Save and add another"
          onPress={() => submission.run(onAddAnother)}
        />
      )}
      {isDeletable && (
        <DeleteRecordButton
          reference={reference}
          noun={noun}
          onDeleted={() => setIsFinished(true)}
        />
      )}
      {isConflictSheetOpen && (
        <ConfirmSheet
          title="Changed on another phone"
          message="This was edited on another phone while you had it open. Saving here replaces that version."
          confirmLabel="Save my version"
          cancelLabel="Keep editing"
          onConfirm={saveAndClose}
          onCancel={() => setIsConflictSheetOpen(false)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={isDirty && !isFinished} />
    </Screen>
  );
}
