import type { LogAction, LogEntry, LogEvent } from '../../domain/log/logEntry';
import { buildWhereClause, insertRow, selectRows, type Page } from '../sql';
import type { SqlDriver } from '../sqlDriver';

interface LogQuery {
  action?: LogAction;
  order: 'newestFirst' | 'oldestFirst';
}

export interface LogStore {
  append(event: LogEvent): Promise<void>;
  /** Inserts the `entries` that the log does not hold yet, with their original times. */
  merge(entries: readonly Omit<LogEntry, 'id'>[]): Promise<void>;
  list(query: LogQuery, page: Page): Promise<LogEntry[]>;
  count(): Promise<number>;
  /** Returns the ids of the records that any of `actions` has concerned. */
  listTargetIds(actions: readonly LogAction[]): Promise<string[]>;
}

export function createLogStore(driver: SqlDriver): LogStore {
  return {
    append: ({ action, targetId, detail }) =>
      insertRow(driver, 'log_entries', { at: Date.now(), action, target_id: targetId, detail }),

    async merge(entries) {
      await driver.execute(
        `INSERT INTO log_entries (at, action, target_id, detail)
         SELECT value ->> 'at', value ->> 'action', value ->> 'targetId', value ->> 'detail'
         FROM json_each(?) WHERE NOT EXISTS (
           SELECT 1 FROM log_entries WHERE at = value ->> 'at' AND action = value ->> 'action'
           AND target_id IS value ->> 'targetId' AND detail = value ->> 'detail'
         ) ORDER BY key`,
        [JSON.stringify(entries)],
      );
    },

    async count() {
      const sql = 'SELECT count(*) AS entry_count FROM log_entries';
      const [row] = await selectRows<{ entry_count: number }>(driver, sql);
      return row.entry_count;
    },

    async listTargetIds(actions) {
      const rows = await selectRows<{ target_id: string }>(
        driver,
        `SELECT DISTINCT target_id FROM log_entries
         WHERE action IN (SELECT value FROM json_each(?)) AND target_id IS NOT NULL`,
        [JSON.stringify(actions)],
      );
      return rows.map(row => row.target_id);
    },

    list({ action, order }, { limit, offset }) {
      const where = buildWhereClause({ 'action = ?': action });
      const direction = order === 'newestFirst' ? 'DESC' : 'ASC';
      return selectRows<LogEntry>(
        driver,
        `SELECT id, at, action, target_id AS targetId, detail FROM log_entries ${where.sql}
         ORDER BY at ${direction}, id ${direction} LIMIT ? OFFSET ?`,
        [...where.parameters, limit, offset],
      );
    },
  };
}
