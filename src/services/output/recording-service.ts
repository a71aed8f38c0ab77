import { i18n } from '../../i18n';
import type { Recording } from '../../stores/output-store';
import { RECORDING_DIRECTORY } from '../library/storage-paths';
import type { ServiceContext } from '../service-context';
import { UserError } from '../user-error';

/** The recordings of all shows on this device. Each `load` method also updates the output store. */
export interface RecordingService {
  loadRecordings(): Promise<Recording[]>;
  loadFreeByteCount(): Promise<number>;
  shareRecording(fileName: string): Promise<void>;
  /** Rejects with a `UserError` while the file is being written. */
  deleteRecording(fileName: string): Promise<void>;
}

export function getRecordingPath(fileName: string): string {
  return `${RECORDING_DIRECTORY}/${fileName}`;
}

export function createRecordingService({ platform, stores }: ServiceContext): RecordingService {
  const { fileSystem, fileSharing } = platform;
  const { getEditableDocument } = stores.document.getState();

  const service: RecordingService = {
    async loadRecordings() {
      await fileSystem.ensureDirectory(RECORDING_DIRECTORY);
      const recordings = (await fileSystem.listFiles(RECORDING_DIRECTORY))
        .filter(({ name }) => /\.mp4$/i.test(name))
        .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
      stores.outputs.setState({ recordings });
      return recordings;
    },
    async loadFreeByteCount() {
      const freeByteCount = await fileSystem.getFreeByteCount();
      stores.outputs.setState({ freeByteCount });
      return freeByteCount;
    },
    async shareRecording(fileName) {
      if (getEditableDocument()) {
        await fileSharing.shareFile(fileSystem.getUri(getRecordingPath(fileName)), 'video/mp4');
      }
    },
    async deleteRecording(fileName) {
      if (!getEditableDocument()) {
        return;
      }
      if (stores.outputs.getState().openRecordingNames.includes(fileName)) {
        throw new UserError(i18n.t('outputs.errors.stillRecording'));
      }
      await fileSystem.deleteFile(getRecordingPath(fileName));
      await Promise.all([service.loadRecordings(), service.loadFreeByteCount()]);
    },
  };
  return service;
}
