import { format } from 'date-fns/format';

/** At up to 4 bytes each, this stays below the 255 bytes that file systems allow. */
const MAX_CHARACTER_COUNT = 60;
/** Leaves room for the date and time after a long show or source name. */
const MAX_VALUE_CHARACTER_COUNT = 38;
const DEFAULT_BASE_NAME = 'Recording';

export interface RecordingNameValues {
  show: string;
  source: string;
  startedAt: Date;
}

function truncateText(text: string, characterCount: number): string {
  return [...text].slice(0, characterCount).join('').trim();
}

/** Expands `pattern` to a plain `.mp4` file name that is not in `existingNames`. */
export function buildRecordingName(
  pattern: string,
  { show, source, startedAt }: RecordingNameValues,
  existingNames: string[],
): string {
  const values: Record<string, string> = {
    show: truncateText(show, MAX_VALUE_CHARACTER_COUNT),
    source: truncateText(source, MAX_VALUE_CHARACTER_COUNT),
    date: format(startedAt, 'yyyy-MM-dd'),
    time: format(startedAt, 'HH-mm-ss'),
  };
  const plainName = pattern
    .replace(/\.mp4\s*$/i, '')
    .replace(
      /\{(show|source|date|time)\}/gi,
      (_, token: string) => values[token.toLowerCase()] ?? '',
    )
    .replace(/[\\/:*?"<>|\p{Cc}\s]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const baseName = truncateText(plainName, MAX_CHARACTER_COUNT) || DEFAULT_BASE_NAME;

  const takenNames = new Set(existingNames.map((name) => name.toLowerCase()));
  let fileName = `${baseName}.mp4`;
  for (let number = 2; takenNames.has(fileName.toLowerCase()); number += 1) {
    fileName = `${baseName} ${number}.mp4`;
  }
  return fileName;
}
