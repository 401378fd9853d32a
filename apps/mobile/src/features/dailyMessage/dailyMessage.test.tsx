import { act, screen } from '@testing-library/react-native';
import type { NotificationPermission } from '@/services/push';
import { disclaimerAccepted } from '@/store/deviceSlice';
import { openStore } from '@/store/openStore';
import { pagePulled } from '@/store/recordsSlice';
import { startSession } from '@/store/sessionThunks';
import { createTestServices } from '@/testing/createTestServices';
import { flushStore, TEST_SESSION } from '@/testing/openSignedInStore';
import {
  completePicker,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
} from '@/testing/renderApp';

function renderWithPermission(url: string, permission: NotificationPermission) {
  const services = createTestServices();
  services.push.permission = permission;
  return renderApp(url, { services });
}

async function renderProfileSetup() {
  const services = createTestServices();
  services.push.permission = 'requestable';
  const { store } = await openStore(services);
  store.dispatch(disclaimerAccepted(new Date().toISOString()));
  await store.dispatch(startSession(TEST_SESSION));
  store.dispatch(pagePulled({ changes: [], cursor: 'cursor-1', hasMore: false }));
  await flushStore(store);
  await launchApp(services);
  return services;
}

test('a launch does not request the permission', async () => {
  const { push } = await renderWithPermission('/', 'requestable');

  await screen.findByRole('button', { name: 'Allow notifications' });

  expect(push.calls.map(({ method }) => method)).not.toContain('requestPermission');
});

test('saving profile setup requests the permission, and messages are then scheduled', async () => {
  const { push } = await renderProfileSetup();

  await pressButton('Get started');

  expect(push.schedule?.messages).toHaveLength(28);
});

test('a denied permission does not block profile setup', async () => {
  const { push } = await renderProfileSetup();
  push.promptResult = 'denied';

  await pressButton('Get started');

  expect(await screen.findByRole('button', { name: 'Flare now' })).toBeOnTheScreen();
});

test('choosing a time requests the permission', async () => {
  const { push } = await renderWithPermission('/profile-editor', 'requestable');

  await pressButton(/^Message time/);
  await completePicker('2020-01-15T18:30');

  expect(push.permission).toBe('granted');
});

test('a denied permission links to the system settings', async () => {
  const { push } = await renderWithPermission('/profile-editor', 'denied');

  await pressButton('Open settings');

  expect(push.calls.at(-1)?.method).toBe('openSettings');
});

test('a permission granted in the system settings removes the notice on foreground', async () => {
  const { events, push } = await renderWithPermission('/profile-editor', 'denied');
  await screen.findByText(/^Notifications are off/);
  push.permission = 'granted';

  await act(async () => events.emit('foreground'));

  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});

test('the prompt on Home can be declined', async () => {
  await renderWithPermission('/', 'requestable');

  await pressButton('Not now');

  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});

test.each([
  { source: 'another tab', openSource: async () => {} },
  { source: 'a screen above another tab', openSource: () => pressButton('Settings') },
])('a tap on a notification opens Home from $source', async ({ openSource }) => {
  const { push } = await renderApp('/flares');
  await openSource();

  await act(async () => push.tapNotification());

  expect(screen.getByRole(/^(tab|button)$/, { name: 'Home' })).toBeSelected();
});

test('a tap on a notification leaves an open editor in front', async () => {
  const { push } = await renderApp('/flares');
  await pressButton('Log flare');
  await pressControl('checkbox', 'Right knee');

  await act(async () => push.tapNotification());

  expect(screen.getByRole('checkbox', { name: 'Right knee' })).toBeChecked();
});
