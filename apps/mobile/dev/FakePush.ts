import type { DailyMessage, NotificationPermission, Push, PushRegistration } from '@/services/push';

/** Records calls and shows no notification. Tests set its fields to arrange a phone's state. */
export class FakePush implements Push {
  readonly calls: { method: keyof Push; parameters: unknown[] }[] = [];
  permission: NotificationPermission = 'granted';
  /** The user's choice in the system prompt. */
  promptResult: NotificationPermission = 'granted';
  schedule: { time: string; messages: DailyMessage[] } | null = null;
  private readonly tapListeners = new Set<() => void>();

  /** Without a `token`, it is a phone that cannot receive the server's push. */
  constructor(public token: string | null = null) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.calls.push({ method: 'requestPermission', parameters: [] });
    if (this.permission === 'requestable') this.permission = this.promptResult;
    return this.permission;
  }

  async openSettings(): Promise<void> {
    this.calls.push({ method: 'openSettings', parameters: [] });
  }

  async register(): Promise<PushRegistration | null> {
    this.calls.push({ method: 'register', parameters: [] });
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return this.token === null ? null : { token: this.token, platform: 'android', timeZone };
  }

  async scheduleDaily(time: string, messages: DailyMessage[]): Promise<void> {
    this.calls.push({ method: 'scheduleDaily', parameters: [time, messages] });
    this.schedule = { time, messages };
  }

  async cancelDaily(): Promise<void> {
    this.calls.push({ method: 'cancelDaily', parameters: [] });
    this.schedule = null;
  }

  subscribeToTaps(listener: () => void): () => void {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  tapNotification(): void {
    this.tapListeners.forEach((listener) => listener());
  }
}
