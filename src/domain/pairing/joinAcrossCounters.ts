import { parseWell } from '../batches/wells';
import { groupBy } from '../collections/groupBy';
import { findDirectionToken } from './directionTokens';
import { buildSampleKey, hasBothDirections, type NamedRead } from './namedRead';
import type { NameToken } from './parseReadName';

/** Consecutive numbers of this length are a facility's serial numbers. */
const MINIMUM_SERIAL_NUMBER_LENGTH = 4;

/** A read without one token that may be a counter. */
interface Variant {
  read: NamedRead;
  counter: NameToken;
  counterIndex: number;
}

/**
 * Pairs reads that differ only in one counter, as name_1_F and name_2_R do. Any third name that
 * differs in the same token, or a second possible mate, shows that the token may be the sample.
 */
export function joinAcrossCounters(groups: NamedRead[][]): NamedRead[][] {
  const singleIndexes = new Set(
    groups.filter(group => group.length === 1).map(([read]) => read.index),
  );
  const candidates = groupBy(
    groups.flat().flatMap(listVariants),
    ({ counterIndex, read }) => `${counterIndex} ${buildSampleKey(read)}`,
  ).filter(
    variants =>
      variants.length === 2 &&
      hasBothDirections(listReads(variants)) &&
      variants.every(({ read }) => singleIndexes.has(read.index)),
  );

  // A counter that recurs at one token index in several pairs belongs to the naming scheme.
  const pairs = groupBy(removeAmbiguousPairs(candidates), ([variant]) => variant.counterIndex)
    .flatMap(similarPairs =>
      similarPairs.length > 1 ? similarPairs : similarPairs.filter(hasEvidentCounter),
    )
    .map(listReads);
  const pairedIndexes = new Set(pairs.flat().map(read => read.index));
  return [...groups.filter(([read]) => !pairedIndexes.has(read.index)), ...pairs].sort(
    ([first], [second]) => first.index - second.index,
  );
}

function listReads(variants: readonly Variant[]): NamedRead[] {
  return variants.map(variant => variant.read);
}

function listVariants(read: NamedRead): Variant[] {
  if (read.sampleTokens.length < 2) return [];
  return read.sampleTokens.flatMap((counter, counterIndex) => {
    if (!canDifferBetweenMates(counter, read)) return [];
    const sampleTokens = read.sampleTokens.filter(token => token !== counter);
    return [{ read: { ...read, sampleTokens }, counter, counterIndex }];
  });
}

/** True for a number, a well that is not certain (A1), a trailing barcode, and a primer name. */
function canDifferBetweenMates(token: NameToken, read: NamedRead): boolean {
  return (
    /^\d+$/.test(token.text) ||
    (read.well === '' && parseWell(token.text) !== null) ||
    (token.isSuffix && /^[A-Z]{1,3}\d{6,}$/.test(token.text)) ||
    isPrimerName(token, read)
  );
}

/** True for the LCO1490 of LCO1490_F. T3 and F1 are left out, since samples have such names too. */
function isPrimerName({ text }: NameToken, read: NamedRead): boolean {
  const primer = findDirectionToken(text);
  return text.length > 2 && primer?.text === text && primer.direction === read.direction;
}

/** True when the two names alone show a counter. Patient_12_F with Patient_47_R does not. */
function hasEvidentCounter(pair: readonly Variant[]): boolean {
  if (pair.every(({ counter, read }) => counter.isSuffix || isPrimerName(counter, read)))
    return true;
  const [first, second] = pair.map(({ counter }) => Number(counter.text));
  const isSerialNumber = pair[0].counter.text.length >= MINIMUM_SERIAL_NUMBER_LENGTH;
  // Mates that are counted in turn get 1 and 2, then 3 and 4.
  return Math.abs(first - second) === 1 && (isSerialNumber || Math.min(first, second) % 2 === 1);
}

function removeAmbiguousPairs(pairs: readonly Variant[][]): Variant[][] {
  const ambiguousIndexes = new Set(
    groupBy(pairs.flatMap(listReads), read => read.index)
      .filter(occurrences => occurrences.length > 1)
      .map(([read]) => read.index),
  );
  return pairs.filter(pair => pair.every(({ read }) => !ambiguousIndexes.has(read.index)));
}
