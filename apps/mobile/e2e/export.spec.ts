import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { createReadingData } from '@/testing/factories';
import { expect, test } from './support/fixtures';
import { generateEmail, type Phone } from './support/Phone';
import { seedRecords } from './support/server';

const expectedNotes = Array.from({ length: 2000 }, (_, index) => `Reading ${index}`).sort();

async function exportFile(phone: Phone, rowName: RegExp) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton(rowName),
  ]);
  return readFile(await download.path(), 'utf8');
}

test.beforeEach(async ({ phone }) => {
  const email = generateEmail();
  await seedRecords(
    email,
    'reading',
    expectedNotes.map((note) => createReadingData({ note })),
  );
  await phone.signIn('new', email);
  await phone.pressButton('Settings');
  await phone.pressButton('Export your data');
});

test('the CSV export of 2,000 readings holds 2,000', async ({ phone }) => {
  const text = await exportFile(phone, /^Readings/);

  const rows = Papa.parse<{ Note: string }>(text, { header: true }).data;
  expect(rows.map((row) => row.Note).sort()).toEqual(expectedNotes);
});

test('the JSON export of 2,000 readings holds 2,000', async ({ phone }) => {
  const text = await exportFile(phone, /^All records/);

  const readings: { note: string }[] = JSON.parse(text).records.reading;
  expect(readings.map((reading) => reading.note).sort()).toEqual(expectedNotes);
});
