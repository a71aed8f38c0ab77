export interface FileSharing {
  /** Opens the system's share sheet for a URI from `FileSystem.getUri`. Cancelling resolves too. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
