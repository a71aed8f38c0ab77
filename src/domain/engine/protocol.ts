import type { AudioCommand, AudioEvent } from './audio-protocol';
import type { OutputCommand, OutputEvent } from './output-protocol';
import type { SceneCommand, SceneEvent } from './scene-protocol';
import type { SourceCommand, SourceEvent } from './source-protocol';

export type EngineCommand = SceneCommand | SourceCommand | AudioCommand | OutputCommand;

export type EngineEvent =
  | SceneEvent
  | SourceEvent
  | AudioEvent
  | OutputEvent
  | { type: 'engineStats'; frameCount: number; lateFrameCount: number }
  /** An invalid command or an internal failure. `message` is for developers. */
  | { type: 'error'; message: string };
