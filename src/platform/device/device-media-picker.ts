import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { MediaPicker, PickedFile } from '../media-picker';

const LOCAL_COPY_NAME = 'import';

async function pickFromFiles(kind: 'image' | 'media'): Promise<PickedFile | null> {
  try {
    const [file] = await pick({ type: kind === 'image' ? types.images : types.video });
    const [copy] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName: LOCAL_COPY_NAME }],
      destination: 'cachesDirectory',
    });
    // keepLocalCopy resolves on failure too.
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return { name: file.name ?? LOCAL_COPY_NAME, uri: copy.localUri };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function pickFromPhotos(kind: 'image' | 'media'): Promise<PickedFile | null> {
  // 'compatible' makes the library hand over a JPEG in place of a HEIC photo.
  const response = await launchImageLibrary({
    mediaType: kind === 'image' ? 'photo' : 'video',
    assetRepresentationMode: 'compatible',
  });
  if (response.errorCode) {
    throw new Error(
      `launchImageLibrary failed with ${response.errorCode}: ${response.errorMessage}`,
    );
  }
  const asset = response.assets?.[0];
  return asset?.uri ? { name: asset.fileName ?? LOCAL_COPY_NAME, uri: asset.uri } : null;
}

export const deviceMediaPicker: MediaPicker = {
  pickFile(kind, origin) {
    // On Android, launchImageLibrary copies a video twice and never deletes the first copy. The
    // system's file picker lists the gallery's videos too.
    const isAndroidVideo = Platform.OS === 'android' && kind === 'media';
    return origin === 'files' || isAndroidVideo ? pickFromFiles(kind) : pickFromPhotos(kind);
  },
};
