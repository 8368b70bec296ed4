import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { parse } from 'csv-parse/sync';
import { createLabelReader } from '../../src/estimates/label/label-reader.js';
import {
  LABEL_FIELDS,
  type LabelField,
  type LabelReading,
} from '../../src/estimates/label/label-reading.js';
import { calculateMedian } from '../../src/estimates/label/text-box.js';

const VALUE_COLUMNS = { kcal: 'kcal', proteinG: 'protein', carbsG: 'carbs', fatG: 'fat' } as const;
const TOLERANCE = { kcal: 1, grams: 0.0501 };

type Sample = Record<
  'file' | 'basis' | 'label_source' | (typeof VALUE_COLUMNS)[LabelField],
  string
>;

interface Result {
  sample: Sample;
  reading: LabelReading;
  /** Includes the fields that were not read. */
  failedFields: LabelField[];
  durationMs: number;
}

/** An expected value of "<0.5" accepts 0 to 0.5. */
function isCorrect(field: LabelField, value: number | null, expected: string): boolean {
  if (value === null) return false;
  if (expected.startsWith('<')) return value <= Number(expected.slice(1));
  return Math.abs(value - Number(expected)) <= TOLERANCE[field === 'kcal' ? 'kcal' : 'grams'];
}

/** Holds out the third of the samples whose file names have the lowest SHA-256 hashes. */
function splitSamples(samples: Sample[]): Record<string, Sample[]> {
  const hashName = ({ file }: Sample): string => createHash('sha256').update(file).digest('hex');
  const sortedSamples = samples.toSorted((a, b) => hashName(a).localeCompare(hashName(b)));
  const heldOutCount = Math.round(samples.length / 3);
  return {
    tuning: sortedSamples.slice(heldOutCount),
    'held out': sortedSamples.slice(0, heldOutCount),
  };
}

function summarizeResults(results: Result[]): Record<string, string | number> {
  const countFields = (matches: (result: Result, field: LabelField) => boolean): number =>
    results.flatMap((result) => LABEL_FIELDS.filter((field) => matches(result, field))).length;
  const isWrong = ({ reading, failedFields }: Result, field: LabelField): boolean =>
    failedFields.includes(field) && reading[field] !== null;
  const isMarked = ({ reading }: Result, field: LabelField): boolean =>
    reading.doubtfulFields.includes(field);
  const correctCount = results.filter(({ failedFields }) => failedFields.length === 0).length;
  return {
    'all four': `${correctCount}/${results.length} (${Math.round((100 * correctCount) / results.length)}%)`,
    unread: countFields(({ reading }, field) => reading[field] === null),
    wrong: countFields(isWrong),
    'wrong, unmarked': countFields(
      (result, field) => isWrong(result, field) && !isMarked(result, field),
    ),
    'correct, marked': countFields(
      (result, field) => !isWrong(result, field) && isMarked(result, field),
    ),
    'wrong basis': results.filter(({ reading, sample }) => reading.basis !== sample.basis).length,
    'median ms': Math.round(calculateMedian(results.map(({ durationMs }) => durationMs))),
  };
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'tuning-only': { type: 'boolean' } },
});
const [directory] = positionals;
if (!directory) throw new Error('Usage: evaluate:label -- DIRECTORY [--tuning-only]');
const samples = parse<Sample>(await readFile(join(directory, 'expected.csv')), { columns: true });
const reader = await createLabelReader();

async function evaluateSample(sample: Sample, path: string): Promise<Result> {
  const image = await readFile(path);
  const startTime = performance.now();
  const reading = await reader.readLabel(image);
  const failedFields = LABEL_FIELDS.filter(
    (field) => !isCorrect(field, reading[field], sample[VALUE_COLUMNS[field]]),
  );
  return { sample, reading, failedFields, durationMs: performance.now() - startTime };
}

const table: Record<string, object> = {};
for (const setName of ['real', 'rendered']) {
  const setSamples = samples.filter(
    (sample) => (sample.label_source === 'synthetic') === (setName === 'rendered'),
  );
  const setResults: Result[] = [];
  for (const [partName, partSamples] of Object.entries(splitSamples(setSamples))) {
    if (partSamples.length === 0 || (options['tuning-only'] && partName !== 'tuning')) continue;
    const results: Result[] = [];
    for (const sample of partSamples) {
      const result = await evaluateSample(sample, join(directory, sample.file));
      // Failures of the held-out part are never listed, so that nobody tunes on them.
      if (partName === 'tuning' && result.failedFields.length > 0) {
        const expected = Object.values(VALUE_COLUMNS).map((column) => sample[column]);
        console.log(sample.file, `expected ${expected.join(' ')}`, JSON.stringify(result.reading));
      }
      results.push(result);
    }
    setResults.push(...results);
    table[`${setName}, ${partName}`] = summarizeResults(results);
    if (partName !== 'tuning') table[`${setName}, all`] = summarizeResults(setResults);
  }
}
await reader.close();
console.table(table);
