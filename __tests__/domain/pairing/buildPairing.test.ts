import { buildPairing } from '../../../src/domain/pairing/buildPairing';
import { applyPairChange, NO_CORRECTIONS } from '../../../src/domain/pairing/pairCorrections';

function createTrace(name, verdictKind = 'good', keptLength = 700) {
  return { id: name, name, keptLength, verdict: { kind: verdictKind } };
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
