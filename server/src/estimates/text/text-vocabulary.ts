import { createWordSet, isDescriptor } from '@tanjir/food-core';

/** Words around the foods of a diary sentence. Each one ends the food before it. */
export const FILLER_WORDS = createWordSet(`
  ja sam smo je bio bila bilo se mi to toga tome posle poslije pre prije nakon tokom kasnije
  jeo jela jeli pojeo pojela pojeli pojedoh jedem pio pila pili popio popila popili pijem
  imao imala imali uzeo uzela uzeli naručio naručila napravio napravila dodao dodala dodaj
  smazao smazala grickao grickala gricnuo gricnula probao probala počastio počastila
  doručkovao doručkovala ručao ručala večerao večerala užinao užinala
  danas jutros ujutru ujutro popodne podne uveče uvečer navečer večeras sinoć juče jučer noćas
  zatim onda potom pa te plus još samo takođe također kao eventualno dodatno usput opet naravno
  ive im we my me had have having ate eat eaten drank grabbed just then also was were it that
  this today yesterday tonight morning afternoon evening night last later after before afterwards
`);

/** Meals and places, which are filler together with a preposition before them: "za doručak". */
export const OCCASION_WORDS = createWordSet(`
  doručak doručka doručku ručak ručka ručku večera večeru večere večeri užina užinu užine užini
  obrok obroka marenda marendu desert dezert trening treninga treningu teretane poslu posla kraj kraju predjelo prilog početak
  kuće kući kafani restoranu pekari pekare menzi slavi spavanja gradu
  breakfast lunch dinner supper brunch snack dessert workout gym work home bed
`);

/** Normalized pairs of words in which the occasion is part of a food's name. */
export const OCCASION_NAME_PATTERN =
  /^(?:(?:mesn|englesk)\w+ doruc\w+|english breakfast|breakfast cereals?|obrok salat\w)$/;

export const VAGUE_AMOUNT_WORDS = createWordSet(
  'malo malko nešto nekoliko dosta mnogo puno trunka trunku some few several little bit lots',
);

export const TIME_WORDS = createWordSet('h sat sata sati časova am pm');

/** Brands of foods that the catalog lists generically. */
export const BRAND_WORDS = createWordSet(`
  imlek moja kravica dukat meggle president balans zbregov vindija somboled carnex neoplanta
  zlatiborac yuhor gavrilović podravka argeta bambi štark nectar next lidl pilos maxi idea frikom
  days barilla dijamant polimark milka nestle
`);

const ADJECTIVE_ENDING = '(?:og|om|oj|ih|im|[aeiou])';
const PREPARATION_BASES =
  'kuvan|kuhan|baren|pecen|przen|dinstan|pirjan|grilovan|tostiran|obran|nemasn|protisnut|cijeden|ceden';
const PREPARATION_PATTERN = new RegExp(
  `^(?:s|is|za|pro|o|tvrdo|meko)?(?:${PREPARATION_BASES})${ADJECTIVE_ENDING}?$`,
);
const PREPARATION_WORDS = createWordSet(`
  roštilja roštilju žaru žara rerne rerni pećnice pećnici pari tiganju tavi
  boiled cooked baked roasted fried grilled steamed toasted lean light finely salted unsalted drained smoked dried dry canned
  sweetened unsweetened braised skinless boneless
`);
/** Endings of descriptive adjectives. Possessives (sojino, zmajevo) name another food and are absent. */
const ADJECTIVE_PATTERN = new RegExp(
  `^(?:bel|bijel|crn|zut|dupl|[a-z]{2,}(?:[^aeiou]n|an|en|[sc]k|ast|at|ut))${ADJECTIVE_ENDING}$`,
);

const ENGLISH_ADJECTIVES = createWordSet('red green yellow white black brown double mixed spicy');

/** True for a word that cannot be a food on its own: "kuvano", "sitno". */
export function isModifier(word: string): boolean {
  return isDescriptor(word) || PREPARATION_WORDS.has(word) || PREPARATION_PATTERN.test(word);
}

export function hasAdjectiveForm(word: string): boolean {
  return ADJECTIVE_PATTERN.test(word) || ENGLISH_ADJECTIVES.has(word);
}
