import { importReference } from '../../src/actions/references/importReference';
import { pickReferenceFile } from '../../src/actions/references/pickReferenceFile';
import { startTestApp } from '../../test/testDevice';

const TWO_RECORDS = Buffer.from('>first\nACGT\n>second\nTTGA\n');

test('importing a file saves each record as its own reference', async () => {
  const { dispatch, readStores } = await startTestApp();
  await dispatch(importReference('two.fasta', TWO_RECORDS));
  const saved = await readStores(stores => stores.references.listSaved());
  expect(saved.map(reference => reference.name).sort()).toEqual(['first', 'second']);
});

test('importing a file again adds nothing', async () => {
  const { dispatch } = await startTestApp();
  const imported = await dispatch(importReference('two.fasta', TWO_RECORDS));
  expect(await dispatch(importReference('two.fasta', TWO_RECORDS))).toEqual(
    imported.map(reference => ({ ...reference, isDuplicate: true })),
  );
});

test('a refused file leaves no temporary copy', async () => {
  const { dispatch, device } = await startTestApp();
  device.filesToPick.push({ name: 'notes.txt', bytes: Buffer.from('Hello') });
  await expect(dispatch(pickReferenceFile())).rejects.toMatchObject({ reason: 'invalidCharacter' });
  expect(device.blobsByArea.cache.size).toBe(0);
});
