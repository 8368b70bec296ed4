import { foldLetters, getNormalizedWords, isNumberWord } from './normalizeText.ts';
import { simplifySpelling } from './spelling.ts';

/** The Snowball stemmer for Serbian, which callers import from `@orama/stemmers/serbian`. */
export type Stemmer = (word: string) => string;

const MIN_BASE_LENGTH = 3;
/** A shorter Snowball stem, or one that ends in a vowel, merges foods: rakija and rak, pitaja and pita. */
const SAFE_STEM_PATTERN = /^.{3,}[^aeiou]$/;

const CASE_ENDING_PATTERN = /^(.{4,})(?:ama|ima)$|^(.{3,}?)(?:og|eg|ih|om|oj|[aeiou])$/;
const DIMINUTIVE_PATTERN = /^(.{3,}?)(?:ic(?:[aeiu]|om|em)?|c[ea])$/;

/** Endings that are also the last letters of some base forms (badem, salama), with replacements. */
const AMBIGUOUS_ENDINGS: readonly (readonly [RegExp, string])[] = [
  [/[aeiou]$/, ''],
  [/^(?!salama)(.+?)(?:em|im|ima|ama|oga|ome)$/, '$1'],
  // Loanwords in -i: muslija, brokolijem.
  [/^(.{3,}i)j(?:a|u|em)$/, '$1'],
  // Neuter nouns that add -et-: jajeta, sirćeta.
  [/^(jaj|pil|sirc|pras|jagnj|janj|tel|jar|cur|zumanc|belanc)et(?:a|u|om)$/, '$1'],
  // Long plurals: sokovi, sirevi. Sirovi (raw) is not a plural of sir.
  [/^(?!sirov)(.+)[oe]v(?:i|a|e|ima)$/, '$1'],
  // Fleeting a: grašak and graška, višanja and višnja.
  [/^(.{3,})a(c|k|nj|r|n)a?$/, '$1$2'],
  // Sibilarization: čvarci and čvarak, orasi and orah.
  [/ci(?:ma)?$/, 'k'],
  [/asi(?:ma)?$/, 'ah'],
];

function getEnglishPlural(word: string): string {
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  return /(?:[cs]h|to)$/.test(word) ? `${word}es` : `${word}s`;
}

function stemSpelling(spelling: string, stemmer: Stemmer): string {
  const match = CASE_ENDING_PATTERN.exec(spelling);
  const base = match?.[1] ?? match?.[2] ?? spelling;
  // Snowball gives badem and badema different stems, so it always receives the dative form.
  const stem = foldLetters(stemmer(`${base}u`));
  return SAFE_STEM_PATTERN.test(stem) ? stem : base;
}

/** Returns the stem that the regular inflected forms of the normalized `word` share. */
export function getStem(word: string, stemmer: Stemmer): string {
  return isNumberWord(word) ? word : stemSpelling(simplifySpelling(word), stemmer);
}

/** Returns every stem that the normalized `word` can have. Two forms of a word share at least one. */
export function getPossibleStems(word: string, stemmer: Stemmer): string[] {
  if (isNumberWord(word)) return [word];
  const spelling = simplifySpelling(word);
  const stems = new Set([stemSpelling(spelling, stemmer), spelling]);
  for (const [pattern, replacement] of AMBIGUOUS_ENDINGS) {
    const base = spelling.replace(pattern, replacement);
    if (base.length >= MIN_BASE_LENGTH) stems.add(base);
  }
  // An English plural has no stem of its own: its singular lists it. Paprika is not paprikaš.
  if (word.length >= MIN_BASE_LENGTH && !/(?:ka|je|[^t]o|[iu])$/.test(word)) {
    stems.add(simplifySpelling(getEnglishPlural(word)));
  }
  return [...stems];
}

/** Returns the stems that the normalized `word` can be a diminutive of: supica, hlebić, pivce. */
export function getDiminutiveBases(word: string): string[] {
  const base = DIMINUTIVE_PATTERN.exec(simplifySpelling(word))?.[1];
  if (base === undefined) return [];
  // The suffix can be -čić (sirčić), and it changes a final k (jabučica).
  return base.endsWith('c') ? [base, base.slice(0, -1), `${base.slice(0, -1)}k`] : [base];
}

/** Returns one stem for each normalized word of `text`. */
export function getNormalizedStems(text: string, stemmer: Stemmer): string[] {
  return getNormalizedWords(text).map((word) => getStem(word, stemmer));
}
