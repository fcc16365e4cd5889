import { rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildFuzzer, runRound } from './run-round';
import { TARGETS } from './targets';

// FUZZ_SEED asks for a long round with tight limits. The quick one leaves room for a slow machine.
const { FUZZ_SEED, FUZZ_SCALE = 20 } = process.env;
const round = FUZZ_SEED
  ? { seed: Number(FUZZ_SEED), scale: Number(FUZZ_SCALE), slack: 1 }
  : { seed: 1, scale: 1, slack: 10 };

const folder = resolve(`.cache/fuzz-${process.pid}`);
let keepsInputs = false;

beforeAll(() => buildFuzzer(folder), 120_000);
afterAll(() => void (keepsInputs || rmSync(folder, { recursive: true })));

// Each input has a deadline of its own.
test.for(Object.keys(TARGETS))(
  '%s: any input gives a valid result or a refusal in words, within the time and memory allowed',
  { timeout: 0 },
  async (name) => {
    const { accepted, refused, faults } = await runRound(folder, { name, ...round });
    keepsInputs ||= faults.length > 0;
    if (FUZZ_SEED) console.log(`${name}, seed ${round.seed}: ${accepted} read, ${refused} not`);
    expect(faults.join('\n\n')).toBe('');
    expect(accepted).toBeGreaterThan(0);
  },
);
