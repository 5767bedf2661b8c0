import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Returns the standard output. Throws with all of the output if the command is missing or fails. */
export function runCommand(command: string, args: string[], workingDirectory = REPOSITORY_ROOT): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    // Expo would otherwise inherit Jest's NODE_ENV.
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (error) throw new Error(`Cannot run ${command}; check that it is on PATH: ${error.message}`);
  if (status !== 0) throw new Error(`${command} exited with status ${status}:\n${stdout}\n${stderr}`);
  return stdout;
}

export function runExpo(args: string[], workingDirectory = REPOSITORY_ROOT): void {
  runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...args], workingDirectory);
}

/** Returns absolute paths. `directory` is relative to the repository root. */
export function listFiles(directory: string, extension: string): string[] {
  const absoluteDirectory = path.join(REPOSITORY_ROOT, directory);
  return readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => path.join(absoluteDirectory, file));
}

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'pandawn-native-'));
}
