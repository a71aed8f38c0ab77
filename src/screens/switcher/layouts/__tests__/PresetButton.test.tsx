import { screen } from '@testing-library/react-native';
import {
  createColorSource,
  createMediaSource,
  createNdiSource,
  createShow,
} from '../../../../../test/factories';
import { createTitleSource } from '../../../../../test/graphics-factories';
import { press, renderApp } from '../../../../../test/render-app';
import { openTestShow } from '../../../../../test/test-runtime';

const title = createTitleSource();
const wipeClip = createMediaSource({ hasAlpha: true });
const color = createColorSource();
const camera = createNdiSource();

beforeEach(() => jest.useFakeTimers());

async function addSideBySide() {
  const runtime = await openTestShow(createShow([title, wipeClip, color, camera]));
  await renderApp(runtime);
  await press('Add layout: Side by side');
  return runtime.getDocument();
}

it('adds the layout and puts it on Preview', async () => {
  await addSideBySide();
  expect(screen.getByRole('button', { name: 'Side by side, on Preview' })).toBeOnTheScreen();
});

it('fills the layers with cameras first, and passes over titles and wipe clips', async () => {
  const { layouts } = await addSideBySide();
  expect(layouts[0].layers.map(({ sourceId }) => sourceId)).toEqual([camera.id, color.id]);
});

it('offers the presets only while the show has no layout', async () => {
  await addSideBySide();
  expect(screen.queryByRole('button', { name: /^Add layout/ })).toBeNull();
});
