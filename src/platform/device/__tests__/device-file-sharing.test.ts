import { deviceFileSharing } from '../device-file-sharing';

// Like the library, it rejects a cancelled share unless `failOnCancel` is false.
jest.mock('react-native-share', () => ({
  async open({ failOnCancel = true }) {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  },
}));

it('resolves when the operator cancels the share sheet', async () => {
  await expect(deviceFileSharing.shareFile('file:///a.mp4', 'video/mp4')).resolves.toBeUndefined();
});
