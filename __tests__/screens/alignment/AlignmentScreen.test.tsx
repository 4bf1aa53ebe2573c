import { screen, waitFor } from '@testing-library/react-native';
import { alignToSavedReference, alignToText } from '../../../test/alignmentActions';
import {
  buildDeletionTrace,
  buildHeterozygousForwardTrace,
  buildHeterozygousReverseTrace,
  buildSubstitutionTrace,
  GENE_SEQUENCE,
} from '../../../test/alignmentFixtures';
import { mergePair, saveMergedPair } from '../../../test/consensusActions';
import { insertTestTrace } from '../../../test/insertTestTrace';
import { generateSampleData, openTrace } from '../../../test/libraryActions';
import { captureSharedFile, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { createTestDevice } from '../../../test/testDevice';
import { tapBase } from '../../../test/traceActions';

const REFERENCE_TEXT = `>gene\n${GENE_SEQUENCE}`;
const SUBSTITUTION_ROW = '101, Substitution, C → T, 40';
const NO_DIFFERENCES_TEXT = 'No differences in the aligned span.';

/** Stores `testTraces` and opens the first. */
async function openFirstTrace(...testTraces) {
  const device = await createTestDevice();
  for (const testTrace of testTraces) await insertTestTrace(device, testTrace);
  await renderApp(device);
  await openTrace(testTraces[0].trace.name);
  return device;
}

async function openAlignment(...testTraces) {
  const device = await openFirstTrace(...testTraces);
  await alignToText(REFERENCE_TEXT);
  return device;
}

async function changeOpenBase(base) {
  await pressButton(`Change to ${base}`);
  await pressButton('Close');
}

test('an empty reference is refused on the Align screen', async () => {
  await openFirstTrace(buildSubstitutionTrace());
  await pressButton('Align');
  await pressButton('Run alignment');
  expect(await screen.findByText(/empty/)).toBeOnTheScreen();
});

test('the only saved reference is chosen from the start', async () => {
  await renderApp();
  await generateSampleData();
  await openTrace('Sample_F');
  await pressButton('Align');
  expect(
    await screen.findByRole('radio', { name: /^Sample reference/, checked: true }),
  ).toBeOnTheScreen();
});

test('shows the figures and the difference table', async () => {
  await openAlignment(buildSubstitutionTrace());
  for (const name of [
    'Identity: 99.8%',
    'Of kept read: 100%',
    'Orientation: Forward',
    SUBSTITUTION_ROW,
  ]) {
    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  }
});

test("a row gives its meaning in a saved reference's gene", async () => {
  await renderApp();
  await generateSampleData();
  await openTrace('Sample_F');
  await alignToSavedReference('Sample reference');
  expect(
    await screen.findByRole('button', { name: /Deletion.*Sample gene: in frame/ }),
  ).toBeOnTheScreen();
});

test('no significant alignment leads back to the typed reference', async () => {
  await openFirstTrace(buildSubstitutionTrace());
  await alignToText('A'.repeat(100));
  await screen.findByText('No significant alignment');
  await pressButton('Choose another reference');
  expect(await screen.findByDisplayValue('A'.repeat(100))).toBeOnTheScreen();
});

test('an edit made from a row updates the alignment on return', async () => {
  await openAlignment(buildSubstitutionTrace());
  await pressButton(SUBSTITUTION_ROW);
  await pressButton('Open in trace');
  await pressButton('Edit base 101');
  await changeOpenBase('C');
  await pressButton('Back');
  expect(await screen.findByText(NO_DIFFERENCES_TEXT)).toBeOnTheScreen();
});

test("an edit to a consensus's read updates its alignment on return", async () => {
  await openFirstTrace(
    buildHeterozygousForwardTrace({ quals: 60 }),
    buildHeterozygousReverseTrace(),
  );
  await pressButton('Back');
  await mergePair('mouse1_F', 'mouse1_R');
  await saveMergedPair();
  await alignToText(REFERENCE_TEXT);
  await pressButton(/^101, Ambiguous/);
  await pressButton('Open in trace mouse1_F');
  await pressButton('Edit base 101');
  await changeOpenBase('T');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /^101, Substitution/ })).toBeOnTheScreen();
});

test('after an edit made elsewhere, one tap runs it again', async () => {
  await openAlignment(buildSubstitutionTrace());
  await pressButton('Back');
  await pressButton('Back');
  await tapBase(101);
  await changeOpenBase('C');
  await pressButton('Align');
  await pressButton(/^gene, Out of date/);
  await screen.findByRole('button', { name: SUBSTITUTION_ROW });
  await pressButton('Run again');
  expect(await screen.findByText(NO_DIFFERENCES_TEXT)).toBeOnTheScreen();
});

test('a mixed site opens onto the peaks of both strands', async () => {
  await openAlignment(buildHeterozygousForwardTrace(), buildHeterozygousReverseTrace());
  await pressControl('radio', 'Mixed (1)');
  await pressButton('101, T 60%, C → C/T, Both strands');
  expect(await screen.findAllByRole('button', { name: /^Open in trace mouse1_/ })).toHaveLength(2);
});

test('a difference at a mixed site says that it is mixed', async () => {
  await openAlignment(buildSubstitutionTrace({ mixedPeaks: [{ position: 100, secondary: 'C' }] }));
  expect(
    await screen.findByRole('button', { name: /^101, Substitution, C → T, .*Mixed C\/T/ }),
  ).toBeOnTheScreen();
});

test('a heterozygous indel opens on the allele that has it', async () => {
  await openAlignment(buildDeletionTrace());
  expect(await screen.findByRole('radio', { name: /^Allele 2/ })).toBeChecked();
  expect(screen.getByRole('button', { name: /^201, Deletion, 7 bases/ })).toBeOnTheScreen();
});

test('exports both alleles as FASTA', async () => {
  const device = await openAlignment(buildDeletionTrace());
  const file = await captureSharedFile(device, () => pressButton('Export alleles as FASTA'));
  expect(file.text.match(/^>\S+/gm)).toEqual(['>read_Allele_1', '>read_Allele_2']);
});

test('exports the alignment report', async () => {
  const device = await openAlignment(buildSubstitutionTrace());
  await pressButton('Export');
  const file = await captureSharedFile(device, () => pressButton(/^Alignment report/));
  expect(file.text).toMatch(/^101 +Substitution +C +T +40$/m);
});

test('copies the alignment text', async () => {
  const device = await openAlignment(buildSubstitutionTrace());
  await pressControl('radio', 'Alignment');
  await pressButton('Copy alignment');
  await waitFor(() => expect(device.clipboardText).toContain(GENE_SEQUENCE.slice(0, 60)));
});

test('deleting returns to an Align screen without it', async () => {
  await openAlignment(buildSubstitutionTrace());
  await pressButton('More');
  await pressButton('Delete');
  await screen.findByRole('heading', { name: 'Delete this alignment?' });
  await pressButton('Delete alignment');
  await screen.findByRole('heading', { name: 'Align' });
  await waitFor(() => expect(screen.queryByText('Saved alignments')).toBeNull());
});
