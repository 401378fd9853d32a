import { expect, test } from './support/fixtures';

test('acceptance check 10: offline care plan', async ({ phone }) => {
  await phone.signIn('new');
  await phone.setOffline(true);
  const firstStep = phone.getByRole('checkbox').first();

  await phone.pressButton('Flare now');
  await firstStep.click();
  await phone.pressButton('Close');
  await phone.pressButton('Flare now');
  await expect(firstStep).toBeChecked();

  await phone.restart();
  await phone.pressButton('Flare now');
  await expect(firstStep).toBeChecked();
});

test('a flare logged offline survives a restart, then appears on a second device', async ({
  phone,
  secondPhone,
}) => {
  const email = await phone.signIn('new');
  await phone.setOffline(true);
  await phone.pressButton('Flare now');
  await phone.pressButton('Log this flare');
  await phone.getByRole('checkbox', 'Left big toe').click();
  await phone.pressButton('Save flare');
  await expect(phone.getByRole('button', /^Left big toe/)).toBeVisible();

  await phone.restart();
  await expect(phone.getByText('Offline · 1 change saved on this phone')).toBeVisible();

  await phone.waitForPush(() => phone.setOffline(false));
  await secondPhone.signIn('new', email);
  await expect(secondPhone.getByRole('button', /^Left big toe/)).toBeVisible();
});
