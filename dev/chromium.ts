import which from 'which';

/** For the installed Chromium, which then makes no request of its own. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true }) ??
    undefined,
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--autoplay-policy=no-user-gesture-required',
  ],
};
