import { execFileSync } from 'node:child_process';

/** Runs an installed package's executable offline and returns its stdout. Throws on failure. */
export function runPackageExecutable(commandArguments: string[], workingDirectory: string): string {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
