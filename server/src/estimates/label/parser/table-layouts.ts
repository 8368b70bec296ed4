import { calculateMedian } from '../text-box.js';
import type { Cell, Layout } from './candidates.js';
import { findPer100Column, type Column } from './columns.js';
import { findMinimum, getHorizontalGap, type Line, type Quantity } from './page.js';
import { canBeEnergy, readBasis } from './quantities.js';
import { alignRows, findRows, type Alignment } from './row-alignment.js';
import type { RowKind } from './vocabulary.js';

/** On a curved or tilted pack the values lie above or below their names, by these line heights. */
const OFFSETS = [0, -0.3, 0.3, -0.6, 0.6, -1, 1, -1.5, 1.5];
/** The order that Regulation (EU) 1169/2011 prescribes; fibre is optional. */
const ROW_ORDERS: RowKind[][] = [
  ['fat', 'saturates', 'carbs', 'sugars', 'protein', 'salt'],
  ['fat', 'saturates', 'carbs', 'sugars', 'fibre', 'protein', 'salt'],
];
const ROW_ABOVE: Partial<Record<RowKind, RowKind>> = {
  saturates: 'fat',
  sugars: 'carbs',
  salt: 'protein',
};
const COSTS = {
  perOffsetLine: 1,
  repeatedRow: 1.5,
  unnamedRow: 1.2,
  rowOrder: 0.5,
  energyPerLine: 1.2,
};
/** An alignment that costs this much more than the best one must be confirmed by the energy. */
const MAX_PLAUSIBLE_COST = 1;
/** A wider gap, in median row spacings, may hide a cell that was not read. */
const MAX_ADJACENT_ROW_SPACING = 1.6;
/** Energy stands at most this many line heights above the first macro. */
const MAX_ENERGY_DISTANCE = 6;
/** kJ and kcal may stand on separate lines. */
const MAX_ENERGY_ROW_HEIGHT = 2;

function findEnergyCells(lines: Line[], column: Column, firstMacro: Quantity): Cell[] {
  return lines.flatMap(({ quantities }) =>
    quantities.flatMap((quantity): Cell[] => {
      const distance = firstMacro.y - quantity.y;
      const hasUnit = quantity.unit !== 'none';
      if (!canBeEnergy(quantity) || (!hasUnit && readBasis(quantity))) return [];
      if (distance < 0.3 || distance > MAX_ENERGY_DISTANCE) return [];
      const gaps = column.cells
        .filter(({ y }) => Math.abs(y - firstMacro.y) < 2)
        .map((cell) => getHorizontalGap(cell, quantity));
      const cost = COSTS.energyPerLine * Math.max(0, Math.min(...gaps));
      return [{ kind: 'energy', quantity, cost }];
    }),
  );
}

function getRowSpacing({ cells }: Column): number {
  return calculateMedian(cells.slice(1).map(({ y }, index) => y - (cells[index]?.y ?? y)));
}

/** Names each aligned cell, and an unaligned one whose row follows from the row below it. */
function nameCells(column: Column, { rowsByCell }: Alignment): Cell[] {
  const namedKinds = new Set([...rowsByCell.values()].map(({ kind }) => kind));
  const maxSpacing = getRowSpacing(column) * MAX_ADJACENT_ROW_SPACING;
  const cells: Cell[] = [];
  for (const [index, quantity] of column.cells.entries()) {
    const kind = rowsByCell.get(quantity)?.kind;
    const cellBelow = column.cells[index + 1];
    const isAdjacent = cellBelow && cellBelow.y - quantity.y < maxSpacing;
    const kindBelow = isAdjacent ? rowsByCell.get(cellBelow)?.kind : undefined;
    const inferredKind = kindBelow && ROW_ABOVE[kindBelow];
    if (kind && kind !== 'energy') {
      const isRepeated = cells.some((cell) => cell.kind === kind);
      cells.push({ kind, quantity, cost: isRepeated ? COSTS.repeatedRow : 0 });
    } else if (inferredKind && !namedKinds.has(inferredKind) && !readBasis(quantity)) {
      cells.push({ kind: inferredKind, quantity, cost: COSTS.unnamedRow });
    }
  }
  return cells;
}

function createLayout(lines: Line[], column: Column, macroCells: Cell[]): Omit<Layout, 'cost'> {
  const firstMacro = macroCells.find(({ kind }) => ['fat', 'carbs', 'protein'].includes(kind));
  const energyCells = firstMacro ? findEnergyCells(lines, column, firstMacro.quantity) : [];
  return { cells: [...energyCells, ...macroCells], basis: column.basis };
}

function findTaggedEnergy(lines: Line[], column: Column): Quantity[] {
  return lines
    .flatMap(({ quantities }) => quantities)
    .filter(({ unit }) => unit === 'kcal' || unit === 'kJ')
    .filter((energy) => column.cells.some((cell) => getHorizontalGap(cell, energy) < 1));
}

function findNamedLayouts(lines: Line[], column: Column): Layout[] {
  const rows = findRows(lines, column.cells);
  // The energy row fixes the offset, which evenly spaced rows alone leave ambiguous.
  const energyCells = findTaggedEnergy(lines, column);
  const cells = [...energyCells, ...column.cells].sort((first, second) => first.y - second.y);
  const layouts = OFFSETS.map((offset) => {
    const alignment = alignRows(rows, cells, offset);
    const cost = alignment.cost + COSTS.perOffsetLine * Math.abs(offset);
    return { ...createLayout(lines, column, nameCells(column, alignment)), cost };
  });
  const leastCost = Math.min(...layouts.map(({ cost }) => cost));
  return layouts.map((layout) => ({
    ...layout,
    cost: layout.cost - leastCost,
    needsEnergyCheck: layout.cost - leastCost > MAX_PLAUSIBLE_COST,
  }));
}

/** Ignores the names, and counts rows from the energy value. */
function findOrderedLayouts(lines: Line[], column: Column, namedCells: Cell[]): Layout[] {
  const energyCells = findTaggedEnergy(lines, column);
  const firstY = energyCells[0]?.y ?? Infinity;
  const energy = energyCells.findLast(({ y }) => y - firstY < MAX_ENERGY_ROW_HEIGHT);
  const quantities = column.cells.filter(({ y }) => energy && y > energy.y + 0.3);
  return ROW_ORDERS.filter(({ length }) => length <= quantities.length).map((order) => {
    const cells = quantities.flatMap((quantity, index) => {
      const kind = order[index];
      const isNamed = namedCells.some((cell) => cell.kind === kind && cell.quantity === quantity);
      return kind ? [{ kind, quantity, cost: isNamed ? 0 : COSTS.unnamedRow }] : [];
    });
    return { ...createLayout(lines, column, cells), cost: COSTS.rowOrder, needsEnergyCheck: true };
  });
}

/** Layouts of a table with names on the left and one column for each amount. */
export function findTableLayouts(lines: Line[]): Layout[] {
  const column = findPer100Column(lines);
  if (!column) return [];
  const namedLayouts = findNamedLayouts(lines, column);
  const namedCells = findMinimum(namedLayouts, ({ cost }) => cost)?.cells ?? [];
  return [...namedLayouts, ...findOrderedLayouts(lines, column, namedCells)];
}
