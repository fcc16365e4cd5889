import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import open from 'open';
import { previewer } from '../adapters/previewer';
import type { SharedOptions } from '../options';
import { addressOf, startWebServer } from '../server/web-server';

export interface ServeOptions extends SharedOptions {
  readonly port: number;
  readonly open: boolean;
}

export async function serve(options: ServeOptions): Promise<void> {
  // Developers point this at their own export of the app.
  const root = process.env.NOTESORT_WEB_ROOT ?? fileURLToPath(new URL('web', import.meta.url));
  const server = await startWebServer({
    port: options.port,
    root,
    backups: join(options.data, 'browser-backups'),
    previewer: options.offline ? undefined : previewer({ thumbnails: true }),
  });
  const url = addressOf(server).href;
  console.log(options.json ? JSON.stringify({ url }) : `Notesort is at ${url} (Ctrl-C stops it)`);
  if (!options.open) return;
  const browser = await open(url);
  browser.on('error', () =>
    console.error('No browser could be started. Open that address in one.'),
  );
}
