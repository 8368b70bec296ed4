import type { Slot } from '@tanjir/food-core';

/** Catalog slugs with the number of usual portions eaten. */
type Menu = Record<string, number>;

/** The lists differ in length, so that the days combine them in many ways. */
export const SAMPLE_MENUS: Record<Slot, Menu[]> = {
  breakfast: [
    { 'burek-sa-sirom': 1, 'jogurt-2-8': 1 },
    { kajgana: 1, 'integralni-hleb': 2, 'beli-sir': 1, paradajz: 1 },
    { 'ovsena-kasa-sa-mlekom': 1, banana: 1, orah: 1, 'domaca-kafa': 1 },
    { gibanica: 1, 'kiselo-mleko': 1, 'domaca-kafa': 1 },
    { 'jaje-na-oko': 3, 'crni-hleb': 2, ajvar: 2, 'jogurt-1-5': 1 },
  ],
  lunch: [
    { sarma: 1, 'pire-krompir': 1, 'beli-hleb': 1 },
    { cevapi: 1, 'sopska-salata': 1, 'crni-hleb': 1 },
    { 'pileca-supa': 1, 'pilece-belo-meso-grilovano': 1, 'pirinac-kuvani': 1, 'kupus-salata': 1 },
    { 'pasulj-corbast': 1, 'kobasica-dimljena': 1, 'crni-hleb': 2, 'kiseli-kupus': 1 },
    { 'piletina-pecena': 1, 'peceni-krompir': 1, 'sopska-salata': 1 },
    { pljeskavica: 1, 'kajmak-mladi': 1, pomfrit: 1, 'kupus-salata': 1 },
    { 'pileca-supa': 1, 'svinjetina-pecena': 1, 'krompir-kuvani': 1, 'zelena-salata': 1 },
  ],
  dinner: [
    { 'tunjevina-u-ulju-ocedjena': 1, 'testenina-kuvana': 1, paradajz: 1 },
    { omlet: 1, 'sitan-sir': 1, 'integralni-hleb': 2 },
    { 'pica-kapricoza': 2 },
    { 'pohovano-belo-meso': 1, 'sopska-salata': 1 },
    { 'sendvic-sa-sunkom-i-sirom': 1, 'jogurt-2-8': 1 },
    { 'pilece-belo-meso-peceno': 1, 'peceni-krompir': 1, krastavac: 1 },
  ],
  snack: [
    { jabuka: 1, badem: 1 },
    { 'grcki-jogurt': 1, med: 2, mandarina: 2 },
    { 'protein-surutke-u-prahu': 1, banana: 1 },
    { 'keks-tipa-plazma': 1, 'mleko-2-8': 1 },
  ],
};
