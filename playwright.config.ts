import { defineConfig } from '@playwright/test';
import which from 'which';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find((path) => path !== null);

const SCREENSHOT_VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

const screenshotProjects = (['dark', 'light'] as const).flatMap((colorScheme) =>
  SCREENSHOT_VIEWPORTS.map((viewport) => ({
    name: `${colorScheme}-${viewport.width}x${viewport.height}`,
    testMatch: 'screenshots/*.scenes.ts',
    use: { colorScheme, viewport },
  })),
);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    actionTimeout: 15_000,
    launchOptions: { executablePath, args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmarks', testMatch: 'benchmarks/*.bench.ts', timeout: 600_000 },
    ...screenshotProjects,
  ],
  webServer: { command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${port}`, port },
});
