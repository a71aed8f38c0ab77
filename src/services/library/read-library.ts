import { parseDocument, type ParsedDocument } from '../../domain/document/parse-document';
import { MEDIA_DIRECTORY } from '../../domain/source/source-schema';
import type { FileSystem } from '../../platform/file-system';
import type { LibraryState } from '../../stores/library-store';
import { forEachConcurrently } from '../../utils/for-each-concurrently';
import { getDocumentPath, SHOW_DIRECTORY, THUMBNAIL_DIRECTORY } from './storage-paths';

async function readDocumentFile(fileSystem: FileSystem, path: string): Promise<ParsedDocument> {
  try {
    const result = parseDocument(JSON.parse(await fileSystem.readText(path)));
    // Saving would write such a show to another file, and could overwrite the original there.
    const isMisnamed = 'document' in result && getDocumentPath(result.document.id) !== path;
    return isMisnamed ? { errorCode: 'damaged' } : result;
  } catch {
    return { errorCode: 'damaged' };
  }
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
    const result = await readDocumentFile(fileSystem, `${SHOW_DIRECTORY}/${name}`);
    if ('document' in result) {
      library.documents[result.document.id] = result.document;
    } else {
      library.unreadableFiles.push({ fileName: name, errorCode: result.errorCode });
    }
  });
  for (const { name, modifiedAtMs } of await fileSystem.listFiles(THUMBNAIL_DIRECTORY)) {
    library.thumbnailTimesMs[name.replace(/\.jpg$/, '')] = modifiedAtMs;
  }
  return library;
}
