import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import {
  checkAndJudge,
  CLONE_REFERENCE,
  CLONE_SEQUENCE,
  MUTANT_SEQUENCE,
} from '../../../test/cloneChecks';
import { spliceBases } from '../../../test/sequenceMutations';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

const UNRELATED_SEQUENCE = drawSequence(createRandom(99), 300);
const FLAG_AT_150 = { mixedPeaks: [{ position: 150, secondary: 'C' }] };
const PROMOTER_INDEX = 0;
const GENE_INDEX = 1;

const buildRead = (calls, options = {}) => buildTestTraceRecord({ calls, ...options });
/** Q40, but for Q15 at index 150. */
const buildWeakRead = calls =>
  buildRead(calls, { quals: [...calls].map((_, index) => (index === 150 ? 15 : 40)) });
const getVerdict = (...traces) => checkAndJudge(traces).verdict;

describe('confirmed', () => {
  test('by one read at exactly Q20', () => {
    expect(getVerdict(buildRead(CLONE_SEQUENCE, { quals: 20 }))).toBe('confirmed');
  });

  test('by two reads below Q20 that agree', () => {
    expect(
      getVerdict(buildWeakRead(CLONE_SEQUENCE), buildWeakRead(CLONE_SEQUENCE.slice(0, 200))),
    ).toBe('confirmed');
  });

  test('by overlapping reads of both strands', () => {
    expect(
      getVerdict(
        buildRead(CLONE_SEQUENCE.slice(0, 170)),
        buildRead(reverseComplement(CLONE_SEQUENCE.slice(140))),
      ),
    ).toBe('confirmed');
  });

  test('by the estimated qualities of a read without quality values', () => {
    expect(
      checkAndJudge([buildRead(CLONE_SEQUENCE, { quals: 0 })], CLONE_REFERENCE, GENE_INDEX).verdict,
    ).toBe('confirmed');
  });

  test('when a read at Q20 overrules a weak difference', () => {
    expect(
      checkAndJudge([buildWeakRead(MUTANT_SEQUENCE), buildRead(CLONE_SEQUENCE)]),
    ).toMatchObject({ verdict: 'confirmed', differences: [{ status: 'overruled' }] });
  });

  test('when another read shows a flagged base clean', () => {
    expect(getVerdict(buildRead(CLONE_SEQUENCE, FLAG_AT_150), buildRead(CLONE_SEQUENCE))).toBe(
      'confirmed',
    );
  });

  test('when a read runs past both ends of a linear reference', () => {
    expect(getVerdict(buildRead(spliceBases(UNRELATED_SEQUENCE, 150, 0, CLONE_SEQUENCE)))).toBe(
      'confirmed',
    );
  });

  test('beside a failed read, which stays listed', () => {
    expect(
      checkAndJudge([buildRead(CLONE_SEQUENCE), buildRead('NNNNN', { id: 'failed', quals: 0 })]),
    ).toMatchObject({ verdict: 'confirmed', reads: [{}, { traceId: 'failed', alignment: null }] });
  });
});

