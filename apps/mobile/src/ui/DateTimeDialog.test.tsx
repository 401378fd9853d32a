import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Fragment } from 'react';
import { Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DateTimeDialog } from './DateTimeDialog';
import { Sheet } from './Sheet';

const INITIAL_DATE = new Date(2027, 0, 10);
const PICKED_DATE = new Date(2027, 0, 12);
const MAXIMUM_DATE = new Date(2027, 0, 15);

const iosDriver = {
  getPickerProps: () => screen.getByTestId('date-time-picker').props,
  confirmDate(date) {
    fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  dismissDialog: () => fireEvent.press(screen.getByRole('button', { name: 'Dismiss' })),
};

const androidDriver = {
  getPickerProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
  confirmDate: (date) => androidDriver.getPickerProps().onValueChange({}, date),
  dismissDialog: () => androidDriver.getPickerProps().onDismiss(),
};

const driver = Platform.select({ ios: iosDriver, android: androidDriver });

function renderDialog(Parent = Fragment) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const createDialog = (overrides) => (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Parent>
        <DateTimeDialog
          title="Start date"
          mode="date"
          initialValue={INITIAL_DATE}
          maximumDate={MAXIMUM_DATE}
          {...callbacks}
          {...overrides}
        />
      </Parent>
    </SafeAreaInsetsContext>
  );
  render(createDialog());
  return { ...callbacks, updateProps: (overrides) => screen.rerender(createDialog(overrides)) };
}

beforeEach(() => jest.clearAllMocks());

test('opens on initialValue, limited by maximumDate', () => {
  renderDialog();

  expect(driver.getPickerProps()).toMatchObject({
    mode: 'date',
    value: INITIAL_DATE,
    maximumDate: MAXIMUM_DATE,
  });
});

test('passes the picked date to onConfirm', () => {
  const { onConfirm } = renderDialog();

  driver.confirmDate(PICKED_DATE);

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});

test('calls onCancel alone when dismissed', () => {
  const { onConfirm, onCancel } = renderDialog();

  driver.dismissDialog();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('opens no second Modal inside a sheet', () => {
  const { onConfirm } = renderDialog((props) => (
    <Sheet title="End" onClose={jest.fn()} {...props} />
  ));

  driver.confirmDate(PICKED_DATE);

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});

if (Platform.OS === 'android') {
  test('does not reopen the system dialog when a callback changes', () => {
    const { updateProps } = renderDialog();

    updateProps({ onConfirm: jest.fn() });

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the system dialog on unmount', () => {
    renderDialog();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });

  test('calls onCancel when the system dialog fails to open', () => {
    const { onCancel } = renderDialog();

    driver.getPickerProps().onError(new Error('No activity is attached.'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
}
