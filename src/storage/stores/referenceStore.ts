import type {
  Reference,
  ReferenceRecord,
  ReferenceSummary,
} from '../../domain/reference/reference';
import { selectFirstRow, selectRows, upsertRow } from '../sql';
import type { SqlDriver } from '../sqlDriver';

export interface ReferenceStore {
  /** Also returns an unsaved reference. */
  get(id: string): Promise<ReferenceRecord | null>;
  /** Finds a record, saved or not, with the same name, sequence, topology and features. */
  findEqual(reference: Reference): Promise<ReferenceRecord | null>;
  /** Newest first. */
  listSaved(): Promise<ReferenceSummary[]>;
  put(reference: ReferenceRecord): Promise<void>;
  /** Removes the reference from the saved list. Results that use it keep working. */
  delete(id: string): Promise<void>;
  /** Deletes the unsaved references that no result uses. */
  deleteUnused(): Promise<void>;
}

interface SummaryRow {
  id: string;
  name: string;
  created_at: number;
  is_saved: number;
  is_circular: number;
  base_count: number;
  feature_count: number;
}

interface ReferenceRow extends SummaryRow {
  sequence: string;
  features_json: string;
}

function parseMetadata(row: SummaryRow) {
  return {
    id: row.id,
    name: row.name,
    createdAt: row.created_at,
    isSaved: row.is_saved === 1,
    circular: row.is_circular === 1,
  };
}

function parseReference(row: ReferenceRow): ReferenceRecord {
  return { ...parseMetadata(row), sequence: row.sequence, features: JSON.parse(row.features_json) };
}

export async function deleteUnusedReferences(driver: SqlDriver): Promise<void> {
  await driver.execute(
    `DELETE FROM reference_sequences WHERE is_saved = 0
     AND NOT EXISTS (SELECT 1 FROM results WHERE reference_id = reference_sequences.id)`,
  );
}

export function createReferenceStore(driver: SqlDriver): ReferenceStore {
  return {
    async get(id) {
      const sql = 'SELECT * FROM reference_sequences WHERE id = ?';
      const row = await selectFirstRow<ReferenceRow>(driver, sql, [id]);
      return row && parseReference(row);
    },

    async findEqual({ name, circular, sequence, features }) {
      const row = await selectFirstRow<ReferenceRow>(
        driver,
        `SELECT * FROM reference_sequences
         WHERE name = ? AND is_circular = ? AND sequence = ? AND features_json = ?
         ORDER BY is_saved DESC LIMIT 1`,
        [name, Number(circular), sequence, JSON.stringify(features)],
      );
      return row && parseReference(row);
    },

    async listSaved() {
      const rows = await selectRows<SummaryRow>(
        driver,
        `SELECT id, name, created_at, is_saved, is_circular, base_count, feature_count
         FROM reference_sequences WHERE is_saved = 1 ORDER BY created_at DESC, name`,
      );
      return rows.map(row => ({
        ...parseMetadata(row),
        baseCount: row.base_count,
        featureCount: row.feature_count,
      }));
    },

    put: reference =>
      upsertRow(driver, 'reference_sequences', {
        id: reference.id,
        name: reference.name,
        created_at: reference.createdAt,
        is_saved: Number(reference.isSaved),
        is_circular: Number(reference.circular),
        base_count: reference.sequence.length,
        feature_count: reference.features.length,
        sequence: reference.sequence,
        features_json: JSON.stringify(reference.features),
      }),

    async delete(id) {
      await driver.execute('UPDATE reference_sequences SET is_saved = 0 WHERE id = ?', [id]);
      await deleteUnusedReferences(driver);
    },

    deleteUnused: () => deleteUnusedReferences(driver),
  };
}
