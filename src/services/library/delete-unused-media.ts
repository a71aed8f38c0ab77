import { getPresetThumbnailPath } from '../../domain/ndi/ptz';
import { isFileSource, MEDIA_DIRECTORY } from '../../domain/source/source-schema';
import type { ServiceContext } from '../service-context';

/** Deletes media files that no show references, unless a show is open or cannot be read. */
export async function deleteUnusedMedia({ platform, stores }: ServiceContext): Promise<void> {
  const files = await platform.fileSystem.listFiles(MEDIA_DIRECTORY);
  const { loadStatus, documents, unreadableFiles } = stores.library.getState();
  if (loadStatus !== 'ready' || unreadableFiles.length > 0 || stores.document.getState().document) {
    return;
  }
  const usedPaths = new Set(
    Object.values(documents).flatMap(({ sources, ptzPresets }) => [
      ...sources.filter(isFileSource).map(({ fileUri }) => fileUri),
      ...ptzPresets.map(getPresetThumbnailPath),
    ]),
  );
  const unusedPaths = files
    .map(({ name }) => `${MEDIA_DIRECTORY}/${name}`)
    .filter((path) => !usedPaths.has(path));
  await Promise.all(unusedPaths.map(platform.fileSystem.deleteFile));
}
