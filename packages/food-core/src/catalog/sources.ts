import type { Provenance } from '../food.ts';
import { RowError } from './rowProblems.ts';

const TABLES = {
  bls: { name: 'BLS 4.0', year: 2025 },
  ciqual: { name: 'Ciqual', year: 2025 },
  sr28: { name: 'USDA SR28', year: 2015 },
  fndds: { name: 'USDA FNDDS', year: 2024 },
} as const;
export type TableKey = keyof typeof TABLES;

export interface SourceReference {
  table: TableKey | 'publication';
  rowId: string;
}

function isTableKey(key: string): key is TableKey {
  return Object.hasOwn(TABLES, key);
}

export function parseSource(text: string): SourceReference {
  const [, table = '', rowId = ''] = /^(\w+):([\w-]+)$/.exec(text) ?? [];
  if (table === 'publication' || isTableKey(table)) return { table, rowId };
  const prefixes = [...Object.keys(TABLES), 'publication'].join(', ');
  throw new RowError(`source "${text}" must have the form prefix:ID, with a prefix of ${prefixes}`);
}

export function createTableProvenance(table: TableKey, rowId: string): Provenance {
  const { name, year } = TABLES[table];
  return { kind: 'table', reference: `${name}, ${rowId}`, year, isKcalCalculated: false };
}
