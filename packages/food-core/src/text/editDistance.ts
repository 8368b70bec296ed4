export interface EditDistances {
  /** Distance from the typed word to the whole term. */
  toWord: number;
  /** Smallest distance from the typed word to any prefix of the term. */
  toPrefix: number;
}

/** Counts insertions, deletions, substitutions and transpositions of adjacent letters. */
export function calculateEditDistances(typedWord: string, term: string): EditDistances {
  let earlierRow: number[] = [];
  let previousRow: number[] = [];
  for (let column = 0; column <= term.length; column++) previousRow.push(column);

  for (let row = 1; row <= typedWord.length; row++) {
    const letter = typedWord[row - 1];
    const currentRow = [row];
    let distance = row;
    for (let column = 1; column <= term.length; column++) {
      const substitutionCost = letter === term[column - 1] ? 0 : 1;
      distance = Math.min(
        distance + 1,
        (previousRow[column] ?? Infinity) + 1,
        (previousRow[column - 1] ?? Infinity) + substitutionCost,
      );
      if (column > 1 && letter === term[column - 2] && typedWord[row - 2] === term[column - 1]) {
        distance = Math.min(distance, (earlierRow[column - 2] ?? Infinity) + 1);
      }
      currentRow.push(distance);
    }
    earlierRow = previousRow;
    previousRow = currentRow;
  }
  return { toWord: previousRow[term.length] ?? Infinity, toPrefix: Math.min(...previousRow) };
}
