import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createColorSource, createShow } from '../../../../test/factories';
import { createTestLayer, createTestLayout } from '../../../../test/layout-factories';
import {
  activate,
  adjust,
  press,
  renderApp,
  runAccessibilityAction,
  typeText,
} from '../../../../test/render-app';
import { openTestShow } from '../../../../test/test-runtime';

const sources = [createColorSource({ name: 'Red' }), createColorSource({ name: 'Blue' })];
const layer = createTestLayer({ sourceId: sources[0].id });
const layout = createTestLayout([layer], { name: 'Inset' });

async function renderSwitcher() {
  const runtime = await openTestShow(createShow(sources, { layouts: [layout] }));
  await renderApp(runtime);
  return { ...runtime, getSavedLayer: () => runtime.getDocument().layouts[0].layers[0] };
}

async function renderEditor() {
  const runtime = await renderSwitcher();
  runAccessibilityAction('button', 'Inset', 'longpress');
  await press('Edit');
  return runtime;
}

beforeEach(() => jest.useFakeTimers());

it('takes a layout to Program on a double tap of its button', async () => {
  const { getDocument } = await renderSwitcher();
  activate('Inset');
  activate('Inset, on Preview');
  expect(getDocument().programSourceId).toBe(layout.id);
});

it('warns that Program will be black before deleting its layout', async () => {
  const { stores } = await renderSwitcher();
  act(() => stores.switcher.getState().takeToProgram(layout.id));
  runAccessibilityAction('button', 'Inset, on Program', 'longpress');
  await press('Delete');
  expect(screen.getByText('It is on air. Program will show black.')).toBeTruthy();
});

it('scales the selected layer with the control wheel', async () => {
  const { stores, getSavedLayer } = await renderSwitcher();
  activate('Inset');
  act(() => stores.selection.getState().selectLayer(layer.id));
  adjust('Layer size', 'increment');
  expect(getSavedLayer()).toMatchObject({ w: 0.505, h: 0.505 });
});

it('saves a number typed with a decimal comma', async () => {
  const { getSavedLayer } = await renderEditor();
  typeText('Width', '33,5');
  await press('Save');
  expect(getSavedLayer().w).toBe(0.335);
});

it('names the range of a number that is too large', async () => {
  await renderEditor();
  typeText('X', '60');
  expect(screen.getByText('X: choose between 0 and 50.')).toBeTruthy();
});

it('keeps nothing of the valid beginning of an invalid number', async () => {
  const { getSavedLayer } = await renderEditor();
  typeText('Width', '90');
  typeText('Width', '900');
  await press('Save');
  expect(getSavedLayer()).toEqual(layer);
});

it('marks a layout with a rotated layer as 3D', async () => {
  const { getDocument } = await renderEditor();
  typeText('Turn (Y)', '-30');
  await press('Save');
  expect(getDocument().layouts[0]).toMatchObject({ is3d: true, layers: [{ rotY: -30 }] });
});

it('returns to the Switcher at once on Cancel without changes', async () => {
  await renderEditor();
  await press('Cancel');
  expect(screen.getByRole('button', { name: 'CUT' })).toBeTruthy();
});

it('asks before Back discards changes', async () => {
  await renderEditor();
  await press('Add layer');
  await press('Back to Switcher');
  expect(screen.getByText('Discard your changes?')).toBeTruthy();
});

it('drops the draft when its changes are discarded', async () => {
  const { stores } = await renderEditor();
  await press('Add layer');
  await press('Back to Switcher');
  await press('Discard');
  expect(stores.layoutEditor.getState().draft).toBeNull();
});

it('hides the presets while the keyboard is visible', async () => {
  await renderEditor();
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400, height: 400 } }),
  );
  expect(screen.queryByRole('radio', { name: 'Quad' })).toBeNull();
});
