export interface Point {
  x: number;
  y: number;
}

/** A rectangle around its centre (`x`, `y`), in pixels. */
export interface OrientedBox extends Point {
  /** Extent along the reading direction. */
  width: number;
  height: number;
  /** Reading direction in radians, clockwise from the x axis. */
  angle: number;
  /** How far both ends of the line lie below its middle, as on a can or a bottle. */
  sag: number;
}

export interface RecognizedText {
  text: string;
  /** Mean character probability, 0 to 1. */
  confidence: number;
}

export type TextBox = OrientedBox & RecognizedText;

export function rotatePoint(point: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}

export function calculateMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
}
