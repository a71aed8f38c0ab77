import type { Source, SourceOfKind } from '../source/source-schema';

export type NdiSource = SourceOfKind<'ndi'>;

export function isNdiSource(source: Source): source is NdiSource {
  return source.kind === 'ndi';
}

export function isPtzCamera(source: Source): source is NdiSource {
  return isNdiSource(source) && source.ptzCapable;
}

/** Splits `STUDIO-PC (Camera 1)`. A name in another form is all `streamName`. */
export function splitSenderName(senderName: string): { deviceName: string; streamName: string } {
  const [, deviceName = '', streamName = senderName] =
    /^(.*?) \((.*\S.*)\)$/.exec(senderName) ?? [];
  return { deviceName, streamName };
}
