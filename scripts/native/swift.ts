import { readFileSync } from 'node:fs';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

/** The parser marks what it cannot read, and makes up an empty token for one that is missing. */
function faultsIn(node: SgNode): SgNode[] {
  const missing = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || missing ? [node] : node.children().flatMap(faultsIn);
}

function syntaxFaults(source: string): number[] {
  return faultsIn(parse('swift', source).root()).map((node) => node.range().start.line + 1);
}

/** Syntax only: a misspelt API or a wrong type passes. */
export function parseSwift(files: readonly string[]): string[] {
  return [
    ...['func f() { g(', 'let = 1'].flatMap((broken) =>
      syntaxFaults(broken).length > 0 ? [] : `The parser accepts broken Swift: ${broken}`,
    ),
    ...files.flatMap((file) =>
      syntaxFaults(readFileSync(file, 'utf8')).map((line) => `${file}:${line} does not parse`),
    ),
  ];
}
