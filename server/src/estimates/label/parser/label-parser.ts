import type { LabelReading } from '../label-reading.js';
import type { TextBox } from '../text-box.js';
import { collectEvidence, type Candidate, type Evidence } from './candidates.js';
import { createLines, findMinimum } from './page.js';
import { findTableLayouts } from './table-layouts.js';
import { findHorizontalLayout, findRunningTextLayout } from './text-layouts.js';
import { selectValues } from './value-selection.js';

/** A scan's weight falls by the factor e for each this much cost of its best layout. */
const SCAN_COST_SCALE = 2;
const MISSING_BASIS_COST = 1;

type EvidenceField = keyof Evidence['candidates'];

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
    const { cost, isConfirmed } = selectValues(evidence);
    if (layout.needsEnergyCheck && !isConfirmed) return [];
    return [{ ...evidence, cost: cost + layout.cost + (layout.basis ? 0 : MISSING_BASIS_COST) }];
  });
  const best = findMinimum(options, ({ cost }) => cost);
  return best ? [best] : [];
}

/** Averages the probability of each value over the scans that read `field`. */
function mergeCandidates(evidences: ScoredEvidence[], field: EvidenceField): Candidate[] {
  const scans = evidences
    .map(({ candidates, cost }) => ({
      candidates: candidates[field],
      weight: Math.exp(-cost / SCAN_COST_SCALE),
    }))
    .filter(({ candidates }) => candidates.length > 0);
  const weightSum = scans.reduce((sum, { weight }) => sum + weight, 0);
  const values = new Set(scans.flatMap(({ candidates }) => candidates.map(({ value }) => value)));
  return [...values].map((value) => {
    const probability = scans.reduce((sum, { candidates, weight }) => {
      const costs = candidates.filter((other) => other.value === value).map(({ cost }) => cost);
      return sum + (weight / weightSum) * Math.exp(-Math.min(...costs));
    }, 0);
    return { value, cost: -Math.log(probability) };
  });
}

/** Reads the per-100 values from one or more OCR scans of the same label. */
export function parseLabel(scans: readonly (readonly TextBox[])[]): LabelReading {
  const evidences = scans
    .flatMap(findBestEvidence)
    .sort((first, second) => first.cost - second.cost);
  const bases = evidences.flatMap(({ basis }) => basis ?? []);
  return selectValues({
    // "100g" is also the result for a heading whose unit was not read.
    basis: bases.includes('100ml') ? '100ml' : (bases[0] ?? null),
    candidates: {
      kcal: mergeCandidates(evidences, 'kcal'),
      proteinG: mergeCandidates(evidences, 'proteinG'),
      carbsG: mergeCandidates(evidences, 'carbsG'),
      fatG: mergeCandidates(evidences, 'fatG'),
      fibreG: mergeCandidates(evidences, 'fibreG'),
    },
  }).reading;
}
