import { use, useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/domain/text';
import { CarePlanLink } from '@/features/carePlan/CarePlanLink';
import { LegalLinks } from '@/features/legal/LegalLinks';
import { useAction } from '@/features/shell/useAction';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUnsyncedCount, type Session, startSession } from '@/store/sessionThunks';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { HeaderBar } from '@/ui/Header';
import { Wordmark } from '@/ui/Logo';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInShortcutsContext } from './SignInShortcutsContext';

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const renderShortcuts = use(SignInShortcutsContext);
  const currentOwner = useAppSelector((state) => state.account.owner);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const [previousOwner] = useState(currentOwner);
  const [email, setEmail] = useState(previousOwner?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [unconfirmedSession, setUnconfirmedSession] = useState<Session | null>(null);

  async function handleVerified(session: Session): Promise<void> {
    if (unsyncedCount > 0 && session.userId !== currentOwner?.userId)
      setUnconfirmedSession(session);
    else await dispatch(startSession(session));
  }

  const accountSwitch = useAction(async (session: Session) => {
    setUnconfirmedSession(null);
    await dispatch(startSession(session));
  });

  return (
    <Screen
      header={
        <HeaderBar>
          <View className="flex-1 items-center">
            <Wordmark size={24} color="primary" />
          </View>
        </HeaderBar>
      }
    >
      <View className="gap-2 py-3">
        <Text role="heading" variant="headline">
          {isCodeSent ? 'Check your email' : 'Sign in'}
        </Text>
        <Text color="secondary">
          {isCodeSent
            ? `We sent a six-digit code to ${email}.`
            : 'No password to remember. We’ll email you a code, and make your account if you’re new.'}
        </Text>
      </View>
      {previousOwner && !isCodeSent && (
        <Notice
          tone="info"
          title="You were signed out."
          message="Your records are safe on this phone. Sign in again to carry on."
        />
      )}
      {isCodeSent ? (
        <CodeStep
          email={email}
          onVerified={handleVerified}
          onChangeEmail={() => setIsCodeSent(false)}
        />
      ) : (
        <EmailStep
          initialEmail={email}
          onCodeSent={(sentEmail) => {
            setEmail(sentEmail);
            setIsCodeSent(true);
          }}
        />
      )}
      <CarePlanLink />
      <View className="pt-2">
        <Text variant="caption" color="secondary" className="text-center">
          By signing in you agree to our terms, and to Evenstep storing the health records you
          enter.
        </Text>
        <LegalLinks />
      </View>
      {!isCodeSent && renderShortcuts(handleVerified)}
      {unconfirmedSession && (
        <ConfirmSheet
          title="Switch accounts?"
          message={`This phone holds ${formatCount(unsyncedCount, 'change')} from ${currentOwner?.email} that never synced and would be lost. To keep everything, sign in with that address first.`}
          confirmLabel="Discard and switch"
          onConfirm={() => accountSwitch.run(unconfirmedSession)}
          onCancel={() => {
            setUnconfirmedSession(null);
            setIsCodeSent(false);
          }}
        />
      )}
    </Screen>
  );
}
