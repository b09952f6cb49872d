import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { MIDDAY_ZONE } from '../../__tests__/support/midday.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = process.env.PATH.split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)))
  .find(existsSync);

/** CHROMIUM_PATH, else a Chromium on the PATH, else Playwright's own. */
export const BROWSER = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ['--disable-quic', '--use-fake-device-for-media-stream'],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: MIDDAY_ZONE,
  reducedMotion: 'reduce',
  serviceWorkers: 'block',
};
