import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { generateEmail } from '../support/Phone';

test('welcome', async ({ phone }) => {
  await phone.page.goto('/');
  await phone.getByRole('button', 'Continue').waitFor();
  await captureScreen(phone, 'welcome');
  await phone.pressButton('Continue');
  await captureScreen(phone, 'welcome-refused');
});

test('sign in', async ({ phone }) => {
  await phone.acceptDisclaimer();
  await captureScreen(phone, 'sign-in');

  await phone.setOffline(true);
  await phone.fillField('Email address', 'pat@example.com');
  await phone.pressButton('Email me a code');
  await captureScreen(phone, 'sign-in-offline');
  await phone.setOffline(false);

  const code = await phone.requestCode(generateEmail());
  await phone.fillField('Six-digit code', code === '000000' ? '111111' : '000000');
  await phone.getByRole('alert').waitFor();
  await captureScreen(phone, 'sign-in-wrong-code');

  const pendingPull = new Promise<() => Promise<void>>(
    (resolve) => void phone.page.route('**/sync*', (route) => resolve(() => route.abort())),
  );
  await phone.fillField('Six-digit code', code);
  const abortPull = await pendingPull;
  await captureScreen(phone, 'first-sync');
  await phone.setOffline(true);
  await abortPull();
  await captureScreen(phone, 'first-sync-offline');

  await phone.page.unrouteAll();
  await phone.setOffline(false);
  await phone.getByRole('button', 'Get started').waitFor();
  await captureScreen(phone, 'profile-setup');
});
