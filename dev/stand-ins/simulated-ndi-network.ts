import { createObservableValue } from '../../src/utils/observable-value';
import type { StageName } from '../sample-show/draw-stage';

export interface SimulatedSender {
  name: string;
  stageName: StageName;
  toneHz: number;
  hasPtz?: boolean;
}

export const WIDE_SENDER_NAME = 'PTZ-CAM (Wide)';
export const LECTERN_SENDER_NAME = 'STAGE-CAM (Lectern)';

/** Sorted by name, as discovery lists them. */
export const SIMULATED_SENDERS: SimulatedSender[] = [
  { name: 'BALCONY-CAM (Audience)', stageName: 'audience', toneHz: 165 },
  { name: WIDE_SENDER_NAME, stageName: 'wide', toneHz: 220, hasPtz: true },
  { name: LECTERN_SENDER_NAME, stageName: 'lectern', toneHz: 330 },
  { name: 'STUDIO-PC (Band)', stageName: 'band', toneHz: 275 },
  { name: 'STUDIO-PC (Guests)', stageName: 'guests', toneHz: 440 },
];

export const stoppedSenderNames = createObservableValue<string[]>([]);

/** False simulates a build without the NDI SDK. */
export const hasNdiSdk = createObservableValue(true);
