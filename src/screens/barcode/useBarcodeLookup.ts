import { useEffect } from 'react';
import { useLocalMutation, useLocalQuery } from '@/hooks/useLocalData';
import { useRuntime } from '@/hooks/useRuntime';
import { lookUpBarcode, type LookupResult } from '@/services/barcodeLookup';

export interface BarcodeLookup {
  /** Undefined until a look-up starts, and after `reset`. */
  barcode?: string;
  /** Undefined while the look-up is running. */
  result?: LookupResult;
  start: (barcode: string) => void;
  /** Also discards the result of a running look-up. */
  reset: () => void;
}

export function useBarcodeLookup(): BarcodeLookup {
  const { api } = useRuntime();
  const { mutate, reset, variables, data, isError } = useLocalMutation(
    ({ foods }, barcode: string) => lookUpBarcode(api, foods, barcode),
  );
  const failedBarcode = data && data.status !== 'found' ? variables : null;
  const createdFood = useLocalQuery(['foodByBarcode', failedBarcode], async ({ foods }) =>
    failedBarcode ? foods.getFoodByBarcode(failedBarcode) : null,
  );

  // A failure is out of date once the user has added the product.
  const isObsolete = isError || Boolean(createdFood);
  useEffect(() => {
    if (isObsolete) reset();
  }, [isObsolete, reset]);

  return { barcode: variables, result: data, start: mutate, reset };
}
