import type { ShowDocument } from '../../domain/document/document-schema';
import type { ServiceContext } from '../service-context';

const AUTOSAVE_DELAY_MS = 1000;
const RETRY_DELAY_MS = 5000;

export interface Autosave {
  /** Writes unsaved changes now, and rejects if that fails. */
  flush(): Promise<void>;
}

/** Saves the open show 1 s after a change, and when the app leaves the foreground. */
export function startAutosave(
  { platform, stores }: ServiceContext,
  saveDocument: (document: ShowDocument) => Promise<void>,
): Autosave {
  let unsavedDocument: ShowDocument | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function flush(): Promise<void> {
    if (timer !== undefined) {
      clearTimeout(timer);
      timer = undefined;
    }
    const document = unsavedDocument;
    if (!document) {
      return;
    }
    try {
      await saveDocument(document);
    } catch (error) {
      stores.document.setState({ saveStatus: 'failed' });
      scheduleSave(RETRY_DELAY_MS);
      throw error;
    }
    if (unsavedDocument === document) {
      unsavedDocument = null;
      stores.document.setState({ saveStatus: 'saved' });
    }
  }

  /** The top bar shows a failure through `saveStatus`. */
  function saveInBackground(): void {
    flush().catch(() => undefined);
  }

  /** Further changes do not postpone a scheduled save, so a busy show is saved too. */
  function scheduleSave(delayMs: number): void {
    timer ??= setTimeout(saveInBackground, delayMs);
  }

  stores.document.subscribe(({ document, saveStatus }, previous) => {
    if (document && document !== previous.document && document.id === previous.document?.id) {
      unsavedDocument = document;
      scheduleSave(AUTOSAVE_DELAY_MS);
      if (saveStatus === 'saved') {
        stores.document.setState({ saveStatus: 'pending' });
      }
    }
  });
  platform.lifecycle.subscribeToForeground((isForeground) => !isForeground && saveInBackground());

  return { flush };
}
