import { cpSync, mkdtempSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildChildren, runChild } from './testing/run-child';
import { SCENARIOS } from './testing/scenarios';

/** Shared among capture, edit, import, sync and migration. A recovery gets as many as each. */
const KILLS = Number(process.env.FAULT_KILLS ?? 5);
const SEED = Number(process.env.FAULT_SEED ?? 1);
/** A small file system to fill up. Without one, a limit on the size of files stands in. */
const DISK = process.env.FAULT_DISK;

const KILLS_EACH = Math.ceil(KILLS / 5);
const FULL_DISKS_EACH = Math.ceil(KILLS / 25);
/** A fault that comes after the work has ended is checked too, but does not count. */
const TRIES_FOR_ONE = 20;
const KB = 1024;

beforeAll(buildChildren);

function scratch(parent = tmpdir()) {
  const folder = mkdtempSync(join(parent, 'notesort-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function shares(count: number): number[] {
  const draws = fc.noBias(fc.integer({ min: 0, max: 9999 }));
  return fc.sample(draws, { seed: SEED, numRuns: count * TRIES_FOR_ONE }).map((n) => n / 10_000);
}

test.each(Object.entries(SCENARIOS))(
  'kills and a full disk during %s lose nothing',
  { timeout: 120_000 * KILLS_EACH },
  async (name, prepare) => {
    const template = scratch();
    const { work, reset, check } = await prepare(template, scratch);
    function fresh(parent?: string) {
      const data = scratch(parent);
      cpSync(template, data, { recursive: true });
      reset?.();
      return data;
    }

    const { trace: whole, status } = await runChild(fresh(), work);
    expect(status).toBe(0);
    const [from, to] =
      name === 'migration'
        ? [1, whole.indexOf('T.')]
        : [whole.indexOf('T'), whole.lastIndexOf('T')];

    const landed = { kills: 0, inTransaction: 0, late: 0, fullDisks: 0 };
    for (const share of shares(KILLS_EACH)) {
      if (landed.kills === KILLS_EACH) break;
      const data = fresh();
      const run = await runChild(data, work, { killAt: from + share * (to - from) });
      const isInside = run.killed && run.trace.length <= to + 1;
      landed[isInside ? 'kills' : 'late']++;
      if (isInside && run.trace.endsWith('T')) landed.inTransaction++;
      await check(data, run.printed);
      rmSync(data, { recursive: true });
    }

    for (const share of shares(FULL_DISKS_EACH)) {
      if (landed.fullDisks === FULL_DISKS_EACH) break;
      const data = fresh(DISK);
      const room = Math.round(share * (name === 'migration' ? 200 : 800)) * KB;
      const ballast = join(data, 'ballast');
      if (DISK) {
        const { bavail, bsize } = statfsSync(DISK);
        writeFileSync(ballast, Buffer.alloc(bavail * bsize - room));
      }
      const run = await runChild(data, work, DISK ? {} : { blocks: room / 512 });
      rmSync(ballast, { force: true });
      if (run.status !== 0) {
        landed.fullDisks++;
        expect(run.status).toBe(1);
        expect(run.stderr).toMatch(/^(notesort: .*(full|free space).*\n)+$/);
      }
      await check(data, run.printed);
      rmSync(data, { recursive: true });
    }

    console.log(
      `${name}: ${landed.kills} kills inside the work, ${landed.inTransaction} of them in an open ` +
        `transaction (${landed.late} more came too late); ${landed.fullDisks} on a full disk`,
    );
    expect(landed).toMatchObject({ kills: KILLS_EACH, fullDisks: FULL_DISKS_EACH });
  },
);
