import type { Alignment } from '../alignment/alignment';
import { describeAlleleIndel, describeFrameEffect } from '../genotype/describeGenotype';
import type { Allele } from '../genotype/genotype';
import type { AlignmentBody, DifferenceFinding } from '../results/alignmentRecord';
import type { IndexRange } from '../sequence/indexRange';
import { ORIENTATION_LABELS } from '../sequence/read';
import { formatInteger, formatPercent, formatRange } from '../text/formatNumbers';
import { formatReadPosition, type ReadPosition } from '../trace/readPosition';

/** One aligned sequence of a record: the read as called, or one of its alleles. */
export interface AlignmentView {
  title: string;
  description: string;
  alignment: Alignment;
  /** Null for the read as called. */
  allele: Allele | null;
  differences: readonly DifferenceFinding[];
  /** See `AlignmentBody.positions`. */
  positions: readonly ReadPosition[] | null;
  hasQualities: boolean;
}

/** Lists the alleles of each split read, then the read as called if it aligned. */
export function listAlignmentViews(body: AlignmentBody): AlignmentView[] {
  const hasSeveralSplits = body.genotypes.filter(genotype => genotype.split).length > 1;
  const alleleViews = body.genotypes.flatMap(({ split, alleleDifferences, traceId }) => {
    const suffix = hasSeveralSplits ? ` of ${getTraceName(body, traceId)}` : '';
    if (!split) return [];
    return split.alleles.map((allele, index) => ({
      title: `Allele ${index + 1}${suffix}`,
      description: describeAllele(allele),
      alignment: allele.alignment,
      allele,
      differences: alleleDifferences[index],
      positions: split.positions,
      hasQualities: false,
    }));
  });
  const { alignment, differences, positions, hasQualities } = body;
  if (!alignment) return alleleViews;
  const labels = { title: 'Read as called', description: 'The kept calls, alleles not separated' };
  return [
    ...alleleViews,
    { ...labels, alignment, allele: null, differences, positions, hasQualities },
  ];
}

function describeAllele(allele: Allele): string {
  if (allele.shift === 0) return 'No indel';
  return `${describeAlleleIndel(allele)}, ${describeFrameEffect(allele)}`;
}

export function getTraceName({ traces }: AlignmentBody, traceId: string): string {
  return traces.find(trace => trace.id === traceId)?.name ?? '';
}

/** Returns the identity, the share and the orientation. */
export function listViewFigures({ alignment, allele, positions }: AlignmentView) {
  const share = allele
    ? { label: 'Of the signal', value: formatPercent(allele.share) }
    : {
        label: positions ? 'Of kept read' : 'Aligned',
        value: formatPercent(alignment.coverage.alignedShare),
      };
  return [
    { label: 'Identity', value: formatPercent(alignment.identity, 1) },
    share,
    { label: 'Orientation', value: ORIENTATION_LABELS[alignment.orientation] },
  ];
}

/** Labels an index in the aligned read with its trace position. */
export function formatReadIndex({ positions }: AlignmentView, readIndex: number): string {
  return positions ? formatReadPosition(positions[readIndex]) : formatInteger(readIndex + 1);
}

export function formatReadSpan(view: AlignmentView, { start, end }: IndexRange): string {
  const firstLabel = formatReadIndex(view, start);
  return end === start + 1 ? firstLabel : `${firstLabel}–${formatReadIndex(view, end - 1)}`;
}

export function formatReferenceSpan({ referenceRanges }: Alignment): string {
  return referenceRanges.map(formatRange).join(', ');
}
