export const SHOW_DIRECTORY = 'shows';
export const THUMBNAIL_DIRECTORY = 'thumbnails';
export const RECORDING_DIRECTORY = 'Recordings';

export function getDocumentPath(documentId: string): string {
  return `${SHOW_DIRECTORY}/${documentId}.json`;
}

/** The library reads only `.json` files, so it ignores this one. */
export function getDamagedCopyPath(documentId: string, timeMs: number): string {
  return `${SHOW_DIRECTORY}/${documentId}.${timeMs}.damaged`;
}

export function getThumbnailPath(documentId: string): string {
  return `${THUMBNAIL_DIRECTORY}/${documentId}.jpg`;
}
