import type { Route } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { askQuestion, FREE_QUESTIONS, seedQuestions } from '../support/coach';
import { test } from '../support/fixtures';

test('coach answers', async ({ phone }) => {
  await phone.signIn('new');
  await phone.openTab('Coach');
  await phone.getByText('3 of 3 left').waitFor();
  await captureScreen(phone, 'coach-empty');

  const pendingRoute = new Promise<Route>(
    (resolve) => void phone.page.route('**/coach', resolve, { times: 1 }),
  );
  await askQuestion(phone, 'Do cherries really help?');
  await captureScreen(phone, 'coach-sending');
  await (await pendingRoute).continue();
  await phone.getByText('2 of 3 left').waitFor();
  await captureScreen(phone, 'coach');

  await phone.pressButton(/^\d+ sources$/);
  await captureScreen(phone, 'coach-sources');
  await phone.pressButton('Dismiss');

  await askQuestion(phone, 'best pizza topping');
  await phone.getByText('This didn’t use a free question.').waitFor();
  await captureScreen(phone, 'coach-fallback');

  await askQuestion(phone, 'My knee is hot and I have a fever');
  await phone.getByRole('alert').waitFor();
  await captureScreen(phone, 'coach-urgent');
});

test('coach without an answer', async ({ phone }) => {
  await seedQuestions(await phone.signIn('new'), FREE_QUESTIONS);
  await phone.openTab('Coach');
  await askQuestion(phone, 'Can I drink coffee?');
  await phone.pressButton('Close');
  await captureScreen(phone, 'coach-limit');

  await askQuestion(phone, 'I have chest pain');
  await phone.getByRole('alert').waitFor();
  await captureScreen(phone, 'coach-limit-urgent');

  await phone.fillField('Your question', 'My toe has been sore since last week. '.repeat(9));
  await captureScreen(phone, 'coach-too-long');

  await phone.setOffline(true);
  await askQuestion(phone, 'Should I use ice?');
  await phone.getByRole('button', 'Try again').waitFor();
  await captureScreen(phone, 'coach-offline');
});
