import type { FileLocation } from '../../device/fileSystem';
import type { Dependencies } from '../../state/store';
import { deleteOrphanFiles, getSourceFilePath } from '../storage/orphanFiles';

/** A new trace id, and the location for that trace's original file. */
export interface SourceFile {
  traceId: string;
  location: FileLocation;
}

export function createSourceFile({ createId }: Dependencies): SourceFile {
  const traceId = createId();
  return { traceId, location: { area: 'data', path: getSourceFilePath(traceId) } };
}

/**
 * Journals the paths before `operation` writes to them, and afterwards deletes each file for which
 * no trace was inserted. After a crash, the next start deletes them.
 */
export async function withSourceFiles<Result>(
  dependencies: Dependencies,
  sourceFiles: readonly SourceFile[],
  operation: () => Promise<Result>,
): Promise<Result> {
  const paths = sourceFiles.map(({ location }) => location.path);
  await dependencies.repository.write(async ({ orphanFiles }) => {
    for (const path of paths) await orphanFiles.add(path);
  });
  try {
    return await operation();
  } finally {
    await deleteOrphanFiles(dependencies, paths);
  }
}
