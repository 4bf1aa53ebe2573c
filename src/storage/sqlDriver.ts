export type SqlValue = string | number | Uint8Array | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. The repository serialises calls and issues the transaction statements. */
export interface SqlDriver {
  /**
   * Runs one statement with positional `parameters`. Foreign keys are enforced, a BLOB is returned
   * as a Uint8Array that owns its buffer, and SQLITE_FULL rejects with StorageFullError.
   */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}
