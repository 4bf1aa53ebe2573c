import { PHASE_NOTE } from '../genotype/describeGenotype';
import type { Fact } from '../reports/reportBlocks';
import type { AlignmentBody, AlignmentRecord } from '../results/alignmentRecord';
import { formatDateTime } from '../text/formatDates';
import { formatInteger } from '../text/formatNumbers';
import { formatAlignmentText } from './alignmentBlocks';
import {
  formatReadSpan,
  formatReferenceSpan,
  listAlignmentViews,
  listViewFigures,
  type AlignmentView,
} from './alignmentViews';
import {
  buildDifferenceTable,
  buildMixedSiteTable,
  describeSiteEvidence,
  type Table,
} from './findingTables';
import { listHeadlines } from './listHeadlines';

export type ReportPart =
  | { kind: 'heading' | 'note' | 'preformatted'; text: string }
  | { kind: 'headline'; title: string; detail: string }
  | { kind: 'facts'; facts: Fact[] }
  | ({ kind: 'table' } & Table);

/** Lists the content of an alignment report, which the text and the HTML form share. */
export function listReportParts({ body, sources, createdAt }: AlignmentRecord): ReportPart[] {
  const views = listAlignmentViews(body);
  const hasAlleles = views.some(view => view.allele);
  const facts = [
    { label: sources[0].kind === 'trace' ? 'Read' : 'Consensus', value: sources[0].name },
    { label: 'Reference', value: body.referenceName },
    { label: 'Aligned', value: formatDateTime(createdAt) },
  ];
  return [
    { kind: 'facts', facts },
    ...listHeadlines(body).map((headline): ReportPart => ({ kind: 'headline', ...headline })),
    ...views.flatMap(view =>
      listFigureParts(view, hasAlleles ? `${view.title}: ${view.description}` : 'Differences'),
    ),
    ...listMixedSiteParts(body),
    ...views.flatMap((view): ReportPart[] => [
      { kind: 'heading', text: hasAlleles ? `${view.title}, base by base` : 'Base by base' },
      { kind: 'preformatted', text: formatAlignmentText(view) },
    ]),
  ];
}

function listFigureParts(view: AlignmentView, heading: string): ReportPart[] {
  const { alignment } = view;
  const referenceLength = formatInteger(alignment.referenceLength);
  const facts = [
    ...listViewFigures(view),
    { label: 'Reference span', value: `${formatReferenceSpan(alignment)} of ${referenceLength}` },
    { label: 'Read span', value: formatReadSpan(view, alignment.readRange) },
    { label: 'Score', value: formatInteger(alignment.score) },
  ];
  const parts: ReportPart[] = [
    { kind: 'heading', text: heading },
    { kind: 'facts', facts },
    view.differences.length > 0
      ? { kind: 'table', ...buildDifferenceTable(view) }
      : { kind: 'note', text: 'No differences in the aligned span.' },
  ];
  return view.allele ? [...parts, { kind: 'note', text: PHASE_NOTE }] : parts;
}

function listMixedSiteParts(body: AlignmentBody): ReportPart[] {
  if (body.mixedSites.length === 0) return [];
  return [
    { kind: 'heading', text: 'Mixed sites' },
    { kind: 'table', ...buildMixedSiteTable(body) },
    { kind: 'note', text: describeSiteEvidence(body) },
  ];
}
