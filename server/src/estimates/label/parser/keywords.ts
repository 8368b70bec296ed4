import type { TextBox } from '../text-box.js';
import { CYRILLIC_LOOKALIKES, ROW_KEYWORDS, type RowKind } from './vocabulary.js';

/** A shorter keyword occurs inside unrelated words, so it must be a whole word. */
const MIN_SUBSTRING_LENGTH = 5;
const LETTERS_PER_ERROR = 4.5;

export interface KeywordMatch {
  kind: RowKind;
  /** Character indexes in the text; `end` is exclusive. */
  start: number;
  end: number;
}

interface ScoredMatch extends KeywordMatch {
  score: number;
}

const KEYWORDS = (Object.entries(ROW_KEYWORDS) as [RowKind, string][]).flatMap(([kind, words]) =>
  words.split(/\s+/).map((word) => ({ kind, word })),
);

function getMatchingLetters(keywordLetter: string): string {
  return keywordLetter + (CYRILLIC_LOOKALIKES[keywordLetter] ?? '');
}

/** Returns, for each end position in `letters`, the least edit distance of a substring to `word`. */
function calculateEndDistances(word: string, letters: string): number[] {
  let distances = new Array<number>(letters.length + 1).fill(0);
  for (let row = 0; row < word.length; row++) {
    const matchingLetters = getMatchingLetters(word.charAt(row));
    const nextDistances = [row + 1];
    for (let column = 0; column < letters.length; column++) {
      const substitution = matchingLetters.includes(letters.charAt(column)) ? 0 : 1;
      nextDistances.push(
        Math.min(
          (distances[column] ?? 0) + substitution,
          (distances[column + 1] ?? 0) + 1,
          (nextDistances[column] ?? 0) + 1,
        ),
      );
    }
    distances = nextDistances;
  }
  return distances.slice(1);
}

function findWholeWords(text: string): ScoredMatch[] {
  return [...text.matchAll(/\p{L}+/gu)].flatMap(({ 0: textWord, index: start }) =>
    KEYWORDS.filter(
      ({ word }) =>
        word.length === textWord.length &&
        [...textWord].every((letter, index) =>
          getMatchingLetters(word.charAt(index)).includes(letter),
        ),
    ).map(({ kind, word }) => ({ kind, start, end: start + word.length, score: word.length })),
  );
}

/** Ignores spaces, which the recognizer often loses. */
function findSubstrings(text: string): ScoredMatch[] {
  const indexes = [...text.matchAll(/\S/g)].map(({ index }) => index);
  const letters = text.replace(/\s/g, '');
  return KEYWORDS.filter(({ word }) => word.length >= MIN_SUBSTRING_LENGTH).flatMap(
    ({ kind, word }) =>
      calculateEndDistances(word, letters).flatMap((distance, last) => {
        if (distance > word.length / LETTERS_PER_ERROR) return [];
        const start = indexes[Math.max(0, last - word.length + 1 + distance)] ?? 0;
        const end = (indexes[last] ?? 0) + 1;
        const isInsideWord = /\p{L}/u.test(text.charAt(start - 2) + text.charAt(end + 1));
        const isWeak = distance > 0 && word.length === MIN_SUBSTRING_LENGTH;
        return isWeak && isInsideWord && letters.length > 2 * word.length
          ? []
          : [{ kind, start, end, score: word.length - 2 * distance }];
      }),
  );
}

/** Finds the row names in `text`, in reading order. Of overlapping matches the best one is kept. */
export function findKeywords(text: string): KeywordMatch[] {
  const plainText = text
    .toLowerCase()
    .replace(/[à-ž]/g, (letter) => letter.normalize('NFD').charAt(0));
  const matches: KeywordMatch[] = [];
  const candidates = [...findWholeWords(plainText), ...findSubstrings(plainText)];
  for (const { kind, start, end } of candidates.sort(
    (first, second) => second.score - first.score,
  )) {
    if (matches.every((match) => end <= match.start || start >= match.end)) {
      matches.push({ kind, start, end });
    }
  }
  return matches.sort((first, second) => first.start - second.start);
}

export function hasMacroNames(boxes: readonly TextBox[]): boolean {
  const kinds = boxes.flatMap(({ text }) => findKeywords(text).map(({ kind }) => kind));
  return (['fat', 'carbs', 'protein'] as const).every((kind) => kinds.includes(kind));
}
