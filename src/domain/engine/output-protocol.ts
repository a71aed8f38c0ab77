import type { FeedId } from './scene-protocol';

export type Destination =
  { kind: 'rtmp'; url: string; streamKey: string } | { kind: 'file'; path: string };

export type OutputErrorCode =
  | 'hostNotFound'
  | 'connectionRefused'
  | 'timeout'
  | 'rejected'
  | 'connectionLost'
  | 'fileExists'
  | 'diskFull'
  | 'writeFailed'
  | 'encoderFailed';

/** A run is one connection attempt or one file, so a late event cannot affect a later run. */
export type OutputCommand =
  | {
      type: 'startOutput';
      runId: string;
      feed: FeedId;
      destination: Destination;
      videoBitrateKbps: number;
    }
  | { type: 'stopOutput'; runId: string };

export type OutputEvent =
  | { type: 'outputStatus'; runId: string; status: 'live' | 'stopped' }
  | { type: 'outputStatus'; runId: string; status: 'failed'; errorCode: OutputErrorCode };
