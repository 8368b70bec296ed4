export const NON_FOOD_CLASS = 'non_food';
/** Food outside the known classes. It has no catalog food and only lowers the confidence. */
export const OTHER_FOOD_CLASS = 'other_food';

type FoodCategory = 'balkanDish' | 'everydayDish' | 'produce';

export interface FoodClass {
  category: FoodCategory;
  foodSlug: string;
  sideFoodSlugs: string[];
}

type FoodSlugs = [foodSlug: string, ...sideFoodSlugs: string[]];

const BALKAN_DISHES: Record<string, FoodSlugs> = {
  ajvar: ['ajvar', 'beli-hleb', 'beli-sir'],
  baklava: ['baklava', 'domaca-kafa'],
  burek: ['burek-sa-sirom', 'jogurt-2-8'],
  cevapi: ['cevapi', 'lepinja', 'crni-luk', 'kajmak-mladi'],
  corba: ['pileca-corba', 'beli-hleb', 'kisela-pavlaka-20'],
  gibanica: ['gibanica', 'jogurt-2-8', 'kiselo-mleko'],
  gulas: ['juneci-gulas', 'makarone-kuvane', 'pire-krompir', 'beli-hleb'],
  kacamak: ['kacamak', 'beli-sir', 'kajmak-mladi', 'kiselo-mleko'],
  karadjordjeva: ['karadjordjeva-snicla', 'pomfrit', 'tartar-sos'],
  musaka: ['musaka', 'kiselo-mleko', 'zelena-salata-sa-uljem-i-sircetom', 'beli-hleb'],
  pasulj: ['pasulj-corbast', 'beli-hleb', 'kupus-salata', 'crni-luk'],
  pljeskavica: ['pljeskavica', 'lepinja', 'crni-luk', 'kajmak-mladi'],
  proja: ['proja', 'jogurt-2-8', 'beli-sir'],
  punjene_paprike: ['punjene-paprike', 'pire-krompir', 'beli-hleb', 'kisela-pavlaka-20'],
  raznjici: ['svinjski-raznjici', 'lepinja', 'crni-luk', 'pomfrit'],
  sarma: ['sarma', 'beli-hleb', 'pire-krompir', 'kisela-pavlaka-20'],
  sopska_salata: ['sopska-salata', 'beli-hleb'],
};

const EVERYDAY_DISHES: Record<string, FoodSlugs> = {
  giros: ['giros-sa-piletinom', 'pomfrit'],
  hamburger: ['hamburger', 'pomfrit', 'kecap'],
  hleb: ['beli-hleb', 'puter', 'kajmak-mladi'],
  jaje_na_oko: ['jaje-na-oko', 'beli-hleb', 'slanina-przena', 'jogurt-2-8'],
  kobasica: ['kobasica-pecena', 'beli-hleb', 'senf'],
  kroasan: ['kroasan', 'jogurt-2-8'],
  krofne: ['krofna', 'dzem'],
  krompir_peceni: ['peceni-krompir', 'piletina-pecena'],
  kupus_salata: ['kupus-salata'],
  lazanje: ['lazanje'],
  omlet: ['omlet', 'beli-hleb', 'jogurt-2-8', 'paradajz'],
  palacinke: ['palacinke', 'krem-namaz-sa-lesnikom', 'dzem'],
  piletina: ['piletina-pecena', 'peceni-krompir', 'pirinac-kuvani', 'beli-hleb'],
  pire: ['pire-krompir', 'fasirane-snicle'],
  pirinac: ['dinstani-pirinac', 'pilece-belo-meso-grilovano'],
  pizza: ['pica-kapricoza', 'kecap'],
  pohovana_snicla: ['becka-snicla', 'pomfrit', 'pire-krompir', 'tartar-sos'],
  pomfrit: ['pomfrit', 'kecap', 'majonez'],
  riba: ['pastrmka-pecena', 'blitva-sa-krompirom', 'krompir-salata'],
  ruska_salata: ['ruska-salata', 'beli-hleb'],
  sendvic: ['sendvic-sa-sunkom-i-sirom', 'jogurt-2-8'],
  testenina: ['spagete-bolonjeze', 'kackavalj'],
  torta: ['cokoladna-torta'],
};

const PRODUCE: Record<string, FoodSlugs> = {
  avokado: ['avokado'],
  banana: ['banana'],
  breskva: ['breskva'],
  grozdje: ['grozdje'],
  jabuka: ['jabuka'],
  kivi: ['kivi'],
  krastavac: ['krastavac'],
  kruska: ['kruska'],
  lubenica: ['lubenica'],
  mandarina: ['mandarina'],
  paprika: ['paprika-crvena'],
  paradajz: ['paradajz'],
  pomorandza: ['pomorandza'],
  sargarepa: ['sargarepa'],
  sljiva: ['sljiva'],
};

function createEntries(
  category: FoodCategory,
  slugsByClass: Record<string, FoodSlugs>,
): [string, FoodClass][] {
  return Object.entries(slugsByClass).map(([className, [foodSlug, ...sideFoodSlugs]]) => [
    className,
    { category, foodSlug, sideFoodSlugs },
  ]);
}

/** Keyed by the class names of the training manifest. */
export const FOOD_CLASSES: ReadonlyMap<string, FoodClass> = new Map([
  ...createEntries('balkanDish', BALKAN_DISHES),
  ...createEntries('everydayDish', EVERYDAY_DISHES),
  ...createEntries('produce', PRODUCE),
]);
