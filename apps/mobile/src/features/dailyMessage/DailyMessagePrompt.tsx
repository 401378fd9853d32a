import { permissionPromptAnswered } from '@/store/dailyMessageSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/recordSelectors';
import { Button } from '@/ui/Button';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

/** Asks once on a phone that skipped profile setup, because the account already had a profile. */
export function DailyMessagePrompt() {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => selectProfile(state)?.messageEnabled);
  const hasAnswered = useAppSelector((state) => state.account.dailyMessage.hasAnsweredPrompt);
  if (!isEnabled || hasAnswered) return null;
  return (
    <NotificationPermissionNotice>
      <Button
        variant="plain"
        size="small"
        label="Not now"
        onPress={() => dispatch(permissionPromptAnswered())}
      />
    </NotificationPermissionNotice>
  );
}
