import { execFileSync } from 'node:child_process';

/** The project's own files that match, whether or not they are committed yet. */
export function sourceFiles(pattern: string): string[] {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', pattern];
  return execFileSync('git', args, { encoding: 'utf8' }).split('\n').filter(Boolean);
}
