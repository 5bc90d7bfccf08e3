import { act, fireEvent, screen } from '@testing-library/react-native';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

// Form validation is asynchronous, so each event also waits for the updates that it causes.

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
}

export function fillField(label: string, text: string): Promise<void> {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
