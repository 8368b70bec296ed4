import { getInStoreItemCode, type Food } from '@tanjir/food-core';
import type { FoodRepository } from '@/database/foodRepository';
import { ApiError } from './api/apiError';
import type { ApiClient } from './api/client';
import { getProductByBarcode } from './api/foodsApi';

/** Only `notFound` and `inStore` mean that no source has the product. */
export type LookupFailure = 'notFound' | 'inStore' | 'offline' | 'timeout' | 'serverError';

export type LookupResult = { status: 'found'; food: Food } | { status: LookupFailure };

function getFailure({ code }: ApiError): LookupFailure {
  return code === 'offline' || code === 'timeout' ? code : 'serverError';
}

/** Looks up a normalized `barcode` on the phone and then on the server, and caches a remote hit. */
export async function lookUpBarcode(
  api: ApiClient,
  foods: FoodRepository,
  barcode: string,
): Promise<LookupResult> {
  const localFood = await foods.getFoodByBarcode(barcode);
  if (localFood) return { status: 'found', food: localFood };
  // Each shop assigns these codes itself, so a match on the server could be any product.
  if (getInStoreItemCode(barcode)) return { status: 'inStore' };

  try {
    const food = await getProductByBarcode(api, barcode);
    if (!food) return { status: 'notFound' };
    await foods.cacheFood(food);
    return { status: 'found', food };
  } catch (error) {
    if (error instanceof ApiError) return { status: getFailure(error) };
    throw error;
  }
}
