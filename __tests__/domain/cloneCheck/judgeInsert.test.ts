import { describeReadProblem } from '../../../src/domain/cloneCheck/text/describeRead';
import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import { checkAndJudge } from '../../../test/cloneChecks';
import { buildFeature } from '../../../test/referenceSamples';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

const random = createRandom(3);
const [UPSTREAM, INSERT, DOWNSTREAM] = [200, 150, 200].map(length => drawSequence(random, length));
const ECORI_SITE = 'GAATTC';
const STRANDS = [
  ['forward', bases => bases],
  ['reverse', reverseComplement],
] as const;

/** Judges the bases `insert` of the circular map `sequence` by one read. */
function judgeInsert(sequence, insert, readOptions) {
  const start = sequence.indexOf(insert);
  const features = [buildFeature('insert', [[start, start + insert.length, 1]])];
  const reference = { name: 'plasmid', sequence, circular: true, features };
  return checkAndJudge([buildTestTraceRecord(readOptions)], reference, 0);
}

describe.each(STRANDS)('a %s read with 25 vector bases beside the insert', (_strand, orient) => {
  const ligateInsert = insert => UPSTREAM + ECORI_SITE + insert + ECORI_SITE + DOWNSTREAM;
  const judgeLigation = insert =>
    judgeInsert(ligateInsert(INSERT), INSERT, {
      calls: orient(ligateInsert(insert).slice(175, -175)),
    });

  test('confirms the correct insert', () => {
    expect(judgeLigation(INSERT).verdict).toBe('confirmed');
  });

  test('does not confirm an inverted insert, and says why', () => {
    const { verdict, reads } = judgeLigation(reverseComplement(INSERT));
    expect(verdict).toBe('needsLook');
    expect(describeReadProblem(reads[0])).toMatch(/^Changes strand at \d+/);
  });

  test.each([
    ['two copies of the insert', INSERT + INSERT],
    ['an extra base before the insert', `G${INSERT}`],
    ['an extra base after the insert', `${INSERT}C`],
  ])('differs with %s', (_description, insert) => {
    expect(judgeLigation(insert).verdict).toBe('differs');
  });
});

test.each(STRANDS)(
  'a %s read that aligns 15 bases past an inverted insert does not confirm it',
  (_strand, orient) => {
    const downstream = reverseComplement(UPSTREAM.slice(-15)) + DOWNSTREAM.slice(15);
    const calls = orient((UPSTREAM + reverseComplement(INSERT) + downstream).slice(175, -175));
    expect(judgeInsert(UPSTREAM + INSERT + downstream, INSERT, { calls }).verdict).toBe(
      'needsLook',
    );
  },
);

describe.each(STRANDS)('a %s read that slips in a poly(A) tail', (_strand, orient) => {
  const transcript = `${INSERT}GCTAGCTCGC${'A'.repeat(20)}`;
  const calls = UPSTREAM + transcript + DOWNSTREAM;
  const readOptions = {
    calls,
    keptRange: { start: 50, end: calls.length },
    mixedStretch: { start: calls.length - DOWNSTREAM.length, end: calls.length },
  };

  test('confirms an insert before the tail', () => {
    expect(judgeInsert(orient(calls), orient(INSERT), readOptions).verdict).toBe('confirmed');
  });

  test('does not confirm an insert that includes the tail', () => {
    expect(judgeInsert(orient(calls), orient(transcript), readOptions).verdict).toBe('needsLook');
  });
});
