import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

// What can be checked of native code without its SDKs: that Swift parses and modules are linked.

function tracked(pattern: string): string[] {
  return execSync(`git ls-files "${pattern}"`, { encoding: 'utf8' }).split('\n').filter(Boolean);
}

/** The parser marks what it cannot read, and makes up an empty token for one that is missing. */
function faultsIn(node: SgNode): SgNode[] {
  const missing = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || missing ? [node] : node.children().flatMap(faultsIn);
}

function syntaxFaults(source: string): number[] {
  return faultsIn(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}

function unlinked(platform: 'apple' | 'android'): string[] {
  const linked = execSync(`npx expo-modules-autolinking resolve -p ${platform} --json`, {
    cwd: 'app',
    encoding: 'utf8',
  });
  return tracked('app/modules/*/expo-module.config.json')
    .flatMap((file): string[] => JSON.parse(readFileSync(file, 'utf8'))[platform]?.modules ?? [])
    .filter((name) => !linked.includes(`"${name}"`))
    .map((name) => `${name} is not autolinked for ${platform}`);
}

registerDynamicLanguage({ swift });
const swiftFiles = tracked('*.swift');
const problems = [
  ...['func f() { g(', 'let = 1'].flatMap((broken) =>
    syntaxFaults(broken).length > 0 ? [] : `The parser accepts broken Swift: ${broken}`,
  ),
  ...swiftFiles.flatMap((file) =>
    syntaxFaults(readFileSync(file, 'utf8')).map((line) => `${file}:${line} does not parse`),
  ),
  ...unlinked('apple'),
  ...unlinked('android'),
];
console.log(problems.join('\n') || `${swiftFiles.length} Swift files parse; all modules autolink.`);
process.exitCode = problems.length > 0 ? 1 : 0;
