import {
  createWordSet,
  getNormalizedWords,
  isMetricAmount,
  MATCH_QUALITY,
  NEGATIONS,
  type ParsedAmount,
  type Token,
} from '@tanjir/food-core';
import { type Chunk, isContentWord, splitChunks } from './chunks.js';
import { type FoodMatcher, isPackagedProduct } from './food-matcher.js';
import type { Segment } from './segments.js';
import { isModifier } from './text-vocabulary.js';

export interface WrittenAmount {
  amount: ParsedAmount;
  tokens: Token[];
  /** The counted food, when it is an ingredient of the named one: jaja in "omlet od 3 jaja". */
  ingredientWords: Token[] | null;
}

/** The words for one or more foods, with the amounts before and after them. */
export interface Mention {
  words: Token[];
  amounts: WrittenAmount[];
}

const COMMENT_STARTS = createWordSet('za po for');
const ITEM_CONNECTORS = createWordSet('i and sa s uz with');

function hasAmount(mention: Mention): boolean {
  return mention.amounts.length > 0;
}

function hasWords(mention: Mention): boolean {
  return mention.words.some(isContentWord);
}

function hasFoodWord(words: readonly Token[]): boolean {
  return words.some((token) => isContentWord(token) && !isModifier(token.text));
}

function startsWithWord(chunk: Chunk | undefined): chunk is Chunk {
  return chunk?.amount === null && chunk.tokens.slice(0, 1).some(isContentWord);
}

/** Decides whether the first of `chunks`, an amount, belongs to `mention` or to the next name. */
function isAmountOfMention(mention: Mention, chunks: Chunk[], matchFood: FoodMatcher): boolean {
  const [amountChunk, nextChunk] = chunks;
  if (!hasWords(mention)) return true;
  if (ITEM_CONNECTORS.has(mention.words.at(-1)?.text ?? '')) return false;
  if (!startsWithWord(nextChunk) || !hasFoodWord(nextChunk.tokens)) return true;
  // The order stays the same within a segment: "2 jaja 50 g sira" or "jaja 2 sir 50 g".
  if (hasAmount(mention)) return false;
  if (chunks.at(-1)?.amount !== null) return true;
  // An amount before a name puts it in the genitive, which is not an exact match.
  const nextMatch = matchFood(nextChunk.tokens).completeMatch;
  const isNominative = nextMatch?.lowestQuality === MATCH_QUALITY.exact;
  return isNominative && isMetricAmount(amountChunk?.amount ?? { unit: null });
}

/** Returns the words that remain after the ingredient of "omlet od 3 | jaja i jogurt". */
function takeIngredientWords(writtenAmount: WrittenAmount, words: Token[]): Token[] {
  const connectorIndex = words.findIndex((token) => ITEM_CONNECTORS.has(token.text));
  const length = connectorIndex === -1 ? words.length : connectorIndex;
  writtenAmount.ingredientWords = words.slice(0, length);
  return words.slice(length);
}

function groupChunks(chunks: Chunk[], matchFood: FoodMatcher): Mention[] {
  let mention: Mention = { words: [], amounts: [] };
  const mentions = [mention];
  const startMention = (): void => {
    mention = { words: [], amounts: [] };
    mentions.push(mention);
  };

  chunks.forEach(({ tokens, amount }, index) => {
    if (amount === null) {
      const lastAmount = mention.amounts.at(-1);
      const expectsIngredient = lastAmount?.ingredientWords?.length === 0;
      const words = expectsIngredient ? takeIngredientWords(lastAmount, tokens) : tokens;
      if (hasWords(mention) && hasFoodWord(words)) startMention();
      mention.words.push(...words);
      return;
    }
    const countsIngredient =
      hasWords(mention) &&
      (mention.words.at(-1)?.text === 'od' || tokens[0]?.text === 'jednog') &&
      amount.unit === null &&
      startsWithWord(chunks[index + 1]);
    if (!countsIngredient && !isAmountOfMention(mention, chunks.slice(index), matchFood))
      startMention();
    mention.amounts.push({ amount, tokens, ingredientWords: countsIngredient ? [] : null });
  });
  return mentions;
}

/** True when `mention` names no food of its own: "kuvano", "bez šećera", "za prženje", "200 g". */
function isQualifier({ words }: Mention): boolean {
  const firstWord = words.find((token) => token.kind === 'word')?.text ?? '';
  return NEGATIONS.has(firstWord) || COMMENT_STARTS.has(firstWord) || !hasFoodWord(words);
}

/** True for the parts of a catalog name that a comma separates: "Pasulj, čorbast". */
function continuesName(previous: Mention, mention: Mention, matchFood: FoodMatcher): boolean {
  const match = matchFood([...previous.words, ...mention.words]).completeMatch;
  if (match === null || isPackagedProduct(match.food)) return false;
  const words = mention.words.filter(isContentWord);
  return [match.food.nameLocal, match.food.name].some((name) => {
    const qualifierWords = getNormalizedWords(name.split(', ').slice(1).join(' '));
    return words.every(({ text }) => qualifierWords.includes(text));
  });
}

function belongsToPrevious(
  { previous, mention, segment }: { previous: Mention; mention: Mention; segment: Segment },
  matchFood: FoodMatcher,
): boolean {
  if (segment.isNote) {
    const isNamePart = matchFood([...previous.words, ...mention.words]).completeMatch !== null;
    return isQualifier(mention) || (isNamePart && !hasAmount(mention));
  }
  if (segment.startsLine) return !hasWords(mention) && !hasAmount(previous);
  if (isQualifier(previous) && !hasAmount(mention)) return true;
  // "2 jaja, 1 kuvano" has two items, but "jaje, kuvano, 2 komada" has one.
  if (hasWords(mention) && hasAmount(mention) && hasAmount(previous)) return false;
  return isQualifier(mention) || continuesName(previous, mention, matchFood);
}

/** In parentheses, only an amount or "sa" introduces a food: "kafa (2 kašičice šećera)". */
function isComment(mention: Mention, segment: Segment): boolean {
  return (
    segment.isNote && !hasAmount(mention) && !ITEM_CONNECTORS.has(mention.words[0]?.text ?? '')
  );
}

/** Pairs names with amounts, and joins a segment that has no food to the mention before it. */
export function findMentions(segments: readonly Segment[], matchFood: FoodMatcher): Mention[] {
  const mentions: Mention[] = [];
  for (const segment of segments) {
    groupChunks(splitChunks(segment.tokens, matchFood), matchFood).forEach((mention, index) => {
      const previous = index === 0 ? mentions.at(-1) : undefined;
      if (previous && belongsToPrevious({ previous, mention, segment }, matchFood)) {
        previous.words.push(...mention.words);
        previous.amounts.push(...mention.amounts);
      } else if (previous === undefined || !isComment(mention, segment)) {
        mentions.push(mention);
      }
    });
  }
  return mentions.filter(hasWords);
}
