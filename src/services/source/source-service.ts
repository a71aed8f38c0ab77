import { assignChannel, hasSound, releaseChannels } from '../../domain/audio/channel-assignment';
import { createUniqueName, normalizeName } from '../../domain/document/fields';
import {
  addSource,
  findSource,
  releaseWipeClip,
  removeSource,
} from '../../domain/source/source-edits';
import { MAX_SOURCE_COUNT, type FileSource, type Source } from '../../domain/source/source-schema';
import { isWipeClip } from '../../domain/switcher/transition-settings';
import { i18n } from '../../i18n';
import type { PickedFile } from '../../platform/media-picker';
import { hasActiveOutput } from '../../stores/output-store';
import { createId } from '../../utils/create-id';
import type { ServiceContext } from '../service-context';
import { UserError } from '../user-error';
import { importMediaFile, type ImportedFile } from './import-media-file';

/** Refusals are thrown as `UserError`. */
export interface SourceService {
  /** Throws if the show cannot take another source. */
  checkSourceLimit(): void;
  /** Makes the name unique within the show. */
  addSource(source: Source): void;
  /** Resolves to the new source's id. */
  addFileSource(kind: FileSource['kind'], file: PickedFile): Promise<string>;
  /** Keeps the source's layers and tile, and its audio channel unless the file is silent. */
  replaceFile(source: FileSource, file: PickedFile): Promise<void>;
  updateSource<Type extends Source>(source: Type, changes: Partial<Type>): void;
  removeSource(sourceId: string): void;
}

function getFileFields(
  kind: FileSource['kind'],
  { fileUri, info }: ImportedFile,
): Partial<FileSource> {
  return kind === 'image'
    ? { fileUri }
    : { fileUri, hasAudio: info.hasAudio, hasAlpha: info.hasAlpha };
}

function createFileSource(
  kind: FileSource['kind'],
  fileName: string,
  { fileUri, info }: ImportedFile,
): FileSource {
  const name = normalizeName(fileName.replace(/\.\w+$/, '')) || i18n.t(`sources.kinds.${kind}`);
  const { hasAudio, hasAlpha } = info;
  return kind === 'image'
    ? { id: createId(), name, kind, fileUri }
    : {
        id: createId(),
        name,
        kind,
        fileUri,
        hasAudio,
        hasAlpha,
        loop: false,
        playsWhenTaken: true,
      };
}

export function createSourceService({ platform, stores }: ServiceContext): SourceService {
  const { editDocument } = stores.document.getState();

  function checkSourceLimit(): void {
    if ((stores.document.getState().document?.sources.length ?? 0) >= MAX_SOURCE_COUNT) {
      throw new UserError(i18n.t('errors.sourceLimit', { limit: MAX_SOURCE_COUNT }));
    }
  }

  /** An import takes a while; its result must not reach a show that was opened meanwhile. */
  async function importIntoOpenShow(
    kind: FileSource['kind'],
    file: PickedFile,
  ): Promise<ImportedFile> {
    const documentId = stores.document.getState().document?.id;
    const importedFile = await importMediaFile(platform, kind, file);
    if (stores.document.getState().getEditableDocument()?.id !== documentId) {
      throw new UserError(i18n.t('errors.media.showChanged', { name: file.name }));
    }
    return importedFile;
  }

  /**
   * Copies `importedUri` to the path of a missing file of the same type. The show then keeps the
   * path at which the account's other devices have their copy. Returns whether it did.
   */
  async function restoreMissingFile(source: FileSource, importedUri: string): Promise<boolean> {
    const status = stores.sources.getState().statuses[source.id];
    const isMissing = status?.status === 'error' && status.errorCode === 'fileMissing';
    if (!isMissing || source.fileUri.split('.')[1] !== importedUri.split('.')[1]) {
      return false;
    }
    return platform.fileSystem.copyFile(importedUri, source.fileUri).then(
      () => true,
      () => false,
    );
  }

  const service: SourceService = {
    checkSourceLimit,

    addSource(source) {
      checkSourceLimit();
      const isOutputRunning = hasActiveOutput(stores.outputs.getState());
      editDocument((draft) =>
        addSource(
          draft,
          { ...source, name: createUniqueName(source.name, draft.sources) },
          { isOutputRunning },
        ),
      );
    },
    async addFileSource(kind, file) {
      checkSourceLimit();
      const source = createFileSource(kind, file.name, await importIntoOpenShow(kind, file));
      service.addSource(source);
      return source.id;
    },
    async replaceFile(replacedSource, file) {
      const { id, kind, fileUri } = replacedSource;
      const importedFile = await importIntoOpenShow(kind, file);
      const fields = getFileFields(kind, importedFile);
      const isRestored = await restoreMissingFile(replacedSource, importedFile.fileUri);
      editDocument((draft) => {
        const source = findSource(draft, id);
        if (source) {
          const isOutputRunning = hasActiveOutput(stores.outputs.getState());
          assignChannel(draft, Object.assign(source, fields), { isOutputRunning });
          if (!hasSound(source)) {
            releaseChannels(draft.audio, id);
          }
          if (!isWipeClip(source)) {
            releaseWipeClip(draft, id);
          }
        }
      });
      // The engine reopens a source only when its path changes, hence the second edit.
      if (isRestored) {
        service.updateSource(replacedSource, { fileUri });
      }
    },
    updateSource({ id }, changes) {
      editDocument((draft) => Object.assign(findSource(draft, id) ?? {}, changes));
    },
    removeSource: (sourceId) => editDocument((draft) => removeSource(draft, sourceId)),
  };
  return service;
}
