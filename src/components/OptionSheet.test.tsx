import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { durations } from '../libs/theme';
import '../locales';
import { OptionSheet } from './OptionSheet';

function Menu({ onRename }: { onRename: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <OptionSheet
      visible={isVisible}
      title="Home"
      onClose={() => setIsVisible(false)}
      options={[{ label: 'Rename', onSelect: onRename }]}
    />
  );
}

function finishExitAnimation() {
  act(() => jest.advanceTimersByTime(durations.exit));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an option runs only after the modal is gone', () => {
  const onRename = jest.fn();
  render(<Menu onRename={onRename} />);

  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));
  expect(onRename).not.toHaveBeenCalled();
  finishExitAnimation();

  expect(screen.toJSON()).toBeNull();
  expect(onRename).toHaveBeenCalledTimes(1);
});

test("Android's back button closes the sheet without running an option", () => {
  const onRename = jest.fn();
  render(<Menu onRename={onRename} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  finishExitAnimation();

  expect(screen.toJSON()).toBeNull();
  expect(onRename).not.toHaveBeenCalled();
});
