import { screen } from '@testing-library/react-native';
import { selectAppointments } from '@/store/visitSelectors';
import type { TestServices } from '@/testing/createTestServices';
import { createAppointmentData, createMedicationData } from '@/testing/factories';
import type { TestRecords } from '@/testing/openSignedInStore';
import { premiumActions } from '@/testing/premiumActions';
import {
  completePicker,
  fillField,
  pressButton,
  readStoredState,
  renderApp,
} from '@/testing/renderApp';

function renderAsMember(url: string, records: TestRecords = {}) {
  return renderApp(url, { actions: premiumActions, records });
}

async function startAppointment(records?: TestRecords) {
  const services = await renderAsMember('/appointment-editor', records);
  await fillField('Doctor or clinic', 'Dr. Okafor');
  return services;
}

async function saveAppointment(services: TestServices) {
  await pressButton('Save appointment');
  return selectAppointments(await readStoredState(services));
}

test.each(['/appointments', '/appointment/appointment-0', '/appointment-editor', '/summary'])(
  'a free user who opens %s sees the Paywall',
  async (url) => {
    await renderApp(url);

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  },
);

test('Home shows the soonest upcoming appointment', async () => {
  const appointment = ['2027-03-01T09:00', '2027-01-20T14:30', '2026-12-01T09:00'].map(
    (localTime) => createAppointmentData({ date: new Date(localTime).toISOString() }),
  );

  await renderAsMember('/', { appointment });

  expect(await screen.findByText('20 Jan, 2:30 PM · Dr. Patel')).toBeOnTheScreen();
});

test('a new appointment starts with the current medicines', async () => {
  const services = await startAppointment({
    medication: [
      createMedicationData(),
      createMedicationData({ name: 'naproxen', endDate: '2026-07-01' }),
    ],
  });

  expect(await saveAppointment(services)).toMatchObject([
    { medications: [{ name: 'allopurinol', rxcui: '519' }] },
  ]);
});

test('the picked date and time are saved as one local instant', async () => {
  const services = await startAppointment();

  await pressButton(/^Date/);
  await completePicker('2027-03-02T00:00');
  await pressButton(/^Time/);
  await completePicker('2020-01-15T16:45');

  expect(await saveAppointment(services)).toMatchObject([
    { date: new Date('2027-03-02T16:45').toISOString() },
  ]);
});

test('blank questions are not saved', async () => {
  const services = await startAppointment();

  await pressButton('Add question');
  await fillField('Question 2', ' When is my next test? ');

  expect(await saveAppointment(services)).toMatchObject([{ questions: ['When is my next test?'] }]);
});

test('a question over the limit is refused beside its field', async () => {
  await startAppointment();

  await fillField('Question 1', 'a'.repeat(301));
  await pressButton('Save appointment');

  expect(await screen.findByRole('alert')).toHaveTextContent(/at most 300 characters/);
});

test('removing a question keeps the others', async () => {
  const services = await renderAsMember('/appointment-editor?id=appointment-0', {
    appointment: [createAppointmentData({ questions: ['First', 'Second', 'Third'] })],
  });

  await pressButton('Remove question 2');

  expect(await saveAppointment(services)).toMatchObject([{ questions: ['First', 'Third'] }]);
});

test('a chip fills in an earlier doctor', async () => {
  await renderAsMember('/appointment-editor', { appointment: [createAppointmentData()] });

  await pressButton('Dr. Patel');

  expect(screen.getByLabelText('Doctor or clinic')).toHaveDisplayValue('Dr. Patel');
});

test('deleting the only appointment returns to the empty list', async () => {
  await renderAsMember('/appointments', { appointment: [createAppointmentData()] });

  await pressButton('Open next appointment');
  await pressButton('Delete appointment');
  await pressButton('Yes, delete');

  expect(await screen.findByText('No appointments yet')).toBeOnTheScreen();
});
