import { XMLValidator } from 'fast-xml-parser';
import Papa from 'papaparse';
import { restoreLibrary } from '../../../src/actions/backup/restoreLibrary';
import { ALL_ROWS } from '../../../src/storage/sql';
import { exportEveryFile } from '../../../test/exportEveryFile';
import { startTestApp } from '../../../test/testDevice';
import { UNUSUAL_NAMES } from '../../../test/unusualNames';

const EXPORT_COUNT = 23;

const splitLines = text => text.split(/[\r\n\u2028]/);
const listTags = text => text.match(/<\/?\w+/g);
const parseCsv = (text: string) => Papa.parse<string[]>(text, { delimiter: ',' }).data;

/** Each function returns the part of a file that must not depend on any name. */
const STRUCTURE_GETTER_BY_EXTENSION = {
  fasta: text => splitLines(text).map(line => line.replace(/^>.+/, '>')),
  fastq: text => splitLines(text).map((line, index) => (index % 4 === 0 ? line[0] : line)),
  csv: text => parseCsv(text).map(row => row.length),
  txt: text => splitLines(text).length,
  pdf: listTags,
  svg: listTags,
};

function listTexts({ sharedFiles }, extension) {
  const texts = sharedFiles
    .filter(({ name }) => name.endsWith(`.${extension}`))
    .map(({ text }) => text);
  expect(texts).not.toEqual([]);
  return texts;
}

let plainDevice;
beforeAll(async () => {
  plainDevice = await exportEveryFile('plain');
});

describe.each(Object.entries(UNUSUAL_NAMES))('with %s in every name', (_description, name) => {
  let device;
  beforeAll(async () => {
    device = await exportEveryFile(name);
  });

  test('each file name is one safe path segment', () => {
    const safePath = expect.stringMatching(/^temporary\/[\w-]+\/[^./][^/\\\s<>"?#%]*\.\w+$/);
    expect([...device.blobsByArea.cache.keys()]).toEqual(Array(EXPORT_COUNT).fill(safePath));
  });

  test.each(Object.entries(STRUCTURE_GETTER_BY_EXTENSION))(
    'each .%s file has the same structure as with a plain name',
    (extension, getStructure) => {
      expect(listTexts(device, extension).map(getStructure)).toEqual(
        listTexts(plainDevice, extension).map(getStructure),
      );
    },
  );

  test('no CSV cell is a formula', () => {
    const cells = listTexts(device, 'csv').map(parseCsv).flat(2);
    expect(cells.filter(cell => cell.startsWith('='))).toEqual([]);
  });

  test('the figure is well-formed XML', () => {
    expect(XMLValidator.validate(listTexts(device, 'svg')[0])).toBe(true);
  });

  test('the backup restores the names unchanged', async () => {
    const app = await startTestApp();
    await app.dispatch(restoreLibrary(app.device.createExternalFile(device.sharedFiles.at(-1))));
    const traces = await app.readStores(stores => stores.traceSummaries.list({}, 'name', ALL_ROWS));
    expect(traces).toMatchObject([{ name }, { name }, { name }]);
  });
});

test('a FASTA header retains emoji and accents', async () => {
  const [fasta] = listTexts(await exportEveryFile(UNUSUAL_NAMES.emoji), 'fasta');
  expect(splitLines(fasta)[0]).toBe('>clone_🧬_№7_é bases 1-402');
});
