import type { LabelBasis } from '../label-reading.js';
import type { Cell, Layout } from './candidates.js';
import {
  findMinimum,
  getHorizontalGap,
  getMiddle,
  type Keyword,
  type Line,
  type Quantity,
} from './page.js';
import { canBeEnergy, canBeGrams, readBasis } from './quantities.js';
import type { RowKind } from './vocabulary.js';

const SAME_ROW_DISTANCE = 0.4;
const MAX_ADJACENT_AMOUNT_COUNT = 1;
/** In a horizontal table a value stands at most this many line heights below its name. */
const MAX_VALUE_DISTANCE = 5;
/** Above the cost of a complete vertical table, which knows its per-100 column. */
const COSTS = { runningText: 5, horizontalTable: 5, repeatedRow: 1.5 };

function findBasis(lines: Line[]): LabelBasis | null {
  const heading = lines.flatMap(({ quantities }) => quantities).find(readBasis);
  return heading ? readBasis(heading) : null;
}

function sortInReadingOrder(lines: Line[]): Line[] {
  const rows: Line[][] = [];
  for (const line of lines) {
    const lastRow = rows.at(-1);
    if (lastRow?.every(({ y }) => line.y - y < SAME_ROW_DISTANCE)) lastRow.push(line);
    else rows.push([line]);
  }
  return rows.flatMap((row) => row.sort((first, second) => first.left - second.left));
}

/** Two amounts in a row belong to two columns, of which the first may be a portion. */
function countAdjacentAmounts(tokens: (Keyword | Quantity)[]): number {
  const isAmount = (token?: Keyword | Quantity): boolean =>
    !!token && 'unit' in token && canBeGrams(token);
  return tokens.filter(
    (token, index) =>
      'kind' in token &&
      token.kind !== 'energy' &&
      isAmount(tokens[index + 1]) &&
      isAmount(tokens[index + 2]),
  ).length;
}

/** Reads "Masti 12 g, od kojih zasićene 4 g, ...": each value follows its name. */
export function findRunningTextLayout(lines: Line[]): Layout {
  const tokens = sortInReadingOrder(lines).flatMap(({ keywords, quantities }) =>
    [...keywords, ...quantities].sort((first, second) => first.start - second.start),
  );
  const cells: Cell[] = [];
  if (countAdjacentAmounts(tokens) > MAX_ADJACENT_AMOUNT_COUNT)
    return { cells, basis: null, cost: COSTS.runningText };
  let kind: RowKind | null = null;
  for (const token of tokens) {
    if ('kind' in token) {
      // "zasićene masti" names the sub-row.
      if (!(kind === 'saturates' && token.kind === 'fat')) kind = token.kind;
    } else if (token.unit === 'kcal' || token.unit === 'kJ' || kind === 'energy') {
      const isEnergy = canBeEnergy(token) && !(token.unit === 'none' && readBasis(token));
      const energyCount = cells.filter((cell) => cell.kind === 'energy').length;
      const cost = energyCount < 2 ? 0 : COSTS.repeatedRow;
      if (isEnergy) cells.push({ kind: 'energy', quantity: token, cost });
    } else if (kind) {
      const isRepeated = cells.some((cell) => cell.kind === kind);
      if (canBeGrams(token))
        cells.push({ kind, quantity: token, cost: isRepeated ? COSTS.repeatedRow : 0 });
      kind = null;
    }
  }
  return { cells, basis: findBasis(lines), cost: COSTS.runningText };
}

/** Reads a table with the names in one row and the values below them. */
export function findHorizontalLayout(lines: Line[]): Layout {
  const quantities = lines.flatMap((line) => line.quantities);
  const cells = lines
    .flatMap(({ keywords }) => keywords)
    .flatMap((keyword): Cell[] => {
      const isBelow = (quantity: Quantity): boolean =>
        quantity.y - keyword.y > SAME_ROW_DISTANCE &&
        quantity.y - keyword.y < MAX_VALUE_DISTANCE &&
        getHorizontalGap(quantity, keyword) < (keyword.kind === 'energy' ? 2 : 0.5);
      const { kind } = keyword;
      if (kind === 'energy') {
        return quantities
          .filter((quantity) => isBelow(quantity) && canBeEnergy(quantity))
          .map((quantity) => ({ kind, quantity, cost: (quantity.y - keyword.y) / 10 }));
      }
      const quantity = findMinimum(
        quantities.filter((below) => isBelow(below) && canBeGrams(below)),
        (below) => below.y + Math.abs(getMiddle(below) - getMiddle(keyword)) / 4,
      );
      return quantity ? [{ kind, quantity, cost: 0 }] : [];
    });
  return { cells, basis: findBasis(lines), cost: COSTS.horizontalTable, needsEnergyCheck: true };
}
