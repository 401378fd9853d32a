import messages from '../../backend/content/messages.json';
import { expect, test } from './support/fixtures';

test('acceptance check 2: flare logging', async ({ phone }) => {
  await phone.signIn('new');

  await phone.pressButton('Log flare');
  await phone.getByRole('checkbox', 'Right knee').click();
  await phone.pressButton('Raise severity');
  await phone.pressButton('Raise severity');
  await phone.getByRole('checkbox', 'Alcohol').click();
  await phone.pressButton('Save flare');

  const inFlareTexts = messages
    .filter(({ status }) => status === 'inFlare')
    .map(({ text }) => phone.getByText(text));
  await expect(inFlareTexts.reduce((union, locator) => union.or(locator))).toBeVisible();
  await expect(phone.getByRole('img', '0 days')).toBeVisible();
  await phone.openTab('Flares');
  await expect(phone.getByRole('button', /Right knee.*7 \/ 10.*Alcohol/)).toBeVisible();
});

test('acceptance check 3: flare validation', async ({ phone }) => {
  await phone.signIn('new');
  await phone.pressButton('Log flare');
  await phone.getByRole('checkbox', 'Right knee').click();

  await phone.pressButton(/^Ended/);
  await phone.getByRole('radiogroup', 'End date').getByRole('radio', { name: 'Yesterday' }).click();
  await phone.pressButton('Save flare');

  await expect(phone.getByRole('alert')).toHaveText('The end date can’t be before the start date.');
  await expect(phone.getByRole('checkbox', 'Right knee')).toBeChecked();
});

test('dragging the slider past its end sets the maximum severity', async ({ phone }) => {
  await phone.signIn('new');
  await phone.pressButton('Log flare');
  const slider = phone.getByRole('slider', 'Severity');

  await slider.dragTo(phone.getByRole('button', 'Raise severity'), { steps: 10 });

  await expect(slider).toHaveAttribute('aria-valuenow', '10');
});

test('a swipe on a flare reveals a delete action', async ({ phone }) => {
  await phone.signIn('new');
  await phone.pressButton('Log flare');
  await phone.getByRole('checkbox', 'Left ankle').click();
  await phone.pressButton('Save flare');
  await phone.openTab('Flares');

  await phone.swipeLeft(phone.getByRole('button', /^Left ankle/));
  await phone.page.getByText('Delete', { exact: true }).click();
  await phone.pressButton('Yes, delete');

  await expect(phone.getByText('No flares logged yet.')).toBeVisible();
});
