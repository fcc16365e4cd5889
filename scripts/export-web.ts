import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

/** Bundles the web app. Progress goes to standard error, since `npm pack` prints a name on the other. */
export function exportWeb(folder: string): void {
  const expo = createRequire(resolve('app/package.json')).resolve('expo/bin/cli');
  const args = [expo, 'export', '--platform', 'web', '--output-dir', resolve(folder)];
  execFileSync(process.execPath, args, {
    cwd: 'app',
    stdio: ['ignore', process.stderr, process.stderr],
    // The iOS targets' plugin warns of a missing team, even in a build for the web.
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      NOTESORT_APPLE_TEAM_ID: 'none',
    },
  });
}
