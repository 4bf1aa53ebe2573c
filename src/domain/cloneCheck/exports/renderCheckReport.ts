import { describeAnnotation } from '../../annotation/describeAnnotation';
import { serializeShapes } from '../../chromatogram/serializeShapes';
import { OTHER_STRAND_LABELS } from '../../genotype/mixedSites';
import { describeFeature, describeReference } from '../../reference/describeReference';
import type { HtmlContent } from '../../reports/html';
import { renderReport } from '../../reports/renderReport';
import {
  renderCallout,
  renderCaption,
  renderFacts,
  renderFigure,
  renderParagraph,
  renderSection,
  renderStats,
  renderTable,
} from '../../reports/reportBlocks';
import { formatDateTime } from '../../text/formatDates';
import { formatList, formatRanges } from '../../text/formatList';
import { formatCount, formatInteger, formatPercent } from '../../text/formatNumbers';
import { drawCheckMap } from '../drawCheckMap';
import { sortBySeverity } from '../findingOrder';
import { formatScopeName, getNamedRead, type JudgedCheck } from '../judgedCheck';
import {
  describeCalls,
  describeVariant,
  DIFFERENCE_STATUS_LABELS,
  formatVariantPosition,
  listSiteReadNames,
} from '../text/describeDifference';
import {
  describeReadAlignment,
  describeReadProblem,
  ESTIMATED_QUALITY_NOTE,
} from '../text/describeRead';
import { formatVerdictTitle, listVerdictReasons } from '../text/describeVerdict';
import { listCheckStats } from '../text/listCheckStats';

const MAP_WIDTH_PX = 680;
const MAP_CAPTION =
  'Below the features: coverage by forward reads (purple) and reverse reads (grey), then each read. ' +
  'Red marks differ, orange marks need a look, and shaded ranges are not covered.';

/** Returns the HTML of the PDF, for the check's chosen feature or its whole reference. */
export function renderCheckReport(check: JudgedCheck, exportedAt: number): string {
  const { record, reference, judgement } = check;
  return renderReport({
    kind: 'Clone check',
    title: record.name,
    subtitle: `Checked against ${formatScopeName(judgement, reference)}`,
    exportedAt,
    blocks: [
      renderCallout(formatVerdictTitle(judgement), listVerdictReasons(check).join(' ')),
      renderStats(listCheckStats(check)),
      renderCheckFacts(check),
      renderMap(check),
      renderDifferences(check),
      judgement.uncoveredRanges.length > 0 &&
        renderSection(
          'Not covered',
          renderCaption('These bases are neither read at Q20 nor agreed by two reads.'),
          renderParagraph(formatRanges(judgement.uncoveredRanges)),
        ),
      renderReads(check),
      renderMixedSites(check),
    ],
  });
}

function renderCheckFacts({ record, reference, judgement: { feature } }: JudgedCheck): HtmlContent {
  const featureFacts = feature
    ? [{ label: 'Feature', value: `${feature.name} · ${describeFeature(feature)}` }]
    : [];
  return renderFacts([
    { label: 'Reference', value: `${reference.name} · ${describeReference(reference)}` },
    ...featureFacts,
    { label: 'Checked', value: formatDateTime(record.createdAt) },
    { label: 'Mixed-peak share', value: record.body.mixedPeakShare.toFixed(2) },
  ]);
}

function renderMap(check: JudgedCheck): HtmlContent {
  const { shapes, heightPx } = drawCheckMap(check, MAP_WIDTH_PX);
  const svg = serializeShapes(shapes, {
    title: 'Map',
    widthPx: MAP_WIDTH_PX,
    heightPx,
    channelPalette: 'standard',
  });
  return renderSection('Map', renderFigure(svg, MAP_CAPTION));
}

function renderDifferences({ record, reference, judgement }: JudgedCheck): HtmlContent {
  const credible = judgement.differences.filter(({ status }) => status !== 'overruled');
  const miscallCount = judgement.differences.length - credible.length;
  const rows = sortBySeverity(credible).map(difference => [
    formatVariantPosition(difference, reference.sequence),
    describeVariant(difference, reference.sequence),
    DIFFERENCE_STATUS_LABELS[difference.status],
    describeAnnotation(difference.annotation),
    describeCalls(difference.supporting, record).join(', '),
    describeCalls(difference.contradicting, record).join(', '),
  ]);
  return renderSection(
    'Differences',
    rows.length === 0
      ? renderParagraph('None in the bases that were read.')
      : renderTable(
          ['Position', 'Change', 'Assessment', 'Feature', 'Supported by', 'Contradicted by'],
          rows,
        ),
    miscallCount > 0 &&
      renderCaption(`The CSV also lists ${formatCount(miscallCount, 'likely miscall')}.`),
  );
}

function renderMixedSites({ record, judgement }: JudgedCheck): HtmlContent {
  const standingSites = judgement.mixedSites.filter(site =>
    judgement.standingFlagIndexes.includes(site.referenceIndex),
  );
  const clearedPositions = judgement.mixedSites
    .filter(site => !standingSites.includes(site))
    .map(
      site =>
        `${formatInteger(site.referenceIndex + 1)} ${site.bases.join('/')} ${formatPercent(site.ratio)}`,
    );
  const rows = standingSites.map(site => [
    formatInteger(site.referenceIndex + 1),
    `${site.referenceBase}→${site.bases.join('/')}`,
    formatPercent(site.ratio),
    OTHER_STRAND_LABELS[site.otherStrand],
    describeAnnotation(site.annotation),
    listSiteReadNames(site, 'mixed', record).join(', '),
    listSiteReadNames(site, 'clean', record).join(', '),
  ]);
  const columns = [
    'Position',
    'Bases',
    'Second peak',
    'Evidence',
    'Feature',
    'Mixed in',
    'Clean in',
  ];
  return (
    judgement.mixedSites.length > 0 &&
    renderSection(
      'Mixed sites',
      rows.length > 0 && renderTable(columns, rows),
      clearedPositions.length > 0 &&
        renderCaption(
          `Likely noise, since another read is clean there: ${formatList(clearedPositions)}.`,
        ),
    )
  );
}

function renderReads({ record }: JudgedCheck): HtmlContent {
  const reads = record.sources.map(source => getNamedRead(record, source.id));
  const rows = reads.map(read => [
    read.status === 'deleted' ? `${read.name} (deleted)` : read.name,
    describeReadAlignment(read),
    describeReadProblem(read),
  ]);
  return renderSection(
    'Reads',
    renderTable(['Read', 'Alignment', 'Note'], rows),
    reads.some(read => !read.hasQualities) && renderCaption(ESTIMATED_QUALITY_NOTE),
  );
}
