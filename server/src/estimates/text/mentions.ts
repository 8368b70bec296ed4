import {
  type AmountReading,
  createWordSet,
  isFunctionWord,
  isMetricAmount,
  MATCH_QUALITY,
  NEGATIONS,
  type ParsedAmount,
  readAmount,
  type Token,
} from '@tanjir/food-core';
import type { FoodMatcher } from './food-matcher.js';
import type { Segment } from './segments.js';
import { isModifier } from './text-vocabulary.js';

/** The words for one or more foods, with the amount of the one that it stands next to. */
export interface Mention {
  words: Token[];
  /** Usually one; "2 jogurta od 180 g" has two. */
  amounts: ParsedAmount[];
  amountTokens: Token[];
  /** The food that `amount` counts, when it is not the named one: "omlet od 3 jaja". */
  measuredWords: Token[] | null;
}

interface Chunk {
  tokens: Token[];
  amount: ParsedAmount | null;
}

const NUMBER_PREFIXES = createWordSet('tip t br u in omega');
const COMMENT_STARTS = createWordSet('za po for ili or');
const ITEM_CONNECTORS = createWordSet('i and sa s uz with');

function hasAmount(mention: Mention): boolean {
  return mention.amounts.length > 0;
}

function isContent(token: Token): boolean {
  return token.kind === 'word' && !isFunctionWord(token.text);
}

/** True for the number or unit word in "pica 4 sira", "brašno tip 400" and "lovorov list". */
function isPartOfName(
  { words, rest }: { words: Token[]; rest: Token[] },
  reading: AmountReading,
  matchFood: FoodMatcher,
): boolean {
  const previousWord = words.at(-1);
  if (isMetricAmount(reading.amount)) return false;
  if (previousWord && NUMBER_PREFIXES.has(previousWord.text) && !reading.amount.unit) return true;
  if (reading.hasQuantity && (reading.amount.unit !== null || !previousWord)) return false;
  if (previousWord && !isContent(previousWord)) return false;
  const nextWords = rest.slice(reading.endIndex, reading.endIndex + 1).filter(isContent);
  const match = matchFood([
    ...words,
    ...rest.slice(0, reading.endIndex),
    ...nextWords,
  ]).completeMatch;
  // "Kocka šećera" and "čaša vina" are amounts even if a food has that name.
  if (!previousWord) return nextWords.length === 0 && match !== null;
  return match?.hasEveryWord === true;
}

function splitChunks(tokens: Token[], matchFood: FoodMatcher): Chunk[] {
  const chunks: Chunk[] = [];
  for (let index = 0; index < tokens.length;) {
    const lastChunk = chunks.at(-1);
    const words = lastChunk?.amount === null ? lastChunk.tokens : [];
    const rest = tokens.slice(index);
    const isAfterNa = tokens[index - 1]?.text === 'na' && rest[0]?.text === 'oko';
    const reading = isAfterNa ? null : readAmount(rest, 0);
    const isAmount = reading !== null && !isPartOfName({ words, rest }, reading, matchFood);
    const chunkTokens = rest.slice(0, isAmount ? reading.endIndex : 1);
    if (isAmount) chunks.push({ tokens: chunkTokens, amount: reading.amount });
    else if (words.length > 0) words.push(...chunkTokens);
    else chunks.push({ tokens: chunkTokens, amount: null });
    index += chunkTokens.length;
  }
  return chunks;
}

function addAmount(mention: Mention, amounts: readonly ParsedAmount[], tokens: Token[]): void {
  mention.amounts.push(...amounts);
  mention.amountTokens.push(...tokens);
}

/** Decides whether the amount between two names belongs to the first: "piletina 200 g pirinač". */
function isAmountAfterName(chunks: Chunk[], index: number, matchFood: FoodMatcher): boolean {
  const [words, amount, nextWords, nextAmount] = chunks.slice(index - 1, index + 3);
  if (ITEM_CONNECTORS.has(words?.tokens.at(-1)?.text ?? '')) return false;
  const firstNextWord = nextWords?.tokens[0];
  if (!firstNextWord || nextWords.amount || !isContent(firstNextWord)) return true;
  if (nextWords.tokens.every((token) => isModifier(token.text))) return true;
  if (nextAmount && chunks.at(-1)?.amount) return true;
  // An amount before a name puts it in the genitive, which is not an exact match.
  const isNominative =
    matchFood(nextWords.tokens).completeMatch?.lowestQuality === MATCH_QUALITY.exact;
  return isNominative && amount?.amount != null && isMetricAmount(amount.amount);
}

