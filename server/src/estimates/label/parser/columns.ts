import type { LabelBasis } from '../label-reading.js';
import { findMinimum, getHorizontalGap, getMiddle, type Line, type Quantity } from './page.js';
import { canBeGrams, readBasis } from './quantities.js';
import { alignRows, findRows } from './row-alignment.js';

const MIN_CELL_COUNT = 2;
const MIN_ROW_DISTANCE = 0.35;
/** Keeps a stray number from taking over the rest of a column. */
const MAX_GROUP_SIZE_BONUS = 3;
/** A column with fewer aligned rows than this share of the best one is stray text. */
const MIN_ALIGNMENT_SHARE = 0.35;
/** Weight of an unnamed cell, so that a table in an unknown language still has a best column. */
const CELL_SCORE = 0.3;

export interface Column {
  /** Ordered from the top. */
  cells: Quantity[];
  basis: LabelBasis | null;
}

/** A table cell is not followed by words, unlike a quantity in a sentence. */
function findCells(lines: Line[]): Quantity[] {
  return lines.flatMap(({ text, quantities }) =>
    quantities.filter(
      (quantity) =>
        (canBeGrams(quantity) || quantity.unit === 'micro') &&
        !/\p{L}{3}/u.test(text.slice(quantity.end)),
    ),
  );
}

/** Links each cell to the one above it, which follows a slanted or curved column. */
function groupCells(cells: Quantity[]): Quantity[][] {
  const groups: Quantity[][] = [];
  for (const cell of cells) {
    const getDistance = (group: Quantity[]): number => {
      if (group.some(({ y }) => cell.y - y < MIN_ROW_DISTANCE)) return Infinity;
      const neighbours = group.slice(-2).filter((above) => getHorizontalGap(above, cell) < 0);
      const sizeBonus = Math.min(group.length, MAX_GROUP_SIZE_BONUS);
      return (
        -sizeBonus +
        Math.min(
          ...neighbours.map(
            (above) => Math.abs(getMiddle(above) - getMiddle(cell)) + (cell.y - above.y) / 2,
          ),
        )
      );
    };
    const group = findMinimum(groups, getDistance);
    if (group && getDistance(group) < Infinity) group.push(cell);
    else groups.push([cell]);
  }
  return groups.filter((group) => group.length >= MIN_CELL_COUNT);
}

interface ScoredColumn {
  cells: Quantity[];
  /** The first cell that has a row name. */
  topCell: Quantity;
  score: number;
}

function scoreColumns(lines: Line[]): ScoredColumn[] {
  return groupCells(findCells(lines)).flatMap((cells) => {
    const { rowsByCell, cost } = alignRows(findRows(lines, cells), cells, 0);
    const topCell =
      cells.find((cell) => rowsByCell.has(cell) && !readBasis(cell)) ??
      cells.find((cell) => !readBasis(cell));
    return topCell ? [{ cells, topCell, score: cells.length * CELL_SCORE - cost }] : [];
  });
}

/** Returns the column nearest to a "100 g" or "100 ml" heading, or else the leftmost one. */
export function findPer100Column(lines: Line[]): Column | null {
  const scoredColumns = scoreColumns(lines);
  const bestScore = Math.max(...scoredColumns.map(({ score }) => score));
  const columns = scoredColumns
    .filter(({ score }) => score >= bestScore * MIN_ALIGNMENT_SHARE)
    .sort((first, second) => first.topCell.left - second.topCell.left);
  const headings = lines.flatMap(({ quantities }) => quantities.filter(readBasis));
  const headedColumns = columns.map(({ cells, topCell }) => {
    const heading = findMinimum(
      headings.filter(({ y }) => y < topCell.y),
      (above) => Math.max(0, getHorizontalGap(above, topCell)) + (topCell.y - above.y) / 10,
    );
    const gap = heading ? Math.max(0, getHorizontalGap(heading, topCell)) : Infinity;
    return { cells, basis: heading ? readBasis(heading) : null, gap };
  });
  return findMinimum(headedColumns, ({ gap }) => gap) ?? null;
}
