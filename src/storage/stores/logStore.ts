import type { LogAction, LogEntry, LogEvent } from '../../domain/log/logEntry';
import { buildWhereClause, insertRow, selectRows, type Page } from '../sql';
import type { SqlDriver } from '../sqlDriver';

interface LogQuery {
  action?: LogAction;
  order: 'newestFirst' | 'oldestFirst';
}

export interface LogStore {
  /** `at` is a Unix time in milliseconds and defaults to now. */
  append(event: LogEvent, at?: number): Promise<void>;
  list(query: LogQuery, page: Page): Promise<LogEntry[]>;
}

export function createLogStore(driver: SqlDriver): LogStore {
  return {
    append: ({ action, targetId, detail }, at = Date.now()) =>
      insertRow(driver, 'log_entries', { at, action, target_id: targetId, detail }),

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
