import { wrapIndex } from '../sequence/circularRanges';
import { BASES, orientCode, type Base } from '../sequence/iupac';
import type { Orientation } from '../sequence/read';
import { UNKNOWN_CHANNEL } from './peakEvidence';

export const MAXIMUM_DELETION_LENGTH = 300;
export const MAXIMUM_INSERTION_LENGTH = 100;

/**
 * The reference as channels, in the read's direction. An allele that has gained `shift` bases (lost,
 * when negative) has at `readIndex` the element `MAXIMUM_INSERTION_LENGTH + readIndex - shift`.
 */
export type ReadTemplate = Int8Array;

/** A base of the read's clean part, and the reference base that it is aligned to. */
export interface Anchor {
  readIndex: number;
  referenceIndex: number;
  orientation: Orientation;
}

/** An allele that follows the reference, apart from one indel. */
export interface AlleleModel {
  /** The number of inserted bases, or minus the number of deleted bases. */
  shift: number;
  /** The index in the read of the first inserted base, or of the base after the deletion. */
  breakpoint: number;
}

/** The allele with the smaller indel comes first. */
export type AlleleModelPair = readonly [AlleleModel, AlleleModel];

export function buildReadTemplate(
  { sequence, circular }: { sequence: string; circular: boolean },
  anchor: Anchor,
  readLength: number,
): ReadTemplate {
  const step = anchor.orientation === 'fwd' ? 1 : -1;
  const firstIndex = anchor.referenceIndex - step * (anchor.readIndex + MAXIMUM_INSERTION_LENGTH);
  const baseByChannel = BASES.map(base => orientCode(base, anchor.orientation));
  return new Int8Array(MAXIMUM_INSERTION_LENGTH + readLength + MAXIMUM_DELETION_LENGTH).map(
    (_, templateIndex) => {
      const index = firstIndex + step * templateIndex;
      const code = sequence[circular ? wrapIndex(index, sequence.length) : index];
      const channel = baseByChannel.indexOf(code as Base);
      return channel < 0 ? UNKNOWN_CHANNEL : channel;
    },
  );
}

export function getExpectedChannel(
  template: ReadTemplate,
  { shift, breakpoint }: AlleleModel,
  readIndex: number,
): number {
  if (readIndex < breakpoint) return template[MAXIMUM_INSERTION_LENGTH + readIndex];
  if (readIndex < breakpoint + shift) return UNKNOWN_CHANNEL;
  return template[MAXIMUM_INSERTION_LENGTH + readIndex - shift];
}

/** Returns the index in the read from which the allele follows the reference again. */
export function getIndelEnd({ shift, breakpoint }: AlleleModel): number {
  return breakpoint + Math.max(0, shift);
}
