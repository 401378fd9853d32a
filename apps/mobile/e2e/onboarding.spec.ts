import { expect, test } from './support/fixtures';
import { generateEmail } from './support/Phone';

test('acceptance check 1: disclaimer gate', async ({ phone }) => {
  await phone.page.goto('/');

  await phone.pressButton('Continue');
  await expect(phone.getByRole('alert')).toHaveText('Check “I understand” to continue.');

  await phone.getByRole('checkbox', 'I understand').click();
  await phone.pressButton('Continue');
  await expect(phone.getByRole('heading', 'Sign in')).toBeVisible();
});

test('a link to a signed-in screen cannot skip the disclaimer', async ({ phone }) => {
  await phone.page.goto('/flare-editor');

  await expect(phone.getByRole('heading', 'Before you start')).toBeVisible();
});

test('an emailed code leads a new user through profile setup to Home', async ({ phone }) => {
  await phone.acceptDisclaimer();

  await phone.fillField('Six-digit code', await phone.requestCode(generateEmail()));
  await phone.pressButton('Get started');

  await expect(phone.getByRole('button', 'Flare now')).toBeVisible();
});

test('the care plan opens from Sign in without an account', async ({ phone }) => {
  await phone.acceptDisclaimer();

  await phone.pressButton(/Having a flare right now/);

  await expect(phone.getByRole('heading', 'Warning signs')).toBeVisible();
});
