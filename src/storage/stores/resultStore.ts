import type {
  ResolvedSource,
  ResultDraft,
  ResultListItem,
  SavedResult,
} from '../../domain/results/savedResult';
import {
  buildWhereClause,
  insertRow,
  selectFirstRow,
  selectRows,
  upsertRow,
  type Page,
} from '../sql';
import type { SqlDriver } from '../sqlDriver';
import { deleteUnusedReferences } from './referenceStore';

type ResultKind = 'alignment' | 'consensus' | 'cloneCheck';

interface ResultQuery {
  /** The id of a trace or consensus that the results were computed from. */
  sourceId?: string;
  referenceId?: string;
}

export interface ResultStore<Summary, Body> {
  get(id: string): Promise<SavedResult<Summary, Body> | null>;
  /** Newest first. */
  list(query: ResultQuery, page: Page): Promise<ResultListItem<Summary>[]>;
  /** Inserts the result, or replaces the one with the same id. */
  put(result: ResultDraft<Summary, Body>): Promise<void>;
  /** Also deletes the result's own alignments. */
  delete(id: string): Promise<void>;
}

interface ResultRow {
  id: string;
  name: string;
  created_at: number;
  reference_id: string | null;
  fingerprint: string | null;
  summary_json: string;
  sources_json: string;
}

const LIST_COLUMNS = `id, name, created_at, reference_id, fingerprint, summary_json, (
  SELECT json_group_array(json_object(
    'kind', source.source_kind,
    'id', source.source_id,
    'name', coalesce(trace.name, consensus.name, source.source_name),
    'fingerprint', source.fingerprint,
    'status', CASE
      WHEN coalesce(trace.id, consensus.id) IS NULL THEN 'deleted'
      WHEN coalesce(trace.fingerprint, consensus.fingerprint) = source.fingerprint THEN 'current'
      ELSE 'changed'
    END
  ) ORDER BY source.source_index)
  FROM result_sources AS source
  LEFT JOIN traces AS trace ON trace.id = source.source_id
  LEFT JOIN results AS consensus ON consensus.id = source.source_id
  WHERE source.result_id = results.id
) AS sources_json`;

function parseListItem<Summary>(row: ResultRow): ResultListItem<Summary> {
  const sources: ResolvedSource[] = JSON.parse(row.sources_json);
  return {
    id: row.id,
    name: row.name,
    createdAt: row.created_at,
    referenceId: row.reference_id,
    fingerprint: row.fingerprint,
    sources,
    summary: JSON.parse(row.summary_json),
  };
}

export async function deleteAlignmentsOfSource(driver: SqlDriver, sourceId: string): Promise<void> {
  await driver.execute(
    `DELETE FROM results WHERE kind = 'alignment'
     AND id IN (SELECT result_id FROM result_sources WHERE source_id = ?)`,
    [sourceId],
  );
  await deleteUnusedReferences(driver);
}

export function createResultStore<Summary, Body>(
  driver: SqlDriver,
  kind: ResultKind,
): ResultStore<Summary, Body> {
  return {
    async get(id) {
      const row = await selectFirstRow<ResultRow & { body_json: string }>(
        driver,
        `SELECT ${LIST_COLUMNS}, body_json FROM results WHERE id = ? AND kind = ?`,
        [id, kind],
      );
      return row && { ...parseListItem<Summary>(row), body: JSON.parse(row.body_json) };
    },

    async list({ sourceId, referenceId }, { limit, offset }) {
      const where = buildWhereClause({
        'kind = ?': kind,
        'reference_id = ?': referenceId,
        'id IN (SELECT result_id FROM result_sources WHERE source_id = ?)': sourceId,
      });
      const rows = await selectRows<ResultRow>(
        driver,
        `SELECT ${LIST_COLUMNS} FROM results ${where.sql}
         ORDER BY created_at DESC, rowid DESC LIMIT ? OFFSET ?`,
        [...where.parameters, limit, offset],
      );
      return rows.map(parseListItem<Summary>);
    },

    async put(result) {
      await upsertRow(driver, 'results', {
        id: result.id,
        kind,
        name: result.name,
        created_at: result.createdAt,
        reference_id: result.referenceId,
        fingerprint: result.fingerprint,
        summary_json: JSON.stringify(result.summary),
        body_json: JSON.stringify(result.body),
      });
      await driver.execute('DELETE FROM result_sources WHERE result_id = ?', [result.id]);
      for (const [sourceIndex, source] of result.sources.entries()) {
        await insertRow(driver, 'result_sources', {
          result_id: result.id,
          source_index: sourceIndex,
          source_kind: source.kind,
          source_id: source.id,
          source_name: source.name,
          fingerprint: source.fingerprint,
        });
      }
    },

    async delete(id) {
      await driver.execute('DELETE FROM results WHERE id = ? AND kind = ?', [id, kind]);
      await deleteAlignmentsOfSource(driver, id);
    },
  };
}
