import { findShifts } from './findShifts';
import type { AllelePairFit } from './fitAllelePair';
import type { PeakEvidence } from './peakEvidence';
import type { ReadTemplate } from './readTemplate';

/**
 * True when, after `fit.end`, one allele keeps its shift and the other takes a new one. If the read
 * `turnsCleanAgain`, the other has taken the same one. A miscounted call would move both.
 */
export function hasFurtherShift(
  evidence: PeakEvidence,
  template: ReadTemplate,
  fit: AllelePairFit,
  turnsCleanAgain: boolean,
): boolean {
  const laterShifts = findShifts({ ...evidence, mixedIndex: fit.end }, template);
  const keptCount = fit.models.filter(model => laterShifts.includes(model.shift)).length;
  return keptCount === 1 && (laterShifts.length > 1 || turnsCleanAgain);
}
