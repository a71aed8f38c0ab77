import { createId } from '../../utils/create-id';
import { createAudioSettings } from '../audio/channel-assignment';
import { createRecordOutput } from '../output/output-schema';
import { resizeTiles } from '../switcher/multiview';
import { TILE_COUNTS } from '../switcher/switcher-schema';
import { FORMAT_VERSION, type ShowDocument } from './document-schema';
import { BLACK_SOURCE_ID } from './fields';
import type { VideoSettings } from './video-settings';

function createIdentity(
  name: string,
): Pick<ShowDocument, 'id' | 'name' | 'createdAt' | 'updatedAt'> {
  const createdAt = new Date().toISOString();
  return { id: createId(), name, createdAt, updatedAt: createdAt };
}

export function createDocument(
  name: string,
  videoSettings: VideoSettings,
  recorderName: string,
): ShowDocument {
  return {
    formatVersion: FORMAT_VERSION,
    ...createIdentity(name),
    ...videoSettings,
    programSourceId: BLACK_SOURCE_ID,
    previewSourceId: BLACK_SOURCE_ID,
    dskSourceId: null,
    dskOn: false,
    locked: false,
    sources: [],
    layouts: [],
    transition: { type: 'mix', durationMs: 1000, wipeSourceId: null },
    multiview: { tiles: resizeTiles([], TILE_COUNTS[0]) },
    audio: createAudioSettings(),
    ptzPresets: [],
    outputs: [createRecordOutput(recorderName)],
  };
}

/** The copy shares the original's media files. */
export function copyDocument(document: ShowDocument, name: string): ShowDocument {
  return { ...document, ...createIdentity(name), locked: false };
}
