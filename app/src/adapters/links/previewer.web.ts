import { PREVIEW_PATH, servedPreview, type Previewer, type PreviewOutcome } from '@notesort/core';

/** A browser opens six connections to a server, and the app's own files need one. */
const AT_ONCE = 5;

function fromBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_, at) => binary.charCodeAt(at));
}

async function askServer(url: string, signal: AbortSignal): Promise<PreviewOutcome> {
  const response = await fetch(PREVIEW_PATH, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ url }),
    redirect: 'manual',
    signal,
  }).catch(() => null);
  if (!response) return { kind: 'offline' };
  const { data: served } = servedPreview.safeParse(await response.json().catch(() => null));
  if (!served) return { kind: 'unavailable' };
  if (served.kind !== 'found') return served;
  const { thumbnail: image } = served;
  return {
    ...served,
    thumbnail: image && { format: image.format, bytes: fromBase64(image.base64) },
  };
}

/** The `notesort` server is always on loopback. No other host is told what the user saves. */
export const previewer: Previewer | undefined =
  location.hostname === '127.0.0.1' ? { atOnce: AT_ONCE, fetch: askServer } : undefined;

export function onReconnect(listener: () => void): void {
  addEventListener('online', listener);
}
