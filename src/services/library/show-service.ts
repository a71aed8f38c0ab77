import type { ShowDocument } from '../../domain/document/document-schema';
import { createId } from '../../utils/create-id';
import { requestEngine } from '../engine/request-engine';
import type { OutputService } from '../output/output-service';
import type { ServiceContext } from '../service-context';
import { startAutosave } from './autosave';
import { deleteUnusedMedia } from './delete-unused-media';
import type { LibraryService } from './library-service';
import { getThumbnailPath } from './storage-paths';

const THUMBNAIL_TIMEOUT_MS = 2000;

export interface ShowService {
  /** Does nothing while another show is open. */
  openShow(document: ShowDocument): void;
  /** Saves the show and stops its outputs. If the save fails, it rejects and the show stays open. */
  closeShow(): Promise<void>;
}

export function createShowService(
  context: ServiceContext,
  library: LibraryService,
  outputs: OutputService,
): ShowService {
  const { platform, stores } = context;

  async function captureThumbnail(documentId: string): Promise<void> {
    const path = platform.fileSystem.resolvePath(getThumbnailPath(documentId));
    const command = {
      type: 'captureThumbnail',
      requestId: createId(),
      feed: 'program',
      path,
    } as const;
    // Without an answer the show keeps its previous thumbnail.
    const response = await requestEngine(
      platform.engine,
      command,
      'thumbnailCaptured',
      THUMBNAIL_TIMEOUT_MS,
    ).catch(() => null);
    if (response?.isSaved) {
      library.markThumbnailChanged(documentId);
    }
  }

  const autosave = startAutosave(context, library.saveDocument);

  return {
    openShow(document) {
      if (!stores.document.getState().document) {
        stores.document.setState({ document, saveStatus: 'saved' });
      }
    },
    async closeShow() {
      const { document } = stores.document.getState();
      if (!document) {
        return;
      }
      if (document.sources.length > 0) {
        await captureThumbnail(document.id);
      }
      do {
        await autosave.flush();
      } while (stores.document.getState().saveStatus !== 'saved');
      outputs.resetOutputs();
      stores.document.setState({ document: null });
      await deleteUnusedMedia(context).catch(console.warn);
    },
  };
}
