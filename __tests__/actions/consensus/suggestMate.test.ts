import { suggestMate } from '../../../src/actions/consensus/suggestMate';
import { insertTestTrace } from '../../../test/insertTestTrace';
import { startTestApp } from '../../../test/testDevice';

test.each([
  ['clone7_F', ['clone7_R', 'clone8_R', 'clone77_R'], 'clone7_R'],
  ['clone7_R', ['clone7_F'], 'clone7_F'],
  ['0001_s3_F', ['0002_s3_R'], '0002_s3_R'],
  ['forward', ['reverse'], 'reverse'],
  ['clone7_F', ['clone8_R'], undefined],
  ['clone7_F', ['clone7_R', 'clone7_R'], undefined],
  ['plasmid', ['plasmid_R'], undefined],
])('the mate of %s among %j is %s', async (name, otherNames, expectedName) => {
  const { device, readStores } = await startTestApp();
  const trace = await insertTestTrace(device, { name, calls: 'ACGT' });
  for (const [index, otherName] of otherNames.entries()) {
    await insertTestTrace(device, { name: otherName, calls: 'A'.repeat(index + 1) });
  }
  const mate = await readStores(stores => suggestMate(stores, trace));
  expect(mate?.name).toBe(expectedName);
});
