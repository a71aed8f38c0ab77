import type { ShowDocument } from '../../domain/document/document-schema';
import { captureThumbnail } from '../engine/capture-thumbnail';
import type { OutputService } from '../output/output-service';
import type { ServiceContext } from '../service-context';
import { startAutosave } from './autosave';
import { deleteUnusedMedia } from './delete-unused-media';
import type { LibraryService } from './library-service';
import { getThumbnailPath } from './storage-paths';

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

  async function updateThumbnail(documentId: string): Promise<void> {
    if (await captureThumbnail(platform, 'program', getThumbnailPath(documentId))) {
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
        await updateThumbnail(document.id);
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
