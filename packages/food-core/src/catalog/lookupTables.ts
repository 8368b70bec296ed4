import { join } from 'node:path';

import { PORTION_UNITS, type Portion, type Provenance } from '../food.ts';
import { parseNameCell, parseYearCell } from './cells.ts';
import {
  ENERGY_EXCEPTION_COLUMNS,
  ILLUSTRATION_COLUMNS,
  PORTION_COLUMNS,
  PUBLICATION_COLUMNS,
} from './columns.ts';
import { ENERGY_EXCEPTION_CAUSES, type EnergyExceptionCause } from './composition.ts';
import { readPsvFile } from './psv.ts';
import { RowError, type RowProblems } from './rowProblems.ts';

type PortionKind = Omit<Portion, 'grams'>;

export interface LookupTables {
  portions: Map<string, PortionKind>;
  illustrations: Map<string, string>;
  publications: Map<string, Provenance>;
  energyExceptions: Map<string, EnergyExceptionCause>;
}

function parseEnumCell<Value>(text: string, column: string, values: readonly Value[]): Value {
  const value = values.find((candidate) => candidate === text);
  if (value === undefined) {
    throw new RowError(`${column} "${text}" must be one of ${values.join(', ')}`);
  }
  return value;
}

function parsePortionKind(cells: Record<(typeof PORTION_COLUMNS)[number], string>): PortionKind {
  const { other, fewLocal, otherLocal } = cells;
  const pluralCount = [other, fewLocal, otherLocal].filter((form) => form !== '').length;
  if (pluralCount !== 0 && pluralCount !== 3) {
    throw new RowError('other, fewLocal and otherLocal must be all set or all empty');
  }
  return {
    unit: parseEnumCell(cells.unit, 'unit', PORTION_UNITS),
    label: parseNameCell(cells.label, 'label'),
    labelLocal: parseNameCell(cells.labelLocal, 'labelLocal'),
    plurals: pluralCount === 0 ? null : { other, fewLocal, otherLocal },
  };
}

export function readLookupTables(directory: string, problems: RowProblems): LookupTables {
  /** The first of `columns` is the key. */
  function readTable<Column extends string, Value>(
    fileName: string,
    columns: readonly [Column, ...Column[]],
    parseValue: (cells: Record<Column, string>) => Value,
  ): Map<string, Value> {
    const [keyColumn] = columns;
    const rows = readPsvFile(join(directory, fileName), columns, problems);
    problems.reportDuplicates(rows, keyColumn, (row) => row.cells[keyColumn]);
    return new Map(
      problems.parseRows(rows, ({ cells }) => [cells[keyColumn], parseValue(cells)] as const),
    );
  }

  return {
    portions: readTable('portions.psv', PORTION_COLUMNS, parsePortionKind),
    illustrations: readTable('illustrations.psv', ILLUSTRATION_COLUMNS, (cells) => cells.source),
    publications: readTable('publications.psv', PUBLICATION_COLUMNS, (cells) => ({
      kind: 'publication',
      reference: cells.citation,
      year: parseYearCell(cells.year),
      isKcalCalculated: true,
    })),
    energyExceptions: readTable('energy-exceptions.psv', ENERGY_EXCEPTION_COLUMNS, (cells) =>
      parseEnumCell(cells.cause, 'cause', ENERGY_EXCEPTION_CAUSES),
    ),
  };
}
