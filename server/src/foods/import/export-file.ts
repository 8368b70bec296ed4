import { open } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { parse } from 'csv-parse';

const REQUIRED_COLUMNS = [
  'code',
  'product_name',
  'proteins_100g',
  'carbohydrates_100g',
  'fat_100g',
] as const;
const ENERGY_COLUMNS = ['energy-kcal_100g', 'energy-kj_100g', 'energy_100g'] as const;
const OPTIONAL_COLUMNS = [
  'generic_name',
  'brands',
  'quantity',
  'serving_size',
  'serving_quantity',
  'categories_tags',
  'countries_tags',
  'last_modified_t',
  'data_quality_errors_tags',
  'unique_scans_n',
  'fiber_100g',
  'polyols_100g',
  'alcohol_100g',
] as const;
const COLUMNS = [...REQUIRED_COLUMNS, ...ENERGY_COLUMNS, ...OPTIONAL_COLUMNS];

/** Trimmed cells by column name. A column that the file lacks is empty. */
export type ExportRow = Record<(typeof COLUMNS)[number], string>;

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
/** Bounds the memory that a file without line breaks can take. */
const MAX_ROW_BYTES = 4 * 1024 * 1024;

/** The file is missing, damaged or not an export. The message is meant for the operator. */
export class ExportFileError extends Error {}

async function openRecordStream(filePath: string): Promise<Readable> {
  const file = await open(filePath);
  const signature = Buffer.alloc(GZIP_SIGNATURE.length);
  try {
    await file.read(signature, 0, signature.length, 0);
  } catch (error) {
    await file.close();
    throw error;
  }
  const decompressors = signature.equals(GZIP_SIGNATURE) ? [createGunzip()] : [];
  const parser = parse({
    delimiter: '\t',
    record_delimiter: ['\r\n', '\n', '\r'],
    // The export does not quote cells, and its names contain unbalanced quotation marks.
    quote: false,
    bom: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_ROW_BYTES,
  });
  // pipeline destroys the parser with any error, so the code that iterates it receives the error.
  pipeline([file.createReadStream(), ...decompressors, parser], () => undefined);
  return parser;
}

async function* readRecords(filePath: string): AsyncGenerator<string[]> {
  try {
    yield* await openRecordStream(filePath);
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new ExportFileError(`Cannot read ${filePath}: ${reason}`, { cause: error });
  }
}

function createRowMapper(header: string[]): (cells: string[]) => ExportRow | null {
  const columnNames = header.map((cell) => cell.trim().toLowerCase());
  const missingColumns: string[] = REQUIRED_COLUMNS.filter((name) => !columnNames.includes(name));
  if (!ENERGY_COLUMNS.some((name) => columnNames.includes(name))) {
    missingColumns.push(ENERGY_COLUMNS.join(' or '));
  }
  if (missingColumns.length > 0) {
    throw new ExportFileError(
      `The header row lacks these columns: ${missingColumns.join(', ')}. Expected the Open Food ` +
        'Facts CSV export: UTF-8, tab-separated, unquoted, plain or gzip, with the header first.',
    );
  }
  const columnIndexes = COLUMNS.map((name) => [name, columnNames.indexOf(name)] as const);
  return (cells) => {
    if (cells.length !== header.length) return null;
    const entries = columnIndexes.map(([name, index]) => [name, cells[index]?.trim() ?? '']);
    return Object.fromEntries(entries) as ExportRow;
  };
}

/** Streams the data rows of `filePath`; null stands for a row with the wrong number of cells. */
export async function* readExportRows(filePath: string): AsyncGenerator<ExportRow | null> {
  let mapRow: ReturnType<typeof createRowMapper> | null = null;
  for await (const cells of readRecords(filePath)) {
    if (mapRow) yield mapRow(cells);
    else mapRow = createRowMapper(cells);
  }
  if (!mapRow) throw new ExportFileError(`${filePath} is empty.`);
}
