import { pairByName } from '../../../src/domain/pairing/pairByName';

/** Returns each group that has both directions as [sample, ...forward, ...reverse]. */
function listPairs(names) {
  return pairByName(names)
    .filter(({ forward, reverse }) => forward.length > 0 && reverse.length > 0)
    .map(({ sample, forward, reverse }) => [sample, ...forward, ...reverse]);
}

test.each([
  ['S1', 'S1_F.ab1', 'S1_R.ab1'],
  ['S1', 'plate1/S1-fw.AB1', 'plate2\\s1-RV.scf'],
  ['S1', 'S1 forward', 'S1 Reverse'],
  ['control', 'fwd_control', 'rev_control'],
  ['', 'forward.ab1', 'reverse.ab1'],
  ['TL1-16S-seq', 'TL1-16S-seqF_A01', 'TL1-16S-seqR_F01'],
  ['soil3', 'soil3_27F', 'soil3_1492R'],
  ['soil3', 'soil3.27F.88101.A01.ab1', 'soil3.1492R.88102.B01.ab1'],
  ['7700_x1_16S', '0001_7700_(x1)_[16SF]', '0002_7700_(x1)_[16SR]'],
  ['name', 'name_1_F', 'name_2_R'],
  ['000100_11c', '000100_11cF', '000100_11cR'],
  ['pX', 'pX_M13F(-21)', 'pX_M13R-pUC'],
  ['pX', 'pX-M13-FWD', 'pX-M13rev'],
  ['pX', 'pX_T7', 'pX_SP6'],
  ['pX', 'pX_T7', 'pX_T7-Term'],
  ['pX', 'pX_CMV-F', 'pX_BGH-R'],
  ['fly', 'fly_LCO1490', 'fly_HCO2198'],
  ['fly', 'fly_LCO1490_F', 'fly_HCO2198_R'],
  ['yeast', 'yeast_ITS1', 'yeast_ITS4'],
  ['yeast', 'yeast_ITS1F', 'yeast_ITS4'],
  ['yeast_ITS2', 'yeast_ITS2_F', 'yeast_ITS2_R'],
  ['S1', 'S1_F1', 'S1_R1'],
  ['F1_cross', 'F1_cross_F', 'F1_cross_R'],
  ['T3', 'T3_F', 'T3_R'],
  ['EGFR', 'EGFR_F', 'EGFR_R'],
  ['S1', 'S1_F_E1', 'S1_R_F1'],
  ['S1', 'A01_S1_F_01', 'B01_S1_R_02'],
  ['S1', 'S1_F_A01', 'S1_R_A01'],
  ['A01', 'A01_F', 'A01_R'],
  ['P01', 'P01_F_A01', 'P01_R_B01'],
  ['P01', 'A01_P01_F', 'B01_P01_R'],
  ['S1', 'S1_F_2026-03-14_A01', 'S1_R_2026-03-15_B01'],
  ['S1', '20260314_S1_F', '20260315_S1_R'],
  ['S1', 'S1_F_A01_2026-03-14-09-15-02', 'S1_R_B01_2026-03-14-11-40-57'],
  ['S1', 'S1_FP', 'S1_RP'],
  ['S1', 'F_S1', 'R_S1'],
  ['R_solani', 'R_solani_ITS1', 'R_solani_ITS4'],
  ['S1', 'S1_F_EF01234567', 'S1_R_EF01234590'],
  ['S1', 'S1-27F_A01_015', 'S1-1492R_B01_013'],
  ['lab_S1', 'lab_4012346_S1_27F', 'lab_4012347_S1_1492R'],
  ['Müller+', 'Müller+_F', 'Müller+_R'],
])('finds sample "%s" in %s and %s', (sample, forward, reverse) => {
  expect(pairByName([forward, reverse])).toEqual([
    { sample, forward: [forward], reverse: [reverse] },
  ]);
});

