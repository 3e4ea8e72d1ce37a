import { aptInstall, canUseApt, findOnPath, run } from './steps.mjs';

/** Undefined leaves Playwright to use its own download. */
export const findChromium = () =>
  findOnPath('chromium', 'chromium-browser', 'google-chrome');

export function installChromium() {
  if (findChromium()) return;
  if (canUseApt()) return aptInstall('chromium');
  run('npx', ['playwright', 'install', 'chromium'], {
    advice:
      'The browser tests need Chromium. Install it so that `chromium` is on PATH, and run the command again.',
  });
}
