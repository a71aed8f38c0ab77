/** What a live source does when its pictures stop. Both times count from the last picture. */
export interface SignalLossPolicy {
  /** Until the status becomes `lost`. 100 to 60,000. */
  lostAfterMs: number;
  /** Until the last picture turns black, or disappears if it has alpha. 100 to 60,000. */
  holdMs: number;
}

/** Sound from a capture device: the microphone or a USB interface. */
export interface CaptureInput {
  /** The id under which platform code pushes the device's samples. */
  deviceId: string;
  /** One 0-based channel, which feeds both sides, or a left and a right one. 0 to 63. */
  channels: [number] | [number, number];
}

/**
 * Pictures that platform code pushes under the source's `id`: a web page, or the phone's camera.
 * Pictures that arrive before the status `connecting` are discarded.
 */
export interface PushedSourceDescriptor {
  id: string;
  kind: 'pushed';
  /** With null, as for a web page, the source is never lost and keeps its last picture. */
  signalLoss: SignalLossPolicy | null;
  /** Sound to keep in sync with the pictures. The mixer's `inputId` for it is `id`. */
  audio: CaptureInput | null;
}

/** Sound only, and silent while the device pushes none. It reports no status. */
export interface CaptureSourceDescriptor extends CaptureInput {
  id: string;
  kind: 'capture';
}

/** Listens for one phone that sends MPEG-TS over SRT. A new caller replaces the current one. */
export interface SrtSourceDescriptor {
  id: string;
  kind: 'srt';
  /** A numeric IPv4 or IPv6 address. `0.0.0.0` listens on every interface. */
  bindAddress: string;
  /** UDP port. With 0 the system chooses one, which `srtListening` reports. */
  port: number;
  /** 10 to 79 bytes. A caller with another passphrase, or none, is refused. */
  passphrase: string;
  /** Time for retransmissions, 20 to 8,000. The larger of the two sides' values applies. */
  latencyMs: number;
  /**
   * Sound is ready after its picture, because the mixer reads a frame period ahead. The picture
   * waits for the part of that time which exceeds this value, 0 to 100. With 0, lip sync is exact.
   */
  maxAudioLagMs: number;
  signalLoss: SignalLossPolicy;
}

export type LiveSourceDescriptor =
  PushedSourceDescriptor | CaptureSourceDescriptor | SrtSourceDescriptor;

/** `connecting` lasts until the first picture. The engine reconnects a lost source by itself. */
export type LiveStatus = 'connecting' | 'live' | 'lost';

/** A live source's last picture as received, which for an NDI `proxy` is the reduced one. */
export interface LivePictureInfo {
  /** Upright display size, after rotation and pixel aspect ratio. */
  width: number;
  height: number;
  /** The rate that the sender declares, or 0 if it declares none. */
  frameRate: number;
}

/** `info` is absent until the first picture. */
export type LiveStatusEvent = { type: 'liveStatus'; sourceId: string; info?: LivePictureInfo } & (
  { status: LiveStatus } | { status: 'error'; errorCode: LiveErrorCode }
);

export type LiveErrorCode =
  /** The SRT port is in use or the address is not this device's. The engine keeps trying. */
  | 'listenFailed'
  /** The sender's codec cannot be decoded, such as HX3 without `canReceiveHx3`. */
  | 'cannotDecode'
  /** This build has no NDI. */
  | 'ndiUnavailable';

/** The last second of an SRT connection. */
export interface LinkStats {
  bitrateKbps: number;
  roundTripMs: number;
  /** Packets that were missing at first, 0 to 100. Retransmission recovers most of them. */
  lossPercent: number;
  /** Packets that were not recovered in time, each of which damages the picture or the sound. */
  droppedPacketCount: number;
}

export type LiveEvent =
  /** Sent when `status` or `info` changes, for `pushed`, `srt` and `ndi` sources. */
  | LiveStatusEvent
  /** The port is open, so the phone can be told to call. */
  | { type: 'srtListening'; sourceId: string; port: number }
  /** Once a second while a caller is connected. */
  | ({ type: 'linkStats'; sourceId: string } & LinkStats);
