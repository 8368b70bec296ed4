import {
  createWordSet,
  getNormalizedWords,
  isFunctionWord,
  MATCH_QUALITY,
  PREPOSITIONS,
  type Token,
} from '@tanjir/food-core';
import { type FoodMatch, type FoodMatcher, MIN_CERTAIN_NAME_COVERAGE } from './food-matcher.js';
import { isModifier } from './text-vocabulary.js';

/** The words for one food. */
export interface FoodPhrase {
  words: Token[];
  /** Null for an unknown food. */
  match: FoodMatch | null;
  /** True when the match ignores a word that may matter. */
  isPartial: boolean;
}

const AND_WORDS: ReadonlySet<string> = new Set(['i', 'and', '&']);
const WITH_WORDS = createWordSet('sa s uz with');
/** A food after one of these is an item of its own; anything else is a comment. */
const LOCATION_WORDS = createWordSet('na u on in');
const ORIGIN_WORDS = createWordSet('od of');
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

/** "Krompir i salata" is not "Krompir salata": a conjunction must be in the name or a complement. */
function keepsConjunction(words: readonly Token[], match: FoodMatch): boolean {
  const firstConnector = words.find(isConnector);
  if (firstConnector === undefined || !AND_WORDS.has(firstConnector.text)) return true;
  const nameWords = getNormalizedWords(`${match.food.nameLocal} ${match.food.name}`);
  return match.nameCoverage === 1 && nameWords.includes(firstConnector.text);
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
  const { completeMatch, closestMatch } = matchFood(words);
  const canBeList = completeMatch === null && words.length <= MAX_LIST_WORD_COUNT;
  const listedFoods = canBeList ? splitListedFoods(words, matchFood) : null;
  const isCompound =
    listedFoods?.length === 2 &&
    listedFoods.some((food) => food.words.some(({ text }) => COMPOUND_WORD_PATTERN.test(text)));
  if (listedFoods !== null && !isCompound) return listedFoods;
  const significantWords = words.filter((token) => !isModifier(token.text));
  const match = closestMatch ?? matchFood(significantWords).closestMatch;
  const isPartial = closestMatch === null || closestMatch.missingWords.length > 0;
  return [{ words, match, isPartial }];
}

/** Returns the longest run of two or more `parts` that is the name of one food. */
function matchLongestName(
  parts: readonly Token[][],
  matchFood: FoodMatcher,
): { phrase: FoodPhrase; partCount: number } | null {
  for (let partCount = Math.min(MAX_PART_COUNT, parts.length); partCount > 1; partCount--) {
    const words = trimConnectors(parts.slice(0, partCount).flat());
    const { completeMatch, closestMatch } = matchFood(words);
    const match = completeMatch ?? closestMatch;
    if (match === null || !keepsConjunction(words, match)) continue;
    // "Jogurt sa medom" is two foods, although a packaged product has that name.
    if (match.food.source !== 'custom' && match.food.barcode !== null && !match.isBrandMatched)
      continue;
    return { phrase: { words, match, isPartial: match !== completeMatch }, partCount };
  }
  return null;
}

function startsNewFood(part: Token[], matchFood: FoodMatcher): boolean {
  const connector = part[0]?.text ?? '';
  if (!hasFoodWord(part)) return false;
  if (AND_WORDS.has(connector) || WITH_WORDS.has(connector)) return true;
  return LOCATION_WORDS.has(connector) && matchFood(part.slice(1)).completeMatch !== null;
}

/** Adds words that no catalog name has. "Junetina od buta" is still beef, but "sok od X" is unknown. */
function appendComment(phrase: FoodPhrase, part: Token[]): void {
  phrase.words.push(...part);
  if (!ORIGIN_WORDS.has(part[0]?.text ?? '') || !hasFoodWord(part)) return;
  phrase.isPartial = true;
  const nameRoles = phrase.match?.document.phrases[0]?.roles ?? [];
  if (phrase.match?.food.isRecipe === true || nameRoles.includes('complement')) phrase.match = null;
}

/** Keeps "burek sa sirom" whole, and splits "hleb sa kajmakom" when no food has that name. */
export function splitFoodPhrases(words: readonly Token[], matchFood: FoodMatcher): FoodPhrase[] {
  const parts = splitParts(trimConnectors(words));
  const phrases: FoodPhrase[] = [];
  for (let index = 0; index < parts.length;) {
    const part = parts[index] ?? [];
    const previous = phrases.at(-1);
    if (previous !== undefined && !startsNewFood(part, matchFood)) {
      appendComment(previous, part);
      index += 1;
      continue;
    }
    const longestName = matchLongestName(parts.slice(index), matchFood);
    if (longestName !== null) phrases.push(longestName.phrase);
    else phrases.push(...matchSinglePart(trimConnectors(part), matchFood));
    index += longestName?.partCount ?? 1;
  }
  return phrases;
}
