import type { CalendarDate } from '@/domain/dates';
import type { Schemas } from '@/domain/records';
import type { Unsubscribe } from './deviceEvents';

/** `requestable` means that the system would show its prompt; `denied` needs system settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export type PushRegistration = Omit<Schemas['PushTokenRequest'], 'lastScheduledDate'>;

export interface DailyMessage {
  date: CalendarDate;
  text: string;
}

export interface Push {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Returns what the server needs to reach this phone, or null if it cannot get a push token. */
  register: () => Promise<PushRegistration | null>;
  /** Replaces the scheduled notifications with one per message, at local `time` (`HH:mm`). */
  scheduleDaily: (time: string, messages: DailyMessage[]) => Promise<void>;
  /** Cancels the scheduled notifications and removes the delivered ones. */
  cancelDaily: () => Promise<void>;
  subscribeToTaps: (listener: () => void) => Unsubscribe;
}
