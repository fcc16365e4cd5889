import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

const KTLINT = 'ktlint=1.8.0';
const PREFIX = resolve('.cache/ktlint');
const PLACE = ['--root-prefix', resolve('.cache/mamba'), '--prefix', PREFIX];

/** Syntax and style only. The first run installs ktlint, with its Java, from conda-forge. */
export function lintKotlin(files: readonly string[]): string[] {
  if (spawnSync('micromamba', ['--version']).error) {
    return ['Kotlin was not linted. Install micromamba, which fetches ktlint.'];
  }
  if (!existsSync(join(PREFIX, 'bin/ktlint'))) {
    const from = ['--channel', 'conda-forge', '--override-channels'];
    execFileSync('micromamba', ['create', '--yes', '--quiet', ...PLACE, ...from, KTLINT]);
  }
  const { status, stdout, stderr } = spawnSync(
    'micromamba',
    ['run', ...PLACE, 'ktlint', ...files],
    {
      encoding: 'utf8',
    },
  );
  return status === 0 ? [] : [`ktlint failed:\n${stdout}${stderr}`];
}
