import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import {
  previewRequest,
  type Previewer,
  type PreviewOutcome,
  type ServedPreview,
} from '@notesort/core';
import { isFromOwnPage } from './own-page';

/** Holds the address of the longest note, however it is escaped. */
const MAX_REQUEST_BYTES = 128 * 1024;

function refusalOf(request: IncomingMessage, own: URL): number | undefined {
  if (!isFromOwnPage(request, own)) return 403;
  if (request.method !== 'POST') return 405;
  const length = request.headers['content-length'];
  if (length === undefined) return 411;
  return Number(length) > MAX_REQUEST_BYTES ? 413 : undefined;
}

function toServed(outcome: PreviewOutcome): ServedPreview {
  if (outcome.kind !== 'found') return outcome;
  const { kind, title, imageUrl, thumbnail: image } = outcome;
  const thumbnail = image && {
    format: image.format,
    base64: Buffer.from(image.bytes).toString('base64'),
  };
  return { kind, title, imageUrl, thumbnail };
}

/** Answers the web app with a link's preview, and never with the page. */
export async function answerPreview(
  request: IncomingMessage,
  response: ServerResponse,
  { own, previewer }: { readonly own: URL; readonly previewer: Previewer | undefined },
): Promise<void> {
  const refusal = refusalOf(request, own);
  if (refusal) return void response.writeHead(refusal, { Connection: 'close' }).end();
  const asked = previewRequest.safeParse(await json(request).catch(() => null));
  if (!asked.success) return void response.writeHead(400).end();

  const abandoned = new AbortController();
  response.on('close', () => abandoned.abort());
  const outcome = (await previewer?.fetch(asked.data.url, abandoned.signal)) ?? { kind: 'offline' };
  response
    .writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' })
    .end(JSON.stringify(toServed(outcome)));
}
