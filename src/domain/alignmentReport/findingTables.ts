import type { SequenceChange } from '../alignment/alignment';
import { describeAnnotation } from '../annotation/describeAnnotation';
import type { Annotation } from '../annotation/annotateVariants';
import { OTHER_STRAND_LABELS, type MixedSite } from '../genotype/mixedSites';
import type { AlignmentBody } from '../results/alignmentRecord';
import { formatCount, formatInteger, formatPercent } from '../text/formatNumbers';
import type { AlignmentView } from './alignmentViews';

const MAXIMUM_REPORTED_BASE_COUNT = 30;

export const CHANGE_TYPE_LABELS: Record<SequenceChange['type'], string> = {
  sub: 'Substitution',
  ins: 'Insertion',
  del: 'Deletion',
  amb: 'Ambiguous',
  replacement: 'Replacement',
};

export interface Table {
  columns: string[];
  rows: string[][];
}

/** Returns the two bases in alphabetical order, as in "C/T". */
export function formatSiteBases({ bases }: MixedSite): string {
  return [...bases].sort().join('/');
}

export function buildDifferenceTable({ differences, hasQualities }: AlignmentView): Table {
  const formatBases = (bases: string) =>
    bases.length > MAXIMUM_REPORTED_BASE_COUNT ? formatCount(bases.length, 'base') : bases;
  const rows = differences.map(({ refPos, type, ref, read, q }) => [
    formatInteger(refPos),
    CHANGE_TYPE_LABELS[type],
    formatBases(ref),
    formatBases(read),
    hasQualities ? String(q) : 'n/a',
  ]);
  return addFeatureColumn({ columns: ['Position', 'Type', 'Ref', 'Read', 'Q'], rows }, differences);
}

export function buildMixedSiteTable({ mixedSites }: AlignmentBody): Table {
  const rows = mixedSites.map(site => [
    formatInteger(site.referenceIndex + 1),
    site.referenceBase,
    formatSiteBases(site),
    formatSecondPeak(site),
    OTHER_STRAND_LABELS[site.otherStrand],
  ]);
  const columns = ['Position', 'Ref', 'Bases', 'Second peak', 'Evidence'];
  return addFeatureColumn({ columns, rows }, mixedSites);
}

/** Returns text such as "T 62%". */
export function formatSecondPeak({ bases, ratio }: MixedSite): string {
  return `${bases[1]} ${formatPercent(ratio)}`;
}

/** Says how the mixed sites were found, and which reads gave the evidence. */
export function describeSiteEvidence({ mixedPeakShare, traces }: AlignmentBody): string {
  const rule = `A site is mixed when its second peak reaches ${formatPercent(mixedPeakShare)} of the first.`;
  const evidence =
    traces.length > 1
      ? `Strands compared: ${traces.map(trace => trace.name).join(', ')}.`
      : 'No mate was found, by name or by a saved consensus, to check the other strand.';
  return `${rule} ${evidence} Which bases of different sites share an allele is not known.`;
}

function addFeatureColumn(table: Table, findings: readonly { annotation: Annotation }[]): Table {
  if (findings.every(finding => finding.annotation.length === 0)) return table;
  return {
    columns: [...table.columns, 'Feature'],
    rows: table.rows.map((row, index) => [...row, describeAnnotation(findings[index].annotation)]),
  };
}
