import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, type HostInstance, ScrollView, TextInput } from 'react-native';
import { FormScrollView } from './FormScrollView';

const VIEWPORT_BOTTOM = 430;

function createElementEndingAt(bottom: number) {
  return { getBoundingClientRect: () => ({ bottom }) } as HostInstance;
}

function showKeyboard({
  inputBottom,
  scrollOffset,
}: {
  inputBottom: number;
  scrollOffset: number;
}) {
  render(<FormScrollView testID="form" />);
  const scrollView: ScrollView = screen.UNSAFE_getByType(ScrollView).instance;
  jest
    .mocked(scrollView.getNativeScrollRef)
    .mockReturnValue(createElementEndingAt(VIEWPORT_BOTTOM));
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(createElementEndingAt(inputBottom));
  fireEvent.scroll(screen.getByTestId('form'), {
    nativeEvent: { contentOffset: { y: scrollOffset } },
  });

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView;
}

beforeEach(() => jest.mocked(ScrollView.prototype.scrollTo).mockClear());

test('a covered input scrolls above the keyboard, with room for its error', () => {
  const scrollView = showKeyboard({ inputBottom: 630, scrollOffset: 20 });

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 268 });
});

test('a visible input causes no scroll', () => {
  const scrollView = showKeyboard({ inputBottom: 200, scrollOffset: 0 });

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});
