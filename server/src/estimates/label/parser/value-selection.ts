import { calculateKcalFromMacros, hasValidMacroSum } from '@tanjir/food-core';
import { LABEL_FIELDS, type LabelField, type LabelReading } from '../label-reading.js';
import type { Candidate, Evidence } from './candidates.js';
import { findMinimum } from './page.js';

const MAX_CANDIDATE_COUNT = 5;
/** Above MAX_ENERGY_COST, so that a value is never dropped only because the sum disagrees. */
const MISSING_VALUE_COST = 7;
/** Alcohol and polyols make the sum disagree on a correct reading, so its cost is capped. */
const MAX_ENERGY_COST = 4;
const MAX_CONSISTENT_ENERGY_COST = 2;
const MAX_CONFIRMING_ENERGY_COST = 0.7;
/** The difference that rounding on a label explains. */
const ENERGY_TOLERANCE = { absolute: 2.5, relative: 0.02 };
/** A value is doubtful when it costs more than this, or another one is within the margin. */
const MAX_CERTAIN_COST = 1.1;
const MIN_CERTAIN_MARGIN = 1;

type Choice = Record<LabelField, Candidate | null>;

export interface Selection {
  reading: LabelReading;
  cost: number;
  /** True when all four values were read and energy agrees with the macros within rounding. */
  isConfirmed: boolean;
}

function calculateEnergyCost(choice: Choice, fibreCandidates: Candidate[]): number {
  const macros = {
    proteinPer100: choice.proteinG?.value ?? 0,
    carbsPer100: choice.carbsG?.value ?? 0,
    fatPer100: choice.fatG?.value ?? 0,
  };
  if (!hasValidMacroSum(macros)) return Infinity;
  if (!choice.kcal) return 0;
  const kcal = choice.kcal.value;
  const isComplete = LABEL_FIELDS.every((field) => choice[field]);
  const costs = [0, ...fibreCandidates.map(({ value }) => value)].map((fibrePer100) => {
    const excess = calculateKcalFromMacros({ ...macros, fibrePer100 }) - kcal;
    const difference = isComplete ? excess : Math.max(0, excess);
    const tolerance = ENERGY_TOLERANCE.absolute + kcal * ENERGY_TOLERANCE.relative;
    return Math.log1p((difference / tolerance) ** 2);
  });
  return Math.min(MAX_ENERGY_COST, ...costs);
}

function listChoices({ candidates }: Evidence): Choice[] {
  let choices: Choice[] = [{ kcal: null, proteinG: null, carbsG: null, fatG: null }];
  for (const field of LABEL_FIELDS) {
    const options = [...candidates[field]]
      .sort((first, second) => first.cost - second.cost)
      .slice(0, MAX_CANDIDATE_COUNT);
    choices = choices.flatMap((choice) => [
      choice,
      ...options.map((option) => ({ ...choice, [field]: option })),
    ]);
  }
  return choices;
}

/** Chooses among the values that were read. It never derives a value from the other three. */
export function selectValues(evidence: Evidence): Selection {
  const choices = listChoices(evidence).map((choice) => {
    const energyCost = calculateEnergyCost(choice, evidence.candidates.fibreG);
    const cost = LABEL_FIELDS.reduce(
      (sum, field) => sum + (choice[field]?.cost ?? MISSING_VALUE_COST),
      energyCost,
    );
    return { ...choice, energyCost, cost };
  });
  const best = findMinimum(choices, ({ cost }) => cost);
  if (!best) throw new Error('listChoices returned no choice');
  const isConsistent =
    LABEL_FIELDS.every((field) => best[field]) && best.energyCost <= MAX_CONSISTENT_ENERGY_COST;
  const doubtfulFields = LABEL_FIELDS.filter((field) => {
    const candidate = best[field];
    if (!candidate) return false;
    const hasRival = choices.some(
      (choice) =>
        choice[field]?.value !== candidate.value && choice.cost - best.cost < MIN_CERTAIN_MARGIN,
    );
    return !isConsistent || !evidence.basis || hasRival || candidate.cost > MAX_CERTAIN_COST;
  });
  const reading: LabelReading = {
    kcal: best.kcal?.value ?? null,
    proteinG: best.proteinG?.value ?? null,
    carbsG: best.carbsG?.value ?? null,
    fatG: best.fatG?.value ?? null,
    basis: evidence.basis ?? '100g',
    doubtfulFields,
  };
  const isConfirmed = isConsistent && best.energyCost <= MAX_CONFIRMING_ENERGY_COST;
  return { reading, cost: best.cost, isConfirmed };
}
