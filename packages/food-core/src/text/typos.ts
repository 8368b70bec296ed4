/** Serbian phones offer both QWERTY and QWERTZ, and the Cyrillic layout has the same positions. */
const KEYBOARD_LAYOUTS = [
  ['qwertyuiop', 'asdfghjkl', ' zxcvbnm'],
  ['qwertzuiop', 'asdfghjkl', ' yxcvbnm'],
];
/** Letters that people confuse by sound: brokoli and brokuli. */
const SIMILAR_SOUNDS = ['bp', 'dt', 'gk', 'sz', 'fv', 'ck', 'cs', 'ou', 'ei', 'ae'];

function areAdjacentKeys(first: string, second: string): boolean {
  return KEYBOARD_LAYOUTS.some((rows) =>
    rows.some((row, rowIndex) => {
      const column = row.indexOf(first);
      if (column === -1) return false;
      return rows
        .slice(Math.max(0, rowIndex - 1), rowIndex + 2)
        .some((nearRow) => nearRow.slice(Math.max(0, column - 1), column + 2).includes(second));
    }),
  );
}

export function removeFinalVowel(word: string): string {
  return word.replace(/[aeiou]$/, '');
}

/**
 * True when the first difference between two similar words is a common typing error. A distant key
 * (ričeta and ricota) or a missing or extra first letter more probably means another word.
 */
export function isLikelyTypo(typedWord: string, term: string): boolean {
  const [typed, expected] = [removeFinalVowel(typedWord), removeFinalVowel(term)];
  let index = 0;
  while (index < typed.length && typed[index] === expected[index]) index++;
  const [typedLetter, expectedLetter] = [typed.charAt(index), expected.charAt(index)];
  const isSubstitution =
    typedLetter !== '' &&
    typed.length === expected.length &&
    typed.slice(index + 1) === expected.slice(index + 1);
  if (!isSubstitution) return index > 0;
  return (
    areAdjacentKeys(typedLetter, expectedLetter) ||
    SIMILAR_SOUNDS.some((pair) => pair.includes(typedLetter) && pair.includes(expectedLetter))
  );
}
