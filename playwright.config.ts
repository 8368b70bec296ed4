import { defineConfig } from '@playwright/test';
import { API_URL, APP_URL, TEST_PORTS, usesRunningApp } from './e2e/support/addresses';
import { CHROMIUM_ARGUMENTS, findChromium } from './e2e/support/chromium';

const START_TIMEOUT_MS = 15 * 60_000;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'sr-Latn-RS',
    timezoneId: 'Europe/Belgrade',
    screenshot: 'only-on-failure',
    actionTimeout: 45_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'tests', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: usesRunningApp
    ? []
    : [
        {
          command: 'tsx --conditions=@tanjir/source e2e/support/startTestBackend.ts',
          url: `${API_URL}/health/ready`,
          timeout: START_TIMEOUT_MS,
        },
        {
          command: `npm exec -w dev -- expo export --platform web && expo serve dev/dist --port ${TEST_PORTS.app}`,
          env: { EXPO_PUBLIC_API_PORT: String(TEST_PORTS.api), EXPO_NO_TELEMETRY: '1' },
          url: APP_URL,
          timeout: START_TIMEOUT_MS,
        },
      ],
});
