/** Applied in order to a normalized word. */
const SPELLING_RULES: readonly (readonly [RegExp, string])[] = [
  // Digraphs typed for letters with diacritics: chevapi, shopska, kjebapi, gjuvec.
  [/([csz])h/g, '$1'],
  [/kj/g, 'c'],
  [/gj/g, 'd'],
  // Foreign letters and doubled letters: kiwi, mix, mozzarella.
  [/w/g, 'v'],
  [/x/g, 'ks'],
  [/y/g, 'i'],
  [/([b-z])\1/g, '$1'],
  // Ijekavian reflexes inside a word: mlijeko, hljeb, sjemenke.
  [/([^aeiou])i?je(?=[^m]|m.)/g, '$1e'],
  // The western h for v: kuhano, suho.
  [/^([ks])uh/, '$1uv'],
];

/** Returns the spelling that the regional and improvised spellings of a normalized `word` share. */
export function simplifySpelling(word: string): string {
  return SPELLING_RULES.reduce(
    (spelling, [pattern, replacement]) => spelling.replace(pattern, replacement),
    word,
  );
}
