import { isNumberWord } from '../text/normalizeText.ts';
import { getMatchQuality, MATCH_QUALITY, type Query, type QueryWord } from './query.ts';
import type { Phrase, PhraseKind, SearchDocument, TermRole } from './searchDocument.ts';

/** How the best name of a food matches the query. */
export interface NameMatch {
  score: number;
  /** Required query words that the food lacks. */
  missingWords: QueryWord[];
  /** Required query words that neither the matched name nor the Serbian name has, but another does. */
  borrowedWords: QueryWord[];
  /** The lowest quality among the matched required words. */
  lowestQuality: number;
  /** Share of the name that the query mentions, from 0 to 1. */
  nameCoverage: number;
  /** False when the query names only an ingredient, qualifier or brand of the food. */
  isHeadMatched: boolean;
  /** True when the last head word, which is usually the noun, is matched. */
  isNounMatched: boolean;
  isBrandMatched: boolean;
  /** True when a word is only the beginning of its term: sir in sirće. */
  isPrefixMatch: boolean;
  /** True when the optional words are matched too. */
  hasEveryWord: boolean;
  /** True for "bez šećera" against "sa šećerom", and the reverse. */
  isContradicted: boolean;
}

interface WordMatch {
  word: QueryWord;
  quality: number;
  /** -1 when the phrase has no matching term. */
  termIndex: number;
  isContradicted: boolean;
}

/** What the rest of a food offers for a query word that the scored name lacks. */
interface Fallback {
  brandQuality: number;
  otherNameQuality: number;
  isInLocalName: boolean;
  isContradicted: boolean;
}

const POINTS = {
  queryCoverage: 100,
  nameCoverage: 40,
  sameFirstWord: 6,
  localName: 2,
  exactName: 8,
  brand: 12,
  missingHead: -18,
  missingWord: -20,
  contradiction: -45,
};
const ROLE_WEIGHTS: Record<TermRole, number> = {
  head: 1,
  complement: 0.9,
  negated: 0.6,
  qualifier: 0.35,
  detail: 0.05,
};
const WORD_WEIGHTS = { required: 1, distinguishing: 0.7, optional: 0.35 };
const OTHER_NAME_FACTOR = 0.8;
/** For "sa sirom" against a name in which sir is the head. */
const ROLE_MISMATCH_FACTOR = 0.9;
/** A few letters more probably start the Serbian name than a word that the row does not show. */
const SHORT_PREFIX_FACTORS: Record<PhraseKind, number> = { local: 1, english: 0.82, alias: 0.7 };
const LONG_PREFIX_FACTOR = 0.92;
const MIN_LONG_PREFIX_LENGTH = 5;

export function getWordWeight(word: QueryWord): number {
  if (!word.isOptional) return WORD_WEIGHTS.required;
  return word.isNegated || isNumberWord(word.text)
    ? WORD_WEIGHTS.distinguishing
    : WORD_WEIGHTS.optional;
}

function findBestTerm(word: QueryWord, phrase: Phrase, localTerms: readonly string[]): WordMatch {
  const match = { word, quality: 0, termIndex: -1, isContradicted: false };
  for (let termIndex = 0; termIndex < phrase.terms.length; termIndex++) {
    const term = phrase.terms[termIndex] ?? '';
    let quality = getMatchQuality(word, term);
    if (quality === 0) continue;
    const role = phrase.roles[termIndex];
    if (word.isNegated !== (role === 'negated')) {
      match.isContradicted ||= (word.termQualities.get(term) ?? 0) >= MATCH_QUALITY.synonym;
      continue;
    }
    if (
      word.isPrefixAllowed &&
      quality < 1 &&
      term.startsWith(word.text) &&
      !localTerms.includes(term)
    ) {
      const isLongPrefix = word.text.length >= MIN_LONG_PREFIX_LENGTH;
      quality *= isLongPrefix ? LONG_PREFIX_FACTOR : SHORT_PREFIX_FACTORS[phrase.kind];
    }
    if (word.isComplement && role === 'head') quality *= ROLE_MISMATCH_FACTOR;
    if (quality > match.quality) {
      match.quality = quality;
      match.termIndex = termIndex;
    }
  }
  return match;
}

function calculateNameCoverage(phrase: Phrase, wordMatches: readonly WordMatch[]): number {
  let nameWeight = 0;
  let matchedWeight = 0;
  phrase.roles.forEach((role, termIndex) => {
    nameWeight += ROLE_WEIGHTS[role];
    const isMatched = wordMatches.some((wordMatch) => wordMatch.termIndex === termIndex);
    if (isMatched) matchedWeight += ROLE_WEIGHTS[role];
  });
  return nameWeight === 0 ? 0 : matchedWeight / nameWeight;
}

