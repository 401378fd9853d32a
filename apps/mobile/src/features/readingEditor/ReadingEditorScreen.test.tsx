import { screen } from '@testing-library/react-native';
import { selectReadings } from '@/store/recordSelectors';
import type { TestServices } from '@/testing/createTestServices';
import { createReadingData } from '@/testing/factories';
import {
  completePicker,
  fillField,
  pressButton,
  pressControl,
  readStoredState,
  renderApp,
} from '@/testing/renderApp';

async function readStoredValues(services: TestServices) {
  return selectReadings(await readStoredState(services), 'uric').map((reading) => reading.value);
}

async function submitValue(text: string) {
  const services = await renderApp('/reading-editor');
  await fillField('Uric acid', text);
  await pressButton('Save reading');
  return services;
}

test('a decimal comma is saved as a decimal', async () => {
  expect(await readStoredValues(await submitValue(' 6,4 '))).toEqual([6.4]);
});

test('accepting the suggested unit converts the value', async () => {
  const services = await submitValue('0.52');

  await pressButton('Use mmol/L');
  await pressButton('Save reading');

  expect(await readStoredValues(services)).toEqual([expect.closeTo(8.74, 2)]);
});

test('declining the suggested unit keeps the value', async () => {
  const services = await submitValue('0.52');

  await pressButton('Keep mg/dL');
  await pressButton('Save reading');

  expect(await readStoredValues(services)).toEqual([0.52]);
});

describe('"Save and add another"', () => {
  test('stores the next value as a second reading in the same unit', async () => {
    const services = await submitValue('0.52');
    await pressButton('Use mmol/L');

    await pressButton('Save and add another');
    await fillField('Uric acid', '0.36');
    await pressButton('Save reading');

    expect((await readStoredValues(services)).sort()).toEqual([
      expect.closeTo(6.05, 2),
      expect.closeTo(8.74, 2),
    ]);
  });

  test('opens the next reading on the same date', async () => {
    await renderApp('/reading-editor');
    await fillField('Uric acid', '8');
    await pressControl('radio', 'Pick date');
    await completePicker('2025-03-10T00:00');

    await pressButton('Save and add another');

    expect(screen.getByLabelText('Uric acid')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: '10 Mar 2025' })).toBeChecked();
  });
});

test('a time later today is refused beside the field', async () => {
  await renderApp('/reading-editor');
  await fillField('Uric acid', '6');

  await pressButton(/^Time/);
  await completePicker('2027-01-15T18:00');
  await pressButton('Save reading');

  expect(screen.getByRole('alert')).toHaveTextContent('A reading can’t be in the future.');
});

test('editing only the note leaves the stored value unchanged', async () => {
  const services = await renderApp('/reading-editor?id=reading-0', {
    records: { reading: [createReadingData({ value: 6.0525 })] },
  });

  await fillField('Note', 'Fasting');
  await pressButton('Save reading');

  expect(selectReadings(await readStoredState(services), 'uric')).toMatchObject([
    { value: 6.0525, note: 'Fasting' },
  ]);
});

test('a reading can be deleted', async () => {
  const services = await renderApp('/reading-editor?id=reading-0', {
    records: { reading: [createReadingData()] },
  });

  await pressButton('Delete reading');
  await pressButton('Yes, delete');

  expect(await readStoredValues(services)).toEqual([]);
});
