import { screen, userEvent, within } from '@testing-library/react-native';
import { selectMedications } from '@/store/visitSelectors';
import { createMedicationData } from '@/testing/factories';
import {
  completePicker,
  fillField,
  pressButton,
  pressControl,
  readStoredState,
  renderApp,
} from '@/testing/renderApp';

function openMedicines() {
  return renderApp('/medicines', { records: { medication: [createMedicationData()] } });
}

test('"Change dose" ends one period and starts the next', async () => {
  const services = await openMedicines();

  await pressButton('Change dose of allopurinol');
  await fillField('New dose', '200 mg');
  await pressButton('Save new dose');

  expect(selectMedications(await readStoredState(services))).toMatchObject([
    { dose: '200 mg', startDate: '2027-01-15', endDate: null },
    { dose: '100 mg', startDate: '2026-06-01', endDate: '2027-01-14' },
  ]);
});

test('a dose that starts on a future date is listed as starting later', async () => {
  await openMedicines();

  await pressButton('Change dose of allopurinol');
  await fillField('New dose', '200 mg');
  await pressControl('radio', 'Pick date');
  await completePicker('2027-02-01T00:00');
  await pressButton('Save new dose');

  expect(await screen.findByRole('heading', { name: 'Starting later' })).toBeOnTheScreen();
});

test('a last day in the past moves a medicine to "Taken before"', async () => {
  await openMedicines();

  await pressButton(/^Allopurinol/);
  await pressButton(/^Last day/);
  await userEvent.press(within(screen.getByLabelText('End date')).getByText('Yesterday'));
  await pressButton('Save medicine');

  expect(await screen.findByRole('heading', { name: 'Taken before' })).toBeOnTheScreen();
});

test('a link to change the dose of a missing medicine says that it is not here', async () => {
  await renderApp('/dose-editor?id=missing');

  expect(screen.getByText('This medicine isn’t here')).toBeOnTheScreen();
});
