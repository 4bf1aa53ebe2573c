const HEADER = 'index,base,Q,trimmed,edited,flagged\r\n';

export interface QualityRow {
  /** 1-based and without a thousands separator. A string, such as "100+1", for an inserted base. */
  position: number | string;
  base: string;
  quality: number;
  isTrimmed: boolean;
  isEdited: boolean;
  isFlagged: boolean;
}

/** No cell can need quoting, so this skips `formatCsv`, which inspects every cell. */
export function formatQualityCsv(rows: readonly QualityRow[]): string {
  return HEADER + rows.map(formatRow).join('');
}

function formatRow(row: QualityRow): string {
  const { position, base, quality, isTrimmed, isEdited, isFlagged } = row;
  return `${position},${base},${quality},${isTrimmed},${isEdited},${isFlagged}\r\n`;
}
