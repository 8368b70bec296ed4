import { getNormalizedWords } from './normalizeText.ts';

export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(getNormalizedWords(text));
}

/** Words after one of these name an ingredient, origin or purpose, not the food itself. */
export const PREPOSITIONS = createWordSet('sa s od u na za iz uz po with of in on for from');
export const CONJUNCTIONS = createWordSet('i and n a the');
export const NEGATIONS = createWordSet('bez without no');

export function isFunctionWord(word: string): boolean {
  return PREPOSITIONS.has(word) || CONJUNCTIONS.has(word) || NEGATIONS.has(word);
}

const ADJECTIVE_ENDING_PATTERN = /(?:oga|og|eg|om|em|oj|ih|im|[aeiou])$/;

/** Serbian adjective bases, and English words, that do not change which food is meant. */
const DESCRIPTORS = createWordSet(`
  svež svjež sirov domać običn obič prirodn klasičn kupovn pekarsk čist prav bakin mamin
  velik već mal manj srednj krupn sitn cel cijel ceo cio tank debel zrel star mek tvrd
  topl hladn mlak vruć rendan izrendan narendan riban nariban seckan sjeckan iseckan naseckan
  nasjeckan isečen sečen narezan rezan oljušten oguljen očišćen opran oceđen ocijeđen prosejan
  otopljen rastopljen umućen izgnječen smrznut zamrznut organsk bio mesnat glatk oštr
  sobn temperatur veličin kravlj gotov mm masnoć masnoće tip
  fresh raw plain homemade regular whole large big small medium ripe hot cold warm frozen organic
  sliced chopped grated diced peeled melted
`);

/** True for a normalized `word` such as "svežeg" or "chopped", which a match may leave out. */
export function isDescriptor(word: string): boolean {
  return DESCRIPTORS.has(word) || DESCRIPTORS.has(word.replace(ADJECTIVE_ENDING_PATTERN, ''));
}

/** "Bez" covers one noun, and an adjective before it: "bez dodatog šećera". */
export function extendsNegation(negatedWord: string): boolean {
  return /(?:og|eg|ih|ed)$/.test(negatedWord);
}
