import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));

/** Writes the command, with the core bundled in, and the sorter's weights beside it. */
export async function buildCli(folder: string): Promise<string> {
  const outfile = join(folder, 'notesort.js');
  await build({
    entryPoints: { notesort: join(root, 'cli/main.ts') },
    outdir: folder,
    // What few commands need, such as fetching, is not even parsed by the others.
    splitting: true,
    bundle: true,
    minify: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3'],
    banner: {
      // Bundled CommonJS packages load Node's own modules through `require`.
      js: `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
    },
  });
  await copyFile(join(root, 'core/sorting/built-in/weights.bin'), join(folder, 'weights.bin'));
  return outfile;
}
