import type { FileSharing } from '../../src/platform/file-sharing';

/** Downloads the file in place of a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: '' }).click();
  },
};
