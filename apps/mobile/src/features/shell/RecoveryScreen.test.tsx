import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, TEST_NOW } from '@/testing/renderApp';
import { openStoreWithFlare } from '@/testing/storeSupport';

async function launchWithCorruptAccount() {
  jest.useFakeTimers({ now: TEST_NOW });
  const { services } = await openStoreWithFlare();
  const { entries } = services.diskStorage;
  const intactEntry = entries.get('account')!;
  entries.set('account', 'corrupt');
  await launchApp(services);
  await screen.findByRole('heading', { name: 'We couldn’t open your records' });
  return { entries, intactEntry };
}

test('"Try again" opens the app once the storage is readable', async () => {
  const { entries, intactEntry } = await launchWithCorruptAccount();
  entries.set('account', intactEntry);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Flare now' })).toBeOnTheScreen();
});

test('the unreadable entry is kept until the reset is confirmed', async () => {
  const { entries } = await launchWithCorruptAccount();

  await pressButton('Try again');
  await pressButton('Reset and download again');

  expect(entries.get('account')).toBe('corrupt');
});

test('a confirmed reset leads to Sign in', async () => {
  await launchWithCorruptAccount();

  await pressButton('Reset and download again');
  await pressButton('Reset');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the care plan opens while the storage is unreadable', async () => {
  await launchWithCorruptAccount();

  await pressButton('Open the care plan');

  expect(await screen.findByRole('heading', { name: 'Warning signs' })).toBeOnTheScreen();
});
