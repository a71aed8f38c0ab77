import { createDocument } from '../src/domain/document/create-document';
import type { ShowDocument } from '../src/domain/document/document-schema';
import { DEFAULT_VIDEO_SETTINGS } from '../src/domain/document/video-settings';
import { addSource } from '../src/domain/source/source-edits';
import type { Source, SourceOfKind } from '../src/domain/source/source-schema';
import { createId } from '../src/utils/create-id';

export function createColorSource(
  fields: Partial<SourceOfKind<'color'>> = {},
): SourceOfKind<'color'> {
  return {
    id: createId(),
    kind: 'color',
    name: 'Colour',
    colorA: '#FF0000',
    colorB: null,
    gradientAngle: 0,
    ...fields,
  };
}

export function createMediaSource(
  fields: Partial<SourceOfKind<'media'>> = {},
): SourceOfKind<'media'> {
  return {
    id: createId(),
    kind: 'media',
    name: 'Clip',
    fileUri: 'media/clip.mp4',
    loop: false,
    playsWhenTaken: true,
    hasAudio: true,
    hasAlpha: false,
    ...fields,
  };
}

export function createNdiSource(fields: Partial<SourceOfKind<'ndi'>> = {}): SourceOfKind<'ndi'> {
  return {
    id: createId(),
    kind: 'ndi',
    name: 'Camera',
    ndiName: 'STUDIO (Camera)',
    ndiMode: 'full',
    ptzCapable: false,
    ...fields,
  };
}

/** A show whose first source is on Program and whose second is on Preview. */
export function createShow(
  sources: Source[] = [],
  fields: Partial<ShowDocument> = {},
): ShowDocument {
  const document = createDocument('Sunday', DEFAULT_VIDEO_SETTINGS, 'Recording');
  sources.forEach((source) => addSource(document, source, { isOutputRunning: false }));
  return { ...document, ...fields };
}
