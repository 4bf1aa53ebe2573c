import type { FileLocation } from '../../device/fileSystem';
import type { Dependencies } from '../../state/store';
import { deleteOrphanFiles } from '../storage/orphanFiles';

/** A reserved trace id, and the location for that trace's original file. */
export interface SourceFile {
  traceId: string;
  location: FileLocation;
}

/**
 * Journals a new path before `operation` writes to it, and deletes the file afterwards unless a
 * trace was inserted for it. After a crash, the next start deletes it.
 */
export async function withSourceFile<Result>(
  dependencies: Dependencies,
  operation: (sourceFile: SourceFile) => Promise<Result>,
): Promise<Result> {
  const { createId, repository } = dependencies;
  const traceId = createId();
  const path = `traces/${traceId}`;
  await repository.write(stores => stores.orphanFiles.add(path));
  try {
    return await operation({ traceId, location: { area: 'data', path } });
  } finally {
    await deleteOrphanFiles(dependencies, [path]);
  }
}
