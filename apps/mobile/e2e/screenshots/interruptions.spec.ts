import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function rejectSession(phone: Phone): Promise<void> {
  await phone.page.route('**/sync*', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized' } }),
  );
  await phone.setOffline(true);
  await phone.setOffline(false);
  await phone.getByText('You were signed out.').waitFor();
}

test('a session that ends in an editor', async ({ phone }) => {
  await phone.signIn('new');
  await phone.pressButton('Add reading');
  await phone.fillField('Uric acid', '6.1');
  await rejectSession(phone);
  await captureScreen(phone, 'editor-signed-out');

  await phone.pressButton('Save reading');
  await phone.getByRole('heading', 'Sign in').waitFor();
  await phone.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'sign-in-again');
});

test('the Paywall above an editor whose session has ended', async ({ phone }) => {
  await phone.signIn('new');
  await phone.pressButton('Log flare');
  await rejectSession(phone);

  await phone.pressButton('Take photo');
  await phone.getByText(/sign in again to subscribe/).waitFor();
  await captureScreen(phone, 'paywall-signed-out');
});

test('a record that another phone edits', async ({ phone, secondPhone }) => {
  await secondPhone.signIn('new', await phone.signIn('new'));
  for (const editingPhone of [phone, secondPhone]) {
    await editingPhone.pressButton('Settings');
    await editingPhone.pressButton(/^Add your name/);
    await editingPhone.fillField('Your name', 'Pat Morgan');
  }
  await secondPhone.pressButton('Save profile');
  // The name arrives in Settings, beneath the editor.
  await phone.page
    .locator('[role="button"]', { hasText: 'Pat Morgan' })
    .waitFor({ state: 'attached' });

  await phone.pressButton('Save profile');
  await phone.getByRole('button', 'Save my version').waitFor();
  await captureScreen(phone, 'editor-conflict');
});