test.each([
  ['different samples', ['S1_F', 'S2_R']],
  ['the same direction', ['S1_27F', 'S1_515F']],
  ['names that are only a number', ['1_F', '2_R']],
  ['names that are only a well', ['A01_F', 'A02_R']],
  ['names that differ in two numbers', ['1_clone_5_F', '2_clone_6_R']],
  ['a read with two possible mates', ['clone_1_F', 'clone_2_R', 'clone_3_R']],
  ['a read with a possible mate for each of its numbers', ['x_1_1_F', 'x_1_2_R', 'x_2_1_R']],
  ['two numbered samples', ['Patient-12_F', 'Patient-47_R']],
  ['numbers that do not count mates in turn', ['clone_2_F', 'clone_3_R']],
  ['numbered samples after the direction', ['fwd_clone_12', 'rev_clone_47']],
  ['samples that resemble wells', ['mouse_A1_F', 'mouse_B2_R']],
  ['names that are only a well and a marker gene', ['P01_16S_F', 'P02_16S_R']],
  ['samples that resemble primers', ['plant_T7_F', 'plant_T3_R']],
  ['sample numbers joined to the direction', ['iso_10F', 'iso_11F', 'iso_12R']],
  ['primers of different loci', ['S1_LCO1490', 'S1_ITS4']],
  ['the initials of two genera', ['F_solani_ITS1', 'R_solani_ITS1']],
  ['words that merely end in f or r', ['half', 'halr']],
])('does not pair %s', (_description, names) => {
  expect(listPairs(names)).toEqual([]);
});

test('omits a name without a direction', () => {
  expect(pairByName(['clone7_F01.ab1'])).toEqual([]);
});

test('returns a read without a mate as its own group', () => {
  expect(pairByName(['S1_R'])).toEqual([{ sample: 'S1', forward: [], reverse: ['S1_R'] }]);
});

test('groups repeats of one sample', () => {
  expect(pairByName(['S1_F_A01', 'S1_R_B01', 'S1_F_C01'])).toEqual([
    { sample: 'S1', forward: ['S1_F_A01', 'S1_F_C01'], reverse: ['S1_R_B01'] },
  ]);
});

test('keeps a number that other names pair with', () => {
  expect(listPairs(['clone_1_F', 'clone_1_R', 'clone_2_F', 'clone_3_R'])).toEqual([
    ['clone_1', 'clone_1_F', 'clone_1_R'],
  ]);
});

test('drops a counter that recurs in several pairs', () => {
  expect(listPairs(['1_wt_F', '2_ko_F', '49_wt_R', '50_ko_R'])).toEqual([
    ['wt', '1_wt_F', '49_wt_R'],
    ['ko', '2_ko_F', '50_ko_R'],
  ]);
});

test('keeps a read of another primer set out of a complete pair', () => {
  expect(listPairs(['S1_F1', 'S1_R1', 'S1_F2'])).toEqual([['S1_1', 'S1_F1', 'S1_R1']]);
});

test('keeps a sample number that is joined to the direction', () => {
  expect(listPairs(['7F', '7R', '12F', '12R', '13F', '14R'])).toEqual([
    ['7', '7F', '7R'],
    ['12', '12F', '12R'],
  ]);
});

test('keeps the well when mates share it', () => {
  expect(
    listPairs(['lib_A01_F', 'lib_A02_F', 'lib_A03_F', 'lib_A01_R', 'lib_A02_R', 'lib_A04_R']),
  ).toEqual([
    ['lib_A01', 'lib_A01_F', 'lib_A01_R'],
    ['lib_A02', 'lib_A02_F', 'lib_A02_R'],
  ]);
});

test('separates the amplicons of one sample', () => {
  expect(listPairs(['S1_27F', 'S1_ITS1', 'S1_ITS4', 'S1_1492R'])).toEqual([
    ['S1', 'S1_27F', 'S1_1492R'],
    ['S1_ITS', 'S1_ITS1', 'S1_ITS4'],
  ]);
});

test('separates numbered primer pairs', () => {
  expect(listPairs(['S1_F1', 'S1_F2', 'S1_R1', 'S1_R2'])).toEqual([
    ['S1_1', 'S1_F1', 'S1_R1'],
    ['S1_2', 'S1_F2', 'S1_R2'],
  ]);
});