describe('differs', () => {
  test('and merges a difference that both strands show', () => {
    const traces = [
      buildRead(MUTANT_SEQUENCE, { id: 'forward', quals: 30 }),
      buildRead(reverseComplement(MUTANT_SEQUENCE), { id: 'reverse' }),
    ];
    const supporting = [
      { traceId: 'reverse', quality: 40 },
      { traceId: 'forward', quality: 30 },
    ];
    expect(checkAndJudge(traces)).toMatchObject({
      verdict: 'differs',
      differences: [{ start: 150, end: 151, bases: 'A', supporting, contradicting: [] }],
    });
  });

  test('when the only contradiction is below Q20', () => {
    expect(
      checkAndJudge([buildRead(MUTANT_SEQUENCE), buildWeakRead(CLONE_SEQUENCE)]),
    ).toMatchObject({ verdict: 'differs', differences: [{ contradicting: [{ quality: 15 }] }] });
  });

  test('when two reads show one long insertion and one miscalls a base in it', () => {
    const clone = spliceBases(CLONE_SEQUENCE, 150, 0, UNRELATED_SEQUENCE.slice(0, 40));
    expect(getVerdict(buildRead(clone), buildRead(spliceBases(clone, 170, 1, 'N')))).toBe(
      'differs',
    );
  });

  test('although part of the reference is not covered', () => {
    expect(getVerdict(buildRead(MUTANT_SEQUENCE.slice(0, 200)))).toBe('differs');
  });

  test('when the other read ends inside the repeat that lost a base', () => {
    const sequence = spliceBases(CLONE_SEQUENCE, 149, 8, 'CAAAAAAG');
    const traces = [buildRead(spliceBases(sequence, 150, 1)), buildRead(sequence.slice(0, 154))];
    expect(checkAndJudge(traces, { ...CLONE_REFERENCE, sequence }).verdict).toBe('differs');
  });
});

describe('needs a look', () => {
  test.each([
    ['a substitution', MUTANT_SEQUENCE],
    ['an insertion', spliceBases(CLONE_SEQUENCE, 150, 0, 'CC')],
    ['a deletion', spliceBases(CLONE_SEQUENCE, 150, 4)],
  ])('when good reads disagree on %s', (_description, calls) => {
    expect(checkAndJudge([buildRead(calls), buildRead(CLONE_SEQUENCE)])).toMatchObject({
      verdict: 'needsLook',
      differences: [{ status: 'disputed' }],
    });
  });

  test('when a good read contradicts a long deletion whose junction is below Q20', () => {
    const calls = spliceBases(CLONE_SEQUENCE, 150, 60);
    const quals = [...calls].map((_, index) => (Math.abs(index - 150) < 5 ? 15 : 40));
    expect(getVerdict(buildRead(calls, { quals }), buildRead(CLONE_SEQUENCE))).toBe('needsLook');
  });

  test('when a read matches only in part', () => {
    expect(
      getVerdict(
        buildRead(CLONE_SEQUENCE),
        buildRead(CLONE_SEQUENCE.slice(0, 150) + UNRELATED_SEQUENCE.slice(0, 100)),
      ),
    ).toBe('needsLook');
  });

  test('when the only sign of a tandem duplication is the unaligned end of a read', () => {
    const clone = spliceBases(CLONE_SEQUENCE, 150, 0, CLONE_SEQUENCE.slice(110, 150));
    expect(getVerdict(buildRead(clone.slice(0, 162)), buildRead(clone.slice(150)))).toBe(
      'needsLook',
    );
  });

  test('when a good read does not align at all', () => {
    expect(getVerdict(buildRead(CLONE_SEQUENCE), buildRead(UNRELATED_SEQUENCE))).toBe('needsLook');
  });

  test('when the only other read of a flagged base is below Q20', () => {
    expect(
      checkAndJudge([buildRead(CLONE_SEQUENCE, FLAG_AT_150), buildWeakRead(CLONE_SEQUENCE)]),
    ).toMatchObject({ verdict: 'needsLook', standingFlagIndexes: [150] });
  });

  test('when both strands show a flag that a third read lacks', () => {
    const reverseRead = buildRead(reverseComplement(CLONE_SEQUENCE), {
      mixedPeaks: [{ position: 149, secondary: 'G' }],
    });
    expect(
      getVerdict(buildRead(CLONE_SEQUENCE, FLAG_AT_150), reverseRead, buildRead(CLONE_SEQUENCE)),
    ).toBe('needsLook');
  });

  test('when another peak dominates a matching call', () => {
    expect(
      getVerdict(
        buildRead(CLONE_SEQUENCE, { mixedPeaks: [{ position: 150, secondary: 'A', ratio: 5 }] }),
      ),
    ).toBe('needsLook');
  });

  test('when a read turns mixed, whatever it calls after that', () => {
    expect(
      checkAndJudge([buildRead(MUTANT_SEQUENCE, { mixedStretch: { start: 140, end: 300 } })]),
    ).toMatchObject({ verdict: 'needsLook', differences: [] });
  });

  test('when a read turns mixed beyond its trim and outside the chosen feature', () => {
    const mixedRead = buildRead(CLONE_SEQUENCE, {
      keptRange: { start: 0, end: 120 },
      mixedStretch: { start: 140, end: 300 },
    });
    expect(
      checkAndJudge([mixedRead, buildRead(CLONE_SEQUENCE)], CLONE_REFERENCE, PROMOTER_INDEX)
        .verdict,
    ).toBe('needsLook');
  });
});

