export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `HH:MM:SS`; with `short`, `MM:SS` during the first hour. */
export function formatDuration(durationMs: number, style: 'long' | 'short' = 'long'): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const parts = [hours, Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
  return (style === 'short' && hours === 0 ? parts.slice(1) : parts).map(padTwoDigits).join(':');
}
