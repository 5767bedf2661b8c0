import { rmSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, runCommand } from '../repository';

const DOMAIN_DIRECTORY = 'modules/system-alarm/android/src/main/java/app/pandawn/systemalarm/domain';
const TEST_DIRECTORY = 'modules/system-alarm/android/__tests__';

/** Returns a `[title, failure]` pair for each Kotlin test. */
function runKotlinTests() {
  const outputDirectory = createTemporaryDirectory();
  const jarFile = path.join(outputDirectory, 'tests.jar');
  try {
    runCommand('kotlinc', ['-Werror', '-include-runtime', '-d', jarFile, DOMAIN_DIRECTORY, TEST_DIRECTORY]);
    const output = runCommand('java', ['-jar', jarFile, 'test/vectors/next-occurrence.csv']);
    return output.match(/.+/g).map((line) => line.split('\t'));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

test('ktlint accepts every Kotlin file', () => {
  expect(runCommand('ktlint', ['--relative', 'modules/**/*.kt', '!**/build/**'])).toBe('');
});

test.each(runKotlinTests())('%s', (_title, failure) => {
  expect(failure).toBe('');
});
