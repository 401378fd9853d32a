import type { ProfileFormOutput } from '@/domain/profileForm';
import { SignOutButton } from '@/features/account/SignOutSheet';
import { useRegisterOpenEditor } from '@/features/editor/openEditors';
import { SignedOutNotice } from '@/features/editor/SignedOutNotice';
import { useAction } from '@/features/shell/useAction';
import { requestNotificationPermission } from '@/store/dailyMessageThunks';
import { useAppDispatch } from '@/store/hooks';
import { saveProfile } from '@/store/profileThunks';
import { Button } from '@/ui/Button';
import { playErrorHaptic } from '@/ui/haptics';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileSetupScreen() {
  const dispatch = useAppDispatch();
  const form = useProfileForm();
  useRegisterOpenEditor();

  async function completeSetup(values: ProfileFormOutput): Promise<void> {
    if (values.messageEnabled) await dispatch(requestNotificationPermission());
    await dispatch(saveProfile(values));
  }

  const submission = useAction(form.handleSubmit(completeSetup, playErrorHaptic));

  return (
    <Screen
      header={<Header title="Set up your profile" navigation="none" />}
      footer={<Button label="Get started" isBusy={submission.isRunning} onPress={submission.run} />}
    >
      <SignedOutNotice />
      <Text color="secondary">
        Choose the units on your lab results. You can change all of this later in Settings.
      </Text>
      <ProfileFields form={form} />
      <SignOutButton />
    </Screen>
  );
}
