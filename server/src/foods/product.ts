import type { Per100, Portion } from '@tanjir/food-core';

/** A packaged product as a source delivers it. */
export interface Product extends Per100 {
  /** The result of normalizeBarcode. */
  barcode: string;
  name: string;
  nameLocal: string;
  brand: string | null;
  illustration: string;
  portions: Portion[];
  isKcalCalculated: boolean;
  /** When the source last changed the product; null when the source does not say. */
  modifiedAt: Date | null;
  /** True for the starter set. */
  isReviewed: boolean;
  /** True when the product is sold in Serbia or a neighbouring market. */
  isRegional: boolean;
  /** How many people scanned the product with Open Food Facts in a year. */
  scanCount: number;
}

/** Search reads the tiers in this order, and each has its own index. */
export const SEARCH_TIERS = { regional: 0, popular: 1, other: 2 } as const;
export type SearchTier = (typeof SEARCH_TIERS)[keyof typeof SEARCH_TIERS];

const MIN_POPULAR_SCAN_COUNT = 10;

export function getSearchTier(product: Product): SearchTier {
  if (product.isRegional) return SEARCH_TIERS.regional;
  return product.scanCount >= MIN_POPULAR_SCAN_COUNT ? SEARCH_TIERS.popular : SEARCH_TIERS.other;
}
