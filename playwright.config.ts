import { defineConfig } from '@playwright/test';
import which from 'which';

const BASE_URL = 'http://localhost:8081';

export default defineConfig({
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screens', testDir: 'e2e/screens' },
  ],
  fullyParallel: true,
  // A test that passes only on its second run is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.SCREENSHOT_DIR ? 2 : 1,
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: which.sync(String(process.env.CHROMIUM_PATH ?? 'chromium')),
      // With no capture device, a test never opens the developer's webcam.
      args: ['--disable-quic', '--use-fake-device-for-media-stream=device-count=0'],
    },
  },
  webServer: {
    command: 'npm run dev',
    url: BASE_URL,
    timeout: 300_000,
    reuseExistingServer: !process.env.CI,
  },
});
