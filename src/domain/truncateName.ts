import { BOUNDS } from '@tanjir/food-core';

/** The first half of an emoji whose second half was cut off. */
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export function truncateName(name: string): string {
  return name.slice(0, BOUNDS.nameLength.max).replace(TRAILING_HIGH_SURROGATE, '');
}
