import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

test.each([
  [{}, 1],
  [{ disabled: true }, 0],
  [{ pending: true }, 0],
])('with %j, a press calls onPress %d times', (props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

test('a pending button keeps its name and reports that it is busy', () => {
  render(<Button label="Save" pending />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
