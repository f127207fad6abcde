const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./dev_scripts/findChromium');

const PORT = process.env.PORT ?? '8090';
const baseURL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  timeout: 600_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
    permissions: ['microphone'],
    locale: 'es-ES',
    timezoneId: 'Europe/Madrid',
    viewport: { width: 1000, height: 876 },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node dev/serve.js',
    env: { PORT },
    url: `${baseURL}/app.js`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
