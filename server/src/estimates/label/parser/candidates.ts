import { BOUNDS, convertKilojoulesToKcal, KILOJOULES_PER_KCAL } from '@tanjir/food-core';
import type { LabelBasis, LabelField } from '../label-reading.js';
import type { Quantity } from './page.js';
import type { RowKind } from './vocabulary.js';

/** One way to read a value. Every cost in the parser is roughly a negative log probability. */
export interface Candidate {
  value: number;
  cost: number;
}

/** A quantity that a layout attributes to a row, with the cost of that attribution. */
export interface Cell {
  kind: RowKind;
  quantity: Quantity;
  cost: number;
}

/** One hypothesis about which quantities are the per-100 values. */
export interface Layout {
  cells: Cell[];
  /** Null when no "100 g" or "100 ml" heading was found. */
  basis: LabelBasis | null;
  cost: number;
  /** True for a layout that is too speculative to use unless energy agrees with the macros. */
  needsEnergyCheck?: boolean;
}

export interface Evidence {
  candidates: Record<LabelField | 'fibreG', Candidate[]>;
  basis: LabelBasis | null;
}

/** Cost of taking a final digit for the unit: "g" is read as 9 or 0, "г" as 1, 7 or (in italics) 2. */
const UNIT_DIGIT_COSTS: Record<string, number> = { 9: 0.2, 1: 0.5, 0: 0.8, 7: 1.2, 2: 1.5 };
/** When this many cells with no unit end in the same digit, that digit is the unit. */
const MIN_SHARED_DIGIT_COUNT = 4;
const COSTS = {
  rareUnitDigit: 2.2,
  missingUnit: 0.7,
  secondDecimalWithoutUnit: 0.8,
  lostSeparator: 1.2,
  ruleAsDigit: 2.5,
  belowSubRow: 1.5,
  perConfidenceLoss: 5,
  unpairedKcal: 0.4,
  untaggedKcal: 1.5,
  kcalAsKilojoules: 2.5,
  converted: 0.5,
  /** The printed kcal value is preferred to the converted one, which can differ by 2%. */
  convertedBesideKcal: 3.6,
};
const HIGH_CONFIDENCE = 0.9;
/** Labels derive kJ and kcal separately from the macros, so their ratio is not exact. */
const ENERGY_RATIO_TOLERANCE = 0.03;

function readDigits(digits: string): Candidate[] {
  if (/^0\d+$/.test(digits)) return [{ value: Number(`0.${digits.slice(1)}`), cost: 0.3 }];
  const candidates = [{ value: Number(digits), cost: 0 }];
  if (/^\d{2,}$/.test(digits)) {
    const isPossible = Number(digits) <= BOUNDS.macroPer100.max;
    candidates.push({ value: Number(digits) / 10, cost: isPossible ? COSTS.lostSeparator : 0.5 });
  }
  // A vertical table rule before the number is read as 1.
  if (/^1\d/.test(digits)) {
    candidates.push({ value: Number(digits.slice(1)), cost: COSTS.ruleAsDigit });
  }
  return candidates;
}

function addCost(candidates: Candidate[], extraCost: number): Candidate[] {
  return candidates.map(({ value, cost }) => ({ value, cost: cost + extraCost }));
}

function readGrams({ digits, unit }: Quantity, cells: Cell[]): Candidate[] {
  if (unit === 'g') return readDigits(digits);
  if (unit !== 'none') return [];
  const similarCells = cells.filter(
    ({ quantity }) => quantity.unit === 'none' && quantity.digits.at(-1) === digits.at(-1),
  );
  const hasUnitDigit = /[1-9]$/.test(digits) && similarCells.length >= MIN_SHARED_DIGIT_COUNT;
  const literalCost =
    (hasUnitDigit ? COSTS.rareUnitDigit : 0) +
    COSTS.missingUnit +
    (/\.\d\d/.test(digits) ? COSTS.secondDecimalWithoutUnit : 0);
  const unitDigitCost = hasUnitDigit
    ? 0
    : (UNIT_DIGIT_COSTS[digits.slice(-1)] ?? COSTS.rareUnitDigit);
  return [
    ...addCost(readDigits(digits), literalCost),
    ...(/\d\d$/.test(digits) ? addCost(readDigits(digits.slice(0, -1)), unitDigitCost) : []),
  ];
}

function getRecognitionCost({ confidence }: Quantity): number {
  return COSTS.perConfidenceLoss * Math.max(0, HIGH_CONFIDENCE - confidence);
}

function readRow(cells: Cell[], kind: RowKind): Candidate[] {
  return cells
    .filter((cell) => cell.kind === kind)
    .flatMap(({ quantity, cost }) =>
      addCost(readGrams(quantity, cells), cost + getRecognitionCost(quantity)),
    )
    .filter(({ value }) => value <= BOUNDS.macroPer100.max);
}

/** A row includes its sub-row, so a value below every reading of the sub-row is unlikely. */
function readParentRow(cells: Cell[], kind: RowKind, subRowKind: RowKind): Candidate[] {
  const subRow = readRow(cells, subRowKind);
  const leastCost = Math.min(...subRow.map(({ cost }) => cost));
  return readRow(cells, kind).map(({ value, cost }) => {
    const extraCosts = subRow.map((part) =>
      part.value <= value ? part.cost - leastCost : COSTS.belowSubRow,
    );
    return { value, cost: cost + (subRow.length > 0 ? Math.min(...extraCosts) : 0) };
  });
}

/** Reads "1.838" as 1838. */
function readKilojoules({ digits }: Quantity): number {
  return Number(digits.replace(/^(\d)\.(\d{3})$/, '$1$2'));
}

function isEnergyPair(kilojoules: number, kcal: number): boolean {
  const difference = Math.abs(kilojoules / KILOJOULES_PER_KCAL - kcal);
  return kilojoules > kcal && difference <= 1 + kcal * ENERGY_RATIO_TOLERANCE;
}

function readEnergy(cells: Cell[]): Candidate[] {
  const energyCells = cells.filter(({ kind }) => kind === 'energy');
  const candidates = energyCells.flatMap(({ quantity, cost }) => {
    const value = Number(quantity.digits);
    const partner = energyCells.find(
      (other) =>
        other.quantity.unit !== 'kcal' && isEnergyPair(readKilojoules(other.quantity), value),
    );
    // In "2055 kJ/491 kcal" only one of the two numbers may stand above the column.
    if (partner) return [{ value, cost: Math.min(cost, partner.cost) }];
    if (quantity.unit === 'kcal') return [{ value, cost: cost + COSTS.unpairedKcal }];
    const convertedCost = energyCells.length > 1 ? COSTS.convertedBesideKcal : COSTS.converted;
    const isKilojoules = quantity.unit === 'kJ';
    return [
      { value, cost: cost + (isKilojoules ? COSTS.kcalAsKilojoules : COSTS.untaggedKcal) },
      {
        value: convertKilojoulesToKcal(readKilojoules(quantity)),
        cost: cost + convertedCost + (isKilojoules ? 0 : COSTS.missingUnit),
      },
    ];
  });
  return candidates.filter(({ value }) => value <= BOUNDS.kcalPer100.max);
}

export function collectEvidence({ cells, basis }: Layout): Evidence {
  return {
    basis,
    candidates: {
      kcal: readEnergy(cells),
      fatG: readParentRow(cells, 'fat', 'saturates'),
      carbsG: readParentRow(cells, 'carbs', 'sugars'),
      proteinG: readRow(cells, 'protein'),
      fibreG: readRow(cells, 'fibre'),
    },
  };
}
