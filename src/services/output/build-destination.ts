import type { ShowDocument } from '../../domain/document/document-schema';
import type { Destination } from '../../domain/engine/output-protocol';
import type { Output } from '../../domain/output/output-schema';
import { buildRecordingName } from '../../domain/output/recording-name';
import { findStreamAddressError } from '../../domain/output/stream-address';
import { findSource } from '../../domain/source/source-edits';
import { i18n } from '../../i18n';
import type { PlatformServices } from '../../platform/platform-services';
import { RECORDING_DIRECTORY } from '../library/storage-paths';
import { UserError } from '../user-error';
import { readStreamKey } from './stream-keys';

/** Validates `output` and resolves its key or file name. Throws a `UserError` if it is incomplete. */
export async function buildDestination(
  { fileSystem, secureStorage }: PlatformServices,
  document: ShowDocument,
  output: Output,
): Promise<Destination> {
  if (output.kind === 'record') {
    await fileSystem.ensureDirectory(RECORDING_DIRECTORY);
    const existingNames = (await fileSystem.listFiles(RECORDING_DIRECTORY)).map(({ name }) => name);
    const source = findSource(document, output.matrixSource)?.name ?? i18n.t('common.program');
    const fileName = buildRecordingName(
      output.fileNamePattern,
      { show: document.name, source, startedAt: new Date() },
      existingNames,
    );
    return { kind: 'file', path: fileSystem.resolvePath(`${RECORDING_DIRECTORY}/${fileName}`) };
  }
  if (output.kind !== 'rtmp') {
    throw new UserError(i18n.t('outputs.errors.notAvailable'));
  }
  const address = {
    url: output.url,
    streamKey: await readStreamKey(secureStorage, document.id, output),
  };
  const errorCode = findStreamAddressError(address);
  if (errorCode) {
    throw new UserError(i18n.t(`outputs.errors.${errorCode}`));
  }
  return { kind: 'rtmp', ...address };
}
