import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const COMMAND_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** WebGL without a GPU. */
export const SOFTWARE_GL_ARGS = [
  '--use-angle=swiftshader-webgl',
  '--enable-unsafe-swiftshader',
];

export function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const commandPaths = COMMAND_NAMES.flatMap(name =>
    PATH.split(delimiter).map(directory => join(directory, name)),
  );
  const path =
    CHROMIUM_PATH ?? [...commandPaths, ...MACOS_PATHS].find(existsSync);
  if (!path) {
    throw new Error(
      `PATH has none of ${COMMAND_NAMES.join(', ')}; set CHROMIUM_PATH`,
    );
  }
  return path;
}
