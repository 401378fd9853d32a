import { act, screen, waitFor } from '@testing-library/react-native';
import { changesSaved } from '@/store/recordsSlice';
import { selectUnsyncedCount } from '@/store/sessionThunks';
import { createChange, createFlareData } from '@/testing/factories';
import {
  fillField,
  pressButton,
  pressControl,
  readStoredState,
  renderApp,
} from '@/testing/renderApp';
import { OTHER_SESSION } from '@/testing/storeSupport';

const queuedFlareActions = [changesSaved([createChange('flare', 'flare-1', createFlareData())])];

describe('sign out', () => {
  test('leads to Sign in and leaves no owner', async () => {
    const services = await renderApp('/settings');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('');
    expect((await readStoredState(services)).account.owner).toBeNull();
  });

  test('says how many unsynced changes would be lost', async () => {
    await renderApp('/settings', { actions: queuedFlareActions });

    await pressButton('Sign out');

    expect(screen.getByRole('heading', { name: 'Lose 1 change?' })).toBeOnTheScreen();
  });

  test('keeps the queue when canceled', async () => {
    const services = await renderApp('/settings', { actions: queuedFlareActions });

    await pressButton('Sign out');
    await pressButton('Stay signed in');

    expect(selectUnsyncedCount(await readStoredState(services))).toBe(1);
  });

  test('cancels the scheduled daily messages', async () => {
    const { push } = await renderApp('/settings');
    await waitFor(() => expect(push.schedule).not.toBeNull());

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await waitFor(() => expect(push.schedule).toBeNull());
  });
});

describe('another user signing in after a 401 with a queue', () => {
  async function enterCodeOfOtherUser() {
    const services = await renderApp('/', { actions: queuedFlareActions });
    services.server.onGet('/sync').replyOnce(401, { code: 'unauthorized' });
    services.server.onPost('/auth/codes').reply(204);
    services.server.onPost('/auth/sessions').reply(201, OTHER_SESSION);
    await act(async () => services.events.emit('recordsChanged'));
    await fillField('Email address', OTHER_SESSION.email);
    await pressButton('Email me a code');
    await fillField('Six-digit code', '123456');
    return services;
  }

  test('is asked before the queue is cleared', async () => {
    const services = await enterCodeOfOtherUser();

    expect(await screen.findByText(/1 change from pat@example.com/)).toBeOnTheScreen();
    expect(selectUnsyncedCount(await readStoredState(services))).toBe(1);
  });

  test('can sign out while the first download is failing', async () => {
    await enterCodeOfOtherUser();
    await pressButton('Discard and switch');
    await screen.findByText('We can’t reach your records');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('delete account', () => {
  test('says that store billing continues', async () => {
    await renderApp('/delete-account');

    expect(screen.getByText(/billing continues until you cancel/)).toBeOnTheScreen();
  });

  test('sends nothing until the checkbox is ticked', async () => {
    const { server } = await renderApp('/delete-account');

    await pressButton('Delete my account');
    await pressButton('Yes, delete everything');

    expect(server.history.delete).toEqual([]);
  });

  test('can be retried after a failure', async () => {
    const { server } = await renderApp('/delete-account');
    await pressButton('Delete my account');
    await pressControl('checkbox', /^I understand/);
    await pressButton('Yes, delete everything');
    await screen.findByText(/We can’t reach Evenstep/);

    server.onDelete('/account').reply(204);
    await pressButton('Yes, delete everything');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  });
});
