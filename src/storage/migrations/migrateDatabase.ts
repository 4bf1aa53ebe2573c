import { UserError } from '../../domain/userError';
import { runTransaction, selectRows } from '../sql';
import type { SqlDriver } from '../sqlDriver';
import { INITIAL_SCHEMA } from './001_initialSchema';

/** Element n upgrades schema version n to n + 1. A released migration is never changed. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

export class NewerDatabaseError extends UserError {
  constructor() {
    super('This library needs a newer Dyeline', 'Update the app to open it.');
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each pending migration in one transaction with its version number. */
export async function migrateDatabase(driver: SqlDriver): Promise<void> {
  const [{ user_version: storedVersion }] = await selectRows<{ user_version: number }>(
    driver,
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) throw new NewerDatabaseError();

  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await runTransaction(driver, async () => {
      for (const statement of MIGRATIONS[version]) await driver.execute(statement);
      await driver.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
