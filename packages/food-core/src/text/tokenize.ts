import { foldLetters } from './normalizeText.ts';

export interface Token {
  kind: 'number' | 'word' | 'symbol';
  /** Folded like a normalized word; a number has a decimal point. */
  text: string;
  /** Offsets in the source text; `end` is exclusive. */
  start: number;
  end: number;
}

const LETTER = 'a-zA-Z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7ff';
const TOKEN_PATTERN = new RegExp(
  `(\\d+(?:[.,]\\d+)?)|([${LETTER}]+(?:['’][${LETTER}]+|&[${LETTER}]\\b)?)|\\n|\\S`,
  'g',
);

/** Splits `text` into numbers, words and single symbols. A line break is a symbol. */
export function tokenize(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)].map((match): Token => {
    const [source, number, word] = match;
    const range = { start: match.index, end: match.index + source.length };
    if (number !== undefined) return { kind: 'number', text: number.replace(',', '.'), ...range };
    if (word !== undefined) return { kind: 'word', text: foldLetters(word), ...range };
    return { kind: 'symbol', text: source, ...range };
  });
}

/** Returns the part of `text` from the first to the last of `tokens`. */
export function getSourceText(text: string, tokens: readonly Token[]): string {
  return text.slice(tokens[0]?.start ?? 0, tokens[tokens.length - 1]?.end ?? 0);
}
