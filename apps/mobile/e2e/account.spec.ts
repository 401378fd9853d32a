import { createFlareData, createReadingData } from '@/testing/factories';
import { expect, test } from './support/fixtures';
import { generateEmail, type Phone } from './support/Phone';
import { connectToAccount, fetchRecords, seedRecords } from './support/server';

async function logFlare(phone: Phone, joint: string) {
  await phone.pressButton('Log flare');
  await phone.getByRole('checkbox', joint).click();
  await phone.pressButton('Save flare');
  await expect(phone.getByRole('button', 'Flare now')).toBeVisible();
}

test('acceptance check 12: account deletion', async ({ phone }) => {
  const email = generateEmail();
  await seedRecords(email, 'flare', [createFlareData()]);
  await seedRecords(email, 'reading', [createReadingData()]);
  await phone.signIn('new', email);

  await phone.pressButton('Settings');
  await phone.pressButton('Delete account');
  await expect(phone.getByText(/^1 flare, 1 reading/)).toBeVisible();
  await phone.pressButton('Delete my account');
  await phone.getByRole('checkbox', /^I understand/).click();
  await phone.pressButton('Yes, delete everything');
  await phone.fillField('Six-digit code', await phone.requestCode(email));
  await phone.pressButton('Get started');

  await phone.openTab('Flares');
  await expect(phone.getByText('No flares logged yet.')).toBeVisible();
  await phone.pressButton('Settings');
  await phone.pressButton('Export your data');
  await expect(phone.getByText(/^0 readings/)).toBeVisible();
});

test('a flare logged on one open phone appears on another with no action there', async ({
  phone,
  secondPhone,
}) => {
  await secondPhone.signIn('new', await phone.signIn('new'));
  await secondPhone.openTab('Flares');
  await expect(secondPhone.getByText('No flares logged yet.')).toBeVisible();

  await logFlare(phone, 'Left ankle');

  await expect(secondPhone.getByRole('button', /^Left ankle/)).toBeVisible();
});

test('an edit on one open phone appears on another with no action there', async ({
  phone,
  secondPhone,
}) => {
  await secondPhone.signIn('new', await phone.signIn('new'));
  await secondPhone.pressButton('Settings');

  await phone.pressButton('Settings');
  await phone.pressButton(/^Add your name/);
  await phone.fillField('Your name', 'Pat Morgan');
  await phone.pressButton('Save profile');

  await expect(secondPhone.getByText('Pat Morgan')).toBeVisible();
});

test('an offline phone that returns after account deletion uploads nothing and clears itself', async ({
  phone,
}) => {
  const email = await phone.signIn('new');
  await phone.setOffline(true);
  await logFlare(phone, 'Left ankle');
  await (await connectToAccount(email)).delete('/account');

  await phone.setOffline(false);
  await expect(phone.getByRole('textbox', 'Email address')).toHaveValue('');
  await phone.openDemoAccount('new', email);
  await phone.waitForPush(() => phone.pressButton('Get started'));

  expect(await fetchRecords(email, 'flare')).toEqual([]);
});

test('a flare that is being typed when the session is revoked syncs after sign-in', async ({
  phone,
  secondPhone,
}) => {
  const email = await secondPhone.signIn('new', await phone.signIn('new'));
  await phone.pressButton('Log flare');
  await phone.getByRole('checkbox', 'Left ankle').click();
  await phone.fillField('Notes', 'Woke me at 3.');

  await secondPhone.pressButton('Settings');
  await secondPhone.pressButton('Sign out other phones');
  await secondPhone.pressButton('Sign them out');
  await phone.getByText('You were signed out.').waitFor();
  await phone.pressButton('Save flare');
  await phone.fillField('Six-digit code', await phone.requestCode(email));

  await expect.poll(() => fetchRecords(email, 'flare')).toMatchObject([{ notes: 'Woke me at 3.' }]);
});

test('"Sign out other phones" signs out the other phone only', async ({ phone, secondPhone }) => {
  await secondPhone.signIn('new', await phone.signIn('new'));

  await phone.pressButton('Settings');
  await phone.pressButton('Sign out other phones');
  await phone.pressButton('Sign them out');

  await expect(secondPhone.getByRole('heading', 'Sign in')).toBeVisible();
  await phone.restart('/sync-status');
  await expect(phone.getByRole('heading', 'Up to date')).toBeVisible();
});

test('a sign-out made offline reaches the server after a restart', async ({ phone }) => {
  await phone.signIn('new');
  await phone.setOffline(true);
  await phone.pressButton('Settings');
  await phone.pressButton('Sign out');
  await phone.pressButton('Yes, sign out');
  await expect(phone.getByRole('heading', 'Sign in')).toBeVisible();
  await phone.restart();

  const pendingResponse = phone.page.waitForResponse('**/auth/sessions/current');
  await phone.setOffline(false);

  expect((await pendingResponse).status()).toBe(204);
});

for (const [linkName, title] of [
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy policy'],
  ['Disclaimer', 'Medical disclaimer'],
]) {
  test(`"${title}" opens from Sign in without an account`, async ({ phone }) => {
    await phone.acceptDisclaimer();

    await phone.getByRole('link', linkName).click();

    await expect(phone.getByRole('heading', title)).toBeVisible();
  });
}
