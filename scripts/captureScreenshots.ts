import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- <outputDirectory> [playwright arguments]');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    ...playwrightArguments,
    '--project=dark-*',
    '--project=light-*',
  ],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY: resolve(outputDirectory) } },
);
process.exitCode = status ?? 1;
