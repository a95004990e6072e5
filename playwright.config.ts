import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/lib/chromium';
import { TEST_DIR, WEB_PORT } from './scripts/lib/testStack';

export const serverOf = (build: string, port: number) => ({
  command: `npx serve --single --no-clipboard --no-request-logging --no-compression -l tcp://127.0.0.1:${port} "${TEST_DIR}/${build}"`,
  env: { NO_UPDATE_CHECK: '1' },
  url: `http://127.0.0.1:${port}`,
});

const app = serverOf('web', WEB_PORT);

export default defineConfig({
  testDir: 'e2e',
  outputDir: `${TEST_DIR}/results`,
  fullyParallel: true,
  workers: '100%',
  forbidOnly: !!process.env.CI,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: app.url,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  webServer: app,
});
