import { formatCsv } from './formatCsv';

const COLUMNS = ['index', 'base', 'Q', 'trimmed', 'edited', 'flagged'];

export interface QualityRow {
  /** 1-based and without a thousands separator. A string, such as "100+1", for an inserted base. */
  position: number | string;
  base: string;
  quality: number;
  isTrimmed: boolean;
  isEdited: boolean;
  isFlagged: boolean;
}

export function formatQualityCsv(rows: readonly QualityRow[]): string {
  return formatCsv(
    COLUMNS,
    rows.map(row => [
      row.position,
      row.base,
      row.quality,
      row.isTrimmed,
      row.isEdited,
      row.isFlagged,
    ]),
  );
}
