const { defineConfig } = require('@playwright/test');
const { API_URL, APP_URL, USES_DEV_SERVERS } = require('./e2e/support/addresses');
const { getE2eDatabaseUrl } = require('./dev/runner/settings');

const webServer = [
  {
    name: 'server',
    command: 'go run ./dev -reset',
    cwd: 'server',
    url: `${API_URL}/readyz`,
    timeout: 10 * 60_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    env: {
      DATABASE_URL: getE2eDatabaseUrl(process.env),
      LISTEN_ADDRESS: new URL(API_URL).host,
      PUBLIC_URL: API_URL,
      APP_REDIRECT_URIS: `${APP_URL}/auth`,
      APP_DOWNLOAD_URL: 'https://riverside.example/app',
      MEDIA_DIRECTORY: '../build/e2e-media',
    },
  },
  {
    name: 'app',
    command: [
      'expo export --platform web --output-dir build/web dev',
      `sirv dev/build/web --single --quiet --port ${new URL(APP_URL).port}`,
    ].join(' && '),
    url: APP_URL,
    timeout: 15 * 60_000,
    env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1' },
  },
];

module.exports = defineConfig({
  outputDir: 'build/e2e-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: USES_DEV_SERVERS ? undefined : webServer,
});
