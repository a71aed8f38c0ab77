import type { MediaPicker } from '../../src/platform/media-picker';

export const browserMediaPicker: MediaPicker = {
  pickFile: (kind) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: kind === 'image' ? 'image/*' : 'video/*',
      });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, uri: URL.createObjectURL(file) } : null);
      };
      input.click();
    }),
};
