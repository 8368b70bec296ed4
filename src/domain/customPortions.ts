import { normalizeText, type Portion, type PortionUnit } from '@tanjir/food-core';

export type PortionTemplate = Omit<Portion, 'grams'>;

function createTemplate(
  unit: PortionUnit,
  [label, other]: [string, string],
  [labelLocal, fewLocal, otherLocal]: [string, string, string],
): PortionTemplate {
  return { unit, label, labelLocal, plurals: { other, fewLocal, otherLocal } };
}

/** A portion is stored with both languages, so these labels are data rather than translations. */
export const PORTION_PRESETS = [
  createTemplate('pack', ['pack', 'packs'], ['pakovanje', 'pakovanja', 'pakovanja']),
  createTemplate('serving', ['serving', 'servings'], ['porcija', 'porcije', 'porcija']),
  createTemplate('piece', ['piece', 'pieces'], ['komad', 'komada', 'komada']),
  createTemplate('slice', ['slice', 'slices'], ['kriška', 'kriške', 'kriški']),
  createTemplate('glass', ['glass', 'glasses'], ['čaša', 'čaše', 'čaša']),
  createTemplate('tablespoon', ['tablespoon', 'tablespoons'], ['kašika', 'kašike', 'kašika']),
];

export const DECILITER = createTemplate('deciliter', ['dl', 'dl'], ['dl', 'dl', 'dl']);

/**
 * Creates a portion from a typed `label`. The label of a preset or of one of `knownPortions` keeps
 * that portion's unit, translation and plurals.
 */
export function createPortion(
  label: string,
  grams: number,
  knownPortions: readonly Portion[],
): Portion {
  const normalizedLabel = normalizeText(label);
  const template = [...knownPortions, ...PORTION_PRESETS, DECILITER].find(
    (candidate) =>
      normalizedLabel !== '' &&
      [candidate.label, candidate.labelLocal].map(normalizeText).includes(normalizedLabel),
  );
  return { unit: 'serving', label, labelLocal: label, plurals: null, ...template, grams };
}
