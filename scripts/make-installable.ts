import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { build } from 'esbuild';

const WORKER = 'service-worker.js';
const ICONS = ['icon.png', 'splash-icon.png'];

/** Adds to an exported web app its icons, and the worker that keeps a copy of all its files. */
export async function makeInstallable(root: string): Promise<void> {
  for (const icon of ICONS) cpSync(join('app/assets', icon), join(root, 'icons', icon));
  const files = readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((name) => name !== WORKER && statSync(join(root, name)).isFile())
    .sort()
    .map((name) => {
      const hash = createHash('sha256')
        .update(readFileSync(join(root, name)))
        .digest('base64');
      // With `integrity`, the browser refuses a file that a later build has replaced meanwhile.
      const url = encodeURI(`/${name.replaceAll(sep, '/')}`);
      return { url, revision: hash, integrity: `sha256-${hash}` };
    });
  await build({
    entryPoints: ['app/src/offline/service-worker.ts'],
    outfile: join(root, WORKER),
    bundle: true,
    minify: true,
    define: { BUILD_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
