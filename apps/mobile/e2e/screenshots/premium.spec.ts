import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('paywall', async ({ phone }) => {
  await phone.signIn('new');
  await phone.restart('/paywall?feature=attachments');
  await phone.getByRole('button', 'Start 7-day free trial').waitFor();
  await captureScreen(phone, 'paywall');

  await phone.pressButton('Restore purchases');
  await captureScreen(phone, 'paywall-nothing-to-restore');

  await phone.pressButton('Start 7-day free trial');
  await captureScreen(phone, 'paywall-purchasing');
  await phone.pressButton('Decline payment');
  await captureScreen(phone, 'paywall-failed');

  await phone.pressButton('Start 7-day free trial');
  await phone.pressButton('Dismiss');
  await captureScreen(phone, 'paywall-cancelled');

  await phone.restart('/paywall?feature=coach');
  await phone.getByRole('button', 'Restore purchases').waitFor();
  await phone.setOffline(true);
  await phone.getByText('You’re offline.').waitFor();
  await captureScreen(phone, 'paywall-offline');
});

test('paywall without products', async ({ phone }) => {
  await phone.signIn('new');
  await phone.page.evaluate(
    'void (fakeBilling.getProducts = () => new Promise((resolve) => (window.resolveProducts = resolve)))',
  );
  await phone.pressButton(/^Remission journey/);
  await captureScreen(phone, 'paywall-loading');

  await phone.page.evaluate('resolveProducts([])');
  await captureScreen(phone, 'paywall-unavailable');
});

test('paywall after expiry', async ({ phone }) => {
  await phone.signIn('expired');
  await phone.pressButton(/^Remission journey/);
  await phone.getByRole('button', 'Subscribe').waitFor();
  await captureScreen(phone, 'paywall-expired');
});

test('remission without data', async ({ phone }) => {
  await phone.signIn('new');
  await phone.pressButton(/^Remission journey/);
  await phone.pressButton('Start 7-day free trial');
  await phone.pressButton('Confirm purchase');
  await phone.getByRole('status').waitFor();
  await phone.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'remission-empty');

  await phone.pressButton('Record tophi status');
  await phone.getByRole('radio', /^Reducing/).click();
  await captureScreen(phone, 'tophi-editor');
});

test('remission', async ({ phone }) => {
  await phone.signIn('premium');
  await phone.pressButton(/^Remission journey/);
  await phone.getByRole('heading', 'Remission journey').waitFor();
  await captureScreen(phone, 'remission');

  await phone.pressButton(/^History/);
  await captureScreen(phone, 'tophi-history');

  await phone.restart('/paywall');
  await phone.getByRole('button', 'Continue').waitFor();
  await captureScreen(phone, 'paywall-member');
});
