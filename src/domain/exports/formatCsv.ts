import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null;

const LINE_END = '\r\n';
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;

/**
 * Returns RFC 4180 text. A string that a spreadsheet would evaluate gets a leading apostrophe.
 * Non-ASCII output gets a byte-order mark, without which Excel does not decode it as UTF-8.
 */
export function formatCsv(
  columns: readonly string[],
  rows: readonly (readonly CsvCell[])[],
): string {
  const text = Papa.unparse([columns, ...rows], {
    newline: LINE_END,
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${NON_ASCII_PATTERN.test(text) ? BYTE_ORDER_MARK : ''}${text}${LINE_END}`;
}
