import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { createSession, requestSignInCode } from '@/api/auth';
import { CODE_LENGTH, extractSignInCode } from '@/domain/signInForm';
import { useAction } from '@/features/shell/useAction';
import { useServices } from '@/services/ServicesContext';
import type { Session } from '@/store/sessionThunks';
import { useApi } from '@/store/useApi';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/TextField';
import { getSignInErrorMessage } from './signInErrors';

/** Each code replaces the last, and the server sends few per hour. */
const RESEND_COOLDOWN_MS = 30_000;

interface Props {
  email: string;
  onVerified: (session: Session) => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onVerified, onChangeEmail }: Props) {
  const api = useApi();
  const { deviceEvents } = useServices();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const showError = (error: unknown) => setErrorMessage(getSignInErrorMessage(error));

  const verification = useAction(async (typedCode: string) => {
    if (typedCode.length < CODE_LENGTH) setErrorMessage('Enter all six digits.');
    else await onVerified({ ...(await createSession(api, email, typedCode)), email });
  }, showError);

  const resend = useAction(async () => {
    await requestSignInCode(api, email);
    changeCode('');
    setIsCoolingDown(true);
  }, showError);

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setTimeout(() => setIsCoolingDown(false), RESEND_COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  // Both steps share one route, so Android's back button would otherwise leave the app.
  useFocusEffect(
    useCallback(
      () => deviceEvents.subscribeToBackButton(onChangeEmail),
      [deviceEvents, onChangeEmail],
    ),
  );

  function changeCode(text: string): void {
    const nextCode = extractSignInCode(text);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) void verification.run(nextCode);
    setCode(nextCode);
    setErrorMessage(undefined);
  }

  return (
    <>
      <Card>
        <TextField
          label="Six-digit code"
          hint="The code works for 10 minutes."
          isNumeric
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          error={errorMessage}
          onChangeText={changeCode}
        />
        <Button
          label="Sign in"
          isBusy={verification.isRunning}
          onPress={() => verification.run(code)}
        />
      </Card>
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="plain"
          size="small"
          label={isCoolingDown ? 'New code sent' : 'Send a new code'}
          isDisabled={isCoolingDown}
          isBusy={resend.isRunning}
          onPress={resend.run}
        />
        <Button variant="plain" size="small" label="Use another email" onPress={onChangeEmail} />
      </View>
    </>
  );
}
