export interface RowLocation {
  file: string;
  line: number;
}

export interface RowProblem extends RowLocation {
  message: string;
}

/** A fault in source data, as opposed to a fault in the reader. */
export class RowError extends Error {}

export function formatProblem(problem: RowProblem): string {
  return `${problem.file}:${problem.line}: ${problem.message}`;
}

/** Collects invalid rows, so that one run reports all of them. */
export class RowProblems {
  private readonly problems: RowProblem[] = [];

  addProblem({ file, line }: RowLocation, message: string): void {
    this.problems.push({ file, line, message });
  }

  /** Returns the result of `parse`, or records its RowError and returns null. */
  tryParse<Result>(location: RowLocation, parse: () => Result): Result | null {
    try {
      return parse();
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      this.addProblem(location, error.message);
      return null;
    }
  }

  /** Returns the results for the valid `rows`. */
  parseRows<Row extends RowLocation, Result>(rows: Row[], parse: (row: Row) => Result): Result[] {
    return rows.map((row) => this.tryParse(row, () => parse(row))).filter((row) => row !== null);
  }

  /** Records each row whose key an earlier row has. Case is ignored. */
  reportDuplicates<Row extends RowLocation>(
    rows: Row[],
    column: string,
    getKey: (row: Row) => string,
  ): void {
    const firstRows = new Map<string, Row>();
    for (const row of rows) {
      const key = getKey(row).toLowerCase();
      const first = firstRows.get(key);
      if (!first) firstRows.set(key, row);
      else this.addProblem(row, `${column} "${key}" duplicates ${first.file}:${first.line}`);
    }
  }

  getSortedProblems(): RowProblem[] {
    return this.problems.toSorted((a, b) => a.file.localeCompare(b.file) || a.line - b.line);
  }
}
