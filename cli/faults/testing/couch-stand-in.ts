import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** What the client asks for. */
const PAGE = 500;

interface Doc {
  _id: string;
  _rev?: string;
}

/** As much of CouchDB as a sync without photos uses. `docs` is in the order of their last saves. */
export async function couchStandIn() {
  const couch = { docs: new Map<string, Doc>(), url: '' };
  let saves = 0;

  function save(doc: Doc) {
    if (couch.docs.get(doc._id)?._rev !== doc._rev) return { id: doc._id, error: 'conflict' };
    const rev = String(++saves);
    couch.docs.delete(doc._id);
    couch.docs.set(doc._id, { ...doc, _rev: rev });
    return { id: doc._id, rev };
  }

  async function answer(request: IncomingMessage) {
    const { pathname, searchParams } = new URL(request.url!, couch.url);
    const body = (request.method === 'POST' ? await json(request) : {}) as Record<string, never[]>;
    if (pathname.endsWith('_bulk_docs')) return body.docs.map(save);
    if (pathname.endsWith('_all_docs')) {
      return { rows: body.keys.map((key) => ({ doc: couch.docs.get(key) })) };
    }
    if (!pathname.endsWith('_changes')) return { userCtx: { roles: [] }, database: 'notes' };
    const since = searchParams.get('since');
    const changed = [...couch.docs.values()].filter(({ _rev }) => Number(_rev) > Number(since));
    const page = changed.slice(0, PAGE);
    return { results: page.map((doc) => ({ doc })), last_seq: page.at(-1)?._rev ?? since };
  }

  const server = createServer((request, response) => {
    answer(request).then(
      (reply) => response.setHeader('Content-Type', 'application/json').end(JSON.stringify(reply)),
      // The client was killed while it was sending.
      () => response.destroy(),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  couch.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/notes`;
  return couch;
}
