import { readFileSync } from 'node:fs';
import {
  convertAmount,
  type Food,
  normalizeText,
  type ParsedAmount,
  PORTION_UNITS,
} from '@tanjir/food-core';
import { parse } from 'csv-parse/sync';
import type { TextItem } from '../../src/estimates/text/text-estimator.js';

export interface ExpectedItem {
  /** Serbian names separated by " / ", in which `*` is any text. `?` means an unknown food. */
  foodNames: string;
  isAmountCorrect(item: TextItem): boolean;
}

export interface Sample {
  text: string;
  expectedItems: ExpectedItem[];
}

type LineRow = Record<'text' | 'quantity' | 'unit' | 'food_lemma', string>;

const METRIC_UNITS: Record<string, ['gram' | 'milliliter', number]> = {
  ...{ g: ['gram', 1], dag: ['gram', 10], kg: ['gram', 1000] },
  ...{ ml: ['milliliter', 1], dl: ['milliliter', 100], l: ['milliliter', 1000] },
};
const SIZES = [null, 'small', 'large'] as const;
const GRAMS_TOLERANCE = 0.02;

function readRows<Column extends string>(fileName: string): Record<Column, string>[] {
  const content = readFileSync(new URL(fileName, import.meta.url));
  return parse(content, { columns: true, delimiter: '|', quote: false });
}

/** `label` is "Name=50", "Name=40-60" (grams) or "Name=usual" (no amount was given). */
function parseExpectedItem(label: string): ExpectedItem {
  const [foodNames = '', grams = ''] = label.split('=');
  const [minGrams = NaN, maxGrams = minGrams] = grams.split('-').map(Number);
  return {
    foodNames,
    isAmountCorrect: ({ amount, isAmountSpecified }) =>
      grams === 'usual'
        ? !isAmountSpecified
        : isAmountSpecified && amount.grams >= minGrams && amount.grams <= maxGrams,
  };
}

export function readDiarySamples(setName: string): Sample[] {
  return readRows<'text' | 'items'>(`diary-${setName}.psv`).map(({ text, items }) => ({
    text: text.replaceAll('\\n', '\n'),
    expectedItems: items.split('; ').map(parseExpectedItem),
  }));
}

function getLabeledAmounts(row: LineRow): ParsedAmount[] {
  const [metricUnit, factor = 1] = METRIC_UNITS[row.unit] ?? [];
  const unit = metricUnit ?? PORTION_UNITS.find((name) => name === row.unit) ?? 'serving';
  const amount = { quantity: Number(row.quantity) * factor, unit, portionLabel: null, size: null };
  if (metricUnit !== undefined) return [amount];
  // Labels omit sizes ("manja jabuka") and which portion of a unit is meant ("šoljica", "kesica").
  const labels = [null, 'soljica', 'solja', 'casa', 'kesica', 'pakovanje', 'kriska'].filter(
    (label) => label === null || normalizeText(row.text).includes(label.slice(0, 4)),
  );
  return [amount, ...(unit === 'piece' ? [{ ...amount, unit: null }] : [])].flatMap((variant) =>
    labels.flatMap((portionLabel) => SIZES.map((size) => ({ ...variant, portionLabel, size }))),
  );
}

/** The labels give a quantity and unit, which become grams through the chosen food's portions. */
function isLineAmountCorrect(row: LineRow, item: TextItem): boolean {
  if (row.quantity === '' || !item.isAmountSpecified) {
    return row.quantity === '' && !item.isAmountSpecified;
  }
  const food: Pick<Food, 'portions'> = item.food ?? { portions: [] };

  return getLabeledAmounts(row).some((amount) => {
    const grams = convertAmount(amount, food)?.grams ?? 100 * amount.quantity;
    return Math.abs(item.amount.grams - Math.max(1, grams)) <= grams * GRAMS_TOLERANCE;
  });
}

/** Reads a CSV file of labelled ingredient lines: text, quantity, unit, food_lemma. */
export function readLineSamples(path: string): Sample[] {
  const lemmaRows = readRows<'lemma' | 'foods'>('lemma-foods.psv');
  const foodNamesByLemma = new Map(lemmaRows.map(({ lemma, foods }) => [lemma, foods]));
  return parse<LineRow>(readFileSync(path), { columns: true }).map((row) => ({
    text: row.text,
    expectedItems: [
      {
        foodNames: foodNamesByLemma.get(row.food_lemma) ?? `${row.food_lemma}*`,
        isAmountCorrect: (item) => isLineAmountCorrect(row, item),
      },
    ],
  }));
}
