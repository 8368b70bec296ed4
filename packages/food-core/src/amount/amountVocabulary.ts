import type { PortionUnit } from '../food.ts';
import { getNormalizedWords } from '../text/normalizeText.ts';
import { createWordSet } from '../text/wordClasses.ts';

export type AmountSize = 'small' | 'large';

/** `factor` converts to grams or milliliters. `label` prefers one of a food's portions of `unit`. */
export interface UnitMeaning {
  unit: 'gram' | 'milliliter' | PortionUnit;
  factor?: number;
  label?: string;
}

function createLookup<Value>(rows: readonly [string, Value][]): ReadonlyMap<string, Value> {
  return new Map(
    rows.flatMap(([words, value]) => getNormalizedWords(words).map((word) => [word, value])),
  );
}

/** Returns the case forms of Serbian nouns that end in -a. */
function declineFeminine(nouns: string): string {
  return nouns.replace(/(\S+)a(?=\s|$)/g, '$1a $1e $1u $1i $1om');
}

/** Returns the case forms of Serbian nouns that end in a consonant. */
function declineMasculine(nouns: string): string {
  return nouns.replace(/\S+/g, '$& $&a $&i $&e $&om $&ova $&eva');
}

function declineAdjectives(bases: string): string {
  return bases.replace(/\S+/g, '$&i $&a $&e $&o $&u $&ih $&og $&om');
}

export const NUMBER_WORDS = createLookup<number>([
  ['jedan jedna jedno jednu jednog jedne jednom eden edna edno one a an', 1],
  ['dva dve dvije dupla duplu two par couple', 2],
  ['tri three', 3],
  ['četiri četri four', 4],
  ['pet five', 5],
  ['šest six', 6],
  ['sedam seven', 7],
  ['osam eight', 8],
  ['devet nine', 9],
  ['deset desetak ten', 10],
  ['jedanaest eleven', 11],
  ['dvanaest twelve dozen', 12],
  ['trinaest', 13],
  ['četrnaest', 14],
  ['petnaest petnaestak fifteen', 15],
  ['šesnaest sixteen', 16],
  ['sedamnaest seventeen', 17],
  ['osamnaest eighteen', 18],
  ['devetnaest nineteen', 19],
  ['dvadeset dvadesetak twenty', 20],
  ['trideset tridesetak thirty', 30],
  ['četrdeset forty', 40],
  ['pedeset pedesetak fifty', 50],
  ['šezdeset sixty', 60],
  ['sedamdeset seventy', 70],
  ['osamdeset eighty', 80],
  ['devedeset ninety', 90],
  ['sto stotinu stotinak hundred', 100],
  ['dvesta dvesto dvjesto dvjesta', 200],
  ['trista tristo', 300],
  ['četiristo', 400],
  ['petsto', 500],
  ['šeststo šesto', 600],
  ['sedamsto', 700],
  ['osamsto', 800],
  ['devetsto', 900],
]);

/** Fraction words, and the characters that phone keyboards offer for them. */
export const FRACTIONS: ReadonlyMap<string, number> = new Map([
  ...createLookup<number>([
    [`pola pol half ${declineFeminine('polovina polovica')}`, 1 / 2],
    [`third thirds ${declineFeminine('trećina')}`, 1 / 3],
    [`četvrt frtalj quarter quarters ${declineFeminine('četvrtina')}`, 1 / 4],
    [declineFeminine('osmina'), 1 / 8],
  ]),
  ...Object.entries({ '½': 1 / 2, '⅓': 1 / 3, '⅔': 2 / 3, '¼': 1 / 4, '¾': 3 / 4, '⅛': 1 / 8 }),
]);

