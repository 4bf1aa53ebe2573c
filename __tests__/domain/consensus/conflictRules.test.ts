import { buildConsensus } from '../../../src/domain/consensus/buildConsensus';
import { listSettlementChoices } from '../../../src/domain/consensus/conflictSettlement';
import { describeConflict } from '../../../src/domain/consensus/describeConflict';
import { listSequenceSegments } from '../../../src/domain/consensus/sequenceSegments';
import { getKeptRead } from '../../../src/domain/trace/getKeptRead';
import { buildPairOptions, LEFT_FLANK, RIGHT_FLANK, SITE_INDEX } from '../../../test/readPairs';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

function mergeSites(forwardSite, reverseSite, forwardEdits = []) {
  const { forward, reverse } = buildPairOptions(forwardSite, reverseSite);
  const reads = [{ ...forward, edits: forwardEdits }, reverse].map(options =>
    getKeptRead(buildTestTraceRecord(options), 0.33),
  );
  return buildConsensus(reads[0], reads[1], 10);
}

/** Returns the site's code, its quality and the rule that decided it. */
function resolveSite(...mergeArguments) {
  const { sequence, quals, conflicts } = mergeSites(...mergeArguments);
  const code = sequence.slice(LEFT_FLANK.length, -RIGHT_FLANK.length);
  return [code, code ? quals[SITE_INDEX] : null, conflicts[0]?.rule];
}

test('lists a conflict with its 1-based position, both calls and both qualities', () => {
  expect(
    mergeSites({ call: 'A', quality: 20 }, { call: 'C', quality: 35 }).conflicts,
  ).toMatchObject([{ pos: 61, f: 'A', r: 'C', fq: 20, rq: 35, result: 'C' }]);
});

test.each([
  [
    'a lead equal to the gap wins',
    { call: 'A', quality: 30 },
    { call: 'C', quality: 20 },
    ['A', 30, 'quality'],
  ],
  [
    'a smaller lead gives the code',
    { call: 'A', quality: 29 },
    { call: 'C', quality: 20 },
    ['M', 20, 'code'],
  ],
  [
    'a code and a third base give a three-base code',
    { call: 'Y' },
    { call: 'A' },
    ['H', 40, 'code'],
  ],
  [
    'a base wins against N',
    { call: 'N', quality: 50 },
    { call: 'T', quality: 15 },
    ['T', 15, 'uncalled'],
  ],
  [
    'a base is dropped when the gap leads',
    { call: 'A', quality: 30 },
    { call: '' },
    ['', null, 'dropped'],
  ],
  [
    'a base is kept when the gap leads by less',
    { call: '' },
    { call: 'A', quality: 31 },
    ['A', 31, 'kept'],
  ],
])('%s', (_, forwardSite, reverseSite, expected) => {
  expect(resolveSite(forwardSite, reverseSite)).toEqual(expected);
});

test('a gap has the lower quality of its neighbours', () => {
  const { forward, reverse } = buildPairOptions({ call: '' }, { call: 'A' });
  const gappedRead = { bases: forward.calls, quals: forward.quals.with(SITE_INDEX, 17) };
  const { conflicts } = buildConsensus(
    gappedRead,
    { bases: reverse.calls, quals: reverse.quals },
    10,
  );
  expect(conflicts).toMatchObject([{ f: '-', fq: 17 }]);
});

describe('two peaks', () => {
  const FLAGGED = { call: 'T', secondary: 'C', quality: 50 };

  test.each([
    ['the same call and flag', { call: 'T', secondary: 'C' }],
    ['the other call, flagged', { call: 'C', secondary: 'T' }],
    ['the code as its call', { call: 'Y' }],
  ])('give the code at the lower quality when the other read has %s', (_, reverseSite) => {
    expect(resolveSite(FLAGGED, { ...reverseSite, quality: 15 })).toEqual(['Y', 15, 'bothMixed']);
  });

  test('in one read only leave the agreed base', () => {
    expect(resolveSite(FLAGGED, { call: 'T' })).toEqual(['T', 50, undefined]);
  });

  test('of different bases in the two reads leave the agreed base', () => {
    expect(resolveSite(FLAGGED, { call: 'T', secondary: 'A' })).toEqual(['T', 50, undefined]);
  });

  test('do not overrule an edit', () => {
    const edit = { baseIndex: SITE_INDEX, insertionOffset: 0, originalBase: 'C', newBase: 'T' };
    expect(resolveSite({ call: 'C', secondary: 'T' }, FLAGGED, [edit])).toEqual([
      'T',
      50,
      undefined,
    ]);
  });
});

describe.each([
  ['neither read has qualities', 0],
  ['only one read has qualities', 60],
])('when %s', (_, flankQuality) => {
  const WITHOUT_QUALITIES = { call: 'C', flankQuality: 0 };

  test('different calls give their code', () => {
    expect(resolveSite({ call: 'A', flankQuality }, WITHOUT_QUALITIES)).toEqual(['M', 0, 'code']);
  });

  test('a base against a gap is kept', () => {
    expect(resolveSite({ call: '', flankQuality }, WITHOUT_QUALITIES)).toEqual(['C', 0, 'kept']);
  });

  test('no estimated quality reaches the consensus', () => {
    const { quals } = mergeSites({ call: 'C', flankQuality: flankQuality / 2 }, WITHOUT_QUALITIES);
    expect(new Set(quals)).toEqual(new Set([flankQuality / 2]));
  });
});

test.each([
  [{ call: 'A' }, { call: 'C', quality: 20 }, 'Forward read wins on quality', ['A', 'C', 'M']],
  [{ call: 'A' }, { call: 'N' }, 'Reverse read has no call', ['A']],
  [{ call: '' }, { call: 'T' }, 'Reverse read’s extra base kept', ['T', '-']],
  [{ call: 'N', quality: 5 }, { call: '' }, 'Forward read’s extra base dropped', ['N', '-']],
  [{ call: 'Y' }, { call: 'T', secondary: 'C' }, 'Both reads show two peaks', ['C', 'T', 'Y']],
  [{ call: 'Y' }, { call: 'Y' }, 'Both reads show two peaks', ['C', 'T']],
])(
  'presents %j against %j as "%s" with the choices %j',
  (forwardSite, reverseSite, title, choices) => {
    const [conflict] = mergeSites(forwardSite, reverseSite).conflicts;
    expect([describeConflict(conflict), listSettlementChoices(conflict)]).toEqual([title, choices]);
  },
);

test.each([
  ['resolved', 20, 'A'],
  ['ambiguous', 40, 'M'],
])('marks a conflict in the sequence as %s', (kind, quality, bases) => {
  const consensus = mergeSites({ call: 'A' }, { call: 'C', quality });
  expect(listSequenceSegments(consensus, { start: SITE_INDEX - 1, end: SITE_INDEX + 2 })).toEqual([
    { kind: 'agreed', bases: 'G' },
    { kind, bases },
    { kind: 'agreed', bases: 'G' },
  ]);
});
