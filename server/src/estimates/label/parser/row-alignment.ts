import type { Line, Quantity } from './page.js';
import { canBeEnergy, canBeGrams } from './quantities.js';
import type { RowKind } from './vocabulary.js';

/** A name in many languages takes up to this many lines. */
const MAX_ROW_HEIGHT = 6;
const MATCH_REWARD = 2;
const COST_PER_SQUARED_LINE = 2.5;
/** Of two cells beside one long name the upper one is its value; the lower is an unread sub-row. */
const COST_PER_LINE_INSIDE = 0.1;

/** The vertical range in which the value of a row name can stand. */
export interface Row {
  kind: RowKind;
  top: number;
  bottom: number;
}

export interface Alignment {
  /** The row of each cell that has one. */
  rowsByCell: Map<Quantity, Row>;
  cost: number;
}

/** Joins the lines of each row name. The first name in a line decides: "od kojih zasićene masti". */
export function findRows(lines: Line[], column: Quantity[]): Row[] {
  const columnLeft = Math.max(...column.map(({ left }) => left));
  const nameLines = lines.filter(
    ({ left, text }) => left < columnLeft - 1 && /\p{L}{2}/u.test(text),
  );
  const rows: Row[] = [];
  for (const { keywords, quantities, text, endY: y } of nameLines.sort(
    (first, second) => first.endY - second.endY,
  )) {
    const kind = keywords[0]?.kind;
    const lastRow = rows.at(-1);
    const isNearLastRow = lastRow && y - lastRow.bottom < 1.5 && y - lastRow.top < MAX_ROW_HEIGHT;
    const isValue = quantities.length > 0 && text.length < 10;
    if (isNearLastRow && (kind === lastRow.kind || (!kind && !isValue))) lastRow.bottom = y;
    else if (kind) rows.push({ kind, top: y, bottom: y });
  }
  return rows;
}

function calculateMatchCost(row: Row, cell: Quantity, offset: number): number {
  const isCompatible =
    row.kind === 'energy'
      ? canBeEnergy(cell)
      : canBeGrams(cell) || (cell.unit === 'micro' && ['other', 'salt'].includes(row.kind));
  if (!isCompatible) return Infinity;
  const y = cell.y - offset;
  const distance = Math.max(0, row.top - y, y - row.bottom);
  return (
    COST_PER_SQUARED_LINE * distance ** 2 +
    COST_PER_LINE_INSIDE * Math.abs(y - row.top) -
    MATCH_REWARD
  );
}

/** Pairs rows with cells in order, at least cost, with the column `offset` lines below the names. */
export function alignRows(rows: Row[], column: Quantity[], offset: number): Alignment {
  const emptyAlignment: Alignment = { rowsByCell: new Map(), cost: 0 };
  // alignments[n] is the best alignment of the rows so far with the first n cells.
  let alignments: Alignment[] = [];
  for (const row of rows) {
    const nextAlignments = [emptyAlignment];
    for (const [index, cell] of column.entries()) {
      const base = alignments[index] ?? emptyAlignment;
      const withoutRow = alignments[index + 1] ?? emptyAlignment;
      const withoutCell = nextAlignments[index] ?? emptyAlignment;
      const unmatched = withoutRow.cost <= withoutCell.cost ? withoutRow : withoutCell;
      const cost = base.cost + calculateMatchCost(row, cell, offset);
      nextAlignments.push(
        cost < unmatched.cost
          ? { rowsByCell: new Map(base.rowsByCell).set(cell, row), cost }
          : unmatched,
      );
    }
    alignments = nextAlignments;
  }
  return alignments.at(-1) ?? emptyAlignment;
}
