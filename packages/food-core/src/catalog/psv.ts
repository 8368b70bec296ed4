import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { RowLocation, RowProblems } from './rowProblems.ts';

export interface PsvRow<Column extends string> extends RowLocation {
  cells: Record<Column, string>;
}

/** Reads a `|`-separated file. Blank lines are skipped, and omitted trailing cells are empty. */
export function readPsvFile<Column extends string>(
  file: string,
  columns: readonly Column[],
  problems: RowProblems,
): PsvRow<Column>[] {
  const [header = '', ...lines] = readFileSync(file, 'utf8').normalize('NFC').split('\n');
  if (header.trim() !== columns.join('|')) {
    problems.addProblem({ file, line: 1 }, `header must be "${columns.join('|')}"`);
    return [];
  }
  return lines.flatMap((text, index) => {
    if (text.trim() === '') return [];
    const location = { file, line: index + 2 };
    const values = text.split('|');
    if (values.length > columns.length) {
      problems.addProblem(location, `row has ${values.length} cells, expected ${columns.length}`);
      return [];
    }
    const entries = columns.map((column, cellIndex) => [column, values[cellIndex]?.trim() ?? '']);
    return [{ ...location, cells: Object.fromEntries(entries) as Record<Column, string> }];
  });
}

/** Reads every .psv file of `directory` in name order. A missing directory has no rows. */
export function readPsvDirectory<Column extends string>(
  directory: string,
  columns: readonly Column[],
  problems: RowProblems,
): PsvRow<Column>[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((name) => name.endsWith('.psv'))
    .sort()
    .flatMap((name) => readPsvFile(join(directory, name), columns, problems));
}
