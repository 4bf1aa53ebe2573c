import type { IndexRange } from '../sequence/indexRange';

/** Groups thousands with commas. On Hermes `toLocaleString` calls into the platform each time. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns the 1-based, inclusive form, such as "19–1,141". */
export function formatRange({ start, end }: IndexRange): string {
  const firstPosition = formatInteger(start + 1);
  return end === start + 1 ? firstPosition : `${firstPosition}–${formatInteger(end)}`;
}

/** A `fraction` below 1 never rounds up to 100%, which would claim a perfect match. */
export function formatPercent(fraction: number, decimalCount = 0): string {
  if (fraction === 1) return '100%';
  const percent =
    fraction < 1 ? Math.min(fraction * 100, 100 - 10 ** -decimalCount) : fraction * 100;
  return `${percent.toFixed(decimalCount)}%`;
}

/** Returns text such as "1 edit" or "1,204 bases". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
