import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { build } from 'esbuild';

const HEAP_MB = 512;
/** For a parser that never returns. One that is merely slow fails its target's budget. */
const DEADLINE_MS = 30_000;
const MAX_FAULTS = 8;

export interface Round {
  readonly name: string;
  readonly seed: number;
  /** Multiplies the number of inputs. */
  readonly scale: number;
  /** Multiplies the time that each may take. */
  readonly slack: number;
}

export interface Report {
  readonly began?: number;
  readonly accepted?: boolean;
  readonly fault?: string;
}

/** The folder must be inside the checkout, so that the program finds better-sqlite3. */
export async function buildFuzzer(folder: string): Promise<void> {
  mkdirSync(folder, { recursive: true });
  await build({
    entryPoints: [join(import.meta.dirname, 'try-inputs.ts')],
    outfile: join(folder, 'try-inputs.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['better-sqlite3'],
    banner: {
      js: `import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
    },
  });
}

/** Tries one target in a process of its own, and starts another after a hang or a crash. */
export async function runRound(folder: string, round: Round) {
  const inputFile = join(folder, round.name.replaceAll(' ', '-'));
  const result = { accepted: 0, refused: 0, faults: [] as string[] };
  let index = -1;

  function addFault(fault: string): void {
    const file = `${inputFile}-${index}`;
    const start = readFileSync(file, 'utf8').slice(0, 300);
    const cause = fault.split('\n').slice(0, 4).join('\n').slice(0, 700);
    result.faults.push(`Seed ${round.seed}, input ${index} (${file}): ${start}\n${cause}`);
  }

  while (result.faults.length < MAX_FAULTS) {
    const from = index + 1;
    const program = [`--max-old-space-size=${HEAP_MB}`, join(folder, 'try-inputs.mjs')];
    const child = spawn(process.execPath, [
      ...program,
      JSON.stringify({ ...round, from, inputFile }),
    ]);
    let errors = '';
    child.stderr.on('data', (text) => (errors += text));
    const closed = once(child, 'close');
    const deadline = setTimeout(() => child.kill('SIGKILL'), DEADLINE_MS * round.slack);
    for await (const line of createInterface(child.stdout)) {
      const { began, accepted, fault } = JSON.parse(line) as Report;
      deadline.refresh();
      if (began !== undefined) index = began;
      else if (fault === undefined) result[accepted ? 'accepted' : 'refused']++;
      else if (result.faults.length < MAX_FAULTS) addFault(fault);
      else child.kill('SIGKILL');
    }
    const [status] = await closed;
    clearTimeout(deadline);
    if (status === 0 || result.faults.length >= MAX_FAULTS) break;
    if (index < from) throw new Error(`The fuzzer did not start. ${errors}`);
    copyFileSync(inputFile, `${inputFile}-${index}`);
    addFault(child.killed ? 'It did not end.' : `It crashed, or ran out of memory. ${errors}`);
  }
  return result;
}
