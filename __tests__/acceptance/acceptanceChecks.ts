import { strFromU8, unzipSync } from 'fflate';
import { createSampleData } from '../../src/domain/sample/createSampleData';
import { buildAbifBytes } from '../../test/traceBuilders';

const PNG_BYTES = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const READ_QUALS = Array.from({ length: 200 }, (_, index) => 30 + (index % 5) * 5);
const READ_CALLS = 'ACGT'.repeat(50);
const READ_FILE = {
  name: 'read.ab1',
  bytes: buildAbifBytes({ calls: READ_CALLS, quals: READ_QUALS }),
};
const CODE_BY_BASES = { AC: 'M', AG: 'R', AT: 'W', CG: 'S', CT: 'Y', GT: 'K' };
const HETEROZYGOUS_BASE_NUMBER = 282;

const getExpectedCode = bases => CODE_BY_BASES[[...bases].sort().join('')];
const parseFastaSequence = ({ text }) => text.split('\n').slice(1).join('');

/**
 * Declares the twelve acceptance checks. `startApp` opens a fresh install and returns the driver
 * through which a check acts as the user: one for the rendered App, one for Chromium.
 */
export function declareAcceptanceChecks(startApp) {
  let app;
  beforeEach(async () => {
    app = await startApp();
  });

  const pressButton = name => app.press('button', name);

  async function openSampleTrace(name) {
    await app.generateSampleData();
    await app.openTrace(name);
  }

  async function exportFile(formatName) {
    await pressButton('Export');
    const file = await app.captureShare(() => pressButton(new RegExp(`^${formatName},`)));
    await app.waitUntilAbsent('heading', 'Export');
    return file;
  }

  async function pressInEditSheet(baseNumber, buttonName) {
    await app.tapBase(baseNumber);
    await pressButton(buttonName);
    await pressButton('Close');
    await app.waitUntilAbsent('heading', `Base ${baseNumber}`);
  }

  async function listTwoTallestBases() {
    const heightByBase = {};
    for (const base of 'ACGT') {
      const label = await app.readName('group', new RegExp(`^${base} height`));
      heightByBase[base] = Number(label.replace(/\D/g, ''));
    }
    return [...'ACGT']
      .sort((first, second) => heightByBase[second] - heightByBase[first])
      .slice(0, 2);
  }

  async function readConflict(position) {
    const label = await app.readName('button', new RegExp(`^Position ${position},`));
    const [, forwardBase, forwardQ, reverseBase, reverseQ, result] = label.match(
      /, (\w) Q(\d+), (\w) Q(\d+), (\w),/,
    );
    return { forwardBase, reverseBase, forwardLead: forwardQ - reverseQ, result };
  }

  /** Reads a backup, which holds every stored record, including any that no screen shows. */
  async function countStoredRecords() {
    await app.press('tab', 'Settings');
    const { bytes } = await app.captureShare(() => pressButton(/^Back up library/));
    const readSection = section =>
      Object.values(unzipSync(bytes, { filter: ({ name }) => name.startsWith(section) })).map(
        entry => JSON.parse(strFromU8(entry)),
      );
    return {
      editCount: readSection('traces/').flatMap(trace => trace.edits).length,
      alignmentCount: readSection('alignments/').length,
    };
  }

  test('1. an empty library shows its hint and both buttons', async () => {
    await app.assertShown('heading', 'No traces yet');
    await app.assertShown('button', 'Import');
    await app.assertShown('button', 'Generate sample data');
  });

  test('2. an imported ABIF file is listed with its figures, and logged', async () => {
    await app.importFiles([READ_FILE]);
    await app.assertShown('button', /^read, .*200 bases.*mean Q40/);
    await app.press('tab', 'Log');
    await app.assertShown('group', /^Import: read\.ab1/);
  });

  test('3. a PNG named .ab1 is refused and adds no row', async () => {
    await app.importFiles([{ name: 'picture.ab1', bytes: PNG_BYTES }]);
    await app.assertTextShown(/Not a readable ABIF or SCF file/);
    await app.assertShown('heading', 'No traces yet');
  });

  test('4. Mott trimming shades the ends and sets the length of the FASTA', async () => {
    await openSampleTrace('Sample_F');
    await pressButton('Trim');
    await app.press('radio', 'Keep all');
    await pressButton('Apply trim');
    await app.waitUntilAbsent('heading', 'Trim settings');
    await app.assertTextShown(/kept 1–570$/);

    await pressButton('Trim');
    await app.press('radio', 'Mott');
    await app.typeText('Mott limit', '0.05');
    await pressButton('Apply trim');
    await app.waitUntilAbsent('heading', 'Trim settings');
    await app.assertTextShown(/kept 23–532$/);
    await app.assertTrimShadeShown();
    expect(parseFastaSequence(await exportFile('FASTA'))).toHaveLength(510);
  });

  test('5. the heterozygous site is flagged at a share of 0.33, but not at 0.9', async () => {
    await openSampleTrace('Sample_F');
    await app.tapBase(HETEROZYGOUS_BASE_NUMBER);
    const expectedCode = getExpectedCode(await listTwoTallestBases());
    await pressButton('Close');
    expect(await app.describeBase(HETEROZYGOUS_BASE_NUMBER)).toContain(
      `mixed peak, suggested ${expectedCode}`,
    );

    await pressButton('Back');
    await app.press('tab', 'Settings');
    await app.typeText('Mixed-peak share', '0.9');
    await app.press('tab', 'Library');
    await app.openTrace('Sample_F');
    expect(await app.describeBase(HETEROZYGOUS_BASE_NUMBER)).not.toContain('mixed peak');
  });

  test('6. an edit reaches the export, leaves the original intact and can be reverted', async () => {
    await app.importFiles([READ_FILE]);
    await app.openTrace('read');
    await pressInEditSheet(100, 'Change to N');
    expect(parseFastaSequence(await exportFile('FASTA'))).toBe(
      `${READ_CALLS.slice(0, 99)}N${READ_CALLS.slice(100)}`,
    );
    expect(Buffer.compare((await exportFile('Original file')).bytes, READ_FILE.bytes)).toBe(0);

    await pressInEditSheet(100, 'Revert all bases');
    expect(parseFastaSequence(await exportFile('FASTA'))).toBe(READ_CALLS);
  });

  test('7. the reverse read aligns in reverse, with differences in reference coordinates', async () => {
    await openSampleTrace('Sample_R');
    await app.alignToSavedReference('Sample reference');
    await app.assertShown('group', 'Orientation: Reverse');
    await app.assertShown('button', /^170, Substitution/);
    await app.assertShown('button', /^434, Substitution/);
  });

  test('8. the consensus settles conflicts by the quality gap', async () => {
    await app.generateSampleData();
    await app.mergePair('Sample_F', 'Sample_R');
    expect(Number((await app.readName('group', /^Overlap/)).replace(/\D/g, ''))).toBeGreaterThan(
      20,
    );

    const wideGap = await readConflict(193);
    expect(wideGap.forwardLead).toBeGreaterThanOrEqual(10);
    expect(wideGap.result).toBe(wideGap.forwardBase);

    const narrowGap = await readConflict(326);
    expect(Math.abs(narrowGap.forwardLead)).toBeLessThan(10);
    expect(narrowGap.result).toBe(getExpectedCode([narrowGap.forwardBase, narrowGap.reverseBase]));
  });

  test('9. the FASTQ has one Phred+33 character for each base', async () => {
    await app.importFiles([READ_FILE]);
    await app.openTrace('read');
    const [, sequence, , qualityLine] = (await exportFile('FASTQ')).text.split('\n');
    expect({ sequence, qualityLine }).toEqual({
      sequence: READ_CALLS,
      qualityLine: '?DINS'.repeat(40),
    });
  });

  test('10. import, alignment, consensus and export work offline', async () => {
    const { forward, reverse, reference } = createSampleData(1);
    await app.disableNetwork();
    await app.importFiles([forward, reverse]);
    await app.mergePair('Sample_F', 'Sample_R');
    await app.saveMergedPair();
    expect(parseFastaSequence(await exportFile('FASTA'))).toContain(
      reference.sequence.slice(50, 150),
    );
    await app.alignToText(reference.sequence);
    await app.assertShown('button', /^170, Substitution/);
  });

  test('11. deleting a trace removes its edits and alignments, and marks its consensus', async () => {
    await openSampleTrace('Sample_F');
    await pressInEditSheet(100, 'Change to N');
    await app.alignToSavedReference('Sample reference');
    await app.restart();
    await app.mergePair('Sample_F', 'Sample_R');
    await app.saveMergedPair();
    await app.restart();
    expect(await countStoredRecords()).toEqual({ editCount: 1, alignmentCount: 1 });

    await app.press('tab', 'Library');
    await app.selectTraces(['Sample_F']);
    await pressButton('Delete');
    await app.assertShown('heading', /^Delete .*\?$/);
    await pressButton('Delete');
    await app.waitUntilAbsent('heading', /^Delete .*\?$/);
    expect(await countStoredRecords()).toEqual({ editCount: 0, alignmentCount: 0 });

    await app.press('tab', 'Consensus');
    await pressButton(/^Sample,/);
    await app.assertShown('button', 'Forward read: Sample_F, deleted');
  });

  test('12. the exported log lists every action in time order', async () => {
    await app.importFiles([READ_FILE]);
    await app.openTrace('read');
    await pressInEditSheet(100, 'Change to N');
    await exportFile('FASTA');
    await pressInEditSheet(100, 'Revert all bases');
    await pressButton('Back');
    await app.press('tab', 'Log');
    const { text } = await app.captureShare(() => pressButton('Export as text'));
    expect(text.match(/(?<=\t)\w+(?=\t)/g)).toEqual(['Import', 'Edit', 'Export', 'Revert']);
  });
}
