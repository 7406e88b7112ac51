import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const executablePath = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

const DEV_PORT = 5173;
const BUNDLE_PORT = 5175;
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';
// A killed Vite server leaves its lock behind, which stops the next one from starting.
const GRACEFUL_SHUTDOWN = { signal: 'SIGTERM', timeout: 10_000 } as const;

const getUrl = (port: number) => `http://127.0.0.1:${port}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: getUrl(BUNDLE_PORT),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys', use: { baseURL: getUrl(DEV_PORT) } },
    { name: 'accessibility', testDir: 'e2e/states' },
    { name: 'screenshots', testDir: 'e2e/states' },
  ],
  webServer: [
    {
      command: 'npm run dev',
      url: getUrl(DEV_PORT),
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: GRACEFUL_SHUTDOWN,
    },
    {
      // The many states load faster from one bundle. A development build keeps React's warnings.
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${BUNDLE_PORT}`,
      env: { NODE_ENV: 'development' },
      url: getUrl(BUNDLE_PORT),
      timeout: 300_000,
      gracefulShutdown: GRACEFUL_SHUTDOWN,
    },
  ],
});
