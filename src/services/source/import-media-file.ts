import type { MediaInfo } from '../../domain/engine/source-protocol';
import { MEDIA_DIRECTORY, type FileSource } from '../../domain/source/source-schema';
import { i18n } from '../../i18n';
import type { PickedFile } from '../../platform/media-picker';
import type { PlatformServices } from '../../platform/platform-services';
import { createId } from '../../utils/create-id';
import { requestEngine } from '../engine/request-engine';
import { UserError } from '../user-error';

const PROBE_TIMEOUT_MS = 60_000;

export interface ImportedFile {
  fileUri: string;
  info: MediaInfo;
}

/** Copies `file` into the app and has the engine check it. A refused file leaves no copy. */
export async function importMediaFile(
  { engine, fileSystem }: PlatformServices,
  kind: FileSource['kind'],
  file: PickedFile,
): Promise<ImportedFile> {
  const extension = /\.\w{1,8}$/.exec(file.name)?.[0].toLowerCase() ?? '';
  const fileUri = `${MEDIA_DIRECTORY}/${createId()}${extension}`;
  try {
    await fileSystem.importFile(file.uri, fileUri).catch(() => {
      throw new UserError(i18n.t('errors.media.copyFailed', { name: file.name }));
    });
    const path = fileSystem.resolvePath(fileUri);
    const response = await requestEngine(
      engine,
      { type: 'probeMedia', requestId: createId(), kind, path },
      'mediaProbed',
      PROBE_TIMEOUT_MS,
    );
    if ('errorCode' in response) {
      throw new UserError(i18n.t(`errors.media.${response.errorCode}`, { name: file.name }));
    }
    return { fileUri, info: response.info };
  } catch (error) {
    await fileSystem.deleteFile(fileUri);
    throw error;
  }
}
