import type { PreviewOutcome } from '../previewer';

export function found(title: string | null, withPicture = true): PreviewOutcome {
  return {
    kind: 'found',
    title,
    imageUrl: withPicture ? 'https://example.org/cover.jpg' : null,
    thumbnail: withPicture ? { format: 'jpeg', bytes: Uint8Array.of(1, 2, 3) } : null,
  };
}

/** Answers with `answer`, which a test can change. While that is null, visits stay open. */
export function createFakePreviewer(answer: PreviewOutcome | null = found('Notes on sleep')) {
  const previewer = {
    atOnce: 3,
    answer,
    visits: [] as { url: string; signal: AbortSignal; end: (outcome: PreviewOutcome) => void }[],
    fetch: (url: string, signal: AbortSignal) =>
      new Promise<PreviewOutcome>((end) => {
        previewer.visits.push({ url, signal, end });
        signal.addEventListener('abort', () => end({ kind: 'failed' }));
        if (previewer.answer) end(previewer.answer);
      }),
  };
  return previewer;
}
