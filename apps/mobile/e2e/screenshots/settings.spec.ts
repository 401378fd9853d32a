import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function openSettings(phone: Phone, account: Parameters<Phone['signIn']>[0]) {
  await phone.signIn(account);
  await phone.pressButton('Settings');
}

test('settings and sign-out', async ({ phone }) => {
  await openSettings(phone, 'history');
  await captureScreen(phone, 'settings');
  await phone.getByText(/^Evenstep \d/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-account');

  await phone.pressButton('Sign out other phones');
  await captureScreen(phone, 'sign-out-others');
  await phone.pressButton('Cancel');
  await phone.pressButton('Sign out');
  await captureScreen(phone, 'sign-out');
});

test('settings after Premium has ended', async ({ phone }) => {
  await openSettings(phone, 'expired');
  await phone.pressButton(/^Units/);
  await phone.fillField('Your name', 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz');
  await phone.pressButton('Save profile');
  await phone.getByText('Profile saved').waitFor();
  await phone.getByText('Profile saved').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'settings-expired-long-name');
});

test('export and deletion', async ({ phone }) => {
  await openSettings(phone, 'premium');
  await captureScreen(phone, 'settings-premium');
  await phone.pressButton('Delete account');
  await captureScreen(phone, 'delete-account');
  await phone.pressButton('Export your data first');
  await captureScreen(phone, 'export');

  await phone.setOffline(true);
  await captureScreen(phone, 'export-offline');
  await phone.pressButton('Back');
  await phone.pressButton('Delete my account');
  await phone.getByRole('checkbox', /^I understand/).click();
  await phone.pressButton('Yes, delete everything');
  await captureScreen(phone, 'delete-account-offline');
});

test('sync status', async ({ phone }) => {
  await openSettings(phone, 'new');
  await phone.pressButton(/^Sync/);
  await captureScreen(phone, 'sync-current');

  // The server rejects a flare that starts in the future.
  await phone.page.clock.setSystemTime('2099-01-15T12:00:00');
  await phone.restart();
  await phone.pressButton('Log flare');
  await phone.getByRole('checkbox', 'Left big toe').click();
  await phone.waitForPush(() => phone.pressButton('Save flare'));
  await phone.page.route('**/sync*', (route) => route.abort());
  await phone.pressButton('Add reading');
  await phone.fillField('Uric acid', '6.2');
  await phone.pressButton('Save reading');
  await phone.pressButton('1 change couldn’t sync');
  await phone.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'sync-rejected');

  await phone.pressButton('Try again');
  await captureScreen(phone, 'sync-failed');
  await phone.setOffline(true);
  await captureScreen(phone, 'sync-offline');

  await phone.restart('/settings');
  await phone.pressButton('Sign out');
  await captureScreen(phone, 'sign-out-unsynced');
});

test('sources', async ({ phone }) => {
  await phone.page.route('**/content*', (route) => route.abort());
  await openSettings(phone, 'new');
  await phone.pressButton('Sources');
  await captureScreen(phone, 'sources-not-downloaded');

  await phone.page.unrouteAll();
  await phone.restart('/sources');
  await phone.getByRole('heading', 'Lessons and coach').waitFor();
  await captureScreen(phone, 'sources');
  await phone
    .getByRole('button', /sources$/)
    .nth(1)
    .click();
  await captureScreen(phone, 'sources-chapter');
});

test('legal pages', async ({ phone }) => {
  for (const name of ['terms', 'privacy', 'disclaimer']) {
    await phone.page.goto(`/${name}`);
    await phone.getByRole('button', 'Back').waitFor();
    await captureScreen(phone, name);
  }
});

test('unreadable storage', async ({ phone }) => {
  await phone.signIn('new');
  await phone.page.addInitScript(() => {
    crypto.subtle.decrypt = () => Promise.reject(new Error('decryption failed'));
  });
  await phone.restart();
  await phone.getByRole('button', 'Try again').waitFor();
  await captureScreen(phone, 'recovery');
  await phone.pressButton('Reset and download again');
  await captureScreen(phone, 'recovery-reset');
});

test('a screen that throws', async ({ phone }) => {
  await openSettings(phone, 'new');
  // The export screen reads the locale while it renders.
  await phone.page.evaluate(() =>
    Object.defineProperty(navigator, 'languages', {
      get() {
        throw new Error('locale unavailable');
      },
    }),
  );
  await phone.pressButton('Export your data');
  await phone.getByRole('button', 'Go back').waitFor();
  await captureScreen(phone, 'screen-error');
});
