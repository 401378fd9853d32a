import { defineConfig } from '@playwright/test';
import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      // Without the variable, Playwright uses the browser from `npx playwright install chromium`.
      executablePath: process.env.CHROMIUM_PATH,
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: /e2e\/[^/]+\.spec\.ts/ },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      timeout: 900_000,
      expect: { timeout: 120_000 },
    },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
  webServer: [
    {
      command: 'poetry run python -m dev prepare --reset && poetry run python -m dev api',
      cwd: '../backend',
      env: { DATABASE_NAME: 'evenstep_e2e', PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      stderr: 'ignore',
      timeout: 300_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npm run export:web && npx serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${APP_PORT} dist`,
      cwd: 'dev',
      env: { EXPO_PUBLIC_API_URL: API_URL, NO_UPDATE_CHECK: '1' },
      url: APP_URL,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
