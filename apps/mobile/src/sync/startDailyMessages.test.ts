import * as dates from '@/domain/dates';
import type { RecordData } from '@/domain/records';
import { libraryDownloaded } from '@/store/contentSlice';
import { saveProfile } from '@/store/profileThunks';
import { saveRecord } from '@/store/recordThunks';
import { clockTicked, connectionChanged, refreshRequested } from '@/store/runtimeSlice';
import { clearAccount } from '@/store/sessionThunks';
import type { AppStore } from '@/store/types';
import { createLibrary } from '@/testing/contentFactories';
import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { createFlareData, createProfileData } from '@/testing/factories';
import { openSignedInStore } from '@/testing/openSignedInStore';
import { startDailyMessages } from './startDailyMessages';

let push: TestServices['push'];
let server: TestServices['server'];
let store: AppStore;
let stopJobs: () => void;

async function dispatchAndWait(action: Parameters<AppStore['dispatch']>[0]) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

function changeProfile(overrides: Partial<RecordData<'user'>>) {
  return dispatchAndWait(saveProfile(createProfileData(overrides)));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-15T08:00') });
  const services = createTestServices();
  ({ push, server } = services);
  push.token = 'push-token-1';
  server.onAny('/push-token').reply(204);
  store = await openSignedInStore(services);
  stopJobs = startDailyMessages(store);
  await dispatchAndWait(libraryDownloaded(createLibrary()));
});

afterEach(() => {
  stopJobs();
  jest.restoreAllMocks();
});

test('a flare that ends today changes each date’s message to that date’s status', async () => {
  const data = createFlareData({ startDate: '2027-01-14', endDate: '2027-01-15' });

  await dispatchAndWait(saveRecord({ recordType: 'flare', id: 'flare-1', data }));

  expect(push.schedule?.messages.slice(0, 2)).toEqual([
    { date: '2027-01-15', text: 'Rest today.' },
    { date: '2027-01-16', text: 'Ease back in.' },
  ]);
});

test('a new time reschedules', async () => {
  await changeProfile({ messageTime: '18:30' });

  expect(push.schedule?.time).toBe('18:30');
});

test('edited content reschedules', async () => {
  const motivationMessages = [{ id: 'no-data', status: 'noData' as const, text: 'Edited.' }];

  await dispatchAndWait(libraryDownloaded(createLibrary({ motivationMessages })));

  expect(push.schedule?.messages[0]?.text).toBe('Edited.');
});

test('a new time zone reschedules', async () => {
  push.schedule = null;
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);
  jest
    .spyOn(dates, 'combineDateAndTime')
    .mockImplementation((date, time) => new Date(`${date}T${time}-05:00`));

  await dispatchAndWait(clockTicked(Date.now()));

  expect(push.schedule).toMatchObject({ time: '09:00' });
});

test('a foreground with an unchanged schedule replaces no notification', async () => {
  const scheduleDaily = jest.spyOn(push, 'scheduleDaily');

  await dispatchAndWait(refreshRequested());

  expect(scheduleDaily).not.toHaveBeenCalled();
});

test('a launch restores notifications that the system has dropped', async () => {
  stopJobs();
  push.schedule = null;

  stopJobs = startDailyMessages(store);
  await jest.advanceTimersByTimeAsync(0);

  expect(push.schedule).toMatchObject({ time: '09:00' });
});

test('the earlier schedule is set again after a failed attempt to replace it', async () => {
  jest.spyOn(push, 'scheduleDaily').mockImplementationOnce(async () => {
    push.schedule = null;
    throw new Error('Scheduling failed.');
  });
  await changeProfile({ messageTime: '18:30' });

  await changeProfile({ messageTime: '09:00' });

  expect(push.schedule).toMatchObject({ time: '09:00' });
});

test('switching the message off and on again restores the schedule', async () => {
  await changeProfile({ messageEnabled: false });

  await changeProfile({ messageEnabled: true });

  expect(push.schedule).toMatchObject({ time: '09:00' });
});

test('a foreground after a delivery extends the schedule by a date', async () => {
  jest.setSystemTime(Date.parse('2027-01-15T12:00'));

  await dispatchAndWait(refreshRequested());

  expect(push.schedule?.messages.at(-1)?.date).toBe('2027-02-12');
});

test('a phone without a push token still reschedules', async () => {
  push.token = null;

  await changeProfile({ messageTime: '18:30' });

  expect(push.schedule?.time).toBe('18:30');
});

test('the server receives the token, the time zone and the last scheduled date', () => {
  expect(JSON.parse(server.history.post.at(-1)?.data)).toEqual({
    token: 'push-token-1',
    platform: 'android',
    timeZone: 'UTC',
    lastScheduledDate: '2027-02-11',
  });
});

test('switching the message off cancels the schedule', async () => {
  await changeProfile({ messageEnabled: false });

  expect(push.schedule).toBeNull();
});

test('switching the message off while offline deletes the push token on reconnection', async () => {
  await dispatchAndWait(connectionChanged(false));
  await changeProfile({ messageEnabled: false });

  await dispatchAndWait(connectionChanged(true));

  expect(server.history.delete).toMatchObject([{ url: '/push-token' }]);
});

test('a revoked permission deletes the push token', async () => {
  push.permission = 'denied';

  await dispatchAndWait(refreshRequested());

  expect(server.history.delete).toMatchObject([{ url: '/push-token' }]);
});

test('sign-out cancels the schedule', async () => {
  await dispatchAndWait(clearAccount());

  expect(push.schedule).toBeNull();
});
