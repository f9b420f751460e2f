import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import { API_URL, ports, PREVIEW_URL } from './e2e/environment';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
databaseUrl.pathname = `/dormer_e2e_${ports.api}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    // Not the seeded office's zone, so that a date shown in the phone's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    locale: 'en-US',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: [
    {
      command: 'tsx dev/start.ts --e2e',
      url: `${API_URL}/health`,
      env: {
        API_PORT: String(ports.api),
        DATABASE_URL: databaseUrl.href,
        DEV_DATA_DIRECTORY: `${__dirname}/.dev/e2e`,
      },
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
    },
    {
      command: `serve --single --no-clipboard --no-compression --listen tcp://localhost:${ports.preview} dev/preview/dist`,
      url: PREVIEW_URL,
      env: { NO_UPDATE_CHECK: '1' },
    },
  ],
});
