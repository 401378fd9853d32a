import { useController } from 'react-hook-form';
import { NotificationPermissionNotice } from '@/features/dailyMessage/NotificationPermissionNotice';
import { requestNotificationPermission } from '@/store/dailyMessageThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/recordSelectors';
import { RowGroup } from '@/ui/Card';
import { SwitchRow } from '@/ui/SwitchRow';
import { TimeRow } from '@/ui/TimeRow';
import type { ProfileForm } from './useProfileForm';

export function DailyMessageFields({ control }: Pick<ProfileForm, 'control'>) {
  const dispatch = useAppDispatch();
  const enabledField = useController({ control, name: 'messageEnabled' }).field;
  const timeField = useController({ control, name: 'messageTime' }).field;
  // Profile setup requests the permission when it is saved, so it has nothing to explain before.
  const isPromptPending = useAppSelector(
    (state) => !selectProfile(state) && !state.account.dailyMessage.hasAnsweredPrompt,
  );

  function changeEnabled(isEnabled: boolean): void {
    enabledField.onChange(isEnabled);
    if (isEnabled) void dispatch(requestNotificationPermission());
  }

  function changeTime(time: string): void {
    timeField.onChange(time);
    void dispatch(requestNotificationPermission());
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Daily message"
          subtitle="One short, private note a day"
          value={enabledField.value}
          onChange={changeEnabled}
        />
        {enabledField.value && (
          <TimeRow title="Message time" value={timeField.value} onChange={changeTime} />
        )}
      </RowGroup>
      {enabledField.value && !isPromptPending && <NotificationPermissionNotice />}
    </>
  );
}
