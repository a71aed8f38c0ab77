import { countUtf8Bytes } from '../../../utils/count-utf8-bytes';
import { buildRecordingName } from '../recording-name';

function buildName(pattern: string, show: string, existingNames: string[] = []) {
  const startedAt = new Date(2027, 0, 10, 9, 5, 0);
  return buildRecordingName(pattern, { show, source: 'Program', startedAt }, existingNames);
}

it('expands every token', () => {
  expect(buildName('{show} {source} {date} {time}', 'Sunday')).toBe(
    'Sunday Program 2027-01-10 09-05-00.mp4',
  );
});

it.each([
  ['Sunday 🎉', 'Sunday 🎉.mp4'],
  ['AC/DC', 'AC DC.mp4'],
  ['../../shows/a', 'shows a.mp4'],
  ['..', 'Recording.mp4'],
  ['<b>Live</b>', 'b Live b.mp4'],
  ['{date}', '{date}.mp4'],
])('T2: turns the show name %s into a plain file name', (show, expected) => {
  expect(buildName('{show}', show)).toBe(expected);
});

it('keeps the date and time after the longest show name', () => {
  expect(buildName('{show} {date} {time}', 'x'.repeat(60))).toMatch(/2027-01-10 09-05-00\.mp4$/);
});

it('keeps the date and time after two long names in four-byte characters', () => {
  expect(buildName('{show} {show} {date} {time}', '🎉'.repeat(60))).toMatch(/09-05-00\.mp4$/);
});

it('stays within 255 bytes', () => {
  expect(countUtf8Bytes(buildName('語'.repeat(200), 'Sunday'))).toBeLessThan(255);
});

it('expands a token that is typed with capitals or spaces', () => {
  expect(buildName('{ Show }', 'Sunday')).toBe('Sunday.mp4');
});

it('numbers a name that exists in any case', () => {
  expect(buildName('{show}', 'Sunday', ['sunday.MP4', 'Sunday 2.mp4'])).toBe('Sunday 3.mp4');
});
