export * from './barcode.ts';
export * from './bounds.ts';
export * from './decimal.ts';
export * from './diary.ts';
export * from './food.ts';
export * from './nutrition.ts';
export * from './text/normalizeText.ts';
export * from './text/stemming.ts';
