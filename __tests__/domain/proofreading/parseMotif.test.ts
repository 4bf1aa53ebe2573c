import { parseMotif } from '../../../src/domain/proofreading/parseMotif';

const PRIMER = 'GTAAAACGACGGCCAGT';

test.each([
  ['lower case', 'gtaaaacgacggccagt'],
  ['triplets', 'GTA AAA CGA CGG CCA GT'],
  ['hyphenated triplets', 'GTA-AAA-CGA-CGG-CCA-GT'],
  ['line breaks', 'GTAAAACGA\r\nCGGCCAGT\r\n'],
  ['invisible characters', '\uFEFFGTAAAA\u00A0CGACG\u200BGCC\u00ADAGT'],
  ['full-width letters', 'ＧＴＡＡＡＡＣＧＡＣＧＧＣＣＡＧＴ'],
  ['RNA letters', 'GUAAAACGACGGCCAGU'],
  ['quotation marks', `"${PRIMER}"`],
  ['a final full stop', `${PRIMER}.`],
  ['end labels', `5'-${PRIMER}-3'`],
  ['typeset end labels', `5′–${PRIMER}–3′`],
  ['curly end labels', `5’ ${PRIMER} 3’`],
  ['end labels without primes', '5-GTA AAA CGA CGG CCA GT-3'],
  ['minus signs', `5′\u2212${PRIMER}\u22123′`],
  ['one end label', `5'-${PRIMER}`],
  ['a catalogue’s d(…) notation', `5´d(${PRIMER})3´`],
  ['the 3′ end first', "3'-TGACCGGCAGCAAAATG-5'"],
  ['a sentence around the labels', `M13 (-20) forward (5'-${PRIMER}-3'), 17-mer`],
  ['a name and a colon', `M13 forward: ${PRIMER}`],
  ['a spreadsheet row', `M13F\t${PRIMER}`],
  ['a FASTA header', `>M13 forward\n${PRIMER}`],
  ['a FASTA header on the same line', `>M13F ${PRIMER}`],
  ['a supplier’s modifications', `/5Phos/G*T*AAAACGACGGCCAGT/3BHQ_1/`],
  ['a bracketed dye', `[6FAM]${PRIMER}`],
])('reads a primer with %s', (_description, text) => {
  expect(parseMotif(text)).toEqual({ kind: 'motif', motif: PRIMER });
});

test.each([
  ['GA(A/G)TC', 'GARTC'],
  ['GA[CT]TC', 'GAYTC'],
  ['GA[A/C/G]TC', 'GAVTC'],
  ['GAITC', 'GANTC'],
])('reads the mixed position in %s', (text, motif) => {
  expect(parseMotif(text)).toEqual({ kind: 'motif', motif });
});

test.each([
  ['GAXTC', 'X'],
  ['GAX TTC', 'X'],
  ['GA7TC', '7'],
  ['GA🧬', '🧬'],
])('names the invalid character in %s', (text, character) => {
  expect(parseMotif(text).message).toBe(`“${character}” is not a base or an IUPAC code.`);
});

test('refuses two primers instead of joining them', () => {
  expect(parseMotif("5'-ACGT-3' 5'-GGCC-3'").message).toBe('Enter one primer at a time.');
});

test('refuses more than 200 bases', () => {
  expect(parseMotif('A'.repeat(201)).message).toBe('Enter 200 bases or fewer.');
});
