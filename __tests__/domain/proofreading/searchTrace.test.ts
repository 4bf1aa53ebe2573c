import { searchTrace } from '../../../src/domain/proofreading/searchTrace';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

const PRIMER = 'GTAAAACGACGGCCAGT';

function findMatches(options, query, orientation = 'fwd') {
  return searchTrace(buildTestTraceRecord(options), orientation, query).bestMatches;
}

describe('a position', () => {
  const trace = buildTestTraceRecord({ calls: 'ACGT'.repeat(300) });

  test.each([
    [' 250 ', 249, 250],
    ['1,141', 1140, 1141],
    ['100+1', 99, 100],
    ['100-120', 99, 120],
    ['120 – 100', 99, 120],
    ['100..120', 99, 120],
  ])('%j gives the range %i to %i', (query, start, end) => {
    expect(searchTrace(trace, 'rev', query)).toEqual({ kind: 'position', range: { start, end } });
  });

  test.each(['0', '1201', '5-1201'])('%j is outside the read', query => {
    expect(searchTrace(trace, 'fwd', query).message).toBe('Enter a position from 1 to 1,200.');
  });
});

describe('a motif', () => {
  test('is found on each strand', () => {
    expect(findMatches({ calls: 'TTAAGGCTGCCTTA' }, 'AAGGC')).toMatchObject([
      { range: { start: 2, end: 7 }, strand: 'same' },
      { range: { start: 8, end: 13 }, strand: 'opposite' },
    ]);
  });

  test('has the same positions in the reversed view, on the other strand', () => {
    expect(findMatches({ calls: 'TTAAGGCT' }, 'AAGGC', 'rev')).toMatchObject([
      { range: { start: 2, end: 7 }, strand: 'opposite' },
    ]);
  });

  test('is listed once at a palindromic site', () => {
    expect(findMatches({ calls: 'CCGAATTCCC' }, 'GAATTC')).toMatchObject([{ strand: 'both' }]);
  });

  test('matches through its own ambiguity codes', () => {
    expect(findMatches({ calls: 'CCAGTCACC' }, 'RGNCA')).toMatchObject([
      { range: { start: 2, end: 7 } },
    ]);
  });

  test('matches a heterozygous call that contains its base', () => {
    expect(findMatches({ calls: 'CCAAYGGAC' }, 'AATGGA')).toHaveLength(1);
  });

  test('does not match a run of N', () => {
    expect(findMatches({ calls: 'NNNNNNNNAC' }, 'GAATTC')).toEqual([]);
  });

  test('is searched in the edited read', () => {
    const edits = [
      { baseIndex: 3, insertionOffset: 0, originalBase: 'C', newBase: '-', editedAt: 0 },
    ];
    expect(findMatches({ calls: 'GAACTTC', edits }, 'GAATTC')).toMatchObject([
      { range: { start: 0, end: 7 } },
    ]);
  });

  test('is marked when it reaches into a trimmed end', () => {
    const options = { calls: 'GAATTCAAAA', keptRange: { start: 3, end: 10 } };
    expect(findMatches(options, 'GAATTC')).toMatchObject([{ isKept: false }]);
  });

  test('of primer length tolerates a mismatch, and exact matches come first', () => {
    const calls = `${PRIMER.replace('CGA', 'CTA')}TTT${PRIMER}`;
    expect(findMatches({ calls }, PRIMER)).toMatchObject([
      { range: { start: 20 }, mismatchCount: 0 },
      { range: { start: 0 }, mismatchCount: 1 },
    ]);
  });

  test('with many matches counts all and lists 30', () => {
    const result = searchTrace(buildTestTraceRecord({ calls: 'A'.repeat(100) }), 'fwd', 'AA');
    expect([result.matchCount, result.bestMatches.length]).toEqual([99, 30]);
  });
});
