import {act, fireEvent, screen} from '@testing-library/react-native';

/** Types into each field, found by its label. */
export function fill(texts: Record<string, string>): void {
  for (const [label, text] of Object.entries(texts)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Presses, then lets the promises that the press began settle. */
export async function press(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const target = await screen.findByRole(role, {name});
  await act(async () => void fireEvent.press(target));
}
