import type { ShowDocument } from '../../domain/document/document-schema';
import { captureThumbnail } from '../engine/capture-thumbnail';
import type { OutputService } from '../output/output-service';
import type { ServiceContext } from '../service-context';
import { startAutosave } from './autosave';
import type { LibraryService } from './library-service';
import { getThumbnailPath } from './storage-paths';

const THUMBNAIL_INTERVAL_MS = 60_000;

export interface ShowService {
  /** Does nothing while another show is open. */
  openShow(document: ShowDocument): void;
  /**
   * Saves the show and stops its outputs. The lock refuses it. If the save fails, it rejects and
   * the show stays open.
   */
  closeShow(): Promise<void>;
}

export function createShowService(
  context: ServiceContext,
  library: LibraryService,
  outputs: OutputService,
): ShowService {
  const { platform, stores } = context;

  /** A fade to black keeps the earlier thumbnail. */
  async function updateThumbnail({ id, sources }: ShowDocument): Promise<void> {
    const hasPicture = sources.length > 0 && !stores.switcher.getState().isFadedToBlack;
    if (hasPicture && (await captureThumbnail(platform, 'program', getThumbnailPath(id)))) {
      library.markThumbnailChanged(id);
    }
  }

  /** Also renews an old thumbnail, so that a show that is never closed has one. */
  async function saveDocument(document: ShowDocument): Promise<void> {
    await library.saveDocument(document);
    const thumbnailTimeMs = stores.library.getState().thumbnailTimesMs[document.id] ?? 0;
    if (Date.now() - thumbnailTimeMs >= THUMBNAIL_INTERVAL_MS) {
      void updateThumbnail(document);
    }
  }

  const autosave = startAutosave(context, saveDocument);

  return {
    openShow(document) {
      if (!stores.document.getState().document) {
        stores.document.setState({ document, saveStatus: 'saved' });
      }
    },
    async closeShow() {
      const document = stores.document.getState().getEditableDocument();
      if (!document) {
        return;
      }
      await updateThumbnail(document);
      do {
        await autosave.flush();
      } while (stores.document.getState().saveStatus !== 'saved');
      outputs.resetOutputs();
      stores.document.setState({ document: null });
      await library.deleteUnusedData();
    },
  };
}
