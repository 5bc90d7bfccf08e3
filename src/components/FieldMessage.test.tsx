import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldMessage } from './FieldMessage';

test('a screen reader announces an error but not a hint', () => {
  render(
    <>
      <FieldMessage message="At least 8 characters" />
      <FieldMessage message="Enter your password" tone="danger" />
    </>,
  );

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Enter your password'],
  ]);
});
