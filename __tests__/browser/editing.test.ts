import { readVisibleBases } from '../../test/browser/chromatogramQueries';
import { importFiles, openTrace } from '../../test/browser/libraryActions';
import {
  captureDownload,
  findControl,
  tapButton,
  tapControl,
  waitForText,
} from '../../test/browser/pageActions';
import { setUpBrowser } from '../../test/browser/setUpBrowser';
import { flipOrientation, tapBase, waitUntilSheetCloses } from '../../test/browser/traceActions';
import { buildAbifBytes } from '../../test/traceBuilders';

const openPage = setUpBrowser();

/** Bases 101 to 110 are GGATCCATTG, and base 105 has a T under its C. */
const SIGNAL = {
  calls: `${'AC'.repeat(50)}GGATCCATTG${'AC'.repeat(50)}`,
  mixedPeaks: [{ position: 104, secondary: 'T' }],
};

async function openSignal(orientation) {
  const page = await openPage();
  const buffer = Buffer.from(buildAbifBytes(SIGNAL));
  await importFiles(page, { name: 'read.ab1', mimeType: 'application/octet-stream', buffer });
  await openTrace(page, 'read');
  if (orientation === 'rev') await flipOrientation(page);
  return page;
}

async function tapAndWaitForText(page, buttonName, text) {
  await tapButton(page, buttonName);
  await waitForText(page, text);
}

async function tapAndWaitForClose(page, buttonName) {
  await tapButton(page, buttonName);
  await waitUntilSheetCloses(page);
}

/** Trims to bases 101 to 110 and returns the sequence line of the FASTA export. */
async function exportMiddleBases(page) {
  await tapButton(page, 'Trim');
  await tapControl(page, 'radio', 'Range');
  await findControl(page, 'textbox', 'First kept base').fill('101');
  await findControl(page, 'textbox', 'Last kept base').fill('110');
  await tapAndWaitForClose(page, 'Apply trim');
  await tapButton(page, 'Export');
  const { text } = await captureDownload(page, () => tapButton(page, /^FASTA/));
  return text.split('\n')[1];
}

test.each([
  ['fwd', 'GGATYAGTTG'],
  ['rev', 'CAATGRTGCC'],
])('accepting, deleting and inserting in the %s view export %s', async (orientation, expected) => {
  const page = await openSignal(orientation);
  await tapBase(page, 105);
  await tapAndWaitForText(page, /^Accept/, /changed to [YR] · Q40/);
  await tapButton(page, 'Next base');
  await tapAndWaitForText(page, 'Delete this base', /^Deleted [CA]/);
  await tapButton(page, 'Next base');
  await tapButton(page, 'Insert a base');
  await tapAndWaitForText(page, 'Insert G', 'Inserted G · Q40');
  await tapAndWaitForClose(page, 'Close');
  expect(await exportMiddleBases(page)).toBe(expected);
});

test.each([
  ['fwd', 'GGATCCATTG'],
  ['rev', 'CAATGGATCC'],
])('undo, redo and revert all in the %s view export %s', async (orientation, expected) => {
  const page = await openSignal(orientation);
  await tapBase(page, 103);
  await tapAndWaitForText(page, 'Change to N', /changed to N · Q0/);
  await tapAndWaitForText(page, 'Undo', /^Called [AT]/);
  await tapAndWaitForText(page, 'Redo', /changed to N · Q0/);
  await tapAndWaitForText(page, 'Revert all bases', 'All bases reverted');
  await tapAndWaitForClose(page, 'Close');
  expect(await exportMiddleBases(page)).toBe(expected);
});

test.each([
  ['fwd', 'Opposite strand', 'GGATCCATTG'],
  ['rev', 'Strand shown', 'CAATGGATCC'],
])('a pasted primer is found and shown in the %s view', async (orientation, strand, expected) => {
  const page = await openSignal(orientation);
  await tapButton(page, 'Find');
  await findControl(page, 'textbox', 'Position, motif or primer').fill('5′-caa ygg atc c-3′');
  await tapAndWaitForClose(page, `Bases 101–110, ${strand}`);
  expect(await readVisibleBases(page)).toContain(expected);
});
