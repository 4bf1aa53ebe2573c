import { listAlignmentColumns } from '../alignment/alignmentColumns';
import { alignReadTask } from '../alignment/alignRead';
import {
  prepareReference,
  type AlignableReference,
  type PreparedReference,
} from '../alignment/prepareReference';
import { findMixedPeaks } from '../mixedPeaks/findMixedPeaks';
import { DEFAULT_SETTINGS, getDefaultTrim } from '../settings/settings';
import { runTask, scaleProgress, type Task, type TaskOptions } from '../tasks/task';
import { measureTrace, type CalledSignal } from '../trace/measureTrace';
import type { MeasuredTrace } from '../trace/measuredTrace';
import { pickReadPosition } from '../trace/readPosition';
import { buildTraceRead, type TraceRead } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import { keptRange } from '../trimming/keptRange';
import { alignAllele } from './alignAllele';
import { boundIndelPosition } from './boundIndelPosition';
import { callAlleleBases } from './callAlleleBases';
import { fitAllelePair } from './fitAllelePair';
import { findMixedStretch } from './findMixedStretch';
import type { Allele, AlleleSplit } from './genotype';
import { hasFurtherShift } from './hasFurtherShift';
import { hasMiscountedPeak } from './hasMiscountedPeak';
import { measureFirstShare } from './measureFirstShare';
import { buildPeakEvidence } from './peakEvidence';
import { buildReadTemplate, type Anchor } from './readTemplate';

/** The last clean bases do not anchor, in case the mixed stretch was found a little late. */
const ANCHOR_MARGIN = 12;
/** The alleles start at least this far before the mixed stretch, whatever the trim. */
const MINIMUM_CLEAN_LENGTH = 60;

type SplittableTrace = MeasuredTrace & Pick<TraceRecord, 'keptRange' | 'mixedStretch' | 'edits'>;

/**
 * Separates the two alleles of a read that turns mixed at an indel. Resolves to null when the read
 * has no mixed stretch, or when no pair of alleles of `reference` explains it.
 */
export function splitAlleles(
  trace: CalledSignal | TraceRecord,
  reference: AlignableReference,
  options?: TaskOptions,
): Promise<AlleleSplit | null> {
  const splittable = 'mixedStretch' in trace ? trace : analyzeSignal(trace);
  return runTask(splitAllelesTask(splittable, reference, DEFAULT_SETTINGS.mixedPeakShare), options);
}

function analyzeSignal(signal: CalledSignal): SplittableTrace {
  const measured = measureTrace(signal);
  return {
    ...measured,
    keptRange: keptRange(measured, getDefaultTrim(DEFAULT_SETTINGS)),
    mixedStretch: findMixedStretch(measured, signal.channels),
    edits: [],
  };
}

/** `splitAlleles` as a Task. It ignores the end of the trim, which usually cuts off the mixture. */
export function* splitAllelesTask(
  trace: SplittableTrace,
  reference: AlignableReference,
  mixedPeakShare: number,
): Task<AlleleSplit | null> {
  if (!trace.mixedStretch) return null;
  const flags = findMixedPeaks(trace, mixedPeakShare);
  const mixedStart = trace.mixedStretch.start;
  const start = Math.max(0, Math.min(trace.keptRange.start, mixedStart - MINIMUM_CLEAN_LENGTH));
  const cleanRead = buildTraceRead(trace, { start, end: mixedStart });
  const read = buildTraceRead(trace, { start, end: trace.calls.length }, flags);

  const prepared = yield* scaleProgress(prepareReference(reference), 0, 0.1);
  const anchor = yield* scaleProgress(findAnchor(cleanRead, prepared), 0.1, 0.3);
  if (!anchor) return null;

  const evidence = buildPeakEvidence(trace, read, cleanRead.bases.length);
  const template = buildReadTemplate(prepared, anchor, read.bases.length);
  yield 0.4;
  const fit = fitAllelePair(evidence, template);
  if (!fit || hasMiscountedPeak(trace, read, fit.models)) return null;
  yield 0.5;

  const sequences = callAlleleBases(read, evidence, template, fit);
  const firstShare = measureFirstShare(trace, read, template, fit);
  const alleles: Allele[] = [];
  for (const [index, model] of fit.models.entries()) {
    const task = alignAllele(sequences[index], model, prepared);
    const aligned = yield* scaleProgress(task, 0.6 + 0.2 * index, 0.8 + 0.2 * index);
    if (!aligned) return null;
    alleles.push({
      ...aligned,
      share: index === 0 ? firstShare : 1 - firstShare,
      refPosBounds: boundIndelPosition(aligned, fit.models[1 - index], {
        evidence,
        template,
        anchor,
      }),
    });
  }

  yield 1;
  const [first, second] = alleles;
  const turnsCleanAgain = trace.mixedStretch.end < trace.calls.length;
  return {
    shift: second.shift - first.shift,
    alleles: [first, second],
    positions: read.origins.slice(0, fit.end).map(pickReadPosition),
    mayHaveFurtherIndel: hasFurtherShift(evidence, template, fit, turnsCleanAgain),
  };
}

function* findAnchor(cleanRead: TraceRead, reference: PreparedReference): Task<Anchor | null> {
  const alignment = yield* alignReadTask(cleanRead, reference);
  if (!alignment) return null;
  const { orientation } = alignment;
  const columns = listAlignmentColumns(alignment);
  if (orientation === 'fwd') columns.reverse();
  for (const { readIndex, referenceIndex } of columns) {
    if (readIndex === null || referenceIndex === null) continue;
    if (readIndex < cleanRead.bases.length - ANCHOR_MARGIN) {
      return { readIndex, referenceIndex, orientation };
    }
  }
  return null;
}
