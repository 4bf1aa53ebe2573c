import type { ParsedReadName } from './parseReadName';

export interface NamedRead extends ParsedReadName {
  /** Index in the caller's list. */
  index: number;
}

/** Ignores case and the kind of separator. */
export function buildSampleKey({ sampleTokens }: NamedRead): string {
  return sampleTokens.map(token => token.text.toLowerCase()).join(' ');
}

export function hasBothDirections(reads: readonly NamedRead[]): boolean {
  return reads.some(read => read.direction !== reads[0].direction);
}
