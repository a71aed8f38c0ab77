import { formatTimecode } from '../timecode';

it('formats hours, minutes, seconds and frames', () => {
  expect(formatTimecode(3_723_200_000, 25)).toBe('01:02:03:05');
});

it('names a frame whose reported start was rounded down', () => {
  expect(formatTimecode(33_000, 30)).toBe('00:00:00:01');
});

it('shows zero for a negative time', () => {
  expect(formatTimecode(-50_000, 30, 'short')).toBe('00:00:00');
});
