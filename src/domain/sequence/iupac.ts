import type { Orientation } from './read';

export const BASES = ['A', 'C', 'G', 'T'] as const;
export type Base = (typeof BASES)[number];

/** The four bases, then the 11 ambiguity codes. */
export const IUPAC_CODES = [...'ACGTRYSWKMBDHVN'];

/** Marks an alignment column without a base, and the absent side of an insertion or deletion. */
export const GAP = '-';

/** Indexed by base mask: A = 1, C = 2, G = 4, T = 8. */
const CODE_BY_MASK = '-ACMGRSVTWYHKDBN';
const COMPLEMENT_BY_MASK = '-TGKCYSBAWRDMHVN';

/** Base mask by character code, 0 for anything but an upper-case IUPAC code. For hot loops. */
export const MASK_BY_CHAR_CODE = new Uint8Array(128);
for (let mask = 1; mask < CODE_BY_MASK.length; mask++) {
  MASK_BY_CHAR_CODE[CODE_BY_MASK.charCodeAt(mask)] = mask;
}

export function getBaseMask(code: string): number {
  return MASK_BY_CHAR_CODE[code.charCodeAt(0)] ?? 0;
}

export function getCodeForMask(mask: number): string {
  return CODE_BY_MASK[mask];
}

export function isBase(code: string): code is Base {
  return code === 'A' || code === 'C' || code === 'G' || code === 'T';
}

/** Returns the bases that `code` stands for, in A, C, G, T order. */
export function expandCode(code: string): Base[] {
  return BASES.filter(base => areCodesCompatible(base, code));
}

/** Returns the code for the union of both codes' bases. */
export function mergeCodes(firstCode: string, secondCode: string): string {
  return getCodeForMask(getBaseMask(firstCode) | getBaseMask(secondCode));
}

/** True when the two codes have at least one base in common. */
export function areCodesCompatible(firstCode: string, secondCode: string): boolean {
  return (getBaseMask(firstCode) & getBaseMask(secondCode)) !== 0;
}

/** The complement of GAP is GAP. */
export function complementCode(code: Base): Base;
export function complementCode(code: string): string;
export function complementCode(code: string): string {
  return COMPLEMENT_BY_MASK[getBaseMask(code)];
}

export function reverseComplement(sequence: string): string {
  const codes: string[] = [];
  for (let index = sequence.length - 1; index >= 0; index--) {
    codes.push(COMPLEMENT_BY_MASK[MASK_BY_CHAR_CODE[sequence.charCodeAt(index)]]);
  }
  return codes.join('');
}

const TWO_BASE_CODES = new Set(IUPAC_CODES.filter(code => expandCode(code).length === 2));

export function isTwoBaseCode(code: string): boolean {
  return TWO_BASE_CODES.has(code);
}

/** Converts a code between the file's orientation and a view's, in either direction. */
export function orientCode(code: Base, orientation: Orientation): Base;
export function orientCode(code: string, orientation: Orientation): string;
export function orientCode(code: string, orientation: Orientation): string {
  return orientation === 'fwd' ? code : complementCode(code);
}
