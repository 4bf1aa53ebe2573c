import type { AnnotatedMixedSite } from '../../annotation/annotateMixedSite';
import type { Annotation } from '../../annotation/annotateVariants';
import {
  CODING_EFFECT_LABELS,
  formatAminoAcidChange,
  formatCodonChange,
  formatFeatureExtent,
} from '../../annotation/describeAnnotation';
import { getAnchorIndex, getVariantType } from '../../annotation/variant';
import { formatCsv, type CsvCell } from '../../exports/formatCsv';
import { OTHER_STRAND_LABELS } from '../../genotype/mixedSites';
import { sliceCircular, wrapIndex } from '../../sequence/circularRanges';
import { mergeCodes } from '../../sequence/iupac';
import type { MergedDifference } from '../cloneCheck';
import type { JudgedCheck } from '../judgedCheck';
import {
  describeCalls,
  DIFFERENCE_STATUS_LABELS,
  listSiteReadNames,
} from '../text/describeDifference';

const COLUMNS = [
  'start',
  'end',
  'type',
  'reference',
  'read',
  'status',
  'supporting_reads',
  'contradicting_reads',
  'features',
  'effects',
  'codon_changes',
  'amino_acid_changes',
];
const TYPE_NAMES = {
  sub: 'substitution',
  ins: 'insertion',
  del: 'deletion',
  replacement: 'replacement',
};
const LIST_SEPARATOR = '; ';

/**
 * Lists every difference on the whole reference, then the mixed sites. Positions are 1-based and
 * inclusive; both of an insertion's are the reference base before it.
 */
export function formatDifferencesCsv(check: JudgedCheck): string {
  const { differences, mixedSites } = check.record.body;
  return formatCsv(COLUMNS, [
    ...differences.map(difference => listDifferenceCells(difference, check)),
    ...mixedSites.map(site => listSiteCells(site, check)),
  ]);
}

function listDifferenceCells(
  difference: MergedDifference,
  { record, reference }: JudgedCheck,
): CsvCell[] {
  const { start, end } = difference;
  return [
    getAnchorIndex(difference) + 1,
    wrapIndex(end - 1, reference.sequence.length) + 1,
    TYPE_NAMES[getVariantType(difference)],
    sliceCircular(reference.sequence, start, end),
    difference.bases,
    DIFFERENCE_STATUS_LABELS[difference.status],
    describeCalls(difference.supporting, record).join(LIST_SEPARATOR),
    describeCalls(difference.contradicting, record).join(LIST_SEPARATOR),
    ...listAnnotationCells(difference.annotation),
  ];
}

function listSiteCells(site: AnnotatedMixedSite, { record }: JudgedCheck): CsvCell[] {
  return [
    site.referenceIndex + 1,
    site.referenceIndex + 1,
    'mixed',
    site.referenceBase,
    mergeCodes(...site.bases),
    OTHER_STRAND_LABELS[site.otherStrand],
    listSiteReadNames(site, 'mixed', record).join(LIST_SEPARATOR),
    listSiteReadNames(site, 'clean', record).join(LIST_SEPARATOR),
    ...listAnnotationCells(site.annotation),
  ];
}

/** Coding features come first, so the nth effect belongs to the nth feature. */
function listAnnotationCells(annotation: Annotation): CsvCell[] {
  const codingEffects = annotation.flatMap(effect => effect.coding ?? []);
  return [
    [
      ...annotation.filter(effect => effect.coding),
      ...annotation.filter(effect => !effect.coding),
    ].map(formatFeatureExtent),
    codingEffects.map(effect => CODING_EFFECT_LABELS[effect.kind]),
    codingEffects.map(formatCodonChange),
    codingEffects.map(formatAminoAcidChange),
  ].map(values => values.join(LIST_SEPARATOR));
}
