import { act, screen, within } from '@testing-library/react-native';
import { createNdiSource, createShow } from '../../../../../test/factories';
import { openOutputShow } from '../../../../../test/open-output-show';
import { press, renderApp } from '../../../../../test/render-app';
import { openTestShow } from '../../../../../test/test-runtime';

beforeEach(() => jest.useFakeTimers());

it('says on the Program monitor that its source is lost', async () => {
  const camera = createNdiSource({ name: 'Wide' });
  const runtime = await openTestShow(createShow([camera]));
  await renderApp(runtime);

  act(() =>
    runtime.platform.engine.emitEvent({ type: 'liveStatus', sourceId: camera.id, status: 'lost' }),
  );

  expect(screen.getByLabelText('Program monitor: Wide')).toHaveTextContent(/Signal lost/);
});

it('keeps the status of a dropped stream on full-screen Program after its toast', async () => {
  const show = await openOutputShow();
  await show.startUntilLive(await show.addStream());
  await renderApp(show);
  await press('Full-screen Program');

  await act(async () => show.reportFailure());
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  const fullScreen = within(screen.getAllByLabelText('Full-screen Program').at(-1)!);
  expect(fullScreen.getByRole('button', { name: 'Output status: RETRYING' })).toBeOnTheScreen();
});
