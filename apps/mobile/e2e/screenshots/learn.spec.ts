import type { Route } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('learn', async ({ phone }) => {
  await phone.signIn('history');
  await phone.openTab('Learn');
  await phone.getByRole('button', 'Continue').waitFor();
  await captureScreen(phone, 'learn');

  await phone.pressButton(/^Understanding gout/);
  await phone.pressButton(/^Getting through a flare/);
  await phone.getByText('Getting through a flare').evaluate((title) => title.scrollIntoView());
  await captureScreen(phone, 'learn-locked');

  await phone.pressButton(/^The first hours/);
  await captureScreen(phone, 'lesson');
  await phone.getByRole('heading', 'Key points').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(phone, 'lesson-key-points');
  await phone.pressButton('Mark complete');
  await phone
    .getByText('Next lesson')
    .evaluate((label) => label.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, 'lesson-completed');
});

test('learn with every lesson complete', async ({ phone }) => {
  // The demo account has completed the first two lessons.
  await phone.page.route('**/content', async (route) => {
    const response = await route.fetch();
    const content = await response.json();
    await route.fulfill({ response, json: { ...content, lessons: content.lessons.slice(0, 2) } });
  });
  await phone.signIn('history');
  await phone.openTab('Learn');
  await phone.getByText('Course complete').waitFor();
  await captureScreen(phone, 'learn-complete');
});

test('learn before the first download', async ({ phone }) => {
  const pendingRoute = new Promise<Route>(
    (resolve) => void phone.page.route('**/content*', resolve),
  );
  await phone.signIn('new');
  await phone.openTab('Learn');
  await captureScreen(phone, 'learn-loading');

  await (await pendingRoute).abort();
  await phone.getByRole('button', 'Try again').waitFor();
  await captureScreen(phone, 'learn-error');

  await phone.setOffline(true);
  await captureScreen(phone, 'learn-offline');
});