describe('not fully covered', () => {
  function expectUncovered(traces, start, end) {
    expect(checkAndJudge(traces)).toMatchObject({
      verdict: 'notCovered',
      uncoveredRanges: [{ start, end }],
    });
  }

  test('between two reads', () => {
    expectUncovered(
      [buildRead(CLONE_SEQUENCE.slice(0, 140)), buildRead(CLONE_SEQUENCE.slice(143))],
      140,
      143,
    );
  });

  test('where one read has a base below Q20', () => {
    expectUncovered([buildWeakRead(CLONE_SEQUENCE)], 150, 151);
  });

  test('where the two weak reads are copies of one file', () => {
    expectUncovered([buildWeakRead(CLONE_SEQUENCE), buildWeakRead(CLONE_SEQUENCE)], 150, 151);
  });

  test('where the only call is N', () => {
    expectUncovered(
      [
        buildRead(CLONE_SEQUENCE, {
          edits: [{ baseIndex: 150, insertionOffset: 0, newBase: 'N' }],
        }),
      ],
      150,
      151,
    );
  });

  test('where two weak reads agree on another base', () => {
    expectUncovered(
      [buildWeakRead(MUTANT_SEQUENCE), buildWeakRead(MUTANT_SEQUENCE.slice(0, 200))],
      150,
      151,
    );
  });

  test('around a weak insertion that no read contradicts', () => {
    expectUncovered([buildWeakRead(spliceBases(CLONE_SEQUENCE, 150, 0, 'A'))], 149, 151);
  });

  test('where two reads enter an insertion from either side and none crosses it', () => {
    const clone = spliceBases(CLONE_SEQUENCE, 150, 0, `AAA${UNRELATED_SEQUENCE}CCC`);
    expectUncovered([buildRead(clone.slice(0, 153)), buildRead(clone.slice(-153))], 149, 151);
  });

  test('when the read fits two copies of a repeat', () => {
    const reference = {
      ...CLONE_REFERENCE,
      sequence: CLONE_SEQUENCE + UNRELATED_SEQUENCE + reverseComplement(CLONE_SEQUENCE),
    };
    expect(checkAndJudge([buildRead(CLONE_SEQUENCE)], reference, GENE_INDEX).verdict).toBe(
      'notCovered',
    );
  });

  test('when the only read has failed', () => {
    expectUncovered([buildRead('NNNNN', { quals: 0 })], 0, 300);
  });
});

test.each([
  ['confirmed', PROMOTER_INDEX],
  ['differs', GENE_INDEX],
])('judges a feature as %s by the findings inside it alone', (expected, featureIndex) => {
  expect(
    checkAndJudge([buildRead(MUTANT_SEQUENCE.slice(0, 250))], CLONE_REFERENCE, featureIndex)
      .verdict,
  ).toBe(expected);
});

test('does not combine substitutions of different reads into one codon', () => {
  const { differences } = checkAndJudge([
    buildRead(MUTANT_SEQUENCE),
    buildRead(spliceBases(CLONE_SEQUENCE, 151, 1, 'G')),
  ]);
  expect(differences.map(({ annotation }) => annotation[0].coding.observedCodon.bases)).toEqual([
    'ACT',
    'TGT',
  ]);
});
