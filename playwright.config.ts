import { defineConfig } from '@playwright/test';

import { APP_URL, findChromium } from './e2e/support/environment';
import { SERVERS } from './e2e/support/servers';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: './e2e/support/buildBundle.ts',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Warsaw',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE *.localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['screenshots/**', 'benchmark/**'] },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'benchmark', testDir: 'e2e/benchmark' },
  ],
  webServer: SERVERS.map(server => ({
    ...server,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  })),
});
