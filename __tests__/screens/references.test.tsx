import { screen } from '@testing-library/react-native';
import { CLONE_SEQUENCE, MUTANT_SEQUENCE } from '../../test/cloneChecks';
import { insertTestTrace } from '../../test/insertTestTrace';
import { buildSnapGeneBytes } from '../../test/referenceSamples';
import { pressButton, pressControl, renderApp, typeText } from '../../test/renderApp';
import { createTestDevice } from '../../test/testDevice';

async function openAddSheet() {
  const device = await createTestDevice();
  await insertTestTrace(device, { name: 'clone1', calls: MUTANT_SEQUENCE });
  await renderApp(device);
  await pressButton('More');
  await pressButton(/^References/);
  await pressButton('Add reference');
  return device;
}

async function submitReferenceText(text) {
  await openAddSheet();
  await typeText('Reference sequence', text);
  await pressButton('Save reference');
}

async function addReference() {
  await submitReferenceText(`>pTest\n${CLONE_SEQUENCE}`);
  await screen.findByRole('heading', { name: 'pTest' });
}

test('a SnapGene file opens with its topology and features', async () => {
  const device = await openAddSheet();
  device.filesToPick.push({ name: 'pDemo.dna', bytes: buildSnapGeneBytes() });
  await pressButton('Open file');
  await screen.findByRole('radio', { name: /^pDemo/ });
  await pressButton('Save reference');
  expect(await screen.findByText('CDS · 37–42, 46–52 · reverse')).toBeOnTheScreen();
  expect(screen.getByText('100 bases · circular · 3 features')).toBeOnTheScreen();
});

test.each([
  ['', /^The reference is empty/],
  ['ACGT!', /Found “!” at line 1, column 5/],
  ['>first\nACGT\n>second\nTTGA', /^Choose a record first/],
])('the text %j is not saved, and the sheet says why', async (text, expected) => {
  await submitReferenceText(text);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('one record of a pasted FASTA can be chosen', async () => {
  const device = await openAddSheet();
  device.clipboardText = '>first\nACGT\n>second\nTTGA';
  await pressButton('Paste');
  await pressControl('radio', /^second/);
  await pressButton('Save reference');
  expect(await screen.findByRole('heading', { name: 'second' })).toBeOnTheScreen();
});

test('leaving with typed text asks first', async () => {
  await openAddSheet();
  await typeText('Reference sequence', 'ACGT');
  await pressButton('Close');
  await pressButton('Back');
  await pressButton('Discard');
  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('the list shows a new name', async () => {
  await addReference();
  await pressButton('More');
  await pressButton('Rename');
  await typeText('Name', 'pFinal');
  await pressButton('Save name');
  await screen.findByRole('heading', { name: 'pFinal' });
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /^pFinal/ })).toBeOnTheScreen();
});

test('a check stays reachable after its reference is deleted', async () => {
  await addReference();
  await pressButton('Check a clone');
  await pressButton('Choose reads');
  await pressControl('checkbox', /^clone1/);
  await pressButton('Done');
  await pressButton('Run check');
  await screen.findByText('T→A at 151.');
  for (const name of ['Back', 'More', 'Delete', 'Delete reference']) await pressButton(name);
  await screen.findByText('No references yet');

  await pressControl('radio', 'Clone checks');
  await pressButton(/^clone1, Differs/);
  expect(await screen.findByText('T→A at 151.')).toBeOnTheScreen();
});

test('a new check starts with the only saved reference chosen', async () => {
  await addReference();
  await pressButton('Back');
  await pressControl('radio', 'Clone checks');
  await pressButton('Check a clone');
  expect(await screen.findByRole('radio', { name: /^pTest/ })).toBeChecked();
});
