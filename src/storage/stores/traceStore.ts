import type { Edit } from '../../domain/edits/edit';
import type { MeasuredTrace } from '../../domain/trace/measuredTrace';
import { pickTraceMetadata, summarizeTrace } from '../../domain/trace/summarizeTrace';
import type { TraceRecord, TraceSummary } from '../../domain/trace/traceRecord';
import { insertRow, selectFirstRow, selectRows } from '../sql';
import type { SqlDriver } from '../sqlDriver';
import { getSearchKey, getSortKey } from './nameKeys';
import { createOrphanFileStore } from './orphanFileStore';
import { deleteAlignmentsOfSource } from './resultStore';

export interface TraceStore {
  get(id: string): Promise<TraceRecord | null>;
  /** Also removes `trace.sourceFile` from the orphan file journal. */
  insert(trace: TraceRecord): Promise<void>;
  /** Stores a new name, trim or edits. The calls never change. */
  update(trace: TraceRecord): Promise<void>;
  /**
   * Deletes the trace with its channels, edits and alignments. Adds its source file to the orphan
   * file journal and returns that path, or null when there is no such trace.
   */
  delete(id: string): Promise<string | null>;
}

type StoredCalls = MeasuredTrace & Pick<TraceRecord, 'hasAlternateCalls'>;

interface TraceRow {
  sha256: string;
  source_file: string;
  trim_json: string;
  summary_json: string;
  calls_json: string;
}

function pickStoredCalls(trace: TraceRecord): StoredCalls {
  return {
    calls: trace.calls,
    quals: trace.quals,
    peaks: trace.peaks,
    hasQualities: trace.hasQualities,
    effectiveQuals: trace.effectiveQuals,
    peakHeights: trace.peakHeights,
    apexMasks: trace.apexMasks,
    hasAlternateCalls: trace.hasAlternateCalls,
  };
}

function buildMutableColumns(trace: TraceRecord) {
  const summary = summarizeTrace(trace);
  return {
    name: trace.name,
    search_key: getSearchKey(trace.name),
    sort_key: getSortKey(trace.name),
    batch_id: trace.batchId,
    q20_count: summary.q20Count,
    fingerprint: summary.readFingerprint,
    trim_json: JSON.stringify(trace.trim),
    summary_json: JSON.stringify(summary),
  };
}

function parseTrace(row: TraceRow, edits: Edit[]): TraceRecord {
  const summary: TraceSummary = JSON.parse(row.summary_json);
  const calls: StoredCalls = JSON.parse(row.calls_json);
  return {
    ...pickTraceMetadata(summary),
    ...calls,
    sha256: row.sha256,
    sourceFile: row.source_file,
    trim: JSON.parse(row.trim_json),
    edits,
  };
}

export function createTraceStore(driver: SqlDriver): TraceStore {
  const orphanFiles = createOrphanFileStore(driver);

  async function insertEdits({ id, edits }: TraceRecord): Promise<void> {
    await driver.execute(
      `INSERT INTO edits (trace_id, base_index, insertion_offset, original_base, new_base, edited_at)
       SELECT ?, value ->> 'baseIndex', value ->> 'insertionOffset', value ->> 'originalBase',
              value ->> 'newBase', value ->> 'editedAt'
       FROM json_each(?)`,
      [id, JSON.stringify(edits)],
    );
  }

  return {
    async get(id) {
      const row = await selectFirstRow<TraceRow>(
        driver,
        `SELECT sha256, source_file, trim_json, summary_json, calls_json
         FROM traces JOIN trace_calls ON trace_id = id WHERE id = ?`,
        [id],
      );
      if (!row) return null;
      const edits = await selectRows<Edit>(
        driver,
        `SELECT base_index AS baseIndex, insertion_offset AS insertionOffset,
                original_base AS originalBase, new_base AS newBase, edited_at AS editedAt
         FROM edits WHERE trace_id = ? ORDER BY base_index, insertion_offset`,
        [id],
      );
      return parseTrace(row, edits);
    },

    async insert(trace) {
      await insertRow(driver, 'traces', {
        id: trace.id,
        file_name: trace.fileName,
        sha256: trace.sha256,
        source_file: trace.sourceFile,
        imported_at: trace.importedAt,
        verdict: trace.verdict.kind,
        ...buildMutableColumns(trace),
      });
      await insertRow(driver, 'trace_calls', {
        trace_id: trace.id,
        calls_json: JSON.stringify(pickStoredCalls(trace)),
      });
      await insertEdits(trace);
      await orphanFiles.remove(trace.sourceFile);
    },

    async update(trace) {
      const columns = buildMutableColumns(trace);
      const assignments = Object.keys(columns).map(column => `${column} = ?`);
      await driver.execute(`UPDATE traces SET ${assignments.join(', ')} WHERE id = ?`, [
        ...Object.values(columns),
        trace.id,
      ]);
      await driver.execute('DELETE FROM edits WHERE trace_id = ?', [trace.id]);
      await insertEdits(trace);
    },

    async delete(id) {
      const sql = 'DELETE FROM traces WHERE id = ? RETURNING source_file';
      const row = await selectFirstRow<{ source_file: string }>(driver, sql, [id]);
      if (!row) return null;
      await deleteAlignmentsOfSource(driver, id);
      await orphanFiles.add(row.source_file);
      return row.source_file;
    },
  };
}
