import type { ExternalFile } from '../../device/services';
import { removeExtension } from '../../domain/batches/fileNames';
import { listOutcomes } from '../../domain/batches/importReport';
import { createSampleData } from '../../domain/sample/createSampleData';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';
import { ALL_ROWS } from '../../storage/sql';
import { importFiles } from '../import/importFiles';
import { saveReference } from '../references/saveReference';

/** Imports a simulated read pair like any other files, and saves its reference. */
export function generateSampleData(seed = Date.now()): AppThunk {
  return async (dispatch, _getState, { files, repository }) => {
    const { forward, reverse, reference } = createSampleData(seed);
    const baseNames = [
      removeExtension(forward.name),
      removeExtension(reverse.name),
      reference.name,
    ];
    const suffix = await repository.read(stores => findUnusedSuffix(stores, baseNames));

    const sampleFiles = [forward, reverse].map(({ name, bytes }): ExternalFile => ({
      name: `${removeExtension(name)}${suffix}.ab1`,
      byteLength: bytes.length,
      copyTo: destination => files.writeBytes(destination, bytes),
      release: async () => undefined,
    }));
    const report = await dispatch(importFiles(sampleFiles, { isSample: true }));
    if (listOutcomes(report, 'imported').length > 0) {
      await dispatch(saveReference({ ...reference, name: reference.name + suffix }));
    }
  };
}

/** Each set has its own random sequence, so the second and later sets are numbered: " (2)". */
async function findUnusedSuffix(stores: Stores, baseNames: readonly string[]): Promise<string> {
  const usedNames = new Set((await stores.references.listSaved()).map(({ name }) => name));
  for (const searchText of baseNames) {
    const traces = await stores.traceSummaries.list({ searchText }, 'name', ALL_ROWS);
    traces.forEach(({ name }) => usedNames.add(name));
  }
  for (let setNumber = 1; ; setNumber++) {
    const suffix = setNumber === 1 ? '' : ` (${setNumber})`;
    if (baseNames.every(name => !usedNames.has(name + suffix))) return suffix;
  }
}
