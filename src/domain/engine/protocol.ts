import type { AudioCommand, AudioEvent } from './audio-protocol';
import type { LiveEvent, LiveSourceDescriptor } from './live-protocol';
import type { NdiCommand, NdiEvent, NdiSourceDescriptor } from './ndi-protocol';
import type { OutputCommand, OutputEvent } from './output-protocol';
import type { SceneCommand, SceneEvent } from './scene-protocol';
import type { SourceCommand, SourceDescriptor, SourceEvent } from './source-protocol';

/** Every kind of source that `setSources` opens. */
export type EngineSourceDescriptor = SourceDescriptor | LiveSourceDescriptor | NdiSourceDescriptor;

export type EngineCommand =
  | SceneCommand
  | { type: 'setSources'; sources: EngineSourceDescriptor[] }
  | Exclude<SourceCommand, { type: 'setSources' }>
  | AudioCommand
  | OutputCommand
  | NdiCommand;

/** Sent once a second. */
export interface EngineStats {
  /** Since the engine started. In a late frame an output repeats or skips a picture. */
  frameCount: number;
  lateFrameCount: number;
  /** The share of the last second's frames that were late, 0 to 1. Above 0, viewers see it. */
  lateFrameRatio: number;
  /** The render thread's working time in the last second, in seconds. Near 1, frames get late. */
  renderLoad: number;
}

export type EngineEvent =
  | SceneEvent
  | SourceEvent
  | LiveEvent
  | NdiEvent
  | AudioEvent
  | OutputEvent
  | ({ type: 'engineStats' } & EngineStats)
  /** An invalid command or an internal failure. `message` is for developers. */
  | { type: 'error'; message: string };
