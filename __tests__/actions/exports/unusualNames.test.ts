import { shareOriginalFile } from '../../../src/actions/exports/shareOriginalFile';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import {
  alignToTemplate,
  exportFile,
  saveTestConsensus,
  TEMPLATE,
} from '../../../test/exportFixtures';
import { startTestApp } from '../../../test/testDevice';
import { UNUSUAL_NAMES } from '../../../test/unusualNames';

const FORMATS = ['fasta', 'fastq', 'qualityCsv', 'alignmentReport', 'pdf'];

/** Gives `name` to both traces, their files and samples, the consensus and the reference. */
async function exportEveryFormat(kind, name) {
  const app = await startTestApp();
  const fields = { name, run: { sampleName: name } };
  const consensus = await saveTestConsensus(
    app,
    { ...fields, calls: TEMPLATE },
    { ...fields, calls: reverseComplement(`${TEMPLATE.slice(0, 59)}N${TEMPLATE.slice(60)}`) },
    name,
  );
  const traceId = consensus.sources[0].id;
  const source = { kind, id: kind === 'trace' ? traceId : consensus.id };
  await alignToTemplate(app, source, name);

  const textByFormat = {};
  for (const format of FORMATS) textByFormat[format] = (await exportFile(app, source, format)).text;
  await app.dispatch(shareOriginalFile(traceId));
  return { ...textByFormat, filePaths: [...app.device.blobsByArea.cache.keys()] };
}

function splitLines(text) {
  return text.split(/[\r\n\u2028]/);
}

describe.each(['trace', 'consensus'])('a %s', kind => {
  let plainExports;
  beforeAll(async () => {
    plainExports = await exportEveryFormat(kind, 'plain');
  });

  describe.each(Object.entries(UNUSUAL_NAMES))('with %s in its names', (_description, name) => {
    let actualExports;
    beforeAll(async () => {
      actualExports = await exportEveryFormat(kind, name);
    });

    test('is shared under file names of one safe path segment', () => {
      const safePath = expect.stringMatching(/^temporary\/[\w-]+\/[^./][^/\\\s<>"?#%]*\.\w+$/);
      expect(actualExports.filePaths).toEqual(Array(FORMATS.length + 1).fill(safePath));
    });

    test.each(['fasta', 'fastq', 'qualityCsv'])('changes only the first line of %s', format => {
      expect(splitLines(actualExports[format]).slice(1)).toEqual(
        splitLines(plainExports[format]).slice(1),
      );
    });

    test('adds no line to the alignment report', () => {
      expect(splitLines(actualExports.alignmentReport)).toHaveLength(
        splitLines(plainExports.alignmentReport).length,
      );
    });

    test('adds no tag to the PDF', () => {
      expect(actualExports.pdf.match(/<\/?\w+/g)).toEqual(plainExports.pdf.match(/<\/?\w+/g));
    });
  });
});

test('a FASTA header retains emoji and accents', async () => {
  const { fasta } = await exportEveryFormat('trace', UNUSUAL_NAMES.emoji);
  expect(splitLines(fasta)[0]).toBe('>clone_🧬_№7_é bases 1-120');
});
