import {
  type CatalogFood,
  createWordSet,
  type Food,
  getNormalizedWords,
  isFunctionWord,
  MATCH_QUALITY,
  PREPOSITIONS,
  type Token,
} from '@tanjir/food-core';
import {
  type FoodMatch,
  type FoodMatcher,
  isComplete,
  isPackagedProduct,
  MIN_CERTAIN_NAME_COVERAGE,
} from './food-matcher.js';
import { isModifier } from './text-vocabulary.js';

/** The words for one food. */
export interface FoodPhrase {
  words: Token[];
  /** Null for an unknown food. */
  match: FoodMatch | null;
  /** True when the match ignores a word that may matter. */
  isPartial: boolean;
  /** True for a food that "sa" adds to the one before it. */
  isAccompaniment?: boolean;
}

const AND_WORDS: ReadonlySet<string> = new Set(['i', 'and', '&']);
const WITH_WORDS = createWordSet('sa s uz with');
/** A food after one of these is an item of its own; anything else is a comment. */
const LOCATION_WORDS = createWordSet('na u on in');
const ORIGIN_WORDS = createWordSet('od of');
const PURPOSE_WORDS = createWordSet('za for');
const MIN_COMBINED_NAME_COVERAGE = 0.8;
const MAX_PART_COUNT = 4;
const MAX_NAME_WORD_COUNT = 3;
const MAX_LIST_WORD_COUNT = 12;
/** With one of these, two nouns are one food: "višnja torta", "sok mandarine". */
const COMPOUND_WORD_PATTERN =
  /^(?:sok|sos|pit|tort|namaz|sendvic|sladoled|sejk|smuti|smoothie|shake|cake|pie|sauce|juice|soup|sandwich)[aeiu]?$/;

function isConnector(token: Token): boolean {
  return AND_WORDS.has(token.text) || PREPOSITIONS.has(token.text);
}

function hasFoodWord(tokens: readonly Token[]): boolean {
  return tokens.some(
    ({ kind, text }) => kind === 'word' && !isFunctionWord(text) && !isModifier(text),
  );
}

function trimConnectors(tokens: readonly Token[]): Token[] {
  const isKept = tokens.map(
    (token) => !isConnector(token) && (token.kind !== 'symbol' || token.text === '%'),
  );
  return tokens.slice(Math.max(0, isKept.indexOf(true)), isKept.lastIndexOf(true) + 1);
}

/** Splits before each connector, so that every part but the first starts with one. */
function splitParts(words: readonly Token[]): Token[][] {
  const parts: Token[][] = [];
  for (const token of words) {
    const lastPart = parts.at(-1);
    if (lastPart === undefined || isConnector(token)) parts.push([token]);
    else lastPart.push(token);
  }
  return parts;
}

function hasNameWord(food: Food | CatalogFood, word: string): boolean {
  const names = [food.nameLocal, food.name, ...('aliases' in food ? food.aliases : [])];
  return getNormalizedWords(names.join(' ')).includes(word);
}

/** Ranking ignores connectors, so this checks that `words` are one food and not several. */
function isOneFood(words: readonly Token[], match: FoodMatch, matchFood: FoodMatcher): boolean {
  const { food, nameCoverage } = match;
  const connectorIndex = words.findIndex(isConnector);
  const connector = words[connectorIndex]?.text ?? '';
  // "Jogurt sa medom" is two foods, although a packaged product has that name.
  if (isPackagedProduct(food) && !match.isBrandMatched) return false;
  // "Krompir i salata" and "krompir za salatu" are not "Krompir salata".
  if (AND_WORDS.has(connector)) return nameCoverage === 1 && hasNameWord(food, connector);
  if (PURPOSE_WORDS.has(connector)) return hasNameWord(food, connector);
  // "Hleb sa puterom" must not add the jam of "Hleb sa puterom i džemom".
  if (!WITH_WORDS.has(connector) || nameCoverage >= MIN_COMBINED_NAME_COVERAGE) return true;
  const headFood = matchFood(words.slice(0, connectorIndex)).completeMatch?.food ?? food;
  return headFood === food;
}

/** Splits foods that are listed with no separator: "burek jogurt". Returns null if any is unknown. */
function splitListedFoods(words: Token[], matchFood: FoodMatcher): FoodPhrase[] | null {
  if (words.length === 0) return [];
  for (let length = Math.min(MAX_NAME_WORD_COUNT, words.length); length > 0; length--) {
    const nameWords = words.slice(0, length);
    const match = hasFoodWord(nameWords) ? matchFood(nameWords).completeMatch : null;
    if (match === null || match.nameCoverage < MIN_CERTAIN_NAME_COVERAGE) continue;
    if (match.lowestQuality < MATCH_QUALITY.inflected) continue;
    const rest = splitListedFoods(words.slice(length), matchFood);
    if (rest !== null) return [{ words: nameWords, match, isPartial: false }, ...rest];
  }
  return null;
}

