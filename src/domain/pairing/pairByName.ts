import { groupBy } from '../collections/groupBy';
import type { TraceSummary } from '../trace/traceRecord';
import { joinAcrossCounters } from './joinAcrossCounters';
import { buildSampleKey, hasBothDirections, type NamedRead } from './namedRead';
import { joinTokens, parseReadName, parseTraceName, type ParsedReadName } from './parseReadName';

/** The reads of one sample. One side is empty when no mate was found. */
export interface SampleGroup<Read> {
  /** '' when the names consist of a direction only. */
  sample: string;
  forward: Read[];
  reverse: Read[];
}

/** The positions of two mated primers, such as 27F and 1492R, differ by at least this much. */
const MINIMUM_AMPLICON_LENGTH = 100;

/** A marker gene does not name a sample, so the P01 of P01_16S_F must. */
const MARKER_GENE_PATTERN = /^(1[268]S|2[38]S|CO[I1]|ITS[12]?|cytb|rbcL|matK)$/i;

const QUALIFIERS = ['locus', 'leadingNumber', 'well', 'primerNumber', 'date'] as const;
type Qualifier = (typeof QUALIFIERS)[number];

/** Groups `names` by sample. A name that states no direction is in no group. */
export function pairByName(names: readonly string[]): SampleGroup<string>[] {
  return groupBySample(names, name => parseReadName(name));
}

/** `pairByName` for traces, whose names need not be unique and whose wells may be recorded. */
export function groupTracesBySample(traces: readonly TraceSummary[]): SampleGroup<TraceSummary>[] {
  return groupBySample(traces, parseTraceName);
}

function groupBySample<Read>(
  reads: readonly Read[],
  parseName: (read: Read) => ParsedReadName,
): SampleGroup<Read>[] {
  const namedReads = reads
    .map((read, index) => ({ ...parseName(read), index }))
    .filter(read => read.direction !== null);

  let groups = groupBy(namedReads, buildSampleKey);
  for (const qualifier of QUALIFIERS) {
    groups = groups.flatMap(group => splitByQualifier(group, qualifier));
  }
  return joinAcrossCounters(groups).map(group => ({
    sample: joinTokens(group[0].sampleTokens),
    forward: group.filter(read => read.direction === 'fwd').map(read => reads[read.index]),
    reverse: group.filter(read => read.direction === 'rev').map(read => reads[read.index]),
  }));
}

/** Restores a dropped part of the name when the group shows that it distinguishes samples. */
function splitByQualifier(group: NamedRead[], qualifier: Qualifier): NamedRead[][] {
  const subgroups = groupBy(group, read => read[qualifier]);
  if (!identifiesSample(qualifier, subgroups)) return [group];
  return subgroups.map(subgroup => subgroup.map(read => appendToken(read, read[qualifier])));
}

function identifiesSample(qualifier: Qualifier, subgroups: NamedRead[][]): boolean {
  const pairs = subgroups.filter(hasBothDirections);
  const isSharedByMates = pairs.some(([read]) => read[qualifier] !== '');
  const isUnnamed = subgroups[0][0].sampleTokens.every(({ text }) =>
    MARKER_GENE_PATTERN.test(text),
  );
  switch (qualifier) {
    case 'locus':
      return subgroups.length > 1;
    case 'leadingNumber': // 12F and 13R are samples 12 and 13, unlike 27F and 1492R.
      return isSharedByMates || hasCloseLeadingNumbers(subgroups);
    case 'well': // Mates from a forward plate and a reverse plate share their well.
      return isUnnamed || (isSharedByMates && subgroups.length > 1);
    case 'primerNumber':
      return pairs.length > 0 && subgroups.length > 1;
    case 'date':
      return isUnnamed || pairs.length > 1;
  }
}

function hasCloseLeadingNumbers(subgroups: NamedRead[][]): boolean {
  const numbers = subgroups
    .map(([read]) => read.leadingNumber)
    .filter(Boolean)
    .map(Number);
  return (
    numbers.length > 1 && Math.max(...numbers) - Math.min(...numbers) < MINIMUM_AMPLICON_LENGTH
  );
}

function appendToken(read: NamedRead, text: string): NamedRead {
  if (text === '') return read;
  return {
    ...read,
    sampleTokens: [...read.sampleTokens, { separator: '_', text, isSuffix: false }],
  };
}
