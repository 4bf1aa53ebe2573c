import { checkPartCount, complementParts, createPart } from './buildFeatures';
import type { FeaturePart } from './reference';

const OPERATOR = /^(complement|join|order|bond)\((.*)\)$/i;
const SPAN = /^(\d{1,9})(?:(?:\.\.?|\^)(\d{1,9}))?$/;
const MAXIMUM_NESTING_DEPTH = 4;

/**
 * Parses an INSDC feature location into parts in 5' to 3' order. Returns no parts for a location
 * that continues in another record, and null for a malformed one.
 */
export function parseLocation(text: string): FeaturePart[] | null {
  if (text.includes(':')) return [];
  return parseExpression(text.replace(/[\s<>]/g, ''), 0);
}

function parseExpression(expression: string, depth: number): FeaturePart[] | null {
  const span = SPAN.exec(expression);
  if (span) return [createPart(Number(span[1]), Number(span[2] ?? span[1]))];

  const operation = OPERATOR.exec(expression);
  if (!operation || depth === MAXIMUM_NESTING_DEPTH) return null;
  const parts: FeaturePart[] = [];
  for (const operand of splitOperands(operation[2])) {
    const operandParts = parseExpression(operand, depth + 1);
    if (!operandParts) return null;
    parts.push(...operandParts);
    checkPartCount(parts.length);
  }
  return operation[1].toLowerCase() === 'complement' ? complementParts(parts) : parts;
}

/** Splits `text` at the commas outside parentheses. */
function splitOperands(text: string): string[] {
  const operands: string[] = [];
  let operandStart = 0;
  let depth = 0;
  for (let index = 0; index < text.length; index++) {
    if (text[index] === '(') depth++;
    if (text[index] === ')') depth--;
    if (text[index] === ',' && depth === 0) {
      operands.push(text.slice(operandStart, index));
      operandStart = index + 1;
    }
  }
  return [...operands, text.slice(operandStart)];
}
