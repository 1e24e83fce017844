import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const onPath = (name: string): string | undefined =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find((path) => existsSync(path));

/** The system's Chromium, if any, and unable to reach any other machine. */
export const CHROMIUM: LaunchOptions & { args: string[] } = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    onPath('chromium') ??
    onPath('chromium-browser'),
  args: [
    '--disable-background-networking',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    // Draws the map on a machine with no graphics card.
    '--enable-unsafe-swiftshader',
  ],
};

/** A phone in Bugis, with location allowed. */
export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  geolocation: { latitude: 1.29821, longitude: 103.85549, accuracy: 10 },
  permissions: ['geolocation'],
};
