import type { Dependencies } from '../../state/store';

/** Deletes journalled files. Never rejects: a path that fails stays journalled for the next start. */
export async function deleteOrphanFiles(
  { files, repository }: Dependencies,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) {
    await files
      .deletePath({ area: 'data', path })
      .then(() => repository.write(stores => stores.orphanFiles.remove(path)))
      .catch(() => undefined);
  }
}
