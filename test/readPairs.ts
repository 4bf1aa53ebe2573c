import { createRandom, drawSequence } from '../src/domain/sample/random';
import { complementCode, reverseComplement, type Base } from '../src/domain/sequence/iupac';
import type { TestTraceOptions } from './traceBuilders';

/** Both flanks end in G at the site, so a gap against A, C or T has only one possible column. */
export const LEFT_FLANK = `${drawSequence(createRandom(11), 59)}G`;
export const RIGHT_FLANK = `G${drawSequence(createRandom(12), 59)}`;

/** The site's 0-based index, which is the same in both reads because the flanks are equally long. */
export const SITE_INDEX = LEFT_FLANK.length;

/** What one read has between the flanks. Bases are given on the forward strand. */
interface SiteOptions {
  /** '' leaves the base out. */
  call: string;
  quality?: number;
  flankQuality?: number;
  secondary?: Base;
}

function buildReadOptions(site: SiteOptions, isReverse: boolean): TestTraceOptions {
  const { call, flankQuality = 40, quality = flankQuality, secondary } = site;
  const calls = LEFT_FLANK + call + RIGHT_FLANK;
  return {
    name: isReverse ? 'clone_R' : 'clone_F',
    calls: isReverse ? reverseComplement(calls) : calls,
    quals: Array.from(calls, (_, index) => (call && index === SITE_INDEX ? quality : flankQuality)),
    mixedPeaks: secondary && [
      { position: SITE_INDEX, secondary: isReverse ? complementCode(secondary) : secondary },
    ],
  };
}

/** Returns the options for two fully overlapping test traces that can differ only at one site. */
export function buildPairOptions(forwardSite: SiteOptions, reverseSite: SiteOptions) {
  return {
    forward: buildReadOptions(forwardSite, false),
    reverse: buildReadOptions(reverseSite, true),
  };
}
