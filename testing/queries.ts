import { act, fireEvent, screen } from '@testing-library/react-native';

// Each event is awaited inside `act`, because forms validate and navigate asynchronously.

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Every press arrives before the next render, as on a busy phone. */
export async function pressButtonRepeatedly(name: string | RegExp, pressCount: number) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    for (let index = 0; index < pressCount; index++) fireEvent.press(button);
  });
}

export async function pressRadio(name: string | RegExp) {
  const radio = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(radio));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
