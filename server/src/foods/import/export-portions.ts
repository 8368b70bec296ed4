import {
  BOUNDS,
  foldLetters,
  isInRange,
  parseDecimal,
  roundTo,
  type Portion,
} from '@tanjir/food-core';

import type { ExportRow } from './export-file.js';
import { parseNumberCell } from './export-nutrients.js';

const PORTION_KINDS = {
  serving: {
    unit: 'serving',
    label: 'serving',
    labelLocal: 'porcija',
    plurals: { other: 'servings', fewLocal: 'porcije', otherLocal: 'porcija' },
  },
  piece: {
    unit: 'piece',
    label: 'piece',
    labelLocal: 'komad',
    plurals: { other: 'pieces', fewLocal: 'komada', otherLocal: 'komada' },
  },
  pack: {
    unit: 'pack',
    label: 'pack',
    labelLocal: 'pakovanje',
    plurals: { other: 'packs', fewLocal: 'pakovanja', otherLocal: 'pakovanja' },
  },
  deciliter: {
    unit: 'deciliter',
    label: 'dl',
    labelLocal: 'dl',
    plurals: { other: 'dl', fewLocal: 'dl', otherLocal: 'dl' },
  },
  hundredGrams: { unit: 'serving', label: '100 g', labelLocal: '100 g', plurals: null },
} as const satisfies Record<string, Omit<Portion, 'grams'>>;

const UNIT_SCALES: Record<string, number> = {
  kg: 1000,
  g: 1,
  gr: 1,
  l: 1000,
  dl: 100,
  cl: 10,
  ml: 1,
};
const QUANTITY_PATTERN =
  /(?<![\d.,/])(?:(\d+)\s*[x×*]\s*)?(\d+(?:[.,]\d+)?)\s*(kg|gr|g|ml|cl|dl|l)\b/;
/** "1.000 g" and "1 000 g": the separator may be a decimal or a thousands separator. */
const AMBIGUOUS_QUANTITY_PATTERN = /\d[., ]\d{3}\s*(gr|g|ml)\b/;

const OIL_DENSITY = 0.92;
/** 100 ml of oil holds about 92 g of fat, so a higher value was declared per 100 g. */
const MIN_FAT_OF_OIL_BY_WEIGHT = 96;
/** The largest package that is offered as the usual amount, in grams or millilitres. */
const MAX_SINGLE_SERVING = { solid: 100, liquid: 500 };

interface Quantity {
  itemCount: number;
  /** Of one item, in grams or millilitres. */
  size: number;
  isVolume: boolean;
}

function parseQuantity(text: string): Quantity | null {
  const foldedText = foldLetters(text);
  const match = QUANTITY_PATTERN.exec(foldedText);
  if (!match || AMBIGUOUS_QUANTITY_PATTERN.test(foldedText)) return null;
  const [, itemCount = '1', amount = '', unit = ''] = match;
  return {
    itemCount: Number(itemCount),
    size: (parseDecimal(amount) ?? 0) * (UNIT_SCALES[unit] ?? 0),
    isVolume: unit.endsWith('l'),
  };
}

/** Returns the portions of `row`, with the usual serving first. */
export function createPortions(row: ExportRow, fatPer100: number): Portion[] {
  const packageQuantity = parseQuantity(row.quantity);
  const servingQuantity = parseQuantity(row.serving_size);
  const isLiquid = (packageQuantity ?? servingQuantity)?.isVolume ?? false;
  // A liquid's values are per 100 ml, so 1 g per millilitre reproduces the figures on its label.
  const density = isLiquid && fatPer100 >= MIN_FAT_OF_OIL_BY_WEIGHT ? OIL_DENSITY : 1;

  function createPortion(kind: keyof typeof PORTION_KINDS, size = 0, isVolume = false): Portion[] {
    const grams = roundTo(isVolume ? size * density : size, 1);
    return isInRange(grams, BOUNDS.grams) ? [{ ...PORTION_KINDS[kind], grams }] : [];
  }

  const { itemCount = 1, size = 0 } = packageQuantity ?? {};
  const servingSize =
    parseNumberCell(row.serving_quantity) ||
    (servingQuantity ? servingQuantity.size * servingQuantity.itemCount : 0);
  const servingPortions = createPortion('serving', servingSize, servingQuantity?.isVolume);
  const packagePortions = [
    ...(itemCount > 1 ? createPortion('piece', size, isLiquid) : []),
    ...createPortion('pack', size * itemCount, isLiquid),
  ];
  const volumePortions = isLiquid ? createPortion('deciliter', 100, true) : [];

  const isSingleServing = size <= MAX_SINGLE_SERVING[isLiquid ? 'liquid' : 'solid'];
  if (servingPortions.length > 0 || isSingleServing) {
    return [...servingPortions, ...packagePortions, ...volumePortions];
  }
  return [...(isLiquid ? volumePortions : createPortion('hundredGrams', 100)), ...packagePortions];
}
