import { png } from '../../testing/png';
import type { PreviewOutcome } from '../previewer';

export function found(title: string, bytes: Uint8Array = png()): PreviewOutcome {
  return {
    kind: 'found',
    title,
    imageUrl: 'https://example.org/cover.png',
    thumbnail: { format: 'png', bytes },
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
