export const STREAM_PRESETS = [
  { id: 'youtube', name: 'YouTube', url: 'rtmps://a.rtmps.youtube.com:443/live2' },
  { id: 'twitch', name: 'Twitch', url: 'rtmp://ingest.global-contribute.live-video.net/app' },
  { id: 'facebook', name: 'Facebook', url: 'rtmps://rtmp-api.facebook.com:443/rtmp' },
] as const;

export type StreamPreset = (typeof STREAM_PRESETS)[number];

export function findStreamPreset(url: string): StreamPreset | undefined {
  return STREAM_PRESETS.find((preset) => preset.url === url);
}
