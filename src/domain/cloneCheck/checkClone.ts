import { alignReadTask } from '../alignment/alignRead';
import { prepareReference, type PreparedReference } from '../alignment/prepareReference';
import { annotateMixedSite } from '../annotation/annotateMixedSite';
import { callGenotype } from '../genotype/callGenotype';
import { findMixedSites } from '../genotype/mixedSites';
import { findMixedPeaks } from '../mixedPeaks/findMixedPeaks';
import type { Reference } from '../reference/reference';
import { containsIndex } from '../sequence/indexRange';
import { scaleProgress, type Task } from '../tasks/task';
import { countReliableBases } from '../trace/qualityStatistics';
import { buildTraceRead } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import { assembleSequence } from './assembleSequence';
import { getCheckedRange } from './checkedRange';
import type { CheckedRead, CloneCheck } from './cloneCheck';
import { findDivergences } from './findDivergences';
import { findStandingFlags } from './findStandingFlags';
import { findSuspectRanges } from './findSuspectRanges';
import { findUncoveredRanges } from './findUncoveredRanges';
import { hasMultipleMappings } from './hasMultipleMappings';
import { mergeDifferences } from './mergeDifferences';
import { collectEvidence, type ReadEvidence } from './readEvidence';

const ALIGNMENT_PROGRESS_SHARE = 0.9;

interface ReadAnalysis extends Omit<CheckedRead, 'divergences' | 'suspectRanges'> {
  evidence: ReadEvidence | null;
}

/** Aligns each of `traces` to `reference` and combines what they show. */
export function* checkClone(
  traces: readonly TraceRecord[],
  reference: Reference,
  mixedPeakShare: number,
): Task<CloneCheck> {
  const prepared = yield* scaleProgress(prepareReference(reference), 0, 0);
  const progressStep = ALIGNMENT_PROGRESS_SHARE / traces.length;
  const analyses: ReadAnalysis[] = [];
  for (const [index, trace] of traces.entries()) {
    const task = analyzeRead(trace, prepared, mixedPeakShare);
    analyses.push(yield* scaleProgress(task, index * progressStep, (index + 1) * progressStep));
    yield (index + 1) * progressStep;
  }
  const alignedReads = analyses.flatMap(({ evidence }) => evidence ?? []);
  const reads = analyses.map(({ evidence, ...fields }): CheckedRead => {
    const divergences = evidence ? findDivergences(evidence, alignedReads, reference.sequence) : [];
    const read = { ...fields, divergences };
    return { ...read, suspectRanges: findSuspectRanges(read, reference.sequence.length) };
  });

  const differences = yield* scaleProgress(
    mergeDifferences(alignedReads, reference),
    ALIGNMENT_PROGRESS_SHARE,
    1,
  );
  const mixedSites = findMixedSites(alignedReads).map(site => annotateMixedSite(site, reference));
  yield 1;
  const standingFlagIndexes = findStandingFlags(alignedReads, mixedSites);
  const standingSites = mixedSites.filter(site =>
    standingFlagIndexes.includes(site.referenceIndex),
  );
  const uncoveredRanges = findUncoveredRanges(alignedReads, differences, reference);
  yield 1;
  const assembledSequence = assembleSequence(
    alignedReads,
    differences,
    standingSites,
    reference.sequence,
  );
  return {
    reads,
    differences,
    mixedSites,
    standingFlagIndexes,
    uncoveredRanges,
    assembledSequence,
    mixedPeakShare,
  };
}

function* analyzeRead(
  trace: TraceRecord,
  reference: PreparedReference,
  mixedPeakShare: number,
): Task<ReadAnalysis> {
  const range = getCheckedRange(trace);
  const read = buildTraceRead(trace, range, findMixedPeaks(trace, mixedPeakShare));
  const alignment = yield* scaleProgress(alignReadTask(read, reference), 0, 0.8);
  const genotype = yield* scaleProgress(callGenotype(trace, reference, mixedPeakShare), 0.8, 1);
  const isMultiMapped = alignment !== null && hasMultipleMappings(alignment, reference.sequence);
  return {
    traceId: trace.id,
    hasQualities: trace.hasQualities,
    firstBaseIndex: range.start,
    baseCount: read.bases.length,
    reliableBaseCount: countReliableBases(read.effectiveQuals),
    editCount: trace.edits.filter(edit => containsIndex(range, edit.baseIndex)).length,
    alignment,
    isMultiMapped,
    genotype,
    evidence: alignment && !isMultiMapped ? collectEvidence({ trace, read, alignment }) : null,
  };
}
