import { parseWell } from '../batches/wells';
import { findDirectionToken } from './directionTokens';
import { joinTokens, parseReadName, type NameToken, type ParsedReadName } from './parseReadName';
import { groupBy } from '../batches/groupBy';

/** The reads of one sample. One side is empty when no mate was found. */
export interface SampleGroup<Read> {
  /** '' when the names consist of a direction only. */
  sample: string;
  forward: Read[];
  reverse: Read[];
}

interface NamedRead extends ParsedReadName {
  /** Index in the caller's list. */
  index: number;
}

type Qualifier = 'leadingNumber' | 'well' | 'primerSet' | 'date';
const QUALIFIERS: Qualifier[] = ['leadingNumber', 'well', 'primerSet', 'date'];

/** Groups `names` by sample. A name that states no direction is in no group. */
export function pairByName(names: readonly string[]): SampleGroup<string>[] {
  return groupReadsBySample(names, name => name);
}

/** `pairByName` for records, whose names need not be unique. */
export function groupReadsBySample<Read>(
  reads: readonly Read[],
  getName: (read: Read) => string,
): SampleGroup<Read>[] {
  const namedReads = reads
    .map((read, index) => ({ ...parseReadName(getName(read)), index }))
    .filter(read => read.direction !== null);

  let groups = groupBy(namedReads, read => buildKey(read.sampleTokens));
  for (const qualifier of QUALIFIERS) {
    groups = groups.flatMap(group => splitByQualifier(group, qualifier));
  }
  return joinAcrossCounters(groups).map(group => ({
    sample: joinTokens(group[0].sampleTokens),
    forward: group.filter(read => read.direction === 'fwd').map(read => reads[read.index]),
    reverse: group.filter(read => read.direction === 'rev').map(read => reads[read.index]),
  }));
}

function buildKey(tokens: readonly NameToken[]): string {
  return tokens.map(token => token.text.toLowerCase()).join(' ');
}

function hasBothDirections(group: readonly NamedRead[]): boolean {
  return group.some(read => read.direction !== group[0].direction);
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
  const isUnnamed = subgroups[0][0].sampleTokens.length === 0;
  switch (qualifier) {
    case 'leadingNumber': // 12F with 12R is sample 12, unlike 27F with 1492R.
      return isSharedByMates;
    case 'well': // Mates from a forward plate and a reverse plate share their well.
      return isUnnamed || (isSharedByMates && subgroups.length > 1);
    case 'primerSet':
      return pairs.length > 1;
    case 'date':
      return isUnnamed || pairs.length > 1;
  }
}

function appendToken(read: NamedRead, text: string): NamedRead {
  if (text === '') return read;
  return { ...read, sampleTokens: [...read.sampleTokens, { separator: '_', text }] };
}

/**
 * Pairs reads that differ only in one counter, as name_1_F and name_2_R do. Any third name that
 * differs in the same token, or a second possible mate, shows that the token may be the sample.
 */
function joinAcrossCounters(groups: NamedRead[][]): NamedRead[][] {
  const singleIndexes = new Set(
    groups.filter(group => group.length === 1).map(([read]) => read.index),
  );
  const variants = groups.flat().flatMap(listVariantsWithoutCounter);
  const candidatePairs = groupBy(variants, variant => variant.key)
    .map(matches => matches.map(variant => variant.read))
    .filter(pair => pair.length === 2 && hasBothDirections(pair))
    .filter(pair => pair.every(read => singleIndexes.has(read.index)));

  const ambiguousIndexes = new Set(
    groupBy(candidatePairs.flat(), read => read.index)
      .filter(occurrences => occurrences.length > 1)
      .map(([read]) => read.index),
  );
  const pairs = candidatePairs.filter(pair =>
    pair.every(read => !ambiguousIndexes.has(read.index)),
  );
  const pairedIndexes = new Set(pairs.flat().map(read => read.index));
  return [...groups.filter(([read]) => !pairedIndexes.has(read.index)), ...pairs].sort(
    ([first], [second]) => first.index - second.index,
  );
}

function listVariantsWithoutCounter(read: NamedRead): { key: string; read: NamedRead }[] {
  if (read.sampleTokens.length < 2) return [];
  return read.sampleTokens.flatMap((token, tokenIndex) => {
    if (!canDifferBetweenMates(token, read)) return [];
    const sampleTokens = read.sampleTokens.filter(other => other !== token);
    return [{ key: `${tokenIndex} ${buildKey(sampleTokens)}`, read: { ...read, sampleTokens } }];
  });
}

/** True for a number, a well without its zero (A1), and the primer in LCO1490_F. */
function canDifferBetweenMates({ text }: NameToken, read: NamedRead): boolean {
  if (/^\d+$/.test(text) || (read.well === '' && parseWell(text) !== null)) return true;
  const primer = findDirectionToken(text);
  return primer?.text === text && primer.direction === read.direction;
}
