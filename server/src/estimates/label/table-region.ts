import { findKeywords, hasMacroNames } from './parser/keywords.js';
import { findQuantities } from './parser/quantities.js';
import { calculateMedian, rotatePoint, type OrientedBox, type TextBox } from './text-box.js';

const MARGIN_LINE_COUNT = 2.5;
/** Leaves room for row names that the first scan missed. */
const NAME_COLUMN_LINE_COUNT = 14;
const MIN_TABLE_BOX_COUNT = 4;
/** A longer text with a quantity in it is a sentence. */
const MAX_CELL_LENGTH = 24;

function isTableBox({ text }: TextBox): boolean {
  const hasUnit = findQuantities(text).some(({ unit }) => unit !== 'none' && unit !== 'percent');
  const hasMainRowName = findKeywords(text).some(({ kind }) =>
    ['energy', 'fat', 'carbs', 'protein'].includes(kind),
  );
  return hasMainRowName || (hasUnit && text.length <= MAX_CELL_LENGTH);
}

/** Returns the rectangle around the nutrition table, or around all text when none was found. */
export function findTableRegion(boxes: readonly TextBox[]): OrientedBox {
  const tableBoxes = boxes.filter(isTableBox);
  const regionBoxes = tableBoxes.length >= MIN_TABLE_BOX_COUNT ? tableBoxes : boxes;
  const angle = calculateMedian(regionBoxes.map((box) => box.angle));
  const lineHeight = calculateMedian(regionBoxes.map(({ height }) => height));
  const margin = lineHeight * MARGIN_LINE_COUNT;
  const levelBoxes = regionBoxes.map((box) => ({ ...box, ...rotatePoint(box, -angle) }));
  const leftMargin = hasMacroNames(boxes) ? margin : lineHeight * NAME_COLUMN_LINE_COUNT;
  const left = Math.min(...levelBoxes.map(({ x, width }) => x - width / 2)) - leftMargin;
  const right = Math.max(...levelBoxes.map(({ x, width }) => x + width / 2)) + margin;
  const top = Math.min(...levelBoxes.map(({ y }) => y)) - margin;
  const bottom = Math.max(...levelBoxes.map(({ y }) => y)) + margin;
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...center, width: right - left, height: bottom - top, angle, sag: 0 };
}
