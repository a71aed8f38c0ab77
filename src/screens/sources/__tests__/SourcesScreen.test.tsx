import { act, screen } from '@testing-library/react-native';
import { createColorSource, createShow } from '../../../../test/factories';
import { press, renderApp, typeText } from '../../../../test/render-app';
import { openTestShow } from '../../../../test/test-runtime';

async function renderSources() {
  const runtime = await openTestShow(createShow([createColorSource({ name: 'Red' })]));
  await renderApp(runtime);
  await press('Sources');
  return runtime;
}

it('M7: names a refused file and the cause', async () => {
  const { platform } = await renderSources();
  platform.engine.responses.probe = { errorCode: 'damagedFile' };
  await press('Add source');
  await press('Video file');
  expect(screen.getByRole('alert')).toHaveTextContent(/^“Intro.mp4” is damaged or incomplete/);
});

it('reports an import that fails after its sheet was closed', async () => {
  const { platform, stores } = await renderSources();
  let failCopy = () => {};
  platform.fileSystem.importFile = () => new Promise((_, reject) => (failCopy = reject));
  await press('Add source');
  await press('Video file');
  await press('Close');
  await act(async () => failCopy());
  expect(stores.toasts.getState().toast?.message).toMatch(/^“Intro.mp4” couldn’t be copied/);
});

it('refuses a 65th source before its form is filled in', async () => {
  const sources = Array.from({ length: 64 }, () => createColorSource());
  await renderApp(await openTestShow(createShow(sources)));
  await press('Sources');
  await press('Add source');
  expect(screen.getByRole('button', { name: 'Title' })).toBeDisabled();
});

it('refuses a colour that is not hex', async () => {
  const { getDocument } = await renderSources();
  await press('Add source');
  await press('Colour');
  typeText('Hex colour', 'sky');
  await press('Add');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Type a hex colour/);
  expect(getDocument().sources).toHaveLength(1);
});

it('asks before it removes a source that is on Program', async () => {
  const { getDocument } = await renderSources();
  await press('More for Red');
  await press('Remove');
  expect(screen.getByText(/It is on Program now/)).toBeOnTheScreen();
  await press('Remove');
  expect(getDocument().sources).toEqual([]);
});
