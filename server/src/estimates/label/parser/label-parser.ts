import type { LabelReading } from '../label-reading.js';
import { calculateMean, type TextBox } from '../text-box.js';
import { collectEvidence, type Candidate, type Evidence } from './candidates.js';
import { createLines, findMinimum } from './page.js';
import { findTableLayouts } from './table-layouts.js';
import { findHorizontalLayout, findRunningTextLayout } from './text-layouts.js';
import { selectValues } from './value-selection.js';

/** A scan whose best layout costs this much more than that of another scan is ignored. */
const MAX_SCAN_COST_DIFFERENCE = 8;
const MISSING_BASIS_COST = 1;

interface ScoredEvidence extends Evidence {
  cost: number;
}

function findBestEvidence(boxes: readonly TextBox[]): ScoredEvidence[] {
  const lines = createLines(boxes);
  const layouts = [
    ...findTableLayouts(lines),
    findRunningTextLayout(lines),
    findHorizontalLayout(lines),
  ];
  const options = layouts.flatMap((layout) => {
    const evidence = collectEvidence(layout);
    const { cost, isConsistent } = selectValues(evidence);
    if (layout.needsEnergyCheck && !isConsistent) return [];
    return [{ ...evidence, cost: cost + layout.cost + (layout.basis ? 0 : MISSING_BASIS_COST) }];
  });
  const best = findMinimum(options, ({ cost }) => cost);
  return best ? [best] : [];
}

/** Averages the probability of each value over the scans that read its field. */
function mergeCandidates(scans: Candidate[][]): Candidate[] {
  const readScans = scans.filter((candidates) => candidates.length > 0);
  return [...new Set(readScans.flat().map(({ value }) => value))].map((value) => {
    const probabilities = readScans.map((candidates) =>
      Math.max(...candidates.map((other) => (other.value === value ? Math.exp(-other.cost) : 0))),
    );
    return { value, cost: -Math.log(calculateMean(probabilities)) };
  });
}

/** Reads the per-100 values from one or more OCR scans of the same label. */
export function parseLabel(scans: readonly (readonly TextBox[])[]): LabelReading {
  const evidences = scans
    .flatMap(findBestEvidence)
    .sort((first, second) => first.cost - second.cost);
  const maxCost = (evidences[0]?.cost ?? 0) + MAX_SCAN_COST_DIFFERENCE;
  const mergeField = (field: keyof Evidence['candidates']): Candidate[] =>
    mergeCandidates(
      evidences.filter(({ cost }) => cost <= maxCost).map(({ candidates }) => candidates[field]),
    );
  const bases = evidences.flatMap(({ basis }) => basis ?? []);
  return selectValues({
    // "100g" is also the result for a heading whose unit was not read.
    basis: bases.includes('100ml') ? '100ml' : (bases[0] ?? null),
    candidates: {
      kcal: mergeField('kcal'),
      proteinG: mergeField('proteinG'),
      carbsG: mergeField('carbsG'),
      fatG: mergeField('fatG'),
      fibreG: mergeField('fibreG'),
    },
  }).reading;
}
