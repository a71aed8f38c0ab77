import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import type { AppRuntime } from '../src/services/create-app-runtime';

/** Renders the whole app. With an open show it starts on the Switcher. */
export async function renderApp(runtime: AppRuntime) {
  render(<App runtime={runtime} />);
  await act(async () => undefined);
}

/** Presses the topmost control with that role and name, and waits for its effects. */
export async function press(name: string | RegExp, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1)!;
  await act(async () => fireEvent.press(control));
}

export function runAccessibilityAction(role: string, name: string | RegExp, actionName: string) {
  fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** Activates a touch-down control, as a screen reader does. */
export function activate(name: string | RegExp) {
  runAccessibilityAction('button', name, 'activate');
}

/** Moves a fader, knob or dial by one step, as a screen reader does. */
export function adjust(name: string, actionName: 'increment' | 'decrement') {
  runAccessibilityAction('adjustable', name, actionName);
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1)!, text);
}
