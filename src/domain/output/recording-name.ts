import { format } from 'date-fns/format';
import { countUtf8Bytes } from '../../utils/count-utf8-bytes';

/** With a number and the extension, this stays below the 255 bytes that file systems allow. */
const MAX_NAME_BYTE_COUNT = 240;
/** Leaves room for the date and time after a long show name and a long source name. */
const MAX_VALUE_BYTE_COUNT = 100;
const TOKEN = /\{\s*(show|source|date|time)\s*\}/gi;
const DEFAULT_BASE_NAME = 'Recording';

export interface RecordingNameValues {
  show: string;
  source: string;
  startedAt: Date;
}

function truncateText(text: string, maxByteCount: number): string {
  const characters = [...text].slice(0, maxByteCount);
  while (countUtf8Bytes(characters.join('')) > maxByteCount) {
    characters.pop();
  }
  return characters.join('').trim();
}

/** Returns the first text in braces that is not a token, such as `{year}`. */
export function findUnknownToken(pattern: string): string | undefined {
  return /\{[^{}]*\}/.exec(pattern.replace(TOKEN, ''))?.[0];
}

/** Expands `pattern` to a plain `.mp4` file name that is not in `existingNames`. */
export function buildRecordingName(
  pattern: string,
  { show, source, startedAt }: RecordingNameValues,
  existingNames: string[],
): string {
  const values: Record<string, string> = {
    show: truncateText(show, MAX_VALUE_BYTE_COUNT),
    source: truncateText(source, MAX_VALUE_BYTE_COUNT),
    date: format(startedAt, 'yyyy-MM-dd'),
    time: format(startedAt, 'HH-mm-ss'),
  };
  const plainName = pattern
    .replace(/\.mp4\s*$/i, '')
    .replace(TOKEN, (_, token: string) => values[token.toLowerCase()] ?? '')
    .replace(/[\\/:*?"<>|\p{Cc}\s]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const baseName = truncateText(plainName, MAX_NAME_BYTE_COUNT) || DEFAULT_BASE_NAME;

  const takenNames = new Set(existingNames.map((name) => name.toLowerCase()));
  let fileName = `${baseName}.mp4`;
  for (let number = 2; takenNames.has(fileName.toLowerCase()); number += 1) {
    fileName = `${baseName} ${number}.mp4`;
  }
  return fileName;
}
