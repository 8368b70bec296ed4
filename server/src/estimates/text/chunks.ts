import {
  type AmountReading,
  createWordSet,
  isFunctionWord,
  isMetricAmount,
  type ParsedAmount,
  readAmount,
  type Token,
} from '@tanjir/food-core';
import type { FoodMatcher } from './food-matcher.js';

/** One amount, or the run of words between two amounts. */
export interface Chunk {
  tokens: Token[];
  /** Null for words. */
  amount: ParsedAmount | null;
}

interface AmountCandidate {
  reading: AmountReading;
  wordsBefore: Token[];
  /** The candidate's tokens and everything after them. */
  remainingTokens: Token[];
}

const NUMBER_PREFIXES = createWordSet('tip t br omega');

export function isContentWord(token: Token): boolean {
  return token.kind === 'word' && !isFunctionWord(token.text);
}

/** True for the number or unit word in "pica 4 sira", "brašno tip 400" and "lovorov list". */
function isPartOfName(candidate: AmountCandidate, matchFood: FoodMatcher): boolean {
  const { reading, wordsBefore, remainingTokens } = candidate;
  const { amount, hasQuantity, endIndex } = reading;
  const previousWord = wordsBefore.at(-1);
  if (isMetricAmount(amount) || (hasQuantity && amount.unit !== null)) return false;
  const nextWords = remainingTokens.slice(endIndex, endIndex + 1).filter(isContentWord);
  const name = [...wordsBefore, ...remainingTokens.slice(0, endIndex), ...nextWords];
  if (previousWord === undefined) {
    // "Kocka šećera" and "čaša vina" are amounts, even if a food has that name.
    return !hasQuantity && nextWords.length === 0 && matchFood(name).completeMatch !== null;
  }
  if (hasQuantity && NUMBER_PREFIXES.has(previousWord.text)) return true;
  const startsItem = previousWord.text === 'i' || previousWord.text === 'and';
  return !startsItem && matchFood(name).completeMatch?.hasEveryWord === true;
}

export function splitChunks(tokens: Token[], matchFood: FoodMatcher): Chunk[] {
  const chunks: Chunk[] = [];
  for (let index = 0; index < tokens.length;) {
    const lastChunk = chunks.at(-1);
    const wordsBefore = lastChunk?.amount === null ? lastChunk.tokens : [];
    const found = readAmount(tokens, index);
    const reading = found && { ...found, endIndex: found.endIndex - index };
    const remainingTokens = tokens.slice(index);
    const isAmount =
      reading !== null && !isPartOfName({ reading, wordsBefore, remainingTokens }, matchFood);
    const chunkTokens = remainingTokens.slice(0, isAmount ? reading.endIndex : 1);
    if (isAmount) chunks.push({ tokens: chunkTokens, amount: reading.amount });
    else if (wordsBefore.length > 0) wordsBefore.push(...chunkTokens);
    else chunks.push({ tokens: chunkTokens, amount: null });
    index += chunkTokens.length;
  }
  return chunks;
}
