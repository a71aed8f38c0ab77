import which from 'which';

export const TABLET = { width: 1194, height: 834 };
export const PHONE = { width: 390, height: 844 };

export const browserOptions = {
  actionTimeout: 30_000,
  launchOptions: {
    executablePath:
      process.env.CHROMIUM_PATH ??
      which.sync('chromium', { nothrow: true }) ??
      which.sync('chromium-browser'),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  },
};
