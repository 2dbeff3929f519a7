import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** A query by role takes about 25 ms, so the default of 50 ms takes CPU time from the awaited work. */
const ROLE_POLL_INTERVAL_MS = 150;

/** Waits for the control with `role` and `name`, and presses it. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(
    role,
    { name },
    { interval: ROLE_POLL_INTERVAL_MS },
  );
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(
  label: string | RegExp,
  text: string,
): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([eventType], index) =>
      eventType === 'change' &&
      results[index].value.remove.mock.calls.length === 0,
  );
  AppState.currentState = status;
  await act(async () =>
    activeCalls.forEach(([, listener]) => listener(status)),
  );
}
