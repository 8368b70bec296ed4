/** Letters that Unicode decomposition does not reduce to ASCII, including the Macedonian ones. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ...{ а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', ђ: 'd', е: 'e', ж: 'z', з: 'z', и: 'i', ј: 'j' },
  ...{ к: 'k', л: 'l', љ: 'lj', м: 'm', н: 'n', њ: 'nj', о: 'o', п: 'p', р: 'r', с: 's', т: 't' },
  ...{ ћ: 'c', у: 'u', ф: 'f', х: 'h', ц: 'c', ч: 'c', џ: 'dz', ш: 's', ѓ: 'd', ќ: 'c', ѕ: 'dz' },
  ...{ й: 'j', ы: 'i', э: 'e', ю: 'ju', я: 'ja', щ: 'st', ъ: 'a', ь: '', ѐ: 'e', ѝ: 'i', ё: 'e' },
  ...{ đ: 'd', ð: 'd', ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', ı: 'i', ǆ: 'dz', ǉ: 'lj' },
  ...{ ǌ: 'nj', č: 'c', ć: 'c', š: 's', ž: 'z' },
};

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const NON_ASCII_LETTERS_PATTERN = /[\u00df-\u045f]/g;
const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;
/** Symbols that do not separate words: Kellogg's, M&M. */
const JOINING_SYMBOLS_PATTERN = /['`´‘’ʼ]|\b([a-z])&(?=[a-z])/g;
/** A decimal or whole number, or a run of letters in any script that foods are named in. */
const WORD_PATTERN = /\d+(?:[.,]\d+)?|[a-z\u0370-\u1fff\u3040-\ud7ff]+/g;

/** Returns `text` in lower-case Latin without diacritics; đ and dj both become d. */
export function foldLetters(text: string): string {
  let foldedText = text.toLowerCase();
  if (NON_ASCII_PATTERN.test(foldedText)) {
    foldedText = foldedText
      .replace(NON_ASCII_LETTERS_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
      .normalize('NFD')
      .replace(COMBINING_MARKS_PATTERN, '');
  }
  return foldedText.replace(JOINING_SYMBOLS_PATTERN, '$1').replace(/dj/g, 'd');
}

/** Returns the folded words and numbers of `text`. A number keeps its decimals, with a point. */
export function getNormalizedWords(text: string): string[] {
  const words = foldLetters(text).match(WORD_PATTERN) ?? [];
  return words.map((word) => word.replace(',', '.'));
}

/** Returns the normalized words of `text`, separated by one space: "Ђувеч 2,8%" is "duvec 2.8". */
export function normalizeText(text: string): string {
  return getNormalizedWords(text).join(' ');
}

export function isNumberWord(normalizedWord: string): boolean {
  return normalizedWord < ':';
}