export const UNIT_WORDS = createLookup<UnitMeaning>([
  ['g gr grm gram grama grami grams', { unit: 'gram' }],
  ['dag dkg deka dekagrama', { unit: 'gram', factor: 10 }],
  ['kg kilo kila kile kilu kilogram kilograma kilograms', { unit: 'gram', factor: 1000 }],
  ['oz ounce ounces', { unit: 'gram', factor: 28.35 }],
  ['lb lbs', { unit: 'gram', factor: 453.6 }],
  ['ml mililitar mililitra mililitara milliliters', { unit: 'milliliter' }],
  ['cl', { unit: 'milliliter', factor: 10 }],
  ['dl dc dcl deci deca decilitar decilitra decilitara', { unit: 'milliliter', factor: 100 }],
  [declineMasculine('gutljaj'), { unit: 'milliliter', factor: 20 }],
  [declineFeminine('dvodecka'), { unit: 'milliliter', factor: 200 }],
  [
    'l lit litar litra litre litru litara liter liters litres',
    { unit: 'milliliter', factor: 1000 },
  ],
  [`${declineFeminine('porcija')} serving servings portion portions`, { unit: 'serving' }],
  [
    `kom ${declineMasculine('komad komadić trouglić trokutić')} piece pieces pc pcs`,
    { unit: 'piece' },
  ],
  ['zrno zrna', { unit: 'piece', label: 'zrno' }],
  [`${declineFeminine('vekna štruca')} loaf loaves`, { unit: 'piece', label: 'vekna' }],
  [declineFeminine('štangla štanglica'), { unit: 'piece', label: 'stangla' }],
  [declineMasculine('klip'), { unit: 'piece', label: 'klip' }],
  [
    'parče parčeta parčadi parčića parčiće parčetom parčence parčenceta parčinja slice slices',
    { unit: 'slice' },
  ],
  [`${declineFeminine('kriška šnita')} krišaka`, { unit: 'slice', label: 'kriska' }],
  [declineFeminine('feta fetica'), { unit: 'slice', label: 'kriska' }],
  [`režanj režnja režnjeva ${declineFeminine('ploška')}`, { unit: 'slice' }],
  [declineMasculine('listić'), { unit: 'slice', label: 'listic' }],
  [declineMasculine('kolut kolutić'), { unit: 'slice', label: 'kolut' }],
  ['red reda redova rebro', { unit: 'slice', label: 'red' }],
  [
    `${declineFeminine('kašika žlica lažica')} tbsp kš tablespoon tablespoons spoon spoons spoonful`,
    { unit: 'tablespoon' },
  ],
  [
    `${declineFeminine('kašičica kaščica žličica')} lažiče kk tsp teaspoon teaspoons`,
    { unit: 'teaspoon' },
  ],
  [`${declineFeminine('kutlača kutljača šeflja')} ladle ladles`, { unit: 'ladle' }],
  [`${declineMasculine('tanjir tanjur pijat')} plate plates`, { unit: 'plate' }],
  [`${declineFeminine('činija činijica zdela zdjelica')} bowl bowls`, { unit: 'bowl' }],
  [`${declineFeminine('čaša')} glass glasses`, { unit: 'glass', label: 'casa' }],
  [`${declineFeminine('krigla')} pint pints`, { unit: 'glass', label: 'krigla' }],
  [`${declineFeminine('šolja šalica')} cup cups mug mugs`, { unit: 'cup', label: 'solja' }],
  [`${declineFeminine('šoljica')} fildžan fildžana`, { unit: 'cup', label: 'soljica' }],
  [`${declineFeminine('čašica')} čokanj čokanja shot shots`, { unit: 'shot' }],
  [`${declineFeminine('flaša boca')} bottle bottles`, { unit: 'bottle', label: 'flasa' }],
  [declineFeminine('flašica bočica'), { unit: 'bottle', label: 'flasica' }],
  [`${declineFeminine('limenka konzerva')} can cans tin tins`, { unit: 'can' }],
  [`${declineFeminine('tegla teglica staklenka')} jar jars`, { unit: 'jar' }],
  [
    `pakovanje pakovanja pakiranje pakiranja ${declineMasculine('paket tetrapak')} ${declineFeminine('kutija kutijica kantica kesa')} pack packs packet bag bags`,
    { unit: 'pack', label: 'pakovanje' },
  ],
  [
    `${declineFeminine('kesica vrećica')} ${declineMasculine('paketić')} sachet`,
    { unit: 'pack', label: 'kesica' },
  ],
  [declineFeminine('tabla'), { unit: 'pack', label: 'tabla' }],
  [`${declineFeminine('šaka šačica')} handful handfuls`, { unit: 'handful' }],
  [`${declineFeminine('merica mjerica kugla kuglica')} skup skupa scoop scoops`, { unit: 'scoop' }],
  [
    `${declineFeminine('kocka kockica')} ${declineMasculine('zalogaj')} cube cubes square squares`,
    { unit: 'cube' },
  ],
  ['čen čena čenova češanj češnja češnjeva clove cloves', { unit: 'clove' }],
  [`${declineFeminine('glavica')} head heads`, { unit: 'head' }],
  ['list lista listova leaf leaves', { unit: 'leaf' }],
  [`${declineFeminine('veza vezica')} grozd bunch`, { unit: 'bunch' }],
  [`${declineMasculine('struk')} ${declineFeminine('stabljika')} stalk stalks`, { unit: 'stalk' }],
  [`prstohvat prstohvata ${declineFeminine('grančica')} pinch`, { unit: 'pinch' }],
]);

/** Unit words that also begin food names (rebro, ledene kocke) or are too short. */
export const UNITS_NEEDING_QUANTITY = createWordSet(
  'g gr l dc cl deca deka lit rebro skup skupa kom pc can tin zrna štanglica listići gram kuglice kocke kockice feta fete feti fetu fetom',
);

export const SIZE_WORDS = createLookup<AmountSize>([
  [`${declineAdjectives('mal manj')} small`, 'small'],
  [`${declineAdjectives('velik već krupn')} large big`, 'large'],
]);

/** "Kafena kašika" is a teaspoon. */
export const TEASPOON_ADJECTIVES = createWordSet(declineAdjectives('kafen čajn'));

/** Adjectives that can stand between a quantity and its unit without changing the amount. */
export const UNIT_ADJECTIVES = createWordSet(
  `${declineAdjectives('pun ravn supen jušn velik srednj tank tanj debel deblj dubok cel cijel vrhom')}
  pun dubok ceo vrhom medium full heaped heaping level thin thick whole`,
);

export const APPROXIMATION_WORDS = createWordSet(
  'oko cca otprilike približno nekih ukupno po about around approx roughly',
);

/** Suffixes that make a written number approximate: 200-ak, 100tinjak. */
export const NUMBER_SUFFIXES = createWordSet('ak tak njak tinjak');

export const RANGE_WORDS: ReadonlySet<string> = new Set(['-', '–', '—', 'do', 'to', 'ili', 'or']);

/** Words after a number that make it part of a name: 7 Days, 7 Up, 3 u 1, 5 žitarica. */
export const NUMBERED_NAME_WORDS = createWordSet(
  'days day up leće u in žitarica žita grain grains posto odsto percent mm',
);
