import { rmSync } from 'node:fs';
import { buildCli } from './build-cli';
import { exportWeb } from './export-web';
import { makeInstallable } from './make-installable';

rmSync('dist', { recursive: true, force: true });
await buildCli('dist');
exportWeb('dist/web');
await makeInstallable('dist/web');
