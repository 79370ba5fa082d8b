import { existsSync } from 'node:fs';
import path from 'node:path';

/** In order of preference. The headless shell builds no browser interface, so it is faster. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromiumPath;
}
