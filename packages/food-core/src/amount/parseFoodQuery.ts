import { getSourceText, type Token, tokenize } from '../text/tokenize.ts';
import { hasMultiplicationSign, type ParsedAmount, readAmount } from './readAmount.ts';

export interface FoodQuery {
  /** The typed text without its amount. Empty while only a weight or measure has been typed. */
  foodText: string;
  amount: ParsedAmount | null;
}

/** Removes the punctuation that separated a name from its amount. */
export function trimSymbols(tokens: readonly Token[]): Token[] {
  const isContent = tokens.map((token) => token.kind !== 'symbol' || token.text === '%');
  return tokens.slice(Math.max(0, isContent.indexOf(true)), isContent.lastIndexOf(true) + 1);
}

function parseLeadingAmount(text: string, tokens: readonly Token[]): FoodQuery | null {
  const reading = readAmount(tokens, 0);
  if (reading === null || reading.amount.quantity <= 0) return null;
  const foodText = getSourceText(text, trimSymbols(tokens.slice(reading.endIndex)));
  // Alone, "pet" and "kocka" are more probably the beginning of a name.
  const isMeasure = reading.hasQuantity && reading.amount.unit !== null;
  return foodText !== '' || isMeasure ? { foodText, amount: reading.amount } : null;
}

function parseTrailingAmount(text: string, tokens: readonly Token[]): FoodQuery | null {
  for (let index = 1; index < tokens.length; index++) {
    const reading = readAmount(tokens, index);
    if (reading?.endIndex !== tokens.length || reading.amount.quantity <= 0) continue;
    // A bare number after a name belongs to it: "brašno tip 400", "pavlaka 20".
    const isMarked = reading.amount.unit !== null || hasMultiplicationSign(tokens.slice(index));
    if (!reading.hasQuantity || !isMarked) return null;
    const foodText = getSourceText(text, trimSymbols(tokens.slice(0, index)));
    return { foodText, amount: reading.amount };
  }
  return null;
}

/** Separates an amount typed before or after a food's name: "200g ćevapa", "jaja 2 kom". */
export function parseFoodQuery(text: string): FoodQuery {
  const tokens = tokenize(text);
  return (
    parseLeadingAmount(text, tokens) ??
    parseTrailingAmount(text, trimSymbols(tokens)) ?? { foodText: text.trim(), amount: null }
  );
}
