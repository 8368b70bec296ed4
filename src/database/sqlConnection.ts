export type SqlValue = string | number | null;

/** One open SQLite database. Rows are arrays of column values. */
export interface SqlConnection {
  query(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  openCatalog(): Promise<SqlConnection>;
  /** Each account has its own file, so that no query can reach another account's records. */
  openUserDatabase(userId: string): Promise<SqlConnection>;
  deleteUserDatabase(userId: string): Promise<void>;
}
