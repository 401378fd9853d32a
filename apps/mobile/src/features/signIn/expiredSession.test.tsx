import { act, screen } from '@testing-library/react-native';
import { selectUnsyncedCount } from '@/store/sessionThunks';
import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { createChange, createFlareData, createProfileData } from '@/testing/factories';
import { rejectSession } from '@/testing/interruptions';
import { TEST_SESSION } from '@/testing/openSignedInStore';
import { premiumActions } from '@/testing/premiumActions';
import {
  fillField,
  launchApp,
  pressButton,
  pressControl,
  readStoredState,
  renderApp,
} from '@/testing/renderApp';

function findSignInHeading() {
  return screen.findByRole('heading', { name: 'Sign in' });
}

async function startFlareWithPhoto() {
  const services = await renderApp('/flare-editor', { actions: premiumActions });
  await pressControl('checkbox', 'Right knee');
  await pressButton('Take photo');
  return services;
}

async function signIn({ server }: TestServices, userId: string, changes: object[]) {
  server.onPost('/auth/codes').reply(204);
  server.onPost('/auth/sessions').reply(201, { token: `token-of-${userId}`, userId });
  server.onGet('/sync').replyOnce(200, { changes, cursor: 'cursor-2', hasMore: false });
  await fillField('Email address', `${userId}@example.com`);
  await pressButton('Email me a code');
  await fillField('Six-digit code', '123456');
}

test('a 401 outside an editor leads to Sign in at once', async () => {
  const services = await renderApp('/');

  await rejectSession(services);

  expect(await findSignInHeading()).toBeOnTheScreen();
});

describe('after a 401 in an editor', () => {
  test('saving queues the record and its photo', async () => {
    const services = await startFlareWithPhoto();
    await rejectSession(services);

    await pressButton('Save flare');

    expect(selectUnsyncedCount(await readStoredState(services))).toBe(2);
    expect(services.mediaFiles.fileNames.size).toBe(1);
  });

  test('saving leads to Sign in', async () => {
    await rejectSession(await startFlareWithPhoto());

    await pressButton('Save flare');

    expect(await findSignInHeading()).toBeOnTheScreen();
  });

  test('discarding leads to Sign in', async () => {
    await rejectSession(await startFlareWithPhoto());

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(await findSignInHeading()).toBeOnTheScreen();
  });

  test('"Save and add another" keeps the editor open', async () => {
    const services = await renderApp('/reading-editor');
    await fillField('Uric acid', '6.1');
    await rejectSession(services);

    await pressButton('Save and add another');

    expect(screen.getByLabelText('Uric acid')).toHaveDisplayValue('');
  });
});

test('a deleted account closes the editor and removes its drafts', async () => {
  const services = await startFlareWithPhoto();

  await rejectSession(services, 'account_deleted');

  expect(await findSignInHeading()).toBeOnTheScreen();
  expect(services.mediaFiles.fileNames.size).toBe(0);
});

test('a voice memo that is being recorded at a 401 can be kept', async () => {
  const services = await renderApp('/flare/flare-0', {
    actions: premiumActions,
    records: { flare: [createFlareData()] },
  });
  await pressButton('Voice memo');
  await pressButton('Start recording');
  await act(() => jest.advanceTimersByTimeAsync(3000));
  await rejectSession(services);

  await pressButton('Stop and keep');

  expect(selectUnsyncedCount(await readStoredState(services))).toBe(1);
});

test('profile setup keeps typed text after a 401', async () => {
  jest.useFakeTimers();
  const services = createTestServices();
  await launchApp(services);
  await pressControl('checkbox', 'I understand');
  await pressButton('Continue');
  await signIn(services, TEST_SESSION.userId, []);
  await fillField('Your name', 'Pat');

  await rejectSession(services);

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Pat');
});

test.each([
  [TEST_SESSION.userId, 'Is beer bad?'],
  ['user-2', ''],
])('after a 401 and a sign-in as %s, the coach’s field holds "%s"', async (userId, expected) => {
  const services = await renderApp('/coach');
  await fillField('Your question', 'Is beer bad?');
  await rejectSession(services);

  await signIn(services, userId, [createChange('user', userId, createProfileData())]);
  await pressControl('tab', 'Coach');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(expected);
});
