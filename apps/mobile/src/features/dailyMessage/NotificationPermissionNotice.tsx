import BellOff from 'lucide-react-native/icons/bell-off';
import type { PropsWithChildren } from 'react';
import { useServices } from '@/services/ServicesContext';
import { requestNotificationPermission } from '@/store/dailyMessageThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/** Explains why this phone shows no daily message. Its children are further actions. */
export function NotificationPermissionNotice({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const permission = useAppSelector((state) => state.runtime.notificationPermission);
  if (permission === 'granted') return null;

  return (
    <Notice
      tone="info"
      icon={BellOff}
      title="Notifications are off on this phone."
      message="Until you allow them, your daily message appears only on Home."
    >
      {permission === 'denied' ? (
        <Button
          variant="secondary"
          size="small"
          label="Open settings"
          onPress={() => push.openSettings()}
        />
      ) : (
        <Button
          variant="secondary"
          size="small"
          label="Allow notifications"
          onPress={() => dispatch(requestNotificationPermission())}
        />
      )}
      {children}
    </Notice>
  );
}
