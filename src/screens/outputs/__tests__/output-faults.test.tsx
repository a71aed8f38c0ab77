import { act, screen } from '@testing-library/react-native';
import { openOutputShow, type OutputShow } from '../../../../test/open-output-show';
import { press, renderApp } from '../../../../test/render-app';
import { getTopBarHeight } from '../../../components/show/top-bar-height';

let show: OutputShow;

beforeEach(async () => {
  jest.useFakeTimers();
  show = await openOutputShow();
  await show.startUntilLive(await show.addStream());
  await renderApp(show);
  await press('Outputs');
});
afterEach(() => jest.useRealTimers());

it('shows no statistics of the previous connection after a reconnection', async () => {
  act(() => show.reportStats({ bitrateKbps: 0, congestion: 1 }));
  act(show.reportFailure);
  await act(() => jest.advanceTimersByTimeAsync(2000));
  act(show.reportLive);
  await press('Output status: LIVE');
  expect(screen.queryByText(/Mb\/s|too slow/, { includeHiddenElements: true })).toBeNull();
});

it('keeps the remedies for an overload behind a button, so that no card moves', async () => {
  act(() => [0.2, 0.2, 0.2].forEach(show.reportLoad));
  expect(screen.queryByText('This device can’t keep up')).toBeNull();
  await press('Overloaded');
  expect(screen.getByText('This device can’t keep up')).toBeOnTheScreen();
});

it('shows a drop in place of the stream’s statistics', () => {
  act(show.reportFailure);
  expect(screen.queryByText('Link')).toBeNull();
  expect(screen.getByRole('button', { name: 'Retry now' })).toBeOnTheScreen();
});

it('shows the toast of a drop below the top bar', () => {
  act(show.reportFailure);
  expect(screen.getByTestId('toast')).toHaveStyle({ marginTop: getTopBarHeight(false) });
});
