import { buf as computeCrc32 } from 'crc-32';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { backUpLibrary } from '../../../src/actions/backup/backUpLibrary';
import { restoreLibrary } from '../../../src/actions/backup/restoreLibrary';
import { BACKUP_MANIFEST_NAME } from '../../../src/domain/backup/backupFormat';
import { createRandom } from '../../../src/domain/sample/random';
import { UserError } from '../../../src/domain/userError';
import { assertLibraryIsConsistent, dumpLibrary } from '../../../test/libraryState';
import { createPopulatedLibrary } from '../../../test/populatedLibrary';
import { getRunCount } from '../../../test/propertyRuns';
import { drawItem } from '../../../test/sequenceMutations';
import { startTestApp } from '../../../test/testDevice';

const REPLACEMENT_VALUES = ['-1', '0', '1e9', '0.5', 'null', '"x"', '[]'];
const JSON_SCALAR_PATTERN = /(?<=":)("[^"]*"|[\d.]+|true|false|null)/g;

/** Replaces one value in a trace's or reference's entry, and updates the manifest to match. */
function damageOneValue(random, backupBytes) {
  const entries = unzipSync(backupBytes);
  const entryName = drawItem(
    random,
    Object.keys(entries).filter(name => /^(traces|references|batches)\//.test(name)),
  );
  const text = strFromU8(entries[entryName]);
  const { 0: value, index } = drawItem(random, [...text.matchAll(JSON_SCALAR_PATTERN)]);
  entries[entryName] = strToU8(
    text.slice(0, index) + drawItem(random, REPLACEMENT_VALUES) + text.slice(index + value.length),
  );

  const manifest = JSON.parse(strFromU8(entries[BACKUP_MANIFEST_NAME]));
  manifest.crc32ByEntryName[entryName] = computeCrc32(entries[entryName]) >>> 0;
  return zipSync(
    { ...entries, [BACKUP_MANIFEST_NAME]: strToU8(JSON.stringify(manifest)) },
    { level: 0 },
  );
}

test('a backup with a damaged value restores consistently, or is refused and changes nothing', async () => {
  const source = await createPopulatedLibrary();
  await source.dispatch(backUpLibrary());
  const random = createRandom(1);

  for (let runIndex = 0; runIndex < getRunCount(40, 1000); runIndex++) {
    const bytes = damageOneValue(random, source.device.sharedFiles[0].bytes);
    const app = await startTestApp();
    const emptyState = await dumpLibrary(app.device);
    try {
      await app.dispatch(
        restoreLibrary(app.device.createExternalFile({ name: 'backup.zip', bytes })),
      );
    } catch (error) {
      expect(error).toBeInstanceOf(UserError);
      expect(await dumpLibrary(app.device)).toEqual(emptyState);
    }
    await assertLibraryIsConsistent(app);
    app.device.driver.destroy();
  }
});
