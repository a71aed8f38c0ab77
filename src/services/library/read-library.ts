import { parseDocument, type ParsedDocument } from '../../domain/document/parse-document';
import { MEDIA_DIRECTORY } from '../../domain/source/source-schema';
import type { FileSystem } from '../../platform/file-system';
import type { LibraryState } from '../../stores/library-store';
import { forEachConcurrently } from '../../utils/for-each-concurrently';
import { parseJson } from '../../utils/parse-json';
import { getDocumentPath, SHOW_DIRECTORY, THUMBNAIL_DIRECTORY } from './storage-paths';

async function readDocumentFile(
  fileSystem: FileSystem,
  documentId: string,
): Promise<ParsedDocument | { errorCode: 'readFailed' }> {
  const path = getDocumentPath(documentId);
  const text = await fileSystem.readText(path).catch(() => null);
  if (text === null) {
    // A file whose bytes can be read failed as text because it is not UTF-8.
    const base64 = await fileSystem.readBase64(path).catch(() => null);
    return { errorCode: base64 === null ? 'readFailed' : 'damaged' };
  }
  const result = parseDocument(parseJson(text));
  // Saving would write such a show to another file, and could overwrite the original there.
  const isMisnamed = 'document' in result && result.document.id !== documentId;
  return isMisnamed ? { errorCode: 'damaged' } : result;
}

/** Reads every show. A file that cannot be read is reported and left as it is. */
export async function readLibrary(fileSystem: FileSystem): Promise<LibraryState> {
  await Promise.all(
    [SHOW_DIRECTORY, THUMBNAIL_DIRECTORY, MEDIA_DIRECTORY].map(fileSystem.ensureDirectory),
  );
  const library: LibraryState = {
    loadStatus: 'ready',
    documents: {},
    unreadableFiles: [],
    thumbnailTimesMs: {},
  };

  const showFiles = (await fileSystem.listFiles(SHOW_DIRECTORY)).filter(({ name }) =>
    name.endsWith('.json'),
  );
  await forEachConcurrently(showFiles, async ({ name }) => {
    const documentId = name.replace(/\.json$/, '');
    const result = await readDocumentFile(fileSystem, documentId);
    if ('document' in result) {
      library.documents[documentId] = result.document;
    } else {
      library.unreadableFiles.push({ documentId, errorCode: result.errorCode });
    }
  });
  for (const { name, modifiedAtMs } of await fileSystem.listFiles(THUMBNAIL_DIRECTORY)) {
    library.thumbnailTimesMs[name.replace(/\.jpg$/, '')] = modifiedAtMs;
  }
  return library;
}
