import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from '../NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const openDialog = jest.mocked(DateTimePickerAndroid.open);
const props = {
  title: 'From',
  initialTime: '22:05',
  confirmLabel: 'OK',
  cancelLabel: 'Cancel',
  colorScheme: 'light',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getPickerProps() {
  return (isAndroid ? openDialog : jest.mocked(DateTimePicker)).mock.lastCall[0];
}

function finishPicking(button: 'OK' | 'Cancel', date: Date) {
  if (isAndroid) {
    getPickerProps().onChange({ type: button === 'OK' ? 'set' : 'dismissed' }, date);
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'change', { type: 'set' }, date);
    fireEvent.press(screen.getByRole('button', { name: button }));
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<NativeTimePicker {...props} />);
});

it('starts at the initial time', () => {
  expect(getPickerProps().value.toTimeString()).toMatch(/^22:05/);
});

it('confirms the picked time as HH:mm', () => {
  finishPicking('OK', new Date(2020, 0, 15, 7, 0));

  expect(props.onConfirm.mock.calls).toEqual([['07:00']]);
});

it('discards the picked time on cancel', () => {
  finishPicking('Cancel', new Date(2020, 0, 15, 7, 0));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

if (isAndroid) {
  it('does not reopen the dialog when the parent renders again', () => {
    screen.rerender(<NativeTimePicker {...props} onConfirm={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
}
