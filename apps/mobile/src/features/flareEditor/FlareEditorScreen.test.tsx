import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { selectFlares } from '@/store/recordSelectors';
import type { TestServices } from '@/testing/createTestServices';
import { createFlareData } from '@/testing/factories';
import {
  completePicker,
  fillField,
  pressButton,
  pressControl,
  readStoredState,
  renderApp,
} from '@/testing/renderApp';

async function readStoredFlares(services: TestServices) {
  return selectFlares(await readStoredState(services));
}

async function openEditorWithJoint() {
  const services = await renderApp('/flare-editor');
  await pressControl('checkbox', 'Right knee');
  return services;
}

test('a new flare starts today and is still going', async () => {
  const services = await openEditorWithJoint();

  await pressButton('Save flare');

  expect(await readStoredFlares(services)).toMatchObject([
    { startDate: '2027-01-15', endDate: null, joints: ['right_knee'] },
  ]);
});

test('a date picked late in the day keeps its local calendar date', async () => {
  const services = await openEditorWithJoint();

  await pressControl('radio', 'Pick date');
  await completePicker('2026-12-31T23:30');
  await pressButton('Save flare');

  expect(await readStoredFlares(services)).toMatchObject([{ startDate: '2026-12-31' }]);
});

test('a flare without a joint is refused with the rule', async () => {
  await renderApp('/flare-editor');

  await pressButton('Save flare');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose at least one joint.');
});

test('one chip repeats the joints of the last flare', async () => {
  await renderApp('/flare-editor', {
    records: { flare: [createFlareData({ joints: ['left_knee', 'left_elbow'] })] },
  });

  await pressButton('Same as last time: left knee, left elbow');

  expect(screen.getByRole('checkbox', { name: 'Left elbow' })).toBeChecked();
});

test('"More joints" adds the joint chosen in the picker', async () => {
  await renderApp('/flare-editor');

  await pressButton('More joints');
  await pressButton('Add joint');

  expect(screen.getByRole('checkbox', { name: 'Left other toes' })).toBeChecked();
});

test('a screen reader can adjust the severity', async () => {
  await renderApp('/flare-editor');

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '6 of 10, moderate' });
});

test('a trigger that was typed but not added is saved', async () => {
  const services = await openEditorWithJoint();

  await fillField('Something else', ' Long Flight ');
  await pressButton('Save flare');

  expect(await readStoredFlares(services)).toMatchObject([{ triggers: ['long flight'] }]);
});

test('a custom trigger of an earlier flare returns as a chip', async () => {
  await renderApp('/flare-editor', {
    records: { flare: [createFlareData({ triggers: ['long flight'] })] },
  });

  expect(screen.getByRole('checkbox', { name: 'Long flight' })).not.toBeChecked();
});

test('typing a note does not re-render the other fields', async () => {
  await openEditorWithJoint();
  // A render gives an element a new props object.
  const sliderProps = screen.getByRole('adjustable').props;

  await fillField('Notes', 'Woke me up');

  expect(screen.getByRole('adjustable').props === sliderProps).toBe(true);
});

test('a double tap on Save makes one record', async () => {
  const services = await openEditorWithJoint();
  const saveButton = screen.getByRole('button', { name: 'Save flare' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await readStoredFlares(services)).toHaveLength(1);
});

describe('a save on a full disk', () => {
  beforeEach(async () => {
    const services = await openEditorWithJoint();
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(services.diskStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Save flare');
  });

  test('is reported', async () => {
    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  });

  test('keeps the values in the editor', () => {
    expect(screen.getByRole('checkbox', { name: 'Right knee' })).toBeChecked();
  });
});

test('back navigation with unsaved changes asks first', async () => {
  await openEditorWithJoint();

  act(() => router.back());

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('discarding unsaved changes closes the editor', async () => {
  await openEditorWithJoint();

  await pressButton('Close');
  await pressButton('Discard changes');

  expect(await screen.findByRole('button', { name: 'Flare now' })).toBeOnTheScreen();
});

test('editing a flare replaces it', async () => {
  const services = await renderApp('/flare-editor?id=flare-0', {
    records: { flare: [createFlareData({ severity: 5 })] },
  });

  await pressButton('Raise severity');
  await pressButton('Save flare');

  expect(await readStoredFlares(services)).toMatchObject([{ id: 'flare-0', severity: 6 }]);
});
