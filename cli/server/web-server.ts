import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { BACKUPS_PATH, PREVIEW_PATH, UserError, type Previewer } from '@notesort/core';
import sirv from 'sirv';
import { reportFailure } from '../output';
import { answerBackups } from './backups-endpoint';
import { answerPreview } from './preview-endpoint';

// Browser storage belongs to an origin. At another host name the notes would seem gone.
const HOST = '127.0.0.1';

/** Should a note's text ever be taken for markup, it can still run no script and load no image. */
const POLICY = [
  "default-src 'self'",
  // SQLite is WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  // The user's CouchDB may be at any address.
  'connect-src * blob: data:',
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

export interface WebServerOptions {
  readonly port: number;
  /** The folder that holds the built web app. */
  readonly root: string;
  /** The folder for copies of the web app's automatic backups. */
  readonly backups?: string;
  /** Fetches for the web app. Without one, the app is told that it is offline. */
  readonly previewer?: Previewer;
}

export function addressOf(server: Server): URL {
  return new URL(`http://${HOST}:${(server.address() as AddressInfo).port}/`);
}

function isForUs(request: IncomingMessage, address: URL): boolean {
  return request.headers.host === address.host;
}

/** Serves the web app on loopback. Any other name for this machine is sent to the one origin. */
export async function startWebServer(options: WebServerOptions): Promise<Server> {
  const { port, root, backups, previewer } = options;
  const files = sirv(root, {
    single: true,
    etag: true,
    dotfiles: true,
    setHeaders(response, path) {
      response.setHeader('Cache-Control', 'no-cache');
      // The one type of ours that sirv does not know.
      if (path.endsWith('.ico')) response.setHeader('Content-Type', 'image/x-icon');
    },
  });
  const server = createServer((request, response) => {
    const address = addressOf(server);
    response.setHeader('X-Content-Type-Options', 'nosniff');
    response.setHeader('Content-Security-Policy', POLICY);
    response.setHeader('Referrer-Policy', 'no-referrer');
    const breakOff = (failure: unknown): void => {
      reportFailure(failure);
      response.destroy();
    };
    if (request.url === PREVIEW_PATH) {
      answerPreview(request, response, { own: address, previewer }).catch(breakOff);
    } else if (backups && request.url?.startsWith(BACKUPS_PATH)) {
      answerBackups(request, response, { own: address, path: backups }).catch(breakOff);
    } else if (isForUs(request, address)) files(request, response);
    else response.writeHead(307, { Location: address.href }).end();
  });
  try {
    await once(server.listen(port, HOST), 'listening');
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw cause;
    throw new UserError(
      'bad-input',
      `Port ${port} is taken. If notesort is already running, open http://${HOST}:${port}/. ` +
        'Otherwise stop the other program. Another --port works too, but the browser keeps ' +
        'separate notes for each port.',
      { cause },
    );
  }
  return server;
}