function matchSinglePart(words: Token[], matchFood: FoodMatcher): FoodPhrase[] {
  const { completeMatch, plausibleMatches } = matchFood(words);
  const canBeList = completeMatch === null && words.length <= MAX_LIST_WORD_COUNT;
  const listedFoods = canBeList ? splitListedFoods(words, matchFood) : null;
  const isCompound =
    listedFoods?.length === 2 &&
    listedFoods.some((food) => food.words.some(({ text }) => COMPOUND_WORD_PATTERN.test(text)));
  if (listedFoods !== null && !isCompound) return listedFoods;
  const significantWords = words.filter((token) => !isModifier(token.text));
  const match = plausibleMatches[0] ?? matchFood(significantWords).plausibleMatches[0] ?? null;
  return [{ words, match, isPartial: match !== completeMatch }];
}

/** Returns the longest run of two or more `parts` that is the name of one food. */
function matchLongestName(
  parts: readonly Token[][],
  matchFood: FoodMatcher,
): { phrase: FoodPhrase; partCount: number } | null {
  for (let partCount = Math.min(MAX_PART_COUNT, parts.length); partCount > 1; partCount--) {
    const words = trimConnectors(parts.slice(0, partCount).flat());
    const { completeMatch, plausibleMatches } = matchFood(words);
    // "Pohovana piletina sa pirinčem" is two foods, not "Piletina sa pirinčem" without the breading.
    const isFirstPartFood =
      WITH_WORDS.has(parts[1]?.[0]?.text ?? '') &&
      matchFood(trimConnectors(parts[0] ?? [])).completeMatch !== null;
    const candidates =
      completeMatch || isFirstPartFood ? plausibleMatches.filter(isComplete) : plausibleMatches;
    const match = candidates.find((candidate) => isOneFood(words, candidate, matchFood));
    if (match !== undefined)
      return { phrase: { words, match, isPartial: !isComplete(match) }, partCount };
  }
  return null;
}

function startsNewFood(part: Token[], matchFood: FoodMatcher): boolean {
  const connector = part[0]?.text ?? '';
  if (!hasFoodWord(part)) return false;
  if (AND_WORDS.has(connector) || WITH_WORDS.has(connector)) return true;
  if (!LOCATION_WORDS.has(connector)) return false;
  return (matchFood(part.slice(1)).completeMatch?.nameCoverage ?? 0) >= MIN_CERTAIN_NAME_COVERAGE;
}

/** Adds words that no name has. A purpose is harmless, but "brašno od badema" is another food. */
function appendComment(phrase: FoodPhrase, part: Token[]): void {
  phrase.words.push(...part);
  if (ORIGIN_WORDS.has(part[0]?.text ?? '') && hasFoodWord(part)) phrase.match = null;
}

/** Keeps "burek sa sirom" whole, and splits "hleb sa kajmakom" when no food has that name. */
export function splitFoodPhrases(
  words: readonly Token[],
  matchFood: FoodMatcher,
  isCounted = false,
): FoodPhrase[] {
  const parts = splitParts(trimConnectors(words));
  // The 2 in "2 eggs and bacon" counts eggs, not servings of "Bacon and eggs".
  const isFirstPartSeparate = isCounted && AND_WORDS.has(parts[1]?.[0]?.text ?? '');
  const phrases: FoodPhrase[] = [];
  for (let index = 0; index < parts.length;) {
    const part = parts[index] ?? [];
    const previous = phrases.at(-1);
    if (previous !== undefined && !startsNewFood(part, matchFood)) {
      appendComment(previous, part);
      index += 1;
      continue;
    }
    const longestName =
      index === 0 && isFirstPartSeparate ? null : matchLongestName(parts.slice(index), matchFood);
    const newPhrases = longestName
      ? [longestName.phrase]
      : matchSinglePart(trimConnectors(part), matchFood);
    const isAccompaniment = WITH_WORDS.has(part[0]?.text ?? '');
    phrases.push(...newPhrases.map((phrase) => ({ ...phrase, isAccompaniment })));
    index += longestName?.partCount ?? 1;
  }
  return phrases;
}
