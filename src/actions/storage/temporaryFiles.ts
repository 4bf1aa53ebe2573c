import type { FileLocation } from '../../device/fileSystem';
import type { Services } from '../../device/services';

const TEMPORARY_DIRECTORY: FileLocation = { area: 'cache', path: 'temporary' };

/** Returns an unused location whose last segment is `fileName`. The next start deletes it. */
export function createTemporaryLocation({ createId }: Services, fileName: string): FileLocation {
  return { area: 'cache', path: `${TEMPORARY_DIRECTORY.path}/${createId()}/${fileName}` };
}

/** Deletes one temporary file, or all of them. Never rejects, because the next start retries. */
export async function deleteTemporaryFiles(
  { files }: Services,
  location: FileLocation = TEMPORARY_DIRECTORY,
): Promise<void> {
  await files.deletePath(location).catch(() => undefined);
}
