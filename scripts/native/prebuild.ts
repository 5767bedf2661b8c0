import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { listFiles, REPOSITORY_ROOT, runCommand, runExpo } from './repository';

const COPIED_PATHS = ['app.config.ts', 'app.json', 'package.json', 'plugins'];
const LINKED_DIRECTORIES = ['assets', 'modules', 'node_modules'];

export const RINGTONE_FILE_NAMES = listFiles('assets/sounds', '.wav').map((file) => path.basename(file));

/** Generates the native project in the empty `projectDirectory`, which leaves the repository untouched. */
export function prebuildProject(platform: 'android' | 'ios', projectDirectory: string): void {
  for (const name of COPIED_PATHS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  for (const name of LINKED_DIRECTORIES) {
    symlinkSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), 'junction');
  }
  runExpo(['prebuild', '--platform', platform, '--no-install'], projectDirectory);
}

/** Returns the module list that Gradle or CocoaPods would receive. */
export function resolveAutolinking(platform: 'android' | 'apple'): unknown {
  const args = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
  return JSON.parse(runCommand(process.execPath, args));
}
