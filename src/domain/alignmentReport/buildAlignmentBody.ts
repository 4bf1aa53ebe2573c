import { alignReadTask } from '../alignment/alignRead';
import { prepareReference, type PreparedReference } from '../alignment/prepareReference';
import { annotateMixedSite } from '../annotation/annotateMixedSite';
import { buildConsensusTask } from '../consensus/buildConsensus';
import { ORIENTATION_BY_ROLE, READ_ROLES } from '../consensus/consensus';
import { listBasePositions } from '../consensus/consensusPositions';
import { callGenotype } from '../genotype/callGenotype';
import { findMixedSites, type AlignedTrace } from '../genotype/mixedSites';
import type { Reference } from '../reference/reference';
import type { AlignmentBody, GenotypeFinding } from '../results/alignmentRecord';
import { getSourcesByRole, type ConsensusRecord } from '../results/consensusRecord';
import { toResultSource } from '../results/toResultSource';
import { RELIABLE_QUALITY } from '../sequence/read';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { scaleProgress, type Task } from '../tasks/task';
import { getKeptRead } from '../trace/getKeptRead';
import { pickReadPosition } from '../trace/readPosition';
import type { TraceRecord } from '../trace/traceRecord';
import { listDifferenceFindings, type TraceMapping } from './listDifferenceFindings';

/** What is aligned, with the traces that give evidence for it. */
export type AlignmentSubject =
  | { kind: 'trace'; trace: TraceRecord; mate: TraceRecord | null }
  | { kind: 'consensus'; consensus: ConsensusRecord; traces: readonly TraceRecord[] };

interface AlignmentContext {
  reference: Reference;
  prepared: PreparedReference;
  mixedPeakShare: number;
}

type Findings = Omit<AlignmentBody, 'referenceName' | 'mixedPeakShare'>;

/** Aligns `subject`, lists its mixed sites, and splits the alleles of each mixed read. */
export function* buildAlignmentBody(
  subject: AlignmentSubject,
  reference: Reference,
  mixedPeakShare: number,
): Task<AlignmentBody> {
  const prepared = yield* scaleProgress(prepareReference(reference), 0, 0.1);
  const context = { reference, prepared, mixedPeakShare };
  const analysis =
    subject.kind === 'trace'
      ? analyzeTrace(subject.trace, subject.mate, context)
      : analyzeConsensus(subject.consensus, subject.traces, context);
  const findings = yield* scaleProgress(analysis, 0.1, 1);
  return { referenceName: reference.name, mixedPeakShare, ...findings };
}

function* analyzeTrace(
  trace: TraceRecord,
  mate: TraceRecord | null,
  context: AlignmentContext,
): Task<Findings> {
  const read = getKeptRead(trace, context.mixedPeakShare);
  const alignment = yield* scaleProgress(alignReadTask(read, context.prepared), 0, 0.7);
  const genotypes = yield* scaleProgress(findGenotypes(trace, context), 0.7, 0.85);
  const strands = alignment
    ? yield* scaleProgress(addMate({ trace, read, alignment }, mate, context), 0.85, 1)
    : [];
  const ownSites = findMixedSites(strands).filter(site =>
    site.observations.some(({ traceId, state }) => traceId === trace.id && state === 'mixed'),
  );

  const positions = read.origins.map(pickReadPosition);
  const mapping: TraceMapping = { traceId: trace.id, orientation: 'fwd', positions };
  return {
    alignment,
    hasQualities: read.hasQualities,
    positions,
    traces: [trace, ...strands.slice(1).map(strand => strand.trace)].map(toResultSource),
    differences: alignment ? listDifferenceFindings(alignment, context.reference, [mapping]) : [],
    mixedSites: ownSites.map(site => annotateMixedSite(site, context.reference)),
    genotypes,
  };
}

/** Returns `own`, then its mate if that reads the other strand of the same sequence. */
function* addMate(
  own: AlignedTrace,
  mate: TraceRecord | null,
  context: AlignmentContext,
): Task<AlignedTrace[]> {
  if (!mate) return [own];
  const alignedMate = yield* scaleProgress(alignTrace(mate, context), 0, 0.5);
  if (!alignedMate || alignedMate.alignment.orientation === own.alignment.orientation) return [own];
  const merging = buildConsensusTask(own.read, alignedMate.read, DEFAULT_SETTINGS.qualityGap, {});
  const { status } = yield* scaleProgress(merging, 0.5, 1);
  return status === 'differentSamples' ? [own] : [own, alignedMate];
}

function* analyzeConsensus(
  consensus: ConsensusRecord,
  traces: readonly TraceRecord[],
  context: AlignmentContext,
): Task<Findings> {
  const { sequence: bases, quals, hasQualities } = consensus.body;
  // Without qualities no unaligned end would count as good sequence, hiding a partial match.
  const effectiveQuals = quals.map(quality => quality || RELIABLE_QUALITY);
  const aligning = alignReadTask({ bases, quals, effectiveQuals }, context.prepared);
  const alignment = yield* scaleProgress(aligning, 0, 0.4);

  const strands: AlignedTrace[] = [];
  const genotypes: GenotypeFinding[] = [];
  for (const [index, trace] of traces.entries()) {
    const start = 0.4 + 0.3 * index;
    const strand = yield* scaleProgress(alignTrace(trace, context), start, start + 0.2);
    if (strand) strands.push(strand);
    const genotyping = scaleProgress(findGenotypes(trace, context), start + 0.2, start + 0.3);
    genotypes.push(...(yield* genotyping));
  }

  const positionsByRole = listBasePositions(consensus.body);
  const mappings = READ_ROLES.map(role => ({
    traceId: getSourcesByRole(consensus)[role].id,
    orientation: ORIENTATION_BY_ROLE[role],
    positions: positionsByRole[role],
  }));
  return {
    alignment,
    hasQualities,
    positions: null,
    traces: traces.map(toResultSource),
    differences: alignment ? listDifferenceFindings(alignment, context.reference, mappings) : [],
    mixedSites: findMixedSites(strands).map(site => annotateMixedSite(site, context.reference)),
    genotypes,
  };
}

function* alignTrace(trace: TraceRecord, context: AlignmentContext): Task<AlignedTrace | null> {
  const read = getKeptRead(trace, context.mixedPeakShare);
  const alignment = yield* alignReadTask(read, context.prepared);
  return alignment && { trace, read, alignment };
}

/** Returns one finding for a trace with a mixed stretch, and none otherwise. */
function* findGenotypes(trace: TraceRecord, context: AlignmentContext): Task<GenotypeFinding[]> {
  const genotype = yield* callGenotype(trace, context.prepared, context.mixedPeakShare);
  if (!genotype) return [];
  const { alleles = [], positions = [] } = genotype.split ?? {};
  const mapping: TraceMapping = { traceId: trace.id, orientation: 'fwd', positions };
  const alleleDifferences = alleles.map(({ alignment }) =>
    listDifferenceFindings(alignment, context.reference, [mapping]),
  );
  return [{ ...genotype, traceId: trace.id, alleleDifferences }];
}
