import type { SqlDriver, SqlRow, SqlValue } from './sqlDriver';

export interface Page {
  offset: number;
  limit: number;
}

/** SQLite treats a negative LIMIT as unlimited. */
export const ALL_ROWS: Page = { offset: 0, limit: -1 };

/** Runs a query whose columns the caller declares as `Row`. */
export async function selectRows<Row>(
  driver: SqlDriver,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  return (await driver.execute(sql, parameters)) as Row[];
}

export async function selectFirstRow<Row>(
  driver: SqlDriver,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Row | null> {
  return (await selectRows<Row>(driver, sql, parameters))[0] ?? null;
}

/** `table` and the keys of `row` are interpolated into the SQL, so they must be constants. */
export async function insertRow(driver: SqlDriver, table: string, row: SqlRow): Promise<void> {
  await driver.execute(buildInsertSql(table, row), Object.values(row));
}

/** Like `insertRow`, but updates the row with the same `id` if there is one. */
export async function upsertRow(driver: SqlDriver, table: string, row: SqlRow): Promise<void> {
  const assignments = Object.keys(row).map(column => `${column} = excluded.${column}`);
  await driver.execute(
    `${buildInsertSql(table, row)} ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}

function buildInsertSql(table: string, row: SqlRow): string {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`;
}

/** Joins the one-parameter conditions whose parameter is defined into a WHERE clause. */
export function buildWhereClause(parameterByCondition: Record<string, SqlValue | undefined>) {
  const conditions: string[] = [];
  const parameters: SqlValue[] = [];
  for (const [condition, parameter] of Object.entries(parameterByCondition)) {
    if (parameter === undefined) continue;
    conditions.push(condition);
    parameters.push(parameter);
  }
  return { sql: conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '', parameters };
}

export async function runTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await driver.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
    await driver.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
