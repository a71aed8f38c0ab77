import { createShow } from '../../../../test/factories';
import {
  getNextTransitionType,
  parseTransitionDuration,
  stepTransitionDuration,
} from '../transition-settings';

it.each([
  ['750', 750],
  [' 750 ms ', 750],
  ['0,5 s', 500],
  ['100', 100],
  ['5S', 5000],
])('parses the duration %p as %p ms', (text, expectedMs) => {
  expect(parseTransitionDuration(text)).toBe(expectedMs);
});

it.each(['', '99', '5001', '-500', 'fast', '1e3'])('refuses the duration %p', (text) => {
  expect(parseTransitionDuration(text)).toBeNull();
});

it('stops stepping the duration at its limit', () => {
  const document = createShow();
  stepTransitionDuration(document, -50);
  expect(document.transition.durationMs).toBe(100);
});

it('skips the video wipe while the show has no clip with alpha', () => {
  const document = createShow();
  document.transition.type = 'circle';
  expect(getNextTransitionType(document)).toBe('cut');
});
