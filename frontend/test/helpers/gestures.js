import { act, fireEvent, screen } from '@testing-library/react-native';

/** Does something, then lets the promises and store updates that follow from it settle. */
export const settle = (action, ms = 50) =>
  act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(ms);
  });

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await settle(() => fireEvent.press(control));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await settle(() => fireEvent.changeText(input, text));
}
