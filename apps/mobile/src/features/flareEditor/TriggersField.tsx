import Plus from 'lucide-react-native/icons/plus';
import { useController, type UseFormReturn } from 'react-hook-form';
import type { FlareFormOutput, FlareFormValues } from '@/domain/flareForm';
import { toggleItem } from '@/domain/lists';
import { capitalizeText } from '@/domain/text';
import { addTypedTriggers, listTriggerSuggestions } from '@/domain/triggers';
import { useAppSelector } from '@/store/hooks';
import { selectFlares } from '@/store/recordSelectors';
import { Card } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FieldMessage } from '@/ui/FieldMessage';
import { FormTextField } from '@/ui/FormTextField';
import { IconButton } from '@/ui/IconButton';

export function TriggersField({
  form,
}: {
  form: UseFormReturn<FlareFormValues, unknown, FlareFormOutput>;
}) {
  const flares = useAppSelector(selectFlares);
  const { field, fieldState } = useController({ control: form.control, name: 'triggers' });
  const triggers = field.value;

  async function addTypedTrigger(): Promise<void> {
    if (!(await form.trigger('typedTrigger'))) return;
    field.onChange(addTypedTriggers(triggers, form.getValues('typedTrigger')));
    form.resetField('typedTrigger');
  }

  return (
    <Card title="Possible triggers · optional">
      <ChipGroup label="Possible triggers">
        {[...new Set([...listTriggerSuggestions(flares), ...triggers])].map((trigger) => (
          <Chip
            key={trigger}
            role="checkbox"
            label={capitalizeText(trigger)}
            isSelected={triggers.includes(trigger)}
            onPress={() => field.onChange(toggleItem(triggers, trigger))}
          />
        ))}
      </ChipGroup>
      <FieldMessage error={fieldState.error?.message} />
      <FormTextField
        control={form.control}
        name="typedTrigger"
        label="Something else"
        onSubmitEditing={addTypedTrigger}
        accessory={<IconButton icon={Plus} label="Add trigger" onPress={addTypedTrigger} />}
      />
    </Card>
  );
}
