import { findKeywords, hasMacroNames } from './parser/keywords.js';
import { findQuantities } from './parser/quantities.js';
import { calculateMedian, rotatePoint, type OrientedBox, type TextBox } from './text-box.js';

const MARGIN_LINE_COUNT = 3;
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
  // Row names that the first scan missed lie to the left, and may be any of the other boxes.
  const leftBoxes = hasMacroNames(boxes) ? regionBoxes : boxes;
  const left =
    Math.min(...leftBoxes.map((box) => rotatePoint(box, -angle).x - box.width / 2)) - margin;
  const right = Math.max(...levelBoxes.map(({ x, width }) => x + width / 2)) + margin;
  const top = Math.min(...levelBoxes.map(({ y }) => y)) - margin;
  let bottom = Math.max(...levelBoxes.map(({ y }) => y)) + margin;
  // The last rows may have neither a readable name nor a readable unit.
  const numberCenters = boxes
    .filter(({ text }) => text.length <= MAX_CELL_LENGTH && /\d/.test(text))
    .map((box) => rotatePoint(box, -angle))
    .filter(({ x }) => x > left && x < right);
  for (const { y } of numberCenters.sort((first, second) => first.y - second.y)) {
    if (y < bottom) bottom = Math.max(bottom, y + margin);
  }
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...center, width: right - left, height: bottom - top, angle, sag: 0 };
}
