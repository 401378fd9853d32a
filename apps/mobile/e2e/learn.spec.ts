import { expect, test } from './support/fixtures';

test('a completed lesson is ticked on a second device', async ({ phone, secondPhone }) => {
  const email = await phone.signIn('new');
  await phone.openTab('Learn');
  await phone.pressButton('Start');

  await phone.waitForPush(() => phone.pressButton('Mark complete'));

  await secondPhone.signIn('new', email);
  await secondPhone.openTab('Learn');
  await expect(secondPhone.getByRole('button', /^What gout is, .*completed$/)).toBeVisible();
});

test('a premium lesson is readable after an offline restart', async ({ phone }) => {
  await phone.signIn('premium');
  await phone.openTab('Learn');
  await phone.pressButton('Continue');
  await expect(phone.getByRole('heading', 'Key points')).toBeVisible();
  await phone.setOffline(true);

  await phone.restart('/lesson/allopurinol');

  await expect(phone.getByRole('heading', 'Key points')).toBeVisible();
});

test('a purchase opens the lesson that led to the Paywall', async ({ phone }) => {
  await phone.signIn('new');
  await phone.openTab('Learn');
  await phone.pressButton(/^Food and drink/);
  await phone.pressButton(/^Alcohol and sweet drinks, .*locked$/);

  await phone.pressButton('Start 7-day free trial');
  await phone.pressButton('Confirm purchase');

  await expect(phone.getByRole('heading', 'Alcohol and sweet drinks')).toBeVisible();
});

test('the next lesson opens at its top', async ({ phone }) => {
  await phone.signIn('new');
  await phone.openTab('Learn');
  await phone.pressButton('Start');

  await phone.pressButton(/^Uric acid and crystals/);

  await expect(phone.getByRole('heading', 'Uric acid and crystals')).toBeInViewport();
});
