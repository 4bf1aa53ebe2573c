import { drawInteger, drawSequence, type Random } from '../src/domain/sample/random';
import { reverseComplement } from '../src/domain/sequence/iupac';
import type { Read } from '../src/domain/sequence/read';
import { addAmbiguityCodes, addDifferences, drawItem, spliceBases } from './sequenceMutations';

export interface AlignmentCase {
  read: string;
  reference: string;
}

function drawBases(random: Random, minimumLength: number, maximumLength: number): string {
  return drawSequence(random, drawInteger(random, minimumLength, maximumLength));
}

function drawSlice(random: Random, sequence: string, maximumLength = 300): string {
  const length = Math.min(sequence.length, drawInteger(random, 25, maximumLength));
  const start = drawInteger(random, 0, sequence.length - length);
  return sequence.slice(start, start + length);
}

function addNoise(random: Random, sequence: string): string {
  return addDifferences(random, sequence, drawItem(random, [0, 0.01, 0.03, 0.08, 0.15, 0.25]));
}

function drawReadOf(random: Random, reference: string): AlignmentCase {
  return { reference, read: addNoise(random, drawSlice(random, reference)) };
}

function drawRepeat(random: Random, maximumLength: number): string {
  return ''.padEnd(drawInteger(random, 10, maximumLength), drawBases(random, 1, 7));
}

/** Generators of inputs on which a filtered or banded search could differ from the whole matrix. */
export const ALIGNMENT_CASES: Record<string, (random: Random) => AlignmentCase> = {
  'scattered differences': random => drawReadOf(random, drawBases(random, 30, 1500)),

  'short tandem repeats': random => {
    const parts = Array.from(
      { length: 6 },
      () => drawBases(random, 0, 60) + drawRepeat(random, 90),
    );
    return drawReadOf(random, parts.join(''));
  },

  'one long repeat': random => drawReadOf(random, addNoise(random, drawRepeat(random, 700))),

  'a two-letter alphabet': random =>
    drawReadOf(random, drawBases(random, 50, 600).replace(/C/g, 'A').replace(/G/g, 'T')),

  'copies that tie on either strand': random => {
    const unit = drawBases(random, 30, 160);
    const copies = Array.from({ length: 5 }, () => {
      const copy = addDifferences(random, unit, drawItem(random, [0, 0, 0.02]));
      return drawBases(random, 0, 100) + (random() < 0.3 ? reverseComplement(copy) : copy);
    });
    return { reference: copies.join(''), read: addNoise(random, unit) };
  },

  'ambiguity codes': random => {
    const { read, reference } = drawReadOf(random, drawBases(random, 60, 900));
    const addCodes = (sequence: string) => {
      const runLength = drawItem(random, [0, 0, 5, 30]);
      const index = drawInteger(random, 0, sequence.length);
      const withRun = spliceBases(sequence, index, runLength, 'N'.repeat(runLength));
      return addAmbiguityCodes(random, withRun, drawItem(random, [0, 0.01, 0.1, 0.3]));
    };
    return { read: addCodes(read), reference: addCodes(reference) };
  },

  'long gaps': random => {
    const reference = drawBases(random, 300, 900);
    let read = drawSlice(random, reference, 450);
    for (let gapCount = drawInteger(random, 1, 3); gapCount > 0; gapCount--) {
      const index = drawInteger(random, 0, read.length);
      read =
        random() < 0.5
          ? spliceBases(read, index, drawInteger(random, 2, 70))
          : spliceBases(read, index, 0, drawBases(random, 2, 70));
    }
    return { reference, read: addDifferences(random, read, drawItem(random, [0, 0, 0.03])) };
  },

  'overhangs at the ends of the reference': random => {
    const source = drawBases(random, 60, 350);
    return { reference: drawSlice(random, source), read: drawReadOf(random, source).read };
  },

  'weak matches near the significance limit': random => {
    const reference = drawBases(random, 200, 4500);
    const match = addNoise(random, drawSlice(random, reference, 60));
    return { reference, read: drawBases(random, 0, 70) + match + drawBases(random, 0, 70) };
  },

  'a best match without a seed beside a worse one with seeds': random => {
    const read = drawBases(random, 80, 250);
    const period = drawInteger(random, 5, 11);
    const replacement = drawItem(random, ['', 'N', 'A', 'CG']);
    const damaged = [...read].map((base, index) => (index % period === 3 ? replacement : base));
    const decoy = drawSlice(random, read, Math.floor(read.length * 0.8));
    return { read, reference: decoy + drawBases(random, 0, 600) + damaged.join('') };
  },
};

export function buildUniformRead(bases: string, quality = 40): Read {
  return { bases, quals: new Array(bases.length).fill(quality) };
}
