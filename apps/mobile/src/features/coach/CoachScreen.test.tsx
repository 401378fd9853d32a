import { act, screen } from '@testing-library/react-native';
import { libraryDownloaded } from '@/store/contentSlice';
import { createCoachResponse, createLibrary } from '@/testing/contentFactories';
import { createTestServices } from '@/testing/createTestServices';
import { fillField, pressButton, pressControl, renderApp } from '@/testing/renderApp';

const URGENT_ADVICE = 'Seek urgent care now. It may be an infection.';

async function openCoach(remaining = 3) {
  const services = createTestServices();
  services.server.onGet('/coach/exchanges').replyOnce(200, { exchanges: [], remaining });
  services.server.onPost('/coach').reply(200, createCoachResponse());
  await renderApp('/coach', { services, actions: [libraryDownloaded(createLibrary())] });
  await screen.findByText(`${remaining} of 3 left`);
  return services;
}

async function askQuestion(question: string) {
  await fillField('Your question', question);
  await pressButton('Send question');
}

function queryPaywall() {
  return screen.queryByRole('button', { name: 'Restore purchases' });
}

test('an answer comes with its matched question, its lesson and the disclaimer', async () => {
  await openCoach();

  await askQuestion('coffee?');

  expect(await screen.findByRole('heading', { name: 'Is coffee okay?' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Lesson: Drinks, locked' })).toBeOnTheScreen();
  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
});

test('a starter question uses a free question', async () => {
  await openCoach();

  await pressButton('What helps a flare?');

  expect(await screen.findByText('2 of 3 left')).toBeOnTheScreen();
});

test('the sources of an answer open although its lesson is locked', async () => {
  await openCoach();
  await askQuestion('coffee?');

  await pressButton('1 source');

  expect(screen.getByRole('link', { name: 'Example guideline.' })).toBeOnTheScreen();
});

test('urgent advice precedes the answer', async () => {
  const { server } = await openCoach();
  server.onPost('/coach').reply(200, createCoachResponse({ urgentAdvice: URGENT_ADVICE }));

  await askQuestion('coffee with a fever?');

  const [firstText, secondText] = await screen.findAllByText(/Seek urgent care|Coffee is fine/);
  expect(firstText).toHaveTextContent('Seek urgent care now.');
  expect(secondText).toHaveTextContent('Coffee is fine.');
});

test('a 402 opens the Paywall', async () => {
  const { server } = await openCoach(0);
  server.onPost('/coach').reply(402, { code: 'coach_limit_reached', urgentAdvice: null });

  await askQuestion('coffee?');

  expect(queryPaywall()).toBeOnTheScreen();
});

test('a 402 with urgent advice shows the advice and not the Paywall', async () => {
  const { server } = await openCoach(0);
  server.onPost('/coach').reply(402, { code: 'coach_limit_reached', urgentAdvice: URGENT_ADVICE });

  await askQuestion('I have a fever');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Seek urgent care now/);
  expect(queryPaywall()).toBeNull();
});

test('a late 402 does not open the Paywall over another screen', async () => {
  const { server } = await openCoach(0);
  let sendResponse = () => {};
  server.onPost('/coach').reply(async () => {
    await new Promise<void>((resolve) => (sendResponse = resolve));
    return [402, { code: 'coach_limit_reached', urgentAdvice: null }];
  });
  await askQuestion('coffee?');
  await pressControl('tab', 'Home');

  await act(async () => sendResponse());

  expect(queryPaywall()).toBeNull();
});

test.each([
  { status: 429, code: 'rate_limited' },
  { status: 500, code: 'internal_error' },
  { status: 502, code: undefined },
])('a $status shows when to seek urgent care', async ({ status, code }) => {
  const { server } = await openCoach();
  server.onPost('/coach').reply(status, { code });

  await askQuestion('coffee?');

  expect(await screen.findByRole('link', { name: /seek urgent care/ })).toBeOnTheScreen();
});

test('offline, the urgent care line opens the care plan', async () => {
  const { events } = await openCoach();
  await act(async () => events.emit('connection', false));

  await pressControl('link', /Open the care plan/);

  expect(await screen.findByText('Warning signs')).toBeOnTheScreen();
});

test('a failed question is answered on retry', async () => {
  const { server } = await openCoach();
  server.onPost('/coach').networkError();
  await askQuestion('coffee?');
  server.onPost('/coach').reply(200, createCoachResponse());

  await pressButton('Try again');

  expect(await screen.findByText('Coffee is fine.')).toBeOnTheScreen();
});

test.each([
  { description: 'only spaces', text: '   ', disabled: true },
  { description: '300 characters', text: 'a'.repeat(300), disabled: false },
  { description: '301 characters', text: 'a'.repeat(301), disabled: true },
])('with $description, the send button has disabled=$disabled', async ({ text, disabled }) => {
  await openCoach();

  await fillField('Your question', text);

  expect(screen.getByRole('button', { name: 'Send question', disabled })).toBeOnTheScreen();
});

test('a question over the limit shows the limit and its own length', async () => {
  await openCoach();

  await fillField('Your question', 'a'.repeat(301));

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 300 characters. This has 301.');
});
