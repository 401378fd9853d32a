import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { capitalizeText } from '@/domain/text';
import { createTophiFormSchema, tophiStatusNames } from '@/domain/tophi';
import { EditorScreen } from '@/features/editor/EditorScreen';
import { useEditedRecord } from '@/features/editor/useEditedRecord';
import { PremiumGate } from '@/features/premium/PremiumGate';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveRecord } from '@/store/recordThunks';
import { selectToday } from '@/store/runtimeSlice';
import { Card } from '@/ui/Card';
import { DateChips } from '@/ui/DateChips';
import { FieldMessage } from '@/ui/FieldMessage';
import { FormTextField } from '@/ui/FormTextField';
import { RadioCard } from '@/ui/RadioCard';
import { Text } from '@/ui/Text';
import { tophiStatusDescriptions } from './tophiText';

export function TophiEditorScreen() {
  const dispatch = useAppDispatch();
  const { id, record: entry } = useEditedRecord('tophiStatus');
  const reference = { recordType: 'tophiStatus', id } as const;
  const today = useAppSelector(selectToday);
  const form = useForm({
    resolver: zodResolver(createTophiFormSchema(today)),
    defaultValues: {
      status: entry?.status ?? null,
      recordedAt: entry?.recordedAt ?? today,
      note: entry?.note ?? '',
    },
  });
  const status = useController({ control: form.control, name: 'status' });
  const date = useController({ control: form.control, name: 'recordedAt' });

  return (
    <PremiumGate isEditor feature="remission">
      <EditorScreen
        title={entry ? 'Edit tophi status' : 'Record tophi status'}
        noun="status"
        form={form}
        onSave={(data) => dispatch(saveRecord({ ...reference, data }))}
        reference={reference}
        isDeletable={entry !== undefined}
      >
        <Card title="Any lumps under the skin?">
          <View role="radiogroup" aria-label="Tophi status" className="gap-2">
            {tophiStatusNames.map((name) => (
              <RadioCard
                key={name}
                isSelected={status.field.value === name}
                onPress={() => status.field.onChange(name)}
              >
                <Text variant="rowStrong">{capitalizeText(name)}</Text>
                <Text variant="caption" color="secondary">
                  {tophiStatusDescriptions[name]}
                </Text>
              </RadioCard>
            ))}
          </View>
          <FieldMessage
            hint="Not sure what a lump is? Ask your doctor."
            error={status.fieldState.error?.message}
          />
        </Card>
        <Card title="Checked">
          <DateChips
            label="Date checked"
            value={date.field.value}
            today={today}
            onChange={date.field.onChange}
          />
          <FieldMessage error={date.fieldState.error?.message} />
        </Card>
        <Card>
          <FormTextField
            control={form.control}
            name="note"
            label="Note"
            isOptional
            multiline
            placeholder="Where they are, and how big"
          />
        </Card>
      </EditorScreen>
    </PremiumGate>
  );
}
