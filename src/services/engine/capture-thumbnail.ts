import type { FeedId } from '../../domain/engine/scene-protocol';
import type { PlatformServices } from '../../platform/platform-services';
import { createId } from '../../utils/create-id';
import { requestEngine } from './request-engine';

const THUMBNAIL_TIMEOUT_MS = 2000;

/** Resolves to whether `feed` was saved as a JPEG at `path`. If not, an earlier file remains. */
export async function captureThumbnail(
  { engine, fileSystem }: PlatformServices,
  feed: FeedId,
  path: string,
): Promise<boolean> {
  const response = await requestEngine(
    engine,
    { type: 'captureThumbnail', requestId: createId(), feed, path: fileSystem.resolvePath(path) },
    'thumbnailCaptured',
    THUMBNAIL_TIMEOUT_MS,
  ).catch(() => null);
  return response?.isSaved ?? false;
}
