import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';
import { MAX_LIST_LENGTH } from '@/domain/fieldSchemas';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FieldMessage } from '@/ui/FieldMessage';
import { FormTextField } from '@/ui/FormTextField';
import { IconButton } from '@/ui/IconButton';
import type { AppointmentFieldProps } from './types';

export function QuestionsField({ control }: AppointmentFieldProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });
  return (
    <Card title={fields.length === 0 ? 'Questions · optional' : undefined}>
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`questions.${index}.text`}
          label={`Question ${index + 1}`}
          isOptional={index === 0}
          multiline
          isCompact
          placeholder="What do you want to ask?"
          accessory={
            <IconButton
              icon={X}
              label={`Remove question ${index + 1}`}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_LIST_LENGTH ? (
        <Button
          variant="secondary"
          size="small"
          icon={Plus}
          label="Add question"
          onPress={() => append({ text: '' })}
        />
      ) : (
        <FieldMessage hint={`An appointment holds up to ${MAX_LIST_LENGTH} questions.`} />
      )}
    </Card>
  );
}
