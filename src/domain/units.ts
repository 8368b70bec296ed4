import { roundTo, type Range } from '@tanjir/food-core';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export interface MeasurementUnit {
  symbol: string;
  /** The size of the unit in kilograms or centimetres, in which values are stored. */
  metricSize: number;
}

export const WEIGHT_UNITS: Record<UnitSystem, MeasurementUnit> = {
  metric: { symbol: 'kg', metricSize: 1 },
  imperial: { symbol: 'lb', metricSize: 0.45359237 },
};

export const HEIGHT_UNITS: Record<UnitSystem, MeasurementUnit> = {
  metric: { symbol: 'cm', metricSize: 1 },
  imperial: { symbol: 'in', metricSize: 2.54 },
};

export function convertFromMetric(metricValue: number, unit: MeasurementUnit): number {
  return roundTo(metricValue / unit.metricSize, 1);
}

/** Keeps `storedValue` when `value` is only its rounded display, as in an unedited field. */
export function convertToMetric(
  value: number,
  unit: MeasurementUnit,
  storedValue?: number,
): number {
  if (storedValue !== undefined && convertFromMetric(storedValue, unit) === value)
    return storedValue;
  return roundTo(value * unit.metricSize, 2);
}

/** Rounds inwards, so that every value of the result converts to a value within `metricRange`. */
export function convertRangeFromMetric(metricRange: Range, unit: MeasurementUnit): Range {
  return {
    min: Math.ceil(metricRange.min / unit.metricSize),
    max: Math.floor(metricRange.max / unit.metricSize),
  };
}
