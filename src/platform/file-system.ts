export interface FileEntry {
  name: string;
  byteCount: number;
  modifiedAtMs: number;
}

/** The app's own storage. Paths are relative to it, and a file's directory must exist. */
export interface FileSystem {
  /** Returns the absolute path, for the engine. */
  resolvePath(path: string): string;
  /** Returns a URI that an `Image` can load. */
  getUri(path: string): string;
  ensureDirectory(path: string): Promise<void>;
  listFiles(directory: string): Promise<FileEntry[]>;
  readText(path: string): Promise<string>;
  /** Syncs the text to disk and then replaces the file in one step. */
  writeTextAtomically(path: string, text: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Stores a file that the media picker returned. */
  importFile(pickedUri: string, destinationPath: string): Promise<void>;
  /** Succeeds if the file is absent. */
  deleteFile(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
}
