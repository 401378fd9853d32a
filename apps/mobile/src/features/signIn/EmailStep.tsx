import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { requestSignInCode } from '@/api/auth';
import { emailFormSchema } from '@/domain/signInForm';
import { useAction } from '@/features/shell/useAction';
import { useApi } from '@/store/useApi';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FormTextField } from '@/ui/FormTextField';
import { getSignInErrorMessage } from './signInErrors';

interface Props {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: Props) {
  const api = useApi();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submission = useAction(
    form.handleSubmit(async ({ email }) => {
      await requestSignInCode(api, email);
      onCodeSent(email);
    }),
    (error) => form.setError('email', { message: getSignInErrorMessage(error) }),
  );

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="email"
        label="Email address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submission.run()}
      />
      <Button label="Email me a code" isBusy={submission.isRunning} onPress={submission.run} />
    </Card>
  );
}
