import { clamp } from '../../utils/clamp';
import { SRT_LATENCY_RANGE_MS } from './output-schema';
import { getSrtParameter } from './stream-address';

/** Returns the `latency` of an SRT URL, which FFmpeg writes in microseconds and others in ms. */
export function findSrtLatencyMs(url: string): number | null {
  const latency = Number(getSrtParameter(url, 'latency'));
  if (!(latency > 0)) {
    return null;
  }
  const { min, max } = SRT_LATENCY_RANGE_MS;
  return clamp(Math.round(latency > max ? latency / 1000 : latency), min, max);
}
