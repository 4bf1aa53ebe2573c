/** A position on a 96-well or 384-well plate. */
export interface Well {
  rowIndex: number;
  columnIndex: number;
}

export const ROW_LETTERS = 'ABCDEFGHIJKLMNOP';

/** Accepts "B7" and "B07". Returns null for anything that is not on a 384-well plate. */
export function parseWell(text: string): Well | null {
  const match = /^([A-P])(0?[1-9]|1\d|2[0-4])$/.exec(text.trim().toUpperCase());
  return match && { rowIndex: ROW_LETTERS.indexOf(match[1]), columnIndex: Number(match[2]) - 1 };
}

/** Returns the two-digit form, such as "B07", which sorts correctly as text. */
export function formatWell({ rowIndex, columnIndex }: Well): string {
  return ROW_LETTERS[rowIndex] + String(columnIndex + 1).padStart(2, '0');
}
