import { execFileSync, spawnSync } from 'node:child_process';

const MAX_OUTPUT_BYTE_COUNT = 256 * 1024 * 1024;
const SAMPLE_RATE = 48_000;

export function runFfmpeg(argumentList: string[]) {
  return execFileSync('ffmpeg', ['-nostdin', '-loglevel', 'error', ...argumentList], {
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
}

/** Returns ffprobe's description of the first video and audio streams. */
export function probeStreams(filePath: string) {
  const output = execFileSync('ffprobe', [
    '-v',
    'error',
    '-count_frames',
    '-show_streams',
    '-of',
    'json',
    filePath,
  ]);
  const { streams } = JSON.parse(output.toString());
  const findStream = (type: string) =>
    streams.find((stream: { codec_type: string }) => stream.codec_type === type);
  return { video: findStream('video'), audio: findStream('audio') };
}

/** Returns the Y, U and V code values at the centre of each frame. */
export function decodeCenterColors(filePath: string) {
  const bytes = runFfmpeg([
    '-i',
    filePath,
    '-vf',
    'crop=2:2',
    '-fps_mode',
    'passthrough',
    '-pix_fmt',
    'yuv420p',
    '-f',
    'rawvideo',
    '-',
  ]);
  return Array.from({ length: bytes.length / 6 }, (_, index) => [
    bytes[index * 6],
    bytes[index * 6 + 4],
    bytes[index * 6 + 5],
  ]);
}

/** Returns the left channel at 48 kHz, padded so that index 0 is the file's time 0. */
export function decodeLeftChannel(filePath: string) {
  const filter = `aresample=${SAMPLE_RATE}:async=1:min_hard_comp=0.005:first_pts=0,pan=mono|c0=c0`;
  return new Float32Array(
    Uint8Array.from(runFfmpeg(['-i', filePath, '-af', filter, '-f', 'f32le', '-'])).buffer,
  );
}

export interface PacketInfo {
  timeSeconds: number;
  byteCount: number;
  isKeyframe: boolean;
}

export function probePackets(filePath: string, streamType: 'video' | 'audio'): PacketInfo[] {
  const options = `-v error -select_streams ${streamType[0]} -show_packets -of json`;
  const output = execFileSync('ffprobe', [...options.split(' '), filePath], {
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
  return JSON.parse(output.toString()).packets.map((packet: Record<string, string>) => ({
    timeSeconds: Number(packet.pts_time),
    byteCount: Number(packet.size),
    isKeyframe: String(packet.flags).startsWith('K'),
  }));
}

/** Returns the time from each packet to the next, in seconds. */
export function getPacketIntervals(packets: PacketInfo[]) {
  return packets.slice(1).map((packet, index) => packet.timeSeconds - packets[index]!.timeSeconds);
}

/** Decodes the whole file, and returns the decoder's error messages. */
export function getDecodeErrors(filePath: string) {
  const result = spawnSync('ffmpeg', [
    '-nostdin',
    '-v',
    'error',
    '-i',
    filePath,
    '-f',
    'null',
    '-',
  ]);
  return result.stderr.toString();
}

/** Returns the time of each decodable video frame, in seconds. */
export function probeFrameTimes(filePath: string): number[] {
  const output = execFileSync('ffprobe', [
    '-v',
    'quiet',
    '-select_streams',
    'v',
    '-show_entries',
    'frame=pts_time',
    '-of',
    'json',
    filePath,
  ]);
  return JSON.parse(output.toString()).frames.map((frame: { pts_time: string }) =>
    Number(frame.pts_time),
  );
}
