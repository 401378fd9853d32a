import { createAppointmentData, createMedicationData } from '@/testing/factories';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { signInWithTrial } from '../support/premium';
import { seedRecords } from '../support/server';
import { openYearSummary } from '../support/summary';

function scrollToHeading(phone: Phone, name: string) {
  return phone
    .getByRole('heading', name)
    .evaluate((heading) => heading.parentElement?.scrollIntoView());
}

test('patterns and graph overlays', async ({ phone }) => {
  await phone.signIn('history');
  await phone.openTab('Readings');
  await phone.getByRole('radio', 'All time').click();
  await captureScreen(phone, 'readings-overlays');
  await phone.openTab('Flares');
  await captureScreen(phone, 'flares-last-12-months');
  await phone.pressButton(/^Patterns/);
  await captureScreen(phone, 'patterns');
  await phone.getByRole('radio', 'All time').click();
  await scrollToHeading(phone, 'Where they happen');
  await captureScreen(phone, 'patterns-all-time');
});

test('adding a medicine', async ({ phone }) => {
  await phone.signIn('new');
  await phone.pressButton(/^Medicines/);
  await phone.getByText('No medicines yet').waitFor();
  await captureScreen(phone, 'medicines-empty');
  await phone.pressButton('Add medicine');
  await captureScreen(phone, 'medicine-editor');
  await phone.pressButton('Choose a medicine');
  await phone.fillField('Medicine name', 'pred');
  await phone.getByRole('button', 'Prednisone').waitFor();
  await captureScreen(phone, 'medication-picker');
  await phone.setOffline(true);
  await captureScreen(phone, 'medication-picker-offline');
});

test('changing a dose', async ({ phone }) => {
  const email = await phone.signIn('history');
  await seedRecords(email, 'medication', [
    createMedicationData({
      name: 'hydrochlorothiazide / losartan potassium',
      dose: 'Half a tablet in the morning, and another half at night if my ankles swell',
      startDate: '2020-01-01',
    }),
  ]);
  await phone.pressButton(/^Medicines/);
  await phone.getByText(/^Hydrochlorothiazide/).waitFor();
  await captureScreen(phone, 'medicines');
  await phone.pressButton('Change dose of allopurinol');
  await captureScreen(phone, 'dose-editor');
});

test('appointments', async ({ phone }) => {
  const email = await phone.signIn('premium');
  await seedRecords(email, 'appointment', [
    createAppointmentData({
      date: '2099-03-02T15:30:00Z',
      doctorLabel: 'Kidney clinic at St. Bartholomew’s University Hospital',
    }),
  ]);
  await phone.pressButton(/^Appointments/);
  await phone.getByText(/^Kidney clinic/).waitFor();
  await captureScreen(phone, 'appointments');
  await phone.pressButton('Add appointment');
  await captureScreen(phone, 'appointment-editor');
  await phone.pressButton('Close');
  await phone.pressButton('Open next appointment');
  await captureScreen(phone, 'appointment-detail');
  await phone.pressButton('Edit');
  await phone.getByRole('button', 'Add medicine').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'appointment-editor-filled');
});

test('summary', async ({ phone }) => {
  await phone.signIn('premium');
  await openYearSummary(phone);
  await captureScreen(phone, 'summary');
  await phone.getByRole('radio', 'Custom').click();
  await phone.getByRole('switch').click();
  await captureScreen(phone, 'summary-custom');
  await scrollToHeading(phone, 'Uric acid');
  await captureScreen(phone, 'summary-graph');
  await scrollToHeading(phone, 'My questions');
  await captureScreen(phone, 'summary-tables');
});

test('first use of appointments', async ({ phone }) => {
  await signInWithTrial(phone);
  await phone.pressButton(/^Appointments/);
  await phone.getByText('No appointments yet').waitFor();
  await captureScreen(phone, 'appointments-empty');
  await phone.pressButton('Just make a summary');
  await captureScreen(phone, 'summary-empty');
});
