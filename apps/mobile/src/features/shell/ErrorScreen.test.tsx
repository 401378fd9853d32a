import { screen } from '@testing-library/react-native';
import { StreakCard } from '@/features/home/StreakCard';
import { IdentityCard } from '@/features/settings/IdentityCard';
import { pressButton, renderApp } from '@/testing/renderApp';

jest.mock('@/features/home/StreakCard');
jest.mock('@/features/settings/IdentityCard');

function throwRenderError(): never {
  throw new Error('render failed');
}

beforeEach(() => {
  jest.mocked(StreakCard).mockReset();
  jest.mocked(IdentityCard).mockImplementation(throwRenderError);
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

test('"Go back" leaves a screen that threw', async () => {
  await renderApp('/');
  await pressButton('Settings');

  await pressButton('Go back');

  expect(await screen.findByRole('button', { name: 'Flare now' })).toBeOnTheScreen();
});

test('"Try again" renders the screen once more', async () => {
  await renderApp('/settings');
  jest.mocked(IdentityCard).mockReset();

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the care plan opens when Home throws', async () => {
  jest.mocked(StreakCard).mockImplementation(throwRenderError);
  await renderApp('/');

  await pressButton('Open the care plan');

  expect(await screen.findByRole('heading', { name: 'Warning signs' })).toBeOnTheScreen();
});
