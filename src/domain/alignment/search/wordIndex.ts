import { BASES, getBaseMask } from '../../sequence/iupac';
import { scaleProgress, type Task } from '../../tasks/task';
import { encodeMasks } from '../baseMasks';

/** The index's alphabet as masks: the four bases, and N standing for every ambiguity code. */
export const SYMBOL_MASKS = [...BASES, 'N'].map(getBaseMask);
export const SYMBOL_COUNT = SYMBOL_MASKS.length;
const AMBIGUOUS_SYMBOL = SYMBOL_COUNT - 1;
export const SYMBOL_BY_MASK = Array.from({ length: 16 }, (_, mask) =>
  SYMBOL_MASKS.includes(mask) ? SYMBOL_MASKS.indexOf(mask) : AMBIGUOUS_SYMBOL,
);

const MAXIMUM_WORD_LENGTH = 8;
const ITEMS_PER_STEP = 8000;

/**
 * Every position of a sequence, sorted by the word that starts there. A word is a number with one
 * base-5 digit for each symbol, so the words that share a prefix are consecutive, as in a trie.
 */
export interface WordIndex {
  masks: Uint8Array;
  ambiguityCodeCount: number;
  wordLength: number;
  /** A word's entries in `positions` run from `bucketStarts[word]` to `bucketStarts[word + 1]`. */
  bucketStarts: Int32Array;
  positions: Int32Array;
}

/** A counting sort. Words that run off the end are padded with the ambiguous symbol. */
export function* buildWordIndex(sequence: string): Task<WordIndex> {
  const { length } = sequence;
  // The longest words that still occur about once each.
  const wordLength = Math.max(1, Math.min(MAXIMUM_WORD_LENGTH, Math.floor(Math.log2(length) / 2)));
  const wordCount = SYMBOL_COUNT ** wordLength;
  const firstDigitValue = wordCount / SYMBOL_COUNT;
  const masks = new Uint8Array(length);
  const words = new Int32Array(length + 1);
  const bucketStarts = new Int32Array(wordCount + 1);
  const positions = new Int32Array(length);

  const countWords = (startOffset: number, endOffset: number) => {
    const start = length - endOffset;
    const end = length - startOffset;
    masks.set(encodeMasks(sequence.slice(start, end)), start);
    let word = words[end];
    for (let position = end - 1; position >= start; position--) {
      word = SYMBOL_BY_MASK[masks[position]] * firstDigitValue + ((word / SYMBOL_COUNT) | 0);
      words[position] = word;
      bucketStarts[word]++;
    }
  };
  const sumCounts = (start: number, end: number) => {
    let total = bucketStarts[start];
    for (let word = start + 1; word <= end; word++) {
      total += bucketStarts[word];
      bucketStarts[word] = total;
    }
  };
  const sortPositions = (start: number, end: number) => {
    for (let position = start; position < end; position++) {
      positions[--bucketStarts[words[position]]] = position;
    }
  };

  words[length] = wordCount - 1;
  yield* scaleProgress(runInSteps(length, countWords), 0, 0.4);
  yield* scaleProgress(runInSteps(wordCount, sumCounts), 0.4, 0.8);
  yield* scaleProgress(runInSteps(length, sortPositions), 0.8, 1);
  const ambiguityCodeCount = length - bucketStarts[AMBIGUOUS_SYMBOL * firstDigitValue];
  return { masks, ambiguityCodeCount, wordLength, bucketStarts, positions };
}

function* runInSteps(itemCount: number, runStep: (start: number, end: number) => void): Task<void> {
  for (let start = 0; start < itemCount; start += ITEMS_PER_STEP) {
    yield start / itemCount;
    runStep(start, Math.min(itemCount, start + ITEMS_PER_STEP));
  }
}
