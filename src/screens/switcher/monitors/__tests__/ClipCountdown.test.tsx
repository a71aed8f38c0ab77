import { act, screen } from '@testing-library/react-native';
import { createMediaSource, createShow } from '../../../../../test/factories';
import { CLIP_INFO } from '../../../../../test/fakes/fake-engine';
import { renderApp } from '../../../../../test/render-app';
import { openTestShow } from '../../../../../test/test-runtime';

const COUNTDOWN_PATTERN = /^−\d\d:\d\d$/;

beforeEach(() => jest.useFakeTimers());

/** Puts a 90 s clip on Program, and returns a function that reports its position. */
async function renderProgramClip(fields = {}) {
  const clip = createMediaSource(fields);
  const runtime = await openTestShow(createShow([clip]));
  const { emitEvent } = runtime.platform.engine;
  const info = { ...CLIP_INFO, durationUs: 90e6 };
  emitEvent({ type: 'sourceStatus', sourceId: clip.id, status: 'ready', info });
  await renderApp(runtime);
  return (positionUs: number, isPlaying = true) =>
    act(() => emitEvent({ type: 'mediaPosition', sourceId: clip.id, positionUs, isPlaying }));
}

it('shows the remaining time on the Program monitor, rounded up', async () => {
  const reportPosition = await renderProgramClip();
  reportPosition(15.5e6);
  expect(screen.getByLabelText('Program monitor: Clip')).toHaveTextContent(/−01:15/);
});

it('changes its style for the last 10 seconds', async () => {
  const reportPosition = await renderProgramClip();
  reportPosition(79e6);
  const { style } = screen.getByText('−00:11').props;
  reportPosition(80e6);
  expect(screen.getByText('−00:10').props.style).not.toEqual(style);
});

it('does not re-render within a second', async () => {
  const reportPosition = await renderProgramClip();
  reportPosition(15.1e6);
  const { props } = screen.getByText(COUNTDOWN_PATTERN);
  reportPosition(15.9e6);
  expect(screen.getByText(COUNTDOWN_PATTERN).props).toBe(props);
});

it('shows nothing for a looping clip', async () => {
  const reportPosition = await renderProgramClip({ loop: true });
  reportPosition(15e6);
  expect(screen.queryByText(COUNTDOWN_PATTERN)).toBeNull();
});

it('shows nothing once the clip has ended', async () => {
  const reportPosition = await renderProgramClip();
  reportPosition(90e6, false);
  expect(screen.queryByText(COUNTDOWN_PATTERN)).toBeNull();
});
