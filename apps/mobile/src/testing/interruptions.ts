import { act } from '@testing-library/react-native';
import type { SyncChange } from '@/domain/records';
import type { TestServices } from './createTestServices';

/** Makes the server answer the background jobs with 401 and `code`. */
export async function rejectSession({ server, events }: TestServices, code = 'unauthorized') {
  server.onGet('/sync').replyOnce(401, { code });
  await act(async () => events.emit('foreground'));
}

/** Delivers a change that another phone has pushed. */
export async function pullChange({ server, events }: TestServices, change: SyncChange) {
  server.onGet('/sync').replyOnce(200, { changes: [change], cursor: 'cursor-2', hasMore: false });
  await act(async () => events.emit('foreground'));
}

/** Call it before the app launches. Returns a function that opens a deep link in the running app. */
export function mockDeepLinks() {
  const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  return (path: string) => {
    const listener = addEventListener.mock.lastCall![1] as (event: { url: string }) => void;
    return act(async () => listener({ url: `evenstep://${path}` }));
  };
}
