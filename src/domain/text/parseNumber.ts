import { formatInteger } from './formatNumbers';

/** The inclusive bounds of a numeric input. */
export interface NumberRule {
  minimum: number;
  maximum: number;
  isInteger: boolean;
}

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}(,\d{3})+)$/;

/**
 * Returns the typed number, or null when `text` breaks `rule`. A comma is the decimal separator
 * in a decimal and the thousands separator in an integer, as the app prints it.
 */
export function parseNumber(text: string, rule: NumberRule): number | null {
  const trimmedText = text.trim();
  if (!(rule.isInteger ? INTEGER_PATTERN : DECIMAL_PATTERN).test(trimmedText)) return null;
  const value = Number(trimmedText.replace(/,/g, rule.isInteger ? '' : '.'));
  return value >= rule.minimum && value <= rule.maximum ? value : null;
}

/** Returns the allowed range as text, such as "0.0001 to 0.5". */
export function formatNumberRule({ minimum, maximum, isInteger }: NumberRule): string {
  const formatBound = isInteger ? formatInteger : String;
  return `${formatBound(minimum)} to ${formatBound(maximum)}`;
}
