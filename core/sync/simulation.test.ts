import { test } from 'vitest';
import { playHistory } from '../testing/sync-history';

// `npm run test:histories` plays 1,000. To replay one, add `-- -t 'history 17:'`.
const seeds = Array.from({ length: Number(process.env.SYNC_HISTORIES ?? 20) }, (_, seed) => seed);

test.each(seeds)(
  'history %i: three devices converge, lose no typed text and revive nothing unedited',
  playHistory,
);
