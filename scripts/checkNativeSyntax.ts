import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

const LANGUAGES: Record<string, string> = { '.kt': 'kotlin', '.swift': 'swift' };

/** The parser marks unexpected text as ERROR, and inserts an empty leaf for a missing token. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findSyntaxErrors);
}

registerDynamicLanguage({ kotlin, swift });

const directory = process.argv[2] ?? 'modules';
for (const relativePath of readdirSync(directory, { recursive: true, encoding: 'utf8' })) {
  const language = LANGUAGES[extname(relativePath)];
  if (!language) continue;
  const path = join(directory, relativePath);
  const errors = findSyntaxErrors(parse(language, readFileSync(path, 'utf8')).root());
  for (const error of errors) {
    console.error(`${path}:${error.range().start.line + 1}: syntax error`);
    process.exitCode = 1;
  }
  if (errors.length === 0) console.log(`${path}: ok`);
}
