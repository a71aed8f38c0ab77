import Share from 'react-native-share';
import type { FileSharing } from '../file-sharing';

/** Android shares only from the directories in `res/xml/share_download_paths.xml`. */
export const deviceFileSharing: FileSharing = {
  async shareFile(uri, mimeType) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
