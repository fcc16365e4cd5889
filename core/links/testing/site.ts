import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Route = (response: ServerResponse) => unknown;

/** A real web server on loopback. `routes` can be changed while it runs; other paths are 404. */
export async function startSite(routes: Record<string, Route> = {}) {
  const requests: { path: string; headers: IncomingHttpHeaders; closed: Promise<unknown> }[] = [];
  const server = createServer(({ url: path = '', headers }, response) => {
    requests.push({ path, headers, closed: once(response, 'close') });
    const route = routes[path.replace(/\?.*/, '')];
    if (route) route(response);
    else html('<title>Not found</title>', { status: 404 })(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    routes,
    requests,
    port,
    paths: () => requests.map(({ path }) => path),
    url: (path: string, host = '127.0.0.1') => `http://${host}:${port}${path}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

export type Site = Awaited<ReturnType<typeof startSite>>;

export function html(body: string | Uint8Array, { status = 200, headers = {} } = {}): Route {
  return (response) =>
    response.writeHead(status, { 'Content-Type': 'text/html', ...headers }).end(body);
}

export function file(type: string, body: string | Uint8Array): Route {
  return html(body, { headers: { 'Content-Type': type } });
}

export function redirect(location: string): Route {
  return html('', { status: 302, headers: { Location: location, 'Set-Cookie': 'seen=1' } });
}

/** Sends `start`, then `filler` for as long as anyone reads. */
export function endless(start: string | Uint8Array, filler: string, type = 'text/html'): Route {
  return (response) => {
    const more = () => {
      while (!response.destroyed && response.write(filler.repeat(1000)));
    };
    response.writeHead(200, { 'Content-Type': type }).on('drain', more).write(start);
    more();
  };
}

/** Sends `start`, then nothing, and leaves the connection open. */
export function stalled(start: string): Route {
  return (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).write(start);
}

export function article(title: string, image?: string): string {
  const cover = image ? `<meta property="og:image" content="${image}">` : '';
  return `<!doctype html><meta charset="utf-8"><title>A site</title>
    <meta property="og:title" content="${title}">${cover}<body><p>Words for members only.`;
}