function createMention(words: Token[]): Mention {
  return { words, amounts: [], amountTokens: [], measuredWords: null };
}

/** Returns a new mention when `words` start another food, otherwise adds them to `mention`. */
function addWords(mention: Mention, words: Token[]): Mention | null {
  if (mention.measuredWords?.length === 0) {
    const connectorIndex = words.findIndex((token) => ITEM_CONNECTORS.has(token.text));
    mention.measuredWords = connectorIndex === -1 ? words : words.slice(0, connectorIndex);
    return connectorIndex === -1 ? null : createMention(words.slice(connectorIndex));
  }
  const hasNewFood = words.some((token) => isContent(token) && !isModifier(token.text));
  if (hasNewFood && mention.words.some(isContent)) return createMention(words);
  mention.words.push(...words);
  return null;
}

function groupChunks(chunks: Chunk[], matchFood: FoodMatcher): Mention[] {
  let mention = createMention([]);
  const mentions = [mention];
  for (const [index, { tokens, amount }] of chunks.entries()) {
    let nextMention: Mention | null = null;
    if (amount === null) {
      nextMention = addWords(mention, tokens);
    } else if (mention.words.some(isContent)) {
      const nextChunk = chunks[index + 1];
      const isNameNext = nextChunk?.amount === null && nextChunk.tokens.slice(0, 1).some(isContent);
      const isIngredientCount = mention.words.at(-1)?.text === 'od' && amount.unit === null;
      if (isNameNext && isIngredientCount && mention.amounts[0]?.unit == null) {
        Object.assign(mention, { amounts: [], measuredWords: [] });
      } else if (
        (isNameNext && hasAmount(mention)) ||
        !isAmountAfterName(chunks, index, matchFood)
      ) {
        nextMention = createMention([]);
      }
    }
    if (nextMention !== null) mentions.push(nextMention);
    mention = nextMention ?? mention;
    if (amount !== null) addAmount(mention, [amount], tokens);
  }
  return mentions;
}

/** True when `words` only qualify the food before them: "kuvano", "bez šećera", "za prženje". */
function isQualifier(words: readonly Token[]): boolean {
  const firstWord = words.find((token) => token.kind === 'word')?.text ?? '';
  return (
    NEGATIONS.has(firstWord) ||
    COMMENT_STARTS.has(firstWord) ||
    words.every((token) => !isContent(token) || isModifier(token.text))
  );
}

function mergeMention(target: Mention, source: Mention): void {
  target.words.push(...source.words);
  addAmount(target, source.amounts, source.amountTokens);
}

/** Returns false when `note` is a food of its own: "kafa (2 kašičice šećera)". */
function mergeNote(target: Mention, note: Mention, matchFood: FoodMatcher): boolean {
  const isNamePart = matchFood([...target.words, ...note.words]).completeMatch !== null;
  if (isQualifier(note.words) || (isNamePart && !hasAmount(note))) {
    mergeMention(target, note);
    return true;
  }
  const startsWithConnector = ITEM_CONNECTORS.has(note.words[0]?.text ?? '');
  return !hasAmount(note) && !startsWithConnector;
}

/** Pairs names with amounts, and joins a segment that has no food to the mention before it. */
export function findMentions(segments: readonly Segment[], matchFood: FoodMatcher): Mention[] {
  const mentions: Mention[] = [];
  for (const segment of segments) {
    groupChunks(splitChunks(segment.tokens, matchFood), matchFood).forEach((mention, index) => {
      const previous = mentions.at(-1);
      const isPreviousNameless = previous !== undefined && isQualifier(previous.words);
      if (previous === undefined) {
        mentions.push(mention);
      } else if (segment.isNote) {
        if (!mergeNote(previous, mention, matchFood)) mentions.push(mention);
      } else if (isPreviousNameless && !hasAmount(mention) && !segment.startsLine) {
        mergeMention(previous, mention);
      } else if (
        index === 0 &&
        isQualifier(mention.words) &&
        !isOwnItem(mention, segment, previous)
      ) {
        mergeMention(previous, mention);
      } else {
        mentions.push(mention);
      }
    });
  }
  return mentions.filter((mention) => mention.words.some(isContent));
}

/** "2 jaja, 1 kuvano" has two items, but "jaje, kuvano, 2 komada" has one. */
function isOwnItem(mention: Mention, segment: Segment, previous: Mention): boolean {
  const hasWords = mention.words.some(isContent);
  if (segment.startsLine) return hasWords || hasAmount(previous);
  return hasWords && hasAmount(mention) && hasAmount(previous);
}
