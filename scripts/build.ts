import { execSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { buildCli } from './build-cli';
import { makeInstallable } from './make-installable';

// Progress goes to standard error: `npm pack` prints the package's name on standard output.
rmSync('dist', { recursive: true, force: true });
await buildCli('dist');
execSync('npx expo export --platform web --output-dir ../dist/web', {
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
await makeInstallable('dist/web');
