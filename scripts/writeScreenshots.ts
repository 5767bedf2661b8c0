import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);

if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [Playwright options]');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', '--project=screens', ...playwrightArguments],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIR: path.resolve(outputDirectory) } },
);
process.exit(status ?? 1);
