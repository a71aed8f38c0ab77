import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createColorSource, createMediaSource, createShow } from '../../../../test/factories';
import { activate, adjust, press, renderApp, typeText } from '../../../../test/render-app';
import { openTestShow } from '../../../../test/test-runtime';

async function renderSwitcher() {
  const runtime = await openTestShow(
    createShow([
      ...['Red', 'Green', 'Blue'].map((name) => createColorSource({ name })),
      createMediaSource({ name: 'Intro' }),
    ]),
  );
  await renderApp(runtime);
  return runtime;
}

it('puts a tapped tile on Preview at once', async () => {
  await renderSwitcher();
  activate('Blue');
  expect(screen.getByRole('button', { name: 'Blue, on Preview' })).toBeOnTheScreen();
});

it('takes a double-tapped tile to Program', async () => {
  await renderSwitcher();
  activate('Blue');
  activate(/^Blue/);
  expect(screen.getByRole('button', { name: 'Blue, on Program' })).toBeOnTheScreen();
});

it('counts quick taps on alternating tiles as single taps', async () => {
  await renderSwitcher();
  ['Blue', 'Intro', 'Blue'].forEach(activate);
  expect(screen.getByRole('button', { name: 'Blue, on Preview' })).toBeOnTheScreen();
});

it('re-renders only the T-bar while it is dragged', async () => {
  const { moveTBar } = (await renderSwitcher()).stores.switcher.getState();
  // The first move starts the transition, which changes the tally.
  act(() => moveTBar(0.1));
  const views = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const tBarViews = screen.getByRole('adjustable', { name: 'T-bar' }).findAll(() => true);
  const propsBefore = views.map(({ props }) => props);

  [0.2, 0.5, 0.9].forEach((position) => act(() => moveTBar(position)));

  // A view that React renders again gets a new props object.
  const renderedViews = views.filter(({ props }, index) => props !== propsBefore[index]);
  expect(renderedViews.length).toBeGreaterThan(0);
  expect(renderedViews.filter((view) => !tBarViews.includes(view))).toHaveLength(0);
});

it('takes a typed duration', async () => {
  const { getDocument } = await renderSwitcher();
  await press('Duration');
  typeText('Milliseconds', '750');
  await press('Save');
  expect(getDocument().transition.durationMs).toBe(750);
});

it('refuses a duration outside the limits', async () => {
  const { getDocument } = await renderSwitcher();
  await press('Duration');
  typeText('Milliseconds', '50');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose between 100 and 5000 ms.');
  expect(getDocument().transition.durationMs).toBe(1000);
});

it('turns the key off when its source is cleared', async () => {
  const { getDocument } = await renderSwitcher();
  await press('Key source');
  await press('Blue', 'radio');
  activate('DSK OFF');
  await press('Key source');
  await press('No key', 'radio');
  expect(getDocument()).toMatchObject({ dskSourceId: null, dskOn: false });
});

it('assigns a source to a tile', async () => {
  const { getDocument } = await renderSwitcher();
  await press('Multiview');
  await press('Tile 1: Red');
  await press('Blue', 'radio');
  expect(getDocument().multiview.tiles[0]).toBe(getDocument().sources[2].id);
});

it('cuts to black from All sources', async () => {
  await renderSwitcher();
  await press('All sources');
  await press('Take Black to Program');
  expect(screen.getByLabelText('Program monitor: Black')).toBeOnTheScreen();
});

it('sets the duration with the wheel while nothing else is selected', async () => {
  const { getDocument } = await renderSwitcher();
  adjust('Transition duration', 'increment');
  expect(getDocument().transition.durationMs).toBe(1100);
});

it('gives the wheel to a clip on Preview', async () => {
  await renderSwitcher();
  activate('Intro');
  expect(screen.getByRole('adjustable', { name: 'Jog wheel' })).toBeOnTheScreen();
});

it('runs the action that is assigned to a wheel button', async () => {
  const { stores } = await renderSwitcher();
  await act(async () => stores.preferences.setState({ wheelButtons: ['nextTile'] }));
  activate('Next tile to Preview');
  expect(screen.getByRole('button', { name: 'Blue, on Preview' })).toBeOnTheScreen();
});

it('says on its tile that a file is missing', async () => {
  const { platform, getDocument } = await renderSwitcher();
  act(() =>
    platform.engine.emitEvent({
      type: 'sourceStatus',
      sourceId: getDocument().sources[0].id,
      status: 'error',
      errorCode: 'fileMissing',
    }),
  );
  expect(screen.getByRole('button', { name: /^Red/ })).toHaveTextContent(/File missing/);
});

it('leaves the show after confirmation', async () => {
  await renderSwitcher();
  await press('Leave show');
  await press('Leave');
  expect(await screen.findByRole('button', { name: 'Open Sunday' })).toBeOnTheScreen();
});

it('keeps the open panel on the system’s back action while locked', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSwitcher();
  await press('Media', 'tab');
  await press('Lock controls');
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener()));
  expect(screen.getByRole('tab', { name: 'Media' })).toBeSelected();
});
