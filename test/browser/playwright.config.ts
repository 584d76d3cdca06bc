import {defineConfig} from '@playwright/test';
import {findChromium, SOFTWARE_GL_ARGS} from '../../scripts/chromium';

const PORT = 5193;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../out/browser-tests',
  reporter: 'list',
  workers: 1,
  // Two software H.264 encoders on two slow cores set these limits.
  timeout: 300_000,
  expect: {timeout: 60_000},
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: {width: 390, height: 844},
    actionTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium(), args: SOFTWARE_GL_ARGS},
  },
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    cwd: '../..',
    port: PORT,
  },
});
