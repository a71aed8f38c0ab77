import { format } from 'date-fns/format';

/** At up to 4 bytes each, this stays below the 255 bytes that file systems allow. */
const MAX_CHARACTER_COUNT = 60;
const DEFAULT_BASE_NAME = 'Recording';

export interface RecordingNameValues {
  show: string;
  source: string;
  startedAt: Date;
}

/** Expands `pattern` to a plain `.mp4` file name that is not in `existingNames`. */
export function buildRecordingName(
  pattern: string,
  { show, source, startedAt }: RecordingNameValues,
  existingNames: string[],
): string {
  const values: Record<string, string> = {
    show,
    source,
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
  const baseName =
    [...plainName].slice(0, MAX_CHARACTER_COUNT).join('').trim() || DEFAULT_BASE_NAME;

  const takenNames = new Set(existingNames.map((name) => name.toLowerCase()));
  let fileName = `${baseName}.mp4`;
  for (let number = 2; takenNames.has(fileName.toLowerCase()); number += 1) {
    fileName = `${baseName} ${number}.mp4`;
  }
  return fileName;
}
