import { FOOD_CLASSES } from '../../src/estimates/photo/photo-classes.js';

/** Most dishes have under 25 photos, so each also learns from the dishes that resemble it. */
const SIMILAR_CLASS_GROUPS = [
  ['cevapi', 'pljeskavica', 'raznjici', 'kobasica', 'piletina', 'riba'],
  ['karadjordjeva', 'pohovana_snicla', 'piletina'],
  ['burek', 'gibanica', 'proja', 'baklava', 'kroasan', 'hleb', 'krofne', 'palacinke'],
  ['corba', 'pasulj', 'gulas', 'ajvar'],
  ['sarma', 'punjene_paprike', 'gulas'],
  ['musaka', 'lazanje', 'gibanica', 'pizza'],
  ['kacamak', 'pire', 'omlet', 'jaje_na_oko', 'proja'],
  ['hamburger', 'sendvic', 'giros', 'pljeskavica'],
  ['sopska_salata', 'kupus_salata', 'ruska_salata'],
  ['pomfrit', 'krompir_peceni'],
  ['pirinac', 'testenina'],
  ['torta', 'baklava', 'palacinke', 'krofne'],
];
const SIMILAR_CLASS_TARGET = 0.35;
/** The users are in Serbia, while most training photos are not from the region. */
const BALKAN_DISH_PRIOR = 0.015;

function findGroups(className: string): string[][] {
  return SIMILAR_CLASS_GROUPS.filter((group) => group.includes(className));
}

/** The regression target for the score of `scoredClass` on a photo of `photoClass`. */
export function getTarget(photoClass: string, scoredClass: string): number {
  if (photoClass === scoredClass) return 1;
  const photoGroups = findGroups(photoClass);
  const sharedCount = photoGroups.filter((group) => group.includes(scoredClass)).length;
  if (sharedCount === 0) return 0;
  const similarity = sharedCount / Math.sqrt(photoGroups.length * findGroups(scoredClass).length);
  return SIMILAR_CLASS_TARGET * similarity;
}

/** A constant added to the score of `className`. */
export function getPrior(className: string): number {
  return FOOD_CLASSES.get(className)?.category === 'balkanDish' ? BALKAN_DISH_PRIOR : 0;
}
