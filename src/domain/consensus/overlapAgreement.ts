import { areCodesCompatible, GAP, isBase } from '../sequence/iupac';
import { READ_ROLES, type ByRole, type OverlapAgreement } from './consensus';
import type { AlignedRead, OverlapColumn } from './overlapColumns';

export const CONFIDENT_QUALITY = 30;

/** Reads of one sample stay well inside both limits; different 16S samples break at least one. */
const MINIMUM_COMPATIBLE_SHARE = 0.9;
const MAXIMUM_CONFIDENT_MISMATCH_COUNT = 9;

export function measureAgreement(
  reads: ByRole<AlignedRead>,
  irregularColumns: readonly OverlapColumn[],
): OverlapAgreement {
  const columnCount = reads.forward.row.length;
  const nonMatches = irregularColumns.filter(
    ({ calls }) => calls.forward.code !== calls.reverse.code || !isBase(calls.forward.code),
  );
  const incompatibleColumns = nonMatches.filter(
    ({ calls }) => !areCodesCompatible(calls.forward.code, calls.reverse.code),
  );
  const confidentMismatches = incompatibleColumns.filter(({ calls, readIndexes }) =>
    READ_ROLES.every(
      role =>
        calls[role].code !== GAP &&
        reads[role].getEffectiveQuality(readIndexes[role]) >= CONFIDENT_QUALITY,
    ),
  );
  return {
    identity: (columnCount - nonMatches.length) / columnCount,
    compatibleShare: (columnCount - incompatibleColumns.length) / columnCount,
    confidentMismatchCount: confidentMismatches.length,
  };
}

export function suggestsDifferentSamples(agreement: OverlapAgreement): boolean {
  return (
    agreement.compatibleShare < MINIMUM_COMPATIBLE_SHARE ||
    agreement.confidentMismatchCount > MAXIMUM_CONFIDENT_MISMATCH_COUNT
  );
}
