import { buildPairing } from '../../../src/domain/pairing/buildPairing';
import { applyPairChange, NO_CORRECTIONS } from '../../../src/domain/pairing/pairCorrections';

function createTrace(name, verdictKind = 'good', keptLength = 700) {
  return { id: name, name, keptLength, run: {}, verdict: { kind: verdictKind } };
}

const TRACES = ['a_F', 'a_R', 'b_F', 'b_R'].map(name => createTrace(name));
const [A_FORWARD, A_REVERSE, , B_REVERSE] = TRACES;

function createChange(kind, forward, reverse) {
  return { kind, pair: { sample: 'a', forward, reverse } };
}

/** Returns each pair as "forward+reverse", followed by the singles. */
function describePairing(traces, changes = []) {
  const { pairs, singles } = buildPairing(traces, changes.reduce(applyPairChange, NO_CORRECTIONS));
  return [
    ...pairs.map(({ forward, reverse }) => `${forward.name}+${reverse.name}`),
    ...singles.map(({ name }) => name),
  ];
}

test('lists a read without a direction as a single', () => {
  expect(describePairing([A_FORWARD, A_REVERSE, createTrace('pGEM')])).toEqual(['a_F+a_R', 'pGEM']);
});

test('pairs a good repeat in preference to a longer mixed read', () => {
  const repeats = [createTrace('a_F_A01', 'mixed', 900), createTrace('a_F_B01')];
  expect(describePairing([...repeats, A_REVERSE])).toEqual(['a_F_B01+a_R', 'a_F_A01']);
});

test('pairs the longer of two good repeats', () => {
  const repeats = [createTrace('a_F_A01', 'good', 300), createTrace('a_F_B01')];
  expect(describePairing([...repeats, A_REVERSE])).toEqual(['a_F_B01+a_R', 'a_F_A01']);
});

test('does not guess when many reads in both directions share a name', () => {
  const names = ['x_F_A01', 'x_R_B01', 'x_F_C01', 'x_R_D01', 'x_F_E01', 'x_R_F01'];
  expect(describePairing(names.map(name => createTrace(name)))).toEqual(names);
});

test('does not guess between reads with the same name', () => {
  const traces = [A_FORWARD, { ...A_FORWARD, id: 'other' }, A_REVERSE];
  expect(describePairing(traces)).toEqual(['a_F', 'a_F', 'a_R']);
});

test.each([
  ['P01_16S_F', 'P02_16S_R', []],
  ['Ecoli_K12_F', 'Ecoli_B21_R', []],
  ['TP53_E10_F', 'TP53_E10_R', ['TP53_E10']],
  ['A01_P01_F', 'B01_P01_R', ['P01']],
  ['S1_F_G07', 'S1_R_H07', ['S1']],
])('%s from well A1 and %s from well B1 give the samples %j', (forward, reverse, samples) => {
  const traces = [
    { ...createTrace(forward), run: { well: 'A1' } },
    { ...createTrace(reverse), run: { well: 'B1' } },
  ];
  expect(buildPairing(traces, NO_CORRECTIONS).pairs.map(pair => pair.sample)).toEqual(samples);
});

test('keeps the part of a name before a slash', () => {
  expect(describePairing([createTrace('wt/ex2_F'), createTrace('ko/ex2_R')])).toEqual([
    'wt/ex2_F',
    'ko/ex2_R',
  ]);
});

test('makes singles of the former mates of a manual pair', () => {
  expect(describePairing(TRACES, [createChange('join', A_FORWARD, B_REVERSE)])).toEqual([
    'a_F+b_R',
    'a_R',
    'b_F',
  ]);
});

test('keeps a split pair apart', () => {
  expect(describePairing(TRACES, [createChange('split', A_FORWARD, A_REVERSE)])).toEqual([
    'b_F+b_R',
    'a_F',
    'a_R',
  ]);
});

test('lets a later correction replace an earlier one', () => {
  const changes = [
    createChange('join', A_FORWARD, B_REVERSE),
    createChange('join', A_REVERSE, A_FORWARD),
  ];
  expect(describePairing(TRACES, changes)).toEqual(['a_R+a_F', 'b_F+b_R']);
});

test('ignores a correction whose trace was deleted', () => {
  expect(
    describePairing([A_FORWARD, A_REVERSE], [createChange('join', A_FORWARD, B_REVERSE)]),
  ).toEqual(['a_F+a_R']);
});
