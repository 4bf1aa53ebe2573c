import type { LargeEvent, UnalignedEnd } from '../alignment/alignment';
import { groupBy } from '../collections/groupBy';
import { describeFurtherIndel, describeGenotype } from '../genotype/describeGenotype';
import type { MixedSite } from '../genotype/mixedSites';
import type { AlignmentBody, GenotypeFinding } from '../results/alignmentRecord';
import { formatCount, formatInteger, formatPercent } from '../text/formatNumbers';
import {
  formatReadSpan,
  formatReferenceSpan,
  getTraceName,
  listAlignmentViews,
  type AlignmentView,
} from './alignmentViews';
import { formatSiteBases } from './findingTables';

const MAXIMUM_NAMED_SITE_COUNT = 4;

export interface Headline {
  /** 'warning' when the identity alone would mislead. */
  tone: 'warning' | 'accent' | 'neutral';
  title: string;
  detail: string;
}

const NO_ALIGNMENT_HEADLINE: Headline = {
  tone: 'warning',
  title: 'No significant alignment',
  detail:
    'Neither strand matches this reference better than chance. Check the reference and the trim.',
};

/** Lists what a reader must know before the figures, most important first. */
export function listHeadlines(body: AlignmentBody): Headline[] {
  const genotypeHeadlines = describeGenotypes(body);
  // After a split this is an allele, whose alignment is free of the mixture's artefacts.
  const [view] = listAlignmentViews(body);
  if (!view) return [NO_ALIGNMENT_HEADLINE, ...genotypeHeadlines];
  return [
    ...genotypeHeadlines,
    ...describeFurtherIndels(body),
    ...describePartialMatch(view),
    ...describeLargeEvents(view),
    ...(view.allele ? [] : describeMixedSites(body.mixedSites)),
    ...describeOverhang(view),
    ...describeOriginCrossing(view),
  ];
}

/** Returns the result in one line, for a list row and the log. */
export function describeOutcome(body: AlignmentBody): string {
  const headlines = listHeadlines(body);
  const listTitles = (tone: Headline['tone']) =>
    headlines.filter(headline => headline.tone === tone).map(headline => headline.title);
  const warnings = listTitles('warning');
  if (warnings.length > 0 || !body.alignment) return warnings.join('; ');
  return [
    `${formatPercent(body.alignment.identity, 1)} identity`,
    formatCount(body.differences.length, 'difference'),
    ...listTitles('accent'),
  ].join(', ');
}

/** The two reads of a consensus share one headline when they show the same genotype. */
function describeGenotypes(body: AlignmentBody): Headline[] {
  return groupBy(body.genotypes, genotype => describeGenotype(genotype).title).map(genotypes => {
    const { title, detail } = describeGenotype(genotypes[0]);
    return { tone: 'warning', title, detail: formatTracePrefix(body, genotypes) + detail };
  });
}

function describeFurtherIndels(body: AlignmentBody): Headline[] {
  return body.genotypes.flatMap(genotype => {
    if (!genotype.split?.mayHaveFurtherIndel) return [];
    const { title, detail } = describeFurtherIndel(genotype.split);
    return { tone: 'warning', title, detail: formatTracePrefix(body, [genotype]) + detail };
  });
}

/** Names the reads of a consensus that show `genotypes`. Empty when a single read was aligned. */
function formatTracePrefix(body: AlignmentBody, genotypes: readonly GenotypeFinding[]): string {
  if (body.positions) return '';
  return `Seen in ${genotypes.map(({ traceId }) => getTraceName(body, traceId)).join(' and ')}. `;
}

function formatUnalignedEnds(view: AlignmentView, kind: UnalignedEnd['kind']): string {
  return view.alignment.coverage.unalignedEnds
    .filter(end => end.kind === kind)
    .map(end => formatReadSpan(view, end.readRange))
    .join(' and ');
}

function describePartialMatch(view: AlignmentView): Headline[] {
  const unmatchedSpans = formatUnalignedEnds(view, 'unmatched');
  if (!unmatchedSpans) return [];
  const { alignment } = view;
  const detail =
    `Only bases ${formatReadSpan(view, alignment.readRange)} match, at reference ` +
    `${formatReferenceSpan(alignment)}. Bases ${unmatchedSpans} are of good quality and do not.`;
  return [{ tone: 'warning', title: 'Partial match', detail }];
}

function describeOverhang(view: AlignmentView): Headline[] {
  const overhangSpans = formatUnalignedEnds(view, 'pastReferenceEnd');
  if (!overhangSpans) return [];
  const detail = `Bases ${overhangSpans} were not compared.`;
  return [{ tone: 'neutral', title: 'Runs past the reference’s end', detail }];
}

function describeOriginCrossing({ alignment }: AlignmentView): Headline[] {
  if (alignment.referenceRanges.length === 1) return [];
  const detail = `The read passes base ${formatInteger(alignment.referenceLength)} and carries on at base 1.`;
  return [{ tone: 'neutral', title: 'Across the origin', detail }];
}

function describeLargeEvents({ alignment, allele }: AlignmentView): Headline[] {
  return alignment.largeEvents
    .filter(event => !allele?.indels.some(indel => indel.column === event.column))
    .map(event => ({
      tone: 'warning',
      title: formatEventTitle(event),
      detail: 'The read matches on both sides of it. The identity does not count it.',
    }));
}

function formatEventTitle({ type, ref, read, refPos, isTandemDuplication }: LargeEvent): string {
  const position = formatInteger(refPos);
  switch (type) {
    case 'del':
      return `${formatInteger(ref.length)}-base deletion at ${position}`;
    case 'ins':
      return `${formatInteger(read.length)}-base ${isTandemDuplication ? 'duplication' : 'insertion'} at ${position}`;
    case 'replacement':
      return `${formatCount(ref.length, 'base')} at ${position} replaced by ${formatInteger(read.length)}`;
  }
}

function describeMixedSites(allSites: readonly MixedSite[]): Headline[] {
  const sites = allSites.filter(site => site.otherStrand !== 'clean');
  if (sites.length === 0) return [];
  const confirmedSites = sites.filter(site => site.otherStrand === 'mixed');
  const unconfirmedSites = sites.filter(site => site.otherStrand !== 'mixed');
  const sentences = [
    confirmedSites.length > 0 && `Both strands show ${formatSites(confirmedSites)}.`,
    unconfirmedSites.length > 0 && `Seen on one strand only: ${formatSites(unconfirmedSites)}.`,
  ];
  const title = formatCount(sites.length, 'mixed site');
  return [{ tone: 'accent', title, detail: sentences.filter(Boolean).join(' ') }];
}

function formatSites(sites: readonly MixedSite[]): string {
  if (sites.length > MAXIMUM_NAMED_SITE_COUNT) return formatCount(sites.length, 'site');
  return sites
    .map(site => `${formatSiteBases(site)} at ${formatInteger(site.referenceIndex + 1)}`)
    .join(', ');
}
