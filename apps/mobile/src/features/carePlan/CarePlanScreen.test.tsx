import { act, screen } from '@testing-library/react-native';
import { MS_PER_DAY } from '@/domain/dates';
import { libraryDownloaded } from '@/store/contentSlice';
import { createLibrary } from '@/testing/contentFactories';
import { pressControl, renderApp } from '@/testing/renderApp';

const warningName = /^Fever or shivers/;

test('ticking a warning sign shows what to do', async () => {
  await renderApp('/care-plan');

  await pressControl('checkbox', warningName);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Get urgent care now\./);
});

test('a downloaded library without a care plan leaves the bundled one', async () => {
  await renderApp('/care-plan', {
    actions: [libraryDownloaded(createLibrary({ carePlanItems: [] }))],
  });

  expect(screen.getByRole('checkbox', { name: warningName })).toBeOnTheScreen();
});

test('a tick is gone when the app returns 24 hours later', async () => {
  const services = await renderApp('/care-plan');
  await pressControl('checkbox', warningName);

  jest.setSystemTime(Date.now() + MS_PER_DAY);
  await act(async () => services.events.emit('foreground'));

  expect(screen.getByRole('checkbox', { name: warningName })).not.toBeChecked();
});

test('the care plan stays open when the session expires', async () => {
  const services = await renderApp('/care-plan');

  services.server.onAny().reply(401, { code: 'session_expired' });
  await act(async () => services.events.emit('foreground'));

  expect(screen.queryByRole('button', { name: 'Log this flare' })).toBeNull();
  expect(screen.getByRole('checkbox', { name: warningName })).toBeOnTheScreen();
});
