import { createCoachResponse } from '@/testing/contentFactories';
import { createTestServices } from '@/testing/createTestServices';
import { openSignedInStore } from '@/testing/openSignedInStore';
import { selectCoachTurns, selectRemainingQuestions } from './coachSlice';
import { askCoach, downloadCoachHistory } from './coachThunks';
import { clearAccount } from './sessionThunks';

const response = createCoachResponse();
const history = { exchanges: [response], remaining: 2 };

async function openCoachStore() {
  const services = createTestServices();
  return { server: services.server, store: await openSignedInStore(services) };
}

test.each([
  { outcome: 'a failure keeps', status: 503, expectedIdCount: 1 },
  { outcome: 'an answer changes', status: 200, expectedIdCount: 2 },
])('repeating a question after $outcome its requestId', async ({ status, expectedIdCount }) => {
  const { server, store } = await openCoachStore();
  server.onPost('/coach').reply(status, response);

  await store.dispatch(askCoach('coffee?'));
  await store.dispatch(askCoach('coffee?'));

  const requestIds = server.history.post.map(({ data }) => JSON.parse(data).requestId);
  expect(new Set(requestIds).size).toBe(expectedIdCount);
});

test('urgent advice from a 402 survives a retry that fails', async () => {
  const { server, store } = await openCoachStore();
  server
    .onPost('/coach')
    .replyOnce(402, { code: 'coach_limit_reached', urgentAdvice: 'Call now.' });
  await store.dispatch(askCoach('chest pain'));

  const turn = await store.dispatch(askCoach('chest pain'));

  expect(turn).toMatchObject({ errorCode: 'unreachable', urgentAdvice: 'Call now.' });
});

test('the history answers a question whose response was lost', async () => {
  const { server, store } = await openCoachStore();
  server.onGet('/coach/exchanges').reply(200, history);
  await store.dispatch(askCoach('coffee?'));

  await store.dispatch(downloadCoachHistory());

  expect(selectCoachTurns(store.getState())).toMatchObject([{ exchange: response }]);
});

test('an exchange that the history delivers before its response appears once', async () => {
  const { server, store } = await openCoachStore();
  server.onGet('/coach/exchanges').reply(200, history);
  server.onPost('/coach').reply(async () => {
    await store.dispatch(downloadCoachHistory());
    return [200, response];
  });

  await store.dispatch(askCoach('coffee?'));

  expect(selectCoachTurns(store.getState())).toHaveLength(1);
});

test('a slow history response does not restore a used free question', async () => {
  const { server, store } = await openCoachStore();
  server.onPost('/coach').reply(200, response);
  server.onGet('/coach/exchanges').replyOnce(async () => {
    await store.dispatch(askCoach('coffee?'));
    return [200, { exchanges: [], remaining: 3 }];
  });
  server.onGet('/coach/exchanges').reply(200, history);

  await store.dispatch(downloadCoachHistory());

  expect(selectRemainingQuestions(store.getState())).toBe(2);
});

test('a response that arrives after sign-out stores nothing', async () => {
  const { server, store } = await openCoachStore();
  server.onPost('/coach').reply(async () => {
    await store.dispatch(clearAccount());
    return [200, response];
  });

  await store.dispatch(askCoach('coffee?'));

  expect(selectCoachTurns(store.getState())).toEqual([]);
});
