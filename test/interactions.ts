import { act, fireEvent, screen } from '@testing-library/react-native';

// Form validation is asynchronous, so each event also waits for the updates that it causes.

export function pressButton(name: string | RegExp): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

export function fillField(label: string, text: string): Promise<void> {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
