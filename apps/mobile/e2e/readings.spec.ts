import { createReadingData } from '@/testing/factories';
import { expect, test } from './support/fixtures';
import { generateEmail, type Phone } from './support/Phone';
import { fetchRecords, seedRecords } from './support/server';

async function chooseUnit(phone: Phone, unitLabel: string) {
  await phone.page.goto('/profile-editor');
  await phone.getByRole('radio', unitLabel).click();
  await phone.pressButton('Save profile');
  await expect(phone.getByRole('button', 'Flare now')).toBeVisible();
}

test('acceptance check 4: unit conversion', async ({ phone }) => {
  const email = await phone.signIn('new');
  await chooseUnit(phone, 'µmol/L');

  await phone.pressButton('Add reading');
  await phone.fillField('Uric acid', '360');
  await phone.pressButton('Save reading');
  await expect(phone.getByRole('button', /360\.0 µmol\/L/)).toBeVisible();
  await expect
    .poll(() => fetchRecords(email, 'reading'))
    .toMatchObject([{ value: expect.closeTo(6.05, 2) }]);

  await chooseUnit(phone, 'mg/dL');
  await expect(phone.getByRole('button', /6\.1 mg\/dL/)).toBeVisible();
});

test('acceptance check 5: weight range', async ({ phone }) => {
  await phone.signIn('new');
  await chooseUnit(phone, 'kg');

  await phone.pressButton('Add reading');
  await phone.getByRole('radio', 'Weight').click();
  await phone.fillField('Weight', '5');
  await phone.pressButton('Save reading');

  await expect(phone.getByRole('alert')).toHaveText('Enter a value in the range 20–300 kg.');
  await expect(phone.getByRole('textbox', 'Weight')).toHaveValue('5');
});

test('touching the graph shows the nearest reading', async ({ phone }) => {
  const email = generateEmail();
  await seedRecords(email, 'reading', [
    createReadingData({ value: 8.4, measuredAt: '2024-05-10T12:00:00Z' }),
    createReadingData({ value: 5.4, measuredAt: '2026-05-10T12:00:00Z' }),
  ]);
  await phone.signIn('new', email);
  await phone.openTab('Readings');

  await phone.getByRole('img', /^Graph of 2 readings/).click({ position: { x: 45, y: 60 } });

  await expect(phone.getByText('8.4 mg/dL · 10 May 2024')).toBeVisible();
});
