export const LABEL_FIELDS = ['kcal', 'proteinG', 'carbsG', 'fatG'] as const;
export type LabelField = (typeof LABEL_FIELDS)[number];

export const LABEL_BASES = ['100g', '100ml'] as const;
export type LabelBasis = (typeof LABEL_BASES)[number];

/** A value that was not read is null. */
export interface LabelReading extends Record<LabelField, number | null> {
  basis: LabelBasis;
  /** Fields that have a value which the user should compare with the label. */
  doubtfulFields: LabelField[];
}

export function countReadFields(reading: LabelReading): number {
  return LABEL_FIELDS.filter((field) => reading[field] !== null).length;
}
