import { MS_PER_DAY } from '@/domain/dates';
import { createReadingData } from '@/testing/factories';
import { expect, test } from './support/fixtures';
import { signInWithTrial, startKneeFlare } from './support/premium';
import { seedRecords } from './support/server';

function createPastReading(value: number, ageDays: number) {
  return createReadingData({
    value,
    measuredAt: new Date(Date.now() - ageDays * MS_PER_DAY).toISOString(),
  });
}

test('acceptance check 8: remission card', async ({ phone }) => {
  const email = await signInWithTrial(phone);
  await seedRecords(email, 'reading', [
    createPastReading(5.5, 10),
    createPastReading(6.0, 100),
    createPastReading(7.2, 300),
    createPastReading(9.0, 400),
  ]);

  await phone.pressButton(/^Remission journey/);
  await phone.pressButton('Set your goal');
  await phone.getByRole('textbox', /goal/i).fill('6');
  await phone.pressButton('Save profile');

  await expect(phone.getByText('2 of 3 (67%)')).toBeVisible();
});

test('starting the trial from a locked link opens the linked screen', async ({ phone }) => {
  await phone.signIn('new');
  await phone.restart('/remission');

  await phone.pressButton('Start 7-day free trial');
  await phone.pressButton('Confirm purchase');

  await expect(phone.getByRole('heading', 'Remission journey')).toBeVisible();
});

test('a purchase returns to the blocked action, with the editor’s values intact', async ({
  phone,
}) => {
  await phone.page.context().grantPermissions(['microphone']);
  await phone.signIn('new');
  await startKneeFlare(phone);

  await phone.pressButton('Voice memo');
  await phone.pressButton('Start 7-day free trial');
  await phone.pressButton('Confirm purchase');

  await expect(phone.getByRole('button', 'Start recording')).toBeVisible();
  await phone.pressButton('Cancel');
  await expect(phone.getByRole('checkbox', 'Right knee')).toBeChecked();
});

test('a purchase whose verification was interrupted unlocks on the next launch', async ({
  phone,
}) => {
  await phone.signIn('new');
  await phone.restart('/remission');
  await phone.page.route('**/entitlements/verify', (route) => route.abort(), { times: 1 });
  await phone.pressButton('Start 7-day free trial');
  await phone.pressButton('Confirm purchase');
  await expect(phone.getByRole('alert')).toContainText('You won’t pay twice.');

  await phone.restart('/remission');

  await expect(phone.getByRole('heading', 'Remission journey')).toBeVisible();
});

test('the test store follows the dark theme', async ({ phone }) => {
  await phone.signIn('new');
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await phone.pressButton(/^Remission journey/);

  await phone.pressButton('Start 7-day free trial');

  await expect(phone.getByRole('heading', 'Test store')).toHaveCSS('color', 'rgb(226, 236, 231)');
});
