import { act, screen } from '@testing-library/react-native';
import { createColorSource, createShow } from '../../../../test/factories';
import { activate, press, renderApp } from '../../../../test/render-app';
import { openTestShow } from '../../../../test/test-runtime';

async function renderSwitcher() {
  const runtime = await openTestShow(
    createShow(['Red', 'Green', 'Blue'].map((name) => createColorSource({ name }))),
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
  expect(screen.getByText('File missing')).toBeOnTheScreen();
});

it('leaves the show after confirmation', async () => {
  await renderSwitcher();
  await press('Leave show');
  await press('Leave');
  expect(await screen.findByRole('button', { name: 'Open Sunday' })).toBeOnTheScreen();
});
