import type { Food } from '@tanjir/food-core';
import { v5 as createNameBasedUuid } from 'uuid';
import type { RecordWrite } from '@/database/recordStore';
import type { CustomFoodData } from '@/domain/records';

/** Products of the bundled catalog. */
export const BARCODES = {
  yogurt: '8601500115717',
  biscuits: '8600043000016',
  chocolateEan8: '40084701',
  pineappleUpcA: '038900012472',
  longName: '8004030381551',
};

/** GS1 reserves the prefix 952 for examples, so no product has these codes. */
export const UNKNOWN_BARCODE = '9521234567899';
export const REMOTE_BARCODE = '9520000000011';

function createFoodData(fields: Partial<CustomFoodData> = {}): CustomFoodData {
  const nameLocal = fields.nameLocal ?? 'Probni namaz';
  return {
    name: nameLocal,
    nameLocal,
    brand: null,
    barcode: null,
    kcalPer100: 150,
    proteinPer100: 10,
    carbsPer100: 16,
    fatPer100: 5,
    portions: [],
    illustration: 'package',
    isRecipe: false,
    provenance: null,
    ...fields,
  };
}

function createSampleId(data: CustomFoodData): string {
  return createNameBasedUuid(`${data.nameLocal}/${data.barcode}`, createNameBasedUuid.URL);
}

export function createFoodRecord(fields: Partial<CustomFoodData> = {}): RecordWrite {
  const data = createFoodData(fields);
  return { type: 'food', id: createSampleId(data), data };
}

/** Returns a product as the server would send it. */
export function createRemoteProduct(fields: Partial<CustomFoodData> = {}): Food {
  const barcode = fields.barcode ?? REMOTE_BARCODE;
  const reference = `Open Food Facts, ${barcode}`;
  const data = createFoodData({
    barcode,
    brand: 'Primer',
    provenance: { kind: 'openFoodFacts', reference, year: 2024, isKcalCalculated: false },
    ...fields,
  });
  const updatedAt = '2024-01-01T00:00:00.000Z';
  return { ...data, id: createSampleId(data), source: 'remote', remoteId: barcode, updatedAt };
}
