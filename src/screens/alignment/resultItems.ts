import type { Option } from '../../components/SegmentedControl';
import {
  listAlignmentBlocks,
  type AlignmentBlock,
} from '../../domain/alignmentReport/alignmentBlocks';
import type { AlignmentView } from '../../domain/alignmentReport/alignmentViews';
import type { AnnotatedMixedSite } from '../../domain/annotation/annotateMixedSite';
import type { AlignmentBody, DifferenceFinding } from '../../domain/results/alignmentRecord';

export type ResultTab = 'differences' | 'mixedSites' | 'text';

/** One row of the Alignment screen's list. */
export type ResultItem = { key: string } & (
  | { kind: 'columnHeadings'; labels: readonly string[] }
  | { kind: 'noDifferences' }
  | {
      kind: 'difference';
      difference: DifferenceFinding;
      hasQuality: boolean;
      site?: AnnotatedMixedSite;
    }
  | { kind: 'mixedSite'; site: AnnotatedMixedSite }
  | { kind: 'block'; block: AlignmentBlock }
);

export function listTabOptions(
  { mixedSites }: AlignmentBody,
  view: AlignmentView,
): Option<ResultTab>[] {
  const options: Option<ResultTab>[] = [
    { value: 'differences', label: `Differences (${view.differences.length})` },
    { value: 'mixedSites', label: `Mixed (${mixedSites.length})` },
    { value: 'text', label: 'Alignment' },
  ];
  return options.filter(option => option.value !== 'mixedSites' || mixedSites.length > 0);
}

export function listResultItems(
  body: AlignmentBody,
  view: AlignmentView,
  tab: ResultTab,
  lineLength: number,
): ResultItem[] {
  switch (tab) {
    case 'differences':
      return listDifferenceItems(view, body.mixedSites);
    case 'mixedSites':
      return listMixedSiteItems(body.mixedSites);
    case 'text':
      return listAlignmentBlocks(view, lineLength).map((block, index) => ({
        key: `block ${index}`,
        kind: 'block',
        block,
      }));
  }
}

function listDifferenceItems(
  { differences, hasQualities, allele }: AlignmentView,
  sites: readonly AnnotatedMixedSite[],
): ResultItem[] {
  if (differences.length === 0) return [{ key: 'none', kind: 'noDifferences' }];
  const labels = ['Position', 'Type', 'Ref → read', hasQualities ? 'Q' : ''];
  // An allele's indel is the headline, so its row comes first.
  const isAlleleIndel = ({ column }: DifferenceFinding) =>
    allele?.indels.some(indel => indel.column === column);
  const orderedDifferences = [
    ...differences.filter(isAlleleIndel),
    ...differences.filter(difference => !isAlleleIndel(difference)),
  ];
  return [
    { key: 'headings', kind: 'columnHeadings', labels },
    ...orderedDifferences.map((difference): ResultItem => ({
      // Unlike the column, these survive a new run, so the open row stays open after an edit.
      key: `${difference.type} ${difference.refPos} ${difference.locations[0]?.position.baseIndex}`,
      kind: 'difference',
      difference,
      hasQuality: hasQualities,
      site: findMixedSite(difference, sites),
    })),
  ];
}

/** Without its mixed site, a heterozygote's taller peak would read as a plain substitution. */
function findMixedSite({ type, refPos }: DifferenceFinding, sites: readonly AnnotatedMixedSite[]) {
  if (type !== 'sub' && type !== 'amb') return undefined;
  return sites.find(site => site.referenceIndex === refPos - 1);
}

function listMixedSiteItems(sites: readonly AnnotatedMixedSite[]): ResultItem[] {
  const labels = ['Position', 'Second peak', 'Ref → read'];
  return [
    { key: 'headings', kind: 'columnHeadings', labels },
    ...sites.map((site): ResultItem => ({
      key: `site ${site.referenceIndex}`,
      kind: 'mixedSite',
      site,
    })),
  ];
}
