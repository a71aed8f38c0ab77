import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { deviceMediaPicker } from '../device-media-picker';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { images: 'public.image', video: 'public.movie' },
  pick: jest.fn(async () => [{ name: 'Intro.mov', uri: 'content://intro' }]),
  keepLocalCopy: jest.fn(),
}));

describe('from Files', () => {
  const sourceUri = 'content://intro';

  it('returns the local copy under the original name', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'success', sourceUri, localUri: 'file:///cache/import' }]);
    expect(await deviceMediaPicker.pickFile('media', 'files')).toEqual({
      name: 'Intro.mov',
      uri: 'file:///cache/import',
    });
  });

  it('rejects when the copy resolves with an error', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'No space' }]);
    await expect(deviceMediaPicker.pickFile('media', 'files')).rejects.toThrow('No space');
  });

  it('returns null when the operator cancels', async () => {
    jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await deviceMediaPicker.pickFile('media', 'files')).toBeNull();
  });
});

describe('from Photos', () => {
  it('returns the picked asset', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ assets: [{ fileName: 'Logo.jpg', uri: 'file:///tmp/1.jpg' }] });
    expect(await deviceMediaPicker.pickFile('image', 'photos')).toEqual({
      name: 'Logo.jpg',
      uri: 'file:///tmp/1.jpg',
    });
  });

  it('takes a video through the file picker on Android', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'success', sourceUri: '', localUri: 'file:///cache/import' }]);
    expect(await deviceMediaPicker.pickFile('media', 'photos')).toEqual({
      name: 'Intro.mov',
      uri: 'file:///cache/import',
    });
  });

  it('rejects when the library resolves with an error code', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });
    await expect(deviceMediaPicker.pickFile('image', 'photos')).rejects.toThrow('permission');
  });

  it('returns null when the operator cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
    expect(await deviceMediaPicker.pickFile('image', 'photos')).toBeNull();
  });
});
