import { listChanges } from '../alignment/listChanges';
import { annotateVariants, type Annotation } from '../annotation/annotateVariants';
import { toVariant, type Variant } from '../annotation/variant';
import type { Reference } from '../reference/reference';
import { getRangeLength } from '../sequence/indexRange';
import { RELIABLE_QUALITY } from '../sequence/read';
import type { Task } from '../tasks/task';
import type { MergedDifference, ReadCall } from './cloneCheck';
import { findContradictions } from './findContradictions';
import type { ReadEvidence } from './readEvidence';

/** An indel of this length is never a miscall, although its inserted bases may contain one. */
const LONG_INDEL_LENGTH = 10;

type JudgedDifference = Omit<MergedDifference, 'annotation'>;

/** Merges equal differences across `reads`, and weighs each against the reads that lack it. */
export function* mergeDifferences(
  reads: readonly ReadEvidence[],
  reference: Reference,
): Task<MergedDifference[]> {
  const groups = groupVariants(reads);
  const differences: JudgedDifference[] = [];
  for (const { variant, calls } of groups) {
    const otherReads = reads.filter(({ trace }) => !calls.some(call => call.traceId === trace.id));
    const supporting = sortByQuality(calls);
    const contradicting = sortByQuality(
      findContradictions(variant, otherReads, reference.sequence),
    );
    differences.push({
      ...variant,
      supporting,
      contradicting,
      status: judgeCalls(variant, supporting, contradicting),
    });
    yield differences.length / groups.length;
  }
  return annotateByRead(differences, reference);
}

function groupVariants(reads: readonly ReadEvidence[]) {
  const groupsByKey = new Map<string, { variant: Variant; calls: ReadCall[] }>();
  for (const { trace, alignment } of reads) {
    for (const change of listChanges(alignment)) {
      if (change.type === 'amb') continue;
      const variant = toVariant(change);
      const content =
        variant.bases.length < LONG_INDEL_LENGTH ? variant.bases : variant.bases.length;
      const key = `${variant.start} ${variant.end} ${content}`;
      const group = groupsByKey.get(key) ?? { variant, calls: [] };
      if (group.calls.every(call => call.quality < change.effectiveQ)) group.variant = variant;
      group.calls.push({ traceId: trace.id, quality: change.effectiveQ });
      groupsByKey.set(key, group);
    }
  }
  return [...groupsByKey.values()].sort(
    (first, second) =>
      first.variant.start - second.variant.start || first.variant.end - second.variant.end,
  );
}

function sortByQuality(calls: ReadCall[]): ReadCall[] {
  return calls.sort((first, second) => second.quality - first.quality);
}

function judgeCalls(
  variant: Variant,
  supporting: ReadCall[],
  contradicting: ReadCall[],
): MergedDifference['status'] {
  const isReliable = (call: ReadCall) => call.quality >= RELIABLE_QUALITY;
  const isContradicted = contradicting.some(isReliable);
  if (supporting.some(isReliable)) return isContradicted ? 'disputed' : 'established';
  if (Math.max(getRangeLength(variant), variant.bases.length) >= LONG_INDEL_LENGTH) {
    return isContradicted ? 'disputed' : 'unresolved';
  }
  return isContradicted || contradicting.length > supporting.length ? 'overruled' : 'unresolved';
}

/**
 * Two substitutions share a codon only when one read shows both, and a likely miscall never changes
 * the meaning of a reliable neighbour.
 */
function annotateByRead(
  differences: readonly JudgedDifference[],
  reference: Reference,
): MergedDifference[] {
  const annotationsByGroup = new Map<string, Map<JudgedDifference, Annotation>>();
  return differences.map(difference => {
    const { traceId } = difference.supporting[0];
    const key = `${traceId} ${difference.status}`;
    if (!annotationsByGroup.has(key)) {
      const linked = differences.filter(
        other =>
          (other.status === difference.status || other.status === 'established') &&
          other.supporting.some(call => call.traceId === traceId),
      );
      const annotations = annotateVariants(reference, linked);
      annotationsByGroup.set(
        key,
        new Map(linked.map((other, index) => [other, annotations[index]])),
      );
    }
    return { ...difference, annotation: annotationsByGroup.get(key)?.get(difference) ?? [] };
  });
}
