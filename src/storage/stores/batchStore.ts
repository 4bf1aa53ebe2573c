import type { Batch } from '../../domain/batches/batch';
import { selectFirstRow, selectRows, upsertRow } from '../sql';
import type { SqlDriver } from '../sqlDriver';

export interface BatchStore {
  get(id: string): Promise<Batch | null>;
  /** Newest first. */
  list(): Promise<Batch[]>;
  put(batch: Batch): Promise<void>;
  /** Deletes the batches that have no trace. */
  deleteEmpty(): Promise<void>;
}

interface BatchRow {
  batch_json: string;
}

function parseBatch(row: BatchRow): Batch {
  return JSON.parse(row.batch_json);
}

export function createBatchStore(driver: SqlDriver): BatchStore {
  return {
    async get(id) {
      const sql = 'SELECT batch_json FROM batches WHERE id = ?';
      const row = await selectFirstRow<BatchRow>(driver, sql, [id]);
      return row && parseBatch(row);
    },

    async list() {
      const sql = 'SELECT batch_json FROM batches ORDER BY created_at DESC';
      return (await selectRows<BatchRow>(driver, sql)).map(parseBatch);
    },

    put: batch =>
      upsertRow(driver, 'batches', {
        id: batch.id,
        created_at: batch.createdAt,
        batch_json: JSON.stringify(batch),
      }),

    async deleteEmpty() {
      await driver.execute(
        'DELETE FROM batches WHERE NOT EXISTS (SELECT 1 FROM traces WHERE batch_id = batches.id)',
      );
    },
  };
}
