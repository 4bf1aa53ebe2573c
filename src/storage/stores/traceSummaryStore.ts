import type { TraceSummary } from '../../domain/trace/traceRecord';
import type { VerdictKind } from '../../domain/verdicts/readVerdict';
import { buildWhereClause, selectRows, type Page } from '../sql';
import type { SqlDriver, SqlValue } from '../sqlDriver';
import { getSearchKey } from './nameKeys';

export type TraceSort = 'date' | 'name' | 'quality';

export interface TraceFilter {
  /** Matches any part of the name, ignoring case and accents. */
  searchText?: string;
  batchId?: string;
  verdict?: VerdictKind;
  ids?: readonly string[];
}

/** Queries for lists. None of them reads calls or channels. */
export interface TraceSummaryStore {
  list(filter: TraceFilter, sort: TraceSort, page: Page): Promise<TraceSummary[]>;
  listIds(filter: TraceFilter, sort: TraceSort): Promise<string[]>;
  count(filter: TraceFilter): Promise<number>;
  findDuplicate(fileName: string, sha256: string): Promise<TraceSummary | null>;
}

/** Each order has an index that ends with `search_key`, so a search reads only matching rows. */
const ORDER_BY_SORT: Record<TraceSort, string> = {
  date: 'imported_at DESC, sort_key',
  name: 'sort_key',
  quality: 'q20_count DESC, sort_key',
};

function buildFilterClause({ searchText, batchId, verdict, ids }: TraceFilter) {
  return buildWhereClause({
    'instr(search_key, ?) > 0': searchText && getSearchKey(searchText.trim()),
    'batch_id = ?': batchId,
    'verdict = ?': verdict,
    'id IN (SELECT value FROM json_each(?))': ids && JSON.stringify(ids),
  });
}

function buildListClauses(filter: TraceFilter, sort: TraceSort) {
  const where = buildFilterClause(filter);
  return {
    sql: `${where.sql} ORDER BY ${ORDER_BY_SORT[sort]}, search_key, rowid`,
    parameters: where.parameters,
  };
}

export function createTraceSummaryStore(driver: SqlDriver): TraceSummaryStore {
  async function selectSummaries(clauses: string, parameters: SqlValue[]): Promise<TraceSummary[]> {
    const sql = `SELECT summary_json FROM traces ${clauses}`;
    const rows = await selectRows<{ summary_json: string }>(driver, sql, parameters);
    return rows.map(row => JSON.parse(row.summary_json));
  }

  return {
    list(filter, sort, { limit, offset }) {
      const { sql, parameters } = buildListClauses(filter, sort);
      return selectSummaries(`${sql} LIMIT ? OFFSET ?`, [...parameters, limit, offset]);
    },

    async listIds(filter, sort) {
      const { sql, parameters } = buildListClauses(filter, sort);
      const rows = await selectRows<{ id: string }>(
        driver,
        `SELECT id FROM traces ${sql}`,
        parameters,
      );
      return rows.map(row => row.id);
    },

    async count(filter) {
      const where = buildFilterClause(filter);
      const sql = `SELECT count(*) AS row_count FROM traces ${where.sql}`;
      const [row] = await selectRows<{ row_count: number }>(driver, sql, where.parameters);
      return row.row_count;
    },

    async findDuplicate(fileName, sha256) {
      const matches = await selectSummaries('WHERE sha256 = ? AND file_name = ?', [
        sha256,
        fileName,
      ]);
      return matches[0] ?? null;
    },
  };
}
