import { askQuestion, FREE_QUESTIONS, seedQuestions } from './support/coach';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const FALLBACK_REPLY = "I don't have an answer for that in my library — please ask your doctor";
const MATCHED_COFFEE_QUESTION = 'Is coffee good or bad for gout?';

async function openCoach(phone: Phone, earlierQuestions: string[] = []) {
  await seedQuestions(await phone.signIn('new'), earlierQuestions);
  await phone.openTab('Coach');
  await expect(phone.getByText(`${3 - earlierQuestions.length} of 3 left`)).toBeVisible();
}

test('acceptance check 6: coach limit', async ({ phone }) => {
  await openCoach(phone);
  for (const [index, question] of FREE_QUESTIONS.entries()) {
    await askQuestion(phone, question);
    await expect(phone.getByText(`${2 - index} of 3 left`)).toBeVisible();
  }

  await askQuestion(phone, 'can I drink coffee');

  await expect(phone.getByRole('button', 'Restore purchases')).toBeVisible();
  await phone.pressButton('Close');
  await expect(phone.getByText(/^You’ve used your 3 free questions/)).toBeInViewport();
  await expect(phone.getByText(MATCHED_COFFEE_QUESTION)).toHaveCount(0);
});

test('acceptance check 7: unmatched coach question', async ({ phone }) => {
  await openCoach(phone);

  await askQuestion(phone, 'best pizza topping');

  await expect(phone.page.getByText(FALLBACK_REPLY)).toBeVisible();
  await expect(phone.getByText('3 of 3 left')).toBeVisible();
});

test('a purchase answers the question that opened the Paywall', async ({ phone }) => {
  await openCoach(phone, FREE_QUESTIONS);
  await askQuestion(phone, 'can I drink coffee');

  await phone.pressButton('Start 7-day free trial');
  await phone.pressButton('Confirm purchase');

  await expect(phone.getByText(MATCHED_COFFEE_QUESTION)).toBeInViewport();
});

test('urgent advice is in full view with no free question left', async ({ phone }) => {
  await openCoach(phone, FREE_QUESTIONS);

  await askQuestion(phone, 'I have chest pain');

  await expect(phone.getByRole('alert')).toContainText('Call your local emergency number');
  await expect(phone.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a long answer does not push urgent advice off a small screen', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await openCoach(phone, ['What is gout?']);

  await askQuestion(phone, 'I have a fever and chills with this flare');

  await expect(phone.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('urgent advice stays in view when the space above the input shrinks', async ({ phone }) => {
  await openCoach(phone, FREE_QUESTIONS);
  await askQuestion(phone, 'I have chest pain');
  await expect(phone.getByRole('alert')).toBeInViewport();

  await phone.page.setViewportSize({ width: 390, height: 560 });

  await expect(phone.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('earlier answers are reached by scrolling up', async ({ phone }) => {
  await openCoach(phone, FREE_QUESTIONS);
  const firstAnswer = phone.getByRole('heading', 'What is gout?');
  await expect(phone.getByRole('heading', 'Is beer bad for gout?')).toBeInViewport();
  await expect(firstAnswer).not.toBeInViewport();

  // Not the wheel: react-native-web stops it short in an inverted list with a tall header.
  await firstAnswer.scrollIntoViewIfNeeded();

  await expect(firstAnswer).toBeInViewport();
});

test('a retry after a lost response uses one free question', async ({ phone }) => {
  await openCoach(phone);
  await phone.page.route('**/coach', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await askQuestion(phone, 'can I drink coffee');

  await phone.pressButton('Try again');

  await expect(phone.getByText(MATCHED_COFFEE_QUESTION)).toHaveCount(1);
  await expect(phone.getByText('2 of 3 left')).toBeVisible();
});

test('the history is readable after an offline restart', async ({ phone }) => {
  await openCoach(phone, ['can I drink coffee']);
  await phone.setOffline(true);
  await expect(phone.getByText(/The coach needs a connection/)).toBeVisible();

  await phone.restart('/coach');

  await expect(phone.getByText(MATCHED_COFFEE_QUESTION)).toBeVisible();
});

test.describe('a history of 1,000 exchanges', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.page.route('**/coach/exchanges', async (route) => {
      const response = await route.fetch();
      const history = await response.json();
      const exchanges = Array.from({ length: 1000 }, (_, index) => ({
        ...history.exchanges[0],
        id: `exchange-${index}`,
        question: `Question ${index + 1}`,
      }));
      await route.fulfill({ response, json: { ...history, exchanges } });
    });

    await openCoach(phone, ['What is gout?']);
  });

  test('opens at the newest', async ({ phone }) => {
    await expect(phone.getByText('Question 1000')).toBeInViewport();
  });

  test('is virtualized', async ({ phone }) => {
    await phone.getByText('Question 1000').waitFor();

    expect(await phone.getByText(/^Question \d+$/).count()).toBeLessThan(30);
  });
});
