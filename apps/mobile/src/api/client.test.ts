import { inspect } from 'node:util';
import { createTestServices } from '@/testing/createTestServices';
import { createApiClient } from './client';

function createClient(token: string | null = 'secret-token') {
  const { http, server } = createTestServices();
  const session = { token };
  const onSessionRejected = jest.fn();
  const api = createApiClient({ http, getToken: () => session.token, onSessionRejected });
  const sendRequest = () =>
    api.request({ method: 'post', url: '/sync', data: { notes: 'secret-notes' } });
  return { sendRequest, server, session, onSessionRejected };
}

test('a request carries the token as a Bearer header', async () => {
  const { sendRequest, server } = createClient();
  server.onPost().reply(204);

  await sendRequest();

  expect(server.history.post[0]?.headers?.Authorization).toBe('Bearer secret-token');
});

test('a refusal carries the code and status of the response', async () => {
  const { sendRequest, server } = createClient();
  server.onPost().reply(429, { code: 'rate_limited' });

  await expect(sendRequest()).rejects.toMatchObject({ code: 'rate_limited', status: 429 });
});

test('an error holds neither the token nor the request body', async () => {
  const { sendRequest, server } = createClient();
  server.onPost().networkError();

  const [result] = await Promise.allSettled([sendRequest()]);

  expect(result.status).toBe('rejected');
  expect(inspect(result, { depth: null, showHidden: true })).not.toContain('secret-');
});

test('a 401 to the current token rejects the session', async () => {
  const { sendRequest, server, onSessionRejected } = createClient();
  server.onPost().reply(401, { code: 'unauthorized' });

  await expect(sendRequest()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(onSessionRejected).toHaveBeenCalledTimes(1);
});

test('a 401 from a proxy does not reject the session', async () => {
  const { sendRequest, server, onSessionRejected } = createClient();
  server.onPost().reply(401, '<html>Sign in to this network</html>');

  await expect(sendRequest()).rejects.toMatchObject({ code: 'unreachable' });

  expect(onSessionRejected).not.toHaveBeenCalled();
});

test('a 401 to a request without a token does not reject a session', async () => {
  const { sendRequest, server, onSessionRejected } = createClient(null);
  server.onPost().reply(401, { code: 'invalid_code' });

  await expect(sendRequest()).rejects.toMatchObject({ code: 'invalid_code' });

  expect(onSessionRejected).not.toHaveBeenCalled();
});

test('a late 401 to an earlier token does not reject the current session', async () => {
  const { sendRequest, server, session, onSessionRejected } = createClient();
  server.onPost().reply(401, { code: 'account_deleted' });

  const pendingRequest = sendRequest();
  session.token = 'next-token';

  await expect(pendingRequest).rejects.toMatchObject({ code: 'session_changed' });
  expect(onSessionRejected).not.toHaveBeenCalled();
});
