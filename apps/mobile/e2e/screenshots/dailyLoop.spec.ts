import { addDays, getLocalDate, MS_PER_DAY } from '@/domain/dates';
import { getJoint, jointSites } from '@/domain/joints';
import { createFlareData, createReadingData } from '@/testing/factories';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { generateEmail } from '../support/Phone';
import { seedRecords } from '../support/server';

test('first use', async ({ phone }) => {
  await phone.signIn('new');
  await captureScreen(phone, 'home-empty');
  await phone.openTab('Flares');
  await captureScreen(phone, 'flares-empty');
  await phone.openTab('Readings');
  await captureScreen(phone, 'readings-empty');
  await phone.pressButton('Add reading');
  await captureScreen(phone, 'reading-editor');
  await phone.fillField('Uric acid', '0,52');
  await phone.pressButton('Save reading');
  await captureScreen(phone, 'reading-editor-unit-prompt');
  await phone.pressButton('Unit: mg/dL');
  await captureScreen(phone, 'reading-editor-unit-picker');
});

test('two years of history', async ({ phone }) => {
  await phone.signIn('history');
  await captureScreen(phone, 'home');
  await phone.openTab('Readings');
  await phone.getByRole('radio', '6 months').click();
  await captureScreen(phone, 'readings');
  await phone.getByRole('radio', 'All time').click();
  await captureScreen(phone, 'readings-all-time');
  await phone.getByRole('radio', 'Weight').click();
  await captureScreen(phone, 'readings-weight');
  await phone.openTab('Flares');
  await captureScreen(phone, 'flares');
  await phone.getByRole('button', /\/ 10/).first().click();
  await captureScreen(phone, 'flare-detail');
  await phone.pressButton('Delete flare');
  await captureScreen(phone, 'flare-delete');
});

test('a flare while offline', async ({ phone }) => {
  await phone.signIn('history');
  await phone.setOffline(true);
  await phone.pressButton('Flare now');
  await phone.getByRole('checkbox').nth(1).click();
  await captureScreen(phone, 'care-plan');
  await phone.getByRole('checkbox', /fever/i).first().click();
  await phone.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'care-plan-warning');
  await phone.pressButton('Log this flare');
  await phone.pressButton(/^Same as last time/);
  await captureScreen(phone, 'flare-editor');
  await phone.getByRole('checkbox', 'Alcohol').click();
  await phone.fillField('Notes', 'Woke me at 3. The sheet was too heavy.');
  await captureScreen(phone, 'flare-editor-triggers');
  await phone.pressButton('Close');
  await captureScreen(phone, 'flare-editor-unsaved');
  await phone.pressButton('Keep editing');
  await phone.pressButton('Save flare');
  await phone.getByRole('button', 'It has ended').waitFor();
  await captureScreen(phone, 'home-in-flare');
});

test('long text and many rows', async ({ phone }) => {
  const email = generateEmail();
  const today = getLocalDate(Date.now());
  const note = 'A long note that runs over many lines. '.repeat(40);
  await seedRecords(
    email,
    'flare',
    Array.from({ length: 200 }, (_, index) =>
      createFlareData({
        startDate: addDays(today, -18 * index - 9),
        endDate: addDays(today, -18 * index - 4),
        severity: (index + 8) % 11,
        joints: jointSites.slice(0, 12 - (index % 12)).map((site) => getJoint('left', site)),
        triggers: [
          'a long weekend away with far too much rich food and far too little water',
          'alcohol',
          'seafood',
          'injury',
        ],
        notes: note,
      }),
    ),
  );
  await seedRecords(
    email,
    'reading',
    Array.from({ length: 3000 }, (_, index) =>
      createReadingData({
        value: 5.5 + index / 900 + Math.sin(index / 40) + (index % 7) / 10,
        measuredAt: new Date(Date.now() - index * MS_PER_DAY).toISOString(),
        note: index === 0 ? note : null,
      }),
    ),
  );
  await phone.signIn('new', email);
  await phone.openTab('Readings');
  await phone.getByRole('radio', 'All time').click();
  await captureScreen(phone, 'readings-many');
  await phone.openTab('Flares');
  await captureScreen(phone, 'flares-many');
  await phone.getByRole('button', /\/ 10/).first().click();
  await captureScreen(phone, 'flare-detail-long');
  await phone.page.goto('/flare/unknown');
  await phone.getByRole('button', 'Go back').waitFor();
  await captureScreen(phone, 'flare-missing');
});
