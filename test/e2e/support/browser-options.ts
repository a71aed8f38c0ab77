import { CHROMIUM_LAUNCH_OPTIONS } from '../../../dev/chromium';

export const TABLET = { width: 1194, height: 834 };
export const PHONE = { width: 390, height: 844 };

export const browserOptions = {
  actionTimeout: 30_000,
  launchOptions: {
    ...CHROMIUM_LAUNCH_OPTIONS,
    args: [
      ...CHROMIUM_LAUNCH_OPTIONS.args,
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  },
};
