import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createColorSource, createShow } from '../../../../test/factories';
import { activate, press, renderApp, typeText } from '../../../../test/render-app';
import { openTestShow } from '../../../../test/test-runtime';

async function renderShow(fields = {}) {
  const runtime = await openTestShow(
    createShow([createColorSource({ name: 'Red' }), createColorSource({ name: 'Blue' })], fields),
  );
  await renderApp(runtime);
  const setLocked = (locked: boolean) =>
    act(() => runtime.stores.document.getState().forceEdit((draft) => (draft.locked = locked)));
  return { ...runtime, setLocked };
}

function holdUnlockButton(duration: number) {
  return userEvent
    .setup({ advanceTimers: jest.advanceTimersByTime })
    .longPress(screen.getByRole('button', { name: 'Unlock controls' }), { duration });
}

it('ignores CUT while locked', async () => {
  const { getDocument } = await renderShow();
  await press('Lock controls');
  activate('CUT');
  expect(getDocument().programSourceId).toBe(getDocument().sources[0].id);
});

it('stays locked after a press of 1.9 seconds', async () => {
  const { getDocument } = await renderShow({ locked: true });
  await holdUnlockButton(1900);
  expect(getDocument().locked).toBe(true);
});

it('unlocks after a press of 2 seconds', async () => {
  const { getDocument } = await renderShow({ locked: true });
  await holdUnlockButton(2050);
  expect(getDocument().locked).toBe(false);
});

it('unlocks by a screen reader’s long-press action', async () => {
  const { getDocument } = await renderShow({ locked: true });
  fireEvent(screen.getByRole('button', { name: 'Unlock controls' }), 'accessibilityAction');
  expect(getDocument().locked).toBe(false);
});

it('disables the way back from another screen', async () => {
  await renderShow();
  await press('Sources');
  await press('Lock controls');
  expect(screen.getByRole('button', { name: 'Back to Switcher' })).toBeDisabled();
});

it('ignores the system’s back action', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderShow();
  await press('Sources');
  await press('Lock controls');
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener()));
  expect(screen.getByRole('heading', { name: 'Sources' })).toBeOnTheScreen();
  expect(screen.getByText('Hold the lock for 2 seconds')).toBeOnTheScreen();
});

it('hides an open sheet while locked and keeps its text', async () => {
  const { setLocked } = await renderShow();
  await press('Add source');
  await press('Colour');
  typeText('Hex colour', '#123456');
  setLocked(true);
  expect(screen.queryByLabelText('Hex colour')).toBeNull();
  setLocked(false);
  expect(screen.getByLabelText('Hex colour')).toHaveDisplayValue('#123456');
});
