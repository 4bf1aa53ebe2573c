import type { Orientation } from '../sequence/read';

const HEADER = 'index,base,Q,trimmed,edited,flagged';

export interface QualityRow {
  /** 1-based and without a thousands separator. A string, such as "100+1", for an inserted base. */
  position: number | string;
  base: string;
  quality: number;
  isTrimmed: boolean;
  isEdited: boolean;
  isFlagged: boolean;
}

/**
 * Reversed rows get one more column, because once sorted by index they would pass for the file's
 * own bases. No cell can need quoting, so this skips `formatCsv`, which inspects every cell.
 */
export function formatQualityCsv(
  rows: readonly QualityRow[],
  orientation: Orientation = 'fwd',
): string {
  const lines =
    orientation === 'fwd'
      ? [HEADER, ...rows.map(formatRow)]
      : [`${HEADER},reverse_complement`, ...rows.map(row => `${formatRow(row)},true`)];
  return `${lines.join('\r\n')}\r\n`;
}

function formatRow(row: QualityRow): string {
  const { position, base, quality, isTrimmed, isEdited, isFlagged } = row;
  return `${position},${base},${quality},${isTrimmed},${isEdited},${isFlagged}`;
}