function scorePhrase(
  phrase: Phrase,
  wordMatches: readonly WordMatch[],
  fallbacks: readonly Fallback[],
): NameMatch {
  const match: NameMatch = {
    score: 0,
    missingWords: [],
    borrowedWords: [],
    lowestQuality: 1,
    nameCoverage: calculateNameCoverage(phrase, wordMatches),
    isHeadMatched: false,
    isNounMatched: false,
    isBrandMatched: false,
    isPrefixMatch: false,
    hasEveryWord: true,
    isContradicted: false,
  };
  const nounIndex = phrase.roles.lastIndexOf('head');
  let weightSum = 0;
  let qualitySum = 0;
  fallbacks.forEach(
    ({ brandQuality, otherNameQuality, isInLocalName, isContradicted }, wordIndex) => {
      const wordMatch = wordMatches[wordIndex];
      if (wordMatch === undefined) return;
      const { word, termIndex } = wordMatch;
      const ownQuality = Math.max(wordMatch.quality, brandQuality);
      const quality = ownQuality > 0 ? ownQuality : otherNameQuality * OTHER_NAME_FACTOR;
      weightSum += getWordWeight(word);
      qualitySum += getWordWeight(word) * quality;
      match.isContradicted ||= isContradicted && ownQuality === 0;
      match.hasEveryWord &&= quality > 0;

      if (word.isOptional) return;
      match.isBrandMatched ||= brandQuality >= MATCH_QUALITY.inflected && wordMatch.quality === 0;
      if (quality === 0) match.missingWords.push(word);
      else match.lowestQuality = Math.min(match.lowestQuality, ownQuality || otherNameQuality);
      if (quality > 0 && ownQuality === 0 && !isInLocalName) match.borrowedWords.push(word);
      match.isHeadMatched ||= phrase.roles[termIndex] === 'head' && !word.isComplement;
      const term = phrase.terms[termIndex];
      match.isPrefixMatch ||= term !== undefined && !word.termQualities.has(term);
      match.isNounMatched ||= termIndex === nounIndex;
    },
  );

  // Part of an alias says little: "salata" is in an alias of Krastavac.
  const coverage = match.nameCoverage ** (phrase.kind === 'alias' ? 3 : 1);
  const isSameFirstWord = wordMatches[0]?.termIndex === 0;
  match.score =
    (POINTS.queryCoverage * qualitySum) / weightSum +
    POINTS.nameCoverage * coverage +
    POINTS.missingWord * match.missingWords.length +
    (phrase.kind === 'local' ? POINTS.localName : 0) +
    (isSameFirstWord ? POINTS.sameFirstWord : 0) +
    (match.isContradicted ? POINTS.contradiction : 0) +
    (match.isBrandMatched ? POINTS.brand : 0) +
    (match.isHeadMatched || match.isBrandMatched ? 0 : POINTS.missingHead);
  return match;
}

/** Returns null when the food has fewer than half of the required words of `query`. */
export function matchDocument(query: Query, document: SearchDocument): NameMatch | null {
  const localTerms = document.phrases[0]?.terms ?? [];
  const matchesByPhrase = document.phrases.map((phrase) =>
    query.map((word) => findBestTerm(word, phrase, localTerms)),
  );
  const fallbacks = query.map((word, index): Fallback => ({
    brandQuality: Math.max(0, ...document.brandTerms.map((term) => getMatchQuality(word, term))),
    otherNameQuality: Math.max(...matchesByPhrase.map((matches) => matches[index]?.quality ?? 0)),
    isInLocalName: (matchesByPhrase[0]?.[index]?.quality ?? 0) > 0,
    isContradicted: matchesByPhrase[0]?.[index]?.isContradicted === true,
  }));

  let bestMatch: NameMatch | null = null;
  for (const [index, phrase] of document.phrases.entries()) {
    const wordMatches = matchesByPhrase[index] ?? [];
    if (index > 0 && wordMatches.every(({ quality }) => quality === 0)) continue;
    const match = scorePhrase(phrase, wordMatches, fallbacks);
    const isDisplayedName = index === 0 || (phrase.kind === 'english' && query.length > 1);
    const isExactName =
      isDisplayedName &&
      match.nameCoverage === 1 &&
      wordMatches.every(({ quality }) => quality === 1);
    // A product named "Maslac" must not overtake the plain food that has this word as an alias.
    if (isExactName && document.barcode === null) match.score += POINTS.exactName;
    if (bestMatch === null || match.score > bestMatch.score) bestMatch = match;
  }
  const requiredCount = query.filter((word) => !word.isOptional).length;
  return bestMatch !== null && bestMatch.missingWords.length * 2 <= requiredCount
    ? bestMatch
    : null;
}
