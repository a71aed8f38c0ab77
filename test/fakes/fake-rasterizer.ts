import type { Drawing } from '../../src/domain/title/drawing';
import type { FileSystem } from '../../src/platform/file-system';

/** Writes the drawing's JSON in place of a PNG. */
export function createFakeRasterizer(fileSystem: FileSystem) {
  return {
    Surface: () => null,
    writePng: (drawing: Drawing, absolutePath: string) =>
      fileSystem.writeTextAtomically(
        absolutePath.replace(fileSystem.resolvePath(''), ''),
        JSON.stringify(drawing),
      ),
  };
}
