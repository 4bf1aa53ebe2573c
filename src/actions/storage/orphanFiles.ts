import type { Dependencies } from '../../state/store';

/** Returns the path of a trace's original, relative to the data directory. */
export function getSourceFilePath(id: string): string {
  return `traces/${id}`;
}

/**
 * Deletes those of `paths` that are in the orphan file journal, so never a file that a trace owns.
 * Never rejects: a path that fails stays in the journal for the next start.
 */
export async function deleteOrphanFiles(
  { files, repository }: Dependencies,
  paths: readonly string[],
): Promise<void> {
  try {
    const journalledPaths = new Set(await repository.read(stores => stores.orphanFiles.list()));
    const orphanPaths = paths.filter(path => journalledPaths.has(path));
    if (orphanPaths.length === 0) return;
    // The files go first, because on a full disk the journal cannot be written until they are gone.
    for (const path of orphanPaths) await files.deletePath({ area: 'data', path });
    await repository.write(async ({ orphanFiles }) => {
      for (const path of orphanPaths) await orphanFiles.remove(path);
    });
  } catch {
    // The journal is unchanged, so startApp retries.
  }
}
