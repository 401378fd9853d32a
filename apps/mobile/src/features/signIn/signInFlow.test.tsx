import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '@/testing/createTestServices';
import { createChange, createProfileData } from '@/testing/factories';
import { fillField, launchApp, pressButton, pressControl } from '@/testing/renderApp';

async function openSignIn(services = createTestServices()) {
  await launchApp(services);
  await pressControl('checkbox', 'I understand');
  await pressButton('Continue');
  await fillField('Email address', 'pat@example.com');
  return services.server;
}

async function openCodeStep(services = createTestServices()) {
  const server = await openSignIn(services);
  server.onPost('/auth/codes').reply(204);
  await pressButton('Email me a code');
  return server;
}

async function signInWithPullReply(status: number, body?: object) {
  const server = await openCodeStep();
  server
    .onPost('/auth/sessions', { email: 'pat@example.com', code: '123456' })
    .reply(201, { token: 'token-1', userId: 'user-1' });
  server.onGet('/sync').reply(status, body);
  await fillField('Six-digit code', '123 456');
}

test('an unreachable server gives a retry message', async () => {
  const server = await openSignIn();
  server.onPost('/auth/codes').networkError();

  await pressButton('Email me a code');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Check your connection, then try again/,
  );
});

test.each([
  ['invalid_code', /isn’t right/],
  ['code_expired', /has expired/],
  ['code_voided', /too many tries/],
])('the error %s has its own wording', async (code, expected) => {
  const server = await openCodeStep();
  server.onPost('/auth/sessions').reply(401, { code });

  await fillField('Six-digit code', '123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

test('"Send a new code" requests another code for the same address', async () => {
  const server = await openCodeStep();
  server.resetHistory();

  await pressButton('Send a new code');

  expect(server.history.post).toMatchObject([
    { url: '/auth/codes', data: '{"email":"pat@example.com"}' },
  ]);
});

test('the hardware back button returns from the code to the email address', async () => {
  const services = createTestServices();
  await openCodeStep(services);

  await act(async () => services.events.emit('backButton'));

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('pat@example.com');
});

test('a returning user skips profile setup', async () => {
  await signInWithPullReply(200, {
    changes: [createChange('user', 'user-1', createProfileData())],
    cursor: '1',
    hasMore: false,
  });

  expect(await screen.findByRole('button', { name: 'Flare now' })).toBeOnTheScreen();
});

test('a completed pull without a profile leads to profile setup', async () => {
  await signInWithPullReply(200, { changes: [], cursor: '1', hasMore: false });

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('a failed first pull offers a retry instead of profile setup', async () => {
  await signInWithPullReply(502);

  expect(await screen.findByText('We can’t reach your records')).toBeOnTheScreen();
});
