import { openZipArchive } from '../../../src/domain/archives/openZipArchive';
import { ZipError } from '../../../src/domain/archives/zipFormat';
import { planZipImport } from '../../../src/domain/batches/planZipImport';
import { createRandom, drawInteger, drawSequence } from '../../../src/domain/sample/random';
import { buildZip } from '../../../test/buildZip';
import { getRunCount } from '../../../test/propertyRuns';

const LIMITS = { maximumEntryCount: 100, maximumEntryBytes: 65_536, maximumTotalBytes: 1024 ** 2 };
const BOUNDARY_VALUES = [0, 1, 0x7f, 0xff, 0xffff, 0x10000, 0x7fffffff, 0x80000000, 0xffffffff];

function drawArchive(random) {
  const texts = Array.from({ length: drawInteger(random, 1, 4) }, () =>
    drawSequence(random, drawInteger(random, 1, 400)),
  );
  const entries = texts.map((text, index) => ({
    name: `plate/read${index}.ab1`,
    bytes: Buffer.from(text),
    method: random() < 0.25 ? 0 : 8,
  }));
  return {
    texts,
    bytes: buildZip(entries, { hasDataDescriptors: random() < 0.5, isZip64: random() < 0.5 }),
  };
}

/** Truncates `bytes`, or overwrites a few fields with random bytes or boundary values. */
function damageBytes(random, bytes) {
  if (random() < 0.1) return bytes.subarray(0, drawInteger(random, 0, bytes.length - 1));
  const damaged = Buffer.from(bytes);
  for (let count = drawInteger(random, 1, 3); count > 0; count--) {
    const offset = drawInteger(random, 0, bytes.length - 4);
    if (random() < 0.5) damaged[offset] = drawInteger(random, 0, 255);
    else
      damaged.writeUInt32LE(
        BOUNDARY_VALUES[drawInteger(random, 0, BOUNDARY_VALUES.length - 1)],
        offset,
      );
  }
  return damaged;
}

/** Returns the texts that were read and the reasons for each refusal. Any other error propagates. */
async function readArchive(bytes) {
  const texts = [];
  const reasons = [];
  function recordRefusal(error) {
    if (!(error instanceof ZipError)) throw error;
    reasons.push(error.reason);
  }
  async function readBytes({ start, end }) {
    if (!(start >= 0 && start <= end && end <= bytes.length)) {
      throw new RangeError(`Range ${start}-${end} exceeds byteLength ${bytes.length}`);
    }
    return bytes.subarray(start, end);
  }

  const archive = await openZipArchive({ byteLength: bytes.length, readBytes }, LIMITS).catch(
    recordRefusal,
  );
  const { reads, ignoredEntries } = planZipImport(archive?.entries ?? []);
  for (const entry of [...reads.map(read => read.entry), ...ignoredEntries]) {
    await archive
      .readEntry(entry)
      .then(content => texts.push(Buffer.from(content).toString()), recordRefusal);
  }
  return { texts, reasons };
}

test('reads every intact archive', async () => {
  const random = createRandom(1);
  for (let run = 0; run < getRunCount(100, 5000); run++) {
    const { texts, bytes } = drawArchive(random);
    expect(await readArchive(bytes)).toEqual({ texts, reasons: [] });
  }
});

test('returns only intact content from a damaged archive, and refuses the rest with a cause', async () => {
  const random = createRandom(2);
  const archives = Array.from({ length: 100 }, () => drawArchive(random));
  const seenReasons = new Set();
  for (let run = 0; run < getRunCount(3000, 100_000); run++) {
    const original = archives[run % archives.length];
    const { texts, reasons } = await readArchive(damageBytes(random, original.bytes));
    expect(original.texts).toEqual(expect.arrayContaining(texts));
    expect(texts.length === original.texts.length || reasons.length > 0).toBe(true);
    reasons.forEach(reason => seenReasons.add(reason));
  }
  expect(seenReasons.size).toBe(6);
});
