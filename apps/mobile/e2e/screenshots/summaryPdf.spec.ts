import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { addDays, addMonths, getLocalDate, MS_PER_DAY } from '@/domain/dates';
import {
  createAppointmentData,
  createFlareData,
  createMedicationData,
  createReadingData,
} from '@/testing/factories';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { signInWithTrial } from '../support/premium';
import { seedRecords } from '../support/server';
import { openYearSummary, shareSummary } from '../support/summary';

const READING_COUNT = 300;

/** Saves the summary as PDFs and grayscale pages, and returns each PDF's text. Requires Poppler. */
async function printSummary(phone: Phone, name: string): Promise<string[]> {
  const html = await shareSummary(phone);
  const page = await phone.page.context().newPage();
  await page.setContent(html);

  const texts = [];
  for (const format of ['a4', 'letter']) {
    const pathPrefix = path.join(__dirname, `../../screenshots/summary-pdf-${name}.${format}`);
    await page.pdf({ format, path: `${pathPrefix}.pdf` });
    execFileSync('pdftoppm', ['-gray', '-png', '-r', '80', `${pathPrefix}.pdf`, pathPrefix]);
    texts.push(execFileSync('pdftotext', ['-layout', `${pathPrefix}.pdf`, '-']).toString());
  }
  return texts;
}

async function seedDenseYear(email: string) {
  const today = getLocalDate(Date.now());
  const yearAgo = addMonths(today, -12);
  const readings = Array.from({ length: READING_COUNT }, (_, index) =>
    createReadingData({
      value: 5.4 + index / 90 + Math.sin(index) / 2,
      measuredAt: new Date(Date.now() - index * 1.2 * MS_PER_DAY).toISOString(),
      note: index % 50 === 0 ? '<b>& as typed' : null,
    }),
  );
  const flares = Array.from({ length: 9 }, (_, index) =>
    createFlareData({
      startDate: addDays(yearAgo, index * 40 - 3),
      endDate: addDays(yearAgo, index * 40 + 4),
      joints: ['left_knee', 'right_big_toe', 'right_ankle'],
      triggers: ['alcohol', 'dehydration'],
      notes: 'Could not walk.\nIce helped.',
    }),
  );
  const medications = Array.from({ length: 8 }, (_, index) =>
    createMedicationData({
      dose: `${(index + 1) * 50} mg daily`,
      startDate: addDays(yearAgo, 30 + index * 14),
      endDate: index < 7 ? addDays(yearAgo, 43 + index * 14) : null,
    }),
  );
  await seedRecords(email, 'reading', readings);
  await seedRecords(email, 'flare', flares);
  await seedRecords(email, 'medication', medications);
  await seedRecords(email, 'appointment', [
    createAppointmentData({
      date: new Date(Date.now() + MS_PER_DAY).toISOString(),
      questions: ['Why do I still get flares now that my readings are lower?', 'Is <b>& fine?'],
      medications: [{ name: 'losartan', rxcui: null }],
    }),
  ]);
}

function splitPages(text: string): string[] {
  return text.split('\f').slice(0, -1);
}

test('an empty account prints one page', async ({ phone }) => {
  await signInWithTrial(phone);

  await phone.pressButton(/^Appointments/);
  await phone.pressButton('Just make a summary');

  for (const text of await printSummary(phone, 'empty')) expect(splitPages(text)).toHaveLength(1);
});

test('the demo account’s questions are on page one', async ({ phone }) => {
  await phone.signIn('premium');

  await openYearSummary(phone);

  for (const text of await printSummary(phone, 'demo'))
    expect(splitPages(text)[0]).toContain('How often should I test?');
});

test('none of 300 readings is lost at a page break', async ({ phone }) => {
  await seedDenseYear(await signInWithTrial(phone));
  await phone.getByText(/Dr\. Patel$/).waitFor();
  await phone.page.goto('/profile-editor');
  await phone.getByRole('radio', 'µmol/L').click();
  await phone.getByRole('textbox', /goal/i).fill('360');
  await phone.waitForPush(() => phone.pressButton('Save profile'));

  await openYearSummary(phone);
  await phone.getByRole('switch').click();
  await phone.getByText('Is <b>& fine?').waitFor();

  for (const text of await printSummary(phone, '300-readings'))
    expect(text.match(/[AP]M +[\d.]+ .mol\/L +(At|Above) goal/g)).toHaveLength(READING_COUNT);
});
