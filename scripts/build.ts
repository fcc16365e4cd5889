import { execSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { buildCli } from './build-cli';

// Progress goes to standard error: `npm pack` prints the package's name on standard output.
rmSync('dist', { recursive: true, force: true });
await buildCli('dist');
execSync('npx expo export --platform web --output-dir ../dist/web', {
  cwd: 'app',
  stdio: ['ignore', process.stderr, process.stderr],
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
});
