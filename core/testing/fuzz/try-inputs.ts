import { writeFileSync, writeSync } from 'node:fs';
import fc from 'fast-check';
import { damaged, grown } from './mutate';
import type { Report, Round } from './run-round';
import { TARGETS } from './targets';

// The child process of `runRound`. It writes without waiting, so a hang loses no report.

const MS_PER_NOTE = 3;
const INPUTS_PER_GROWN = 8;

const { name, seed, scale, slack, from, inputFile } = JSON.parse(process.argv[2]!) as Round & {
  from: number;
  inputFile: string;
};
const target = TARGETS[name]!;
const report = (line: Report) => writeSync(1, `${JSON.stringify(line)}\n`);

function processorMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

const [small, large] = [damaged(target), grown(target)];
for (let index = from; index < target.runs * scale; index++) {
  const inputs = (index + 1) % INPUTS_PER_GROWN === 0 ? large : small;
  const input = fc.sample(fc.noBias(inputs), {
    seed: Math.imul(seed, 1_000_003) + index,
    numRuns: 1,
  })[0]!;
  writeFileSync(inputFile, JSON.stringify(input));
  report({ began: index });
  try {
    // The first input also pays for compiling the code.
    if (index === from) await target.check(fc.sample(target.valid, { seed, numRuns: 1 })[0]!);
    const started = processorMs();
    const { accepted, notes = 0 } = await target.check(input);
    const took = Math.round(processorMs() - started);
    const allowed = (target.budgetMs + notes * MS_PER_NOTE) * slack;
    if (took > allowed) throw new Error(`It took ${took} ms, and ${allowed} ms are allowed.`);
    report({ accepted });
  } catch (fault) {
    writeFileSync(`${inputFile}-${index}`, JSON.stringify(input));
    report({ fault: (fault as Error).stack ?? `${fault}` });
  }
}
process.exit();
