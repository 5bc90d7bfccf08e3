import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../locales';
import { SystemDatePicker } from './SystemDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const changeEvent = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const lateEvening = new Date(2027, 2, 1, 23, 30);

function buildPicker(onChange = jest.fn()) {
  return (
    <SystemDatePicker
      value="2027-02-14"
      locale="en"
      accessibilityLabel="Date"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(DateTimePickerAndroid.open).mockClear();
  });

  test('reports the local calendar date', () => {
    const onChange = jest.fn();
    render(buildPicker(onChange));

    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    options.onValueChange!(changeEvent, lateEvening);

    expect(onChange.mock.calls).toEqual([['2027-03-01']]);
  });

  test('does not reopen the dialog on a render', () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

test('on iOS, Done reports the selected date', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onChange = jest.fn();
  render(buildPicker(onChange));

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', changeEvent, lateEvening);
  fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([['2027-03-01']]);
});
