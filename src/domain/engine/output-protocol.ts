import type { FeedId } from './scene-protocol';

/** The engine trims nothing: keys, stream ids and passphrases are delivered as they are. */
export type Destination =
  /** `url` is `rtmp://host[:port]/application` or the same with `rtmps://`, without the key. */
  | { kind: 'rtmp'; url: string; streamKey: string }
  | {
      kind: 'srt';
      /** `srt://host:port` of a listener. A path or query is ignored. */
      url: string;
      /** At most 512 bytes of UTF-8. */
      streamId: string;
      /** 10 to 79 bytes of UTF-8, or null for no encryption. */
      passphrase: string | null;
      /** 20 to 8000. The link uses the larger of this and the listener's. 120 suits a LAN. */
      latencyMs: number;
    }
  /** A new fragmented MP4 file in an existing directory. */
  | { kind: 'file'; path: string };

export type OutputErrorCode =
  /** The URL is malformed, or a text has a NUL or is outside the limits of `Destination`. */
  | 'invalidDestination'
  | 'hostNotFound'
  /** There is no route to the host. */
  | 'hostUnreachable'
  /** Nothing listens on the TCP port. A closed SRT port gives `timeout`. */
  | 'connectionRefused'
  /** No answer while connecting, or the receiver took no data for 5 s. */
  | 'timeout'
  /** The key or stream id was refused, a passphrase is required, or RTMP closed before `live`. */
  | 'rejected'
  /** An SRT listener refused an encrypted call. A wrong stream id looks the same. */
  | 'wrongPassphrase'
  /** The certificate is expired, is for another host, or has an unknown issuer. */
  | 'untrustedCertificate'
  /** An RTMPS URL has `user:password@`, or has an IP address as its host on a device. */
  | 'certificateUnverifiable'
  /** The port does not speak TLS. */
  | 'tlsFailed'
  /** The connection closed after `live`. */
  | 'connectionLost'
  | 'fileExists'
  | 'diskFull'
  | 'writeFailed'
  /** iOS moved the app to the background. The recording's file is complete. */
  | 'interrupted'
  /** The encoder did not open, reported an error, or gave no packet for 10 s. */
  | 'encoderFailed';

/**
 * A run is one connection attempt or one file, so a late event cannot affect a later run. Never
 * reuse a `runId`. Commands for a run that has ended are ignored.
 */
export type OutputCommand =
  | {
      type: 'startOutput';
      runId: string;
      feed: FeedId;
      destination: Destination;
      /** 100 to 100,000. Audio adds 160. Runs with the same feed and bitrate share an encoder. */
      videoBitrateKbps: number;
      /** AAC if omitted. `pcm` needs SRT and 1.9 Mb/s, and is ready about 60 ms sooner. */
      audioCodec?: 'aac' | 'pcm';
    }
  /** Changes the feed of a starting or live run, without a lost frame or a new status. */
  | { type: 'setOutputFeed'; runId: string; feed: FeedId }
  /** A stream reports `stopped` within 0.3 s and a frame, and a file when it is complete. */
  | { type: 'stopOutput'; runId: string };

export interface OutputStats {
  /** Video, audio and container, over the last second. */
  bitrateKbps: number;
  /** Pictures lost since the run started, to a slow link, a slow disk or a slow encoder. */
  droppedFrameCount: number;
  /** 0 with nothing waiting to be sent, rising to 1, at which pictures are dropped. */
  congestion: number;
  /** Since the run started. For a recording it is the size of the file. */
  writtenByteCount: number;
}

/**
 * A run reports `live` at most once, and ends with one `stopped` or `failed`. A recording is live
 * at its first frame, SRT at its first frame after the handshake, and RTMP after the server has
 * taken 3 s of media. A recording that ends with no playable media leaves no file.
 */
export type OutputEvent =
  | { type: 'outputStatus'; runId: string; status: 'live' | 'stopped' }
  | { type: 'outputStatus'; runId: string; status: 'failed'; errorCode: OutputErrorCode }
  /** Once a second while the run is live. */
  | ({ type: 'outputStats'; runId: string } & OutputStats);
