import {
  calculateMean,
  calculateMedian,
  rotatePoint,
  type OrientedBox,
  type Point,
} from '../text-box.js';
import type { OnnxModel } from './onnx-model.js';
import { transformRaster, type Raster } from './raster.js';

/** The model needs input sides that are multiples of this. */
const SIDE_MULTIPLE = 32;
const PIXEL_THRESHOLD = 0.3;
const MIN_REGION_SCORE = 0.5;
const MIN_REGION_PIXEL_COUNT = 12;
/** The model predicts a shrunken core of each line; this ratio expands it again. */
const UNCLIP_RATIO = 1.6;
/** A shorter region, such as one digit, has no reliable direction of its own. */
const MIN_ELONGATION = 4;
const MIN_CURVED_ELONGATION = 10;
const NEIGHBOUR_COUNT = 5;

interface Region {
  points: Point[];
  center: Point;
  /** Direction of the principal axis, from -π/2 to π/2. */
  angle: number;
  elongation: number;
}

function describeRegion(points: Point[]): Region {
  const average = (getValue: (point: Point) => number): number =>
    calculateMean(points.map(getValue));
  const center = { x: average(({ x }) => x), y: average(({ y }) => y) };
  const varianceX = average(({ x }) => (x - center.x) ** 2);
  const varianceY = average(({ y }) => (y - center.y) ** 2);
  const covariance = average(({ x, y }) => (x - center.x) * (y - center.y));
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  return {
    points,
    center,
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    elongation: Math.sqrt((varianceX + varianceY + spread) / (varianceX + varianceY - spread + 1)),
  };
}

/** Finds the connected components of `scores`, and sets their pixels to 0. */
function extractRegions(scores: Float32Array, width: number, scale: Point): Region[] {
  const regions: Region[] = [];
  for (let start = 0; start < scores.length; start++) {
    if ((scores[start] ?? 0) <= PIXEL_THRESHOLD) continue;
    const points: Point[] = [];
    const pendingIndexes = [start];
    let scoreSum = 0;
    for (const index of pendingIndexes) {
      const score = scores[index] ?? 0;
      if (score <= PIXEL_THRESHOLD) continue;
      scores[index] = 0;
      scoreSum += score;
      const column = index % width;
      points.push({ x: (column + 0.5) * scale.x, y: (Math.floor(index / width) + 0.5) * scale.y });
      pendingIndexes.push(index - width, index + width);
      if (column > 0) pendingIndexes.push(index - 1);
      if (column < width - 1) pendingIndexes.push(index + 1);
    }
    if (points.length >= MIN_REGION_PIXEL_COUNT && scoreSum / points.length >= MIN_REGION_SCORE) {
      regions.push(describeRegion(points));
    }
  }
  return regions;
}

/** Returns the signed angle between two undirected axes, from -π/2 to π/2. */
function subtractAxes(first: number, second: number): number {
  return Math.atan(Math.tan(first - second));
}

function findDominantAxis(lines: Region[]): number {
  const countSupport = (axis: number): number =>
    lines.filter(({ angle }) => Math.abs(subtractAxes(angle, axis)) < Math.PI / 12).length;
  return lines.reduce(
    (best, { angle }) => (countSupport(angle) > countSupport(best) ? angle : best),
    0,
  );
}

function getExtent(values: number[]): { middle: number; length: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { middle: (min + max) / 2, length: max - min + 1 };
}

function fitBox(region: Region, angle: number): OrientedBox {
  const points = region.points.map((point) => rotatePoint(point, -angle));
  const along = getExtent(points.map(({ x }) => x));
  const getBend = ({ x }: Point): number => ((2 * (x - along.middle)) / along.length) ** 2;
  // Least-squares parabola through the region.
  const meanBend = calculateMean(points.map(getBend));
  const meanY = calculateMean(points.map(({ y }) => y));
  const sag =
    region.elongation < MIN_CURVED_ELONGATION
      ? 0
      : calculateMean(points.map((point) => (getBend(point) - meanBend) * (point.y - meanY))) /
        calculateMean(points.map((point) => (getBend(point) - meanBend) ** 2));
  const across = getExtent(points.map((point) => point.y - sag * getBend(point)));
  const padding = (along.length * across.length * UNCLIP_RATIO) / (along.length + across.length);
  return {
    ...rotatePoint({ x: along.middle, y: across.middle }, angle),
    width: along.length + padding,
    height: across.length + padding,
    angle,
    sag,
  };
}

/** Gives all boxes about the same direction. Short regions take that of the nearest lines. */
function fitBoxes(regions: Region[]): OrientedBox[] {
  const longRegions = regions.filter(({ elongation }) => elongation >= MIN_ELONGATION);
  const axis = findDominantAxis(longRegions);
  const isParallel = ({ angle }: Region): boolean =>
    Math.abs(subtractAxes(angle, axis)) < Math.PI / 6;
  const lines = longRegions.filter(isParallel);
  return regions.flatMap((region) => {
    if (region.elongation >= MIN_ELONGATION) {
      return isParallel(region) ? [fitBox(region, axis + subtractAxes(region.angle, axis))] : [];
    }
    const getDistance = ({ center }: Region): number =>
      Math.hypot(center.x - region.center.x, center.y - region.center.y);
    const deviations = [...lines]
      .sort((first, second) => getDistance(first) - getDistance(second))
      .slice(0, NEIGHBOUR_COUNT)
      .map(({ angle }) => subtractAxes(angle, axis));
    return [fitBox(region, axis + calculateMedian(deviations))];
  });
}

/** Finds text lines at a long side of `side` pixels. The boxes may all be upside down. */
export async function detectBoxes(
  model: OnnxModel,
  raster: Raster,
  side: number,
): Promise<OrientedBox[]> {
  const ratio = side / Math.max(raster.width, raster.height);
  const scaleSide = (length: number): number =>
    Math.max(1, Math.round((length * ratio) / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
  const input = await transformRaster(raster, (pipeline) =>
    pipeline.resize(scaleSide(raster.width), scaleSide(raster.height), { fit: 'fill' }),
  );
  const scale = { x: raster.width / input.width, y: raster.height / input.height };
  return fitBoxes(extractRegions(await model.runModel(input), input.width, scale));
}
