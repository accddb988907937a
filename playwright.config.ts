import { defineConfig } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';

import { PORTS, PREVIEW_URL, SIMULATOR_URL } from './e2e/support/addresses';

/** Without a Chromium on PATH or in CHROMIUM_PATH, Playwright uses its own download. */
function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => fs.existsSync(candidate));
}

const SMALL_VIEWPORT = { width: 360, height: 640 };

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1, timeout: 300_000 },
    ...(['light', 'dark'] as const).flatMap((colorScheme) => [
      {
        name: `screens-${colorScheme}`,
        testDir: 'e2e/screenshots',
        use: { colorScheme, deviceScaleFactor: 2 },
      },
      {
        name: `screens-${colorScheme}-small`,
        testDir: 'e2e/screenshots',
        use: { colorScheme, viewport: SMALL_VIEWPORT },
      },
    ]),
  ],
  webServer: [
    {
      command: 'npm run --silent dev:server -- --temporary',
      url: `${SIMULATOR_URL}/health`,
      env: {
        API_PORT: String(PORTS.apiPort),
        REALTIME_PORT: String(PORTS.realtimePort),
        SIMULATOR_PORT: String(PORTS.simulatorPort),
        DEV_HOST: '127.0.0.1',
      },
      gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
      timeout: 180_000,
    },
    {
      command: `expo export dev --platform web && expo serve dev/dist --port ${PORTS.previewPort}`,
      url: PREVIEW_URL,
      timeout: 400_000,
    },
  ],
});
