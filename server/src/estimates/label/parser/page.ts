import { calculateMedian, rotatePoint, type TextBox } from '../text-box.js';
import { findKeywords, type KeywordMatch } from './keywords.js';
import { findQuantities, type QuantityMatch } from './quantities.js';

/** A position on the levelled page, in line heights. */
export interface Span {
  left: number;
  right: number;
  y: number;
}

export type Keyword = KeywordMatch & Span;
export type Quantity = QuantityMatch & Span & { confidence: number };

export interface Line extends Span {
  text: string;
  /** `y` at the right end, from which the row continues to its values. */
  endY: number;
  keywords: Keyword[];
  quantities: Quantity[];
}

export function getHorizontalGap(first: Span, second: Span): number {
  return Math.max(first.left - second.right, second.left - first.right);
}

export function getMiddle({ left, right }: Span): number {
  return (left + right) / 2;
}

export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))];
}

/** Under perspective the slope of the rows changes from top to bottom; this fits that change. */
function fitSlope(boxes: TextBox[]): (y: number) => number {
  const weightSum = boxes.reduce((sum, { width }) => sum + width ** 2, 0);
  const average = (getValue: (box: TextBox) => number): number =>
    boxes.reduce((sum, box) => sum + getValue(box) * box.width ** 2, 0) / weightSum;
  const [meanY, meanAngle] = [average(({ y }) => y), average(({ angle }) => angle)];
  const gradient =
    average(({ y, angle }) => (y - meanY) * (angle - meanAngle)) /
    average(({ y, height }) => (y - meanY) ** 2 + height ** 2);
  return (y) => Math.tan(meanAngle + gradient * (y - meanY));
}

/** Levels `boxes` and finds their row names and quantities. Lines are ordered from the top. */
export function createLines(boxes: readonly TextBox[]): Line[] {
  const textBoxes = boxes.filter(({ text }) => text !== '');
  const pageAngle = calculateMedian(textBoxes.map(({ angle }) => angle));
  const lineHeight = calculateMedian(textBoxes.map(({ height }) => height));
  const levelBoxes = textBoxes.map((box) => ({
    ...box,
    ...rotatePoint(box, -pageAngle),
    angle: box.angle - pageAngle,
  }));
  const getSlope = fitSlope(levelBoxes);
  const pageMiddle = calculateMedian(levelBoxes.map(({ x }) => x));
  const lines = levelBoxes.map(({ text, ...box }) => {
    const locateRange = (start: number, end: number): Span => {
      const [left, right] = [start / text.length - 0.5, end / text.length - 0.5];
      const position = (left + right) / 2;
      const x = box.x + position * box.width;
      const y = box.y + position * box.width * Math.tan(box.angle) + 4 * position ** 2 * box.sag;
      return {
        left: (box.x + left * box.width) / lineHeight,
        right: (box.x + right * box.width) / lineHeight,
        y: (y - (x - pageMiddle) * getSlope(box.y)) / lineHeight,
      };
    };
    return {
      text,
      ...locateRange(0, text.length),
      endY: locateRange(text.length, text.length).y,
      keywords: findKeywords(text).map((match) => ({
        ...match,
        ...locateRange(match.start, match.end),
      })),
      quantities: findQuantities(text).map((match) => ({
        ...match,
        ...locateRange(match.start, match.end),
        confidence: box.confidence,
      })),
    };
  });
  return lines.sort((first, second) => first.y - second.y);
}
