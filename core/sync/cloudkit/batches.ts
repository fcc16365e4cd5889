import { failed, type Failure } from './bridge';
import { succeeded } from './failures';

// Apple's guideline is 400 items and 2 MB for a request, and it may change without notice.
export const BATCH_ITEMS = 200;
const BATCH_BYTES = 1_500_000;

function cut<Item>(items: readonly Item[], bytesOf: (item: Item) => number): Item[][] {
  const batches: Item[][] = [];
  let [batch, bytes] = [[] as Item[], 0];
  for (const item of items) {
    if (batch.length === 0 || batch.length === BATCH_ITEMS || bytes + bytesOf(item) > BATCH_BYTES) {
      batches.push((batch = []));
      bytes = 0;
    }
    batch.push(item);
    bytes += bytesOf(item);
  }
  return batches;
}

/**
 * Sends items in batches, and halves one that CloudKit finds too large. `read` gets each item's own
 * result as its batch returns, and stops the rest by throwing. An item that is too large even alone
 * has `limitExceeded` as its result.
 */
export async function inBatches<Item, Result extends object>(
  items: readonly Item[],
  request: {
    bytesOf: (item: Item) => number;
    send: (batch: Item[]) => Promise<{ results: (Result | Failure)[] } | Failure>;
    read: (item: Item, result: Result | Failure) => void;
  },
): Promise<void> {
  async function send(batch: Item[]): Promise<void> {
    const reply = await request.send(batch);
    if (!failed(reply, 'limitExceeded')) {
      const { results } = succeeded(reply);
      batch.forEach((item, at) => request.read(item, results[at] ?? { error: 'unanswered' }));
    } else if (batch.length === 1) {
      batch.forEach((item) => request.read(item, { error: 'limitExceeded' }));
    } else {
      await send(batch.slice(0, batch.length >> 1));
      await send(batch.slice(batch.length >> 1));
    }
  }
  for (const batch of cut(items, request.bytesOf)) await send(batch);
}
