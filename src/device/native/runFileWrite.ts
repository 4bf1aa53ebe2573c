import { getFSInfo, mkdir } from '@dr.pogodin/react-native-fs';
import { StorageFullError } from '../../domain/userError';
import type { FileLocation } from '../fileSystem';
import { resolvePath, splitPath } from './paths';

/** Both platforms refuse an app's writes before the free space that they report reaches zero. */
const MINIMUM_FREE_BYTES = 64 * 1024 * 1024;

/** NSFileWriteOutOfSpaceError, as react-native-fs formats it. */
const IOS_OUT_OF_SPACE_CODE = 'NSCocoaErrorDomain:640';

/** Creates the parent directory of `destination`, then calls `write` with its absolute path. */
export async function runFileWrite(
  destination: FileLocation,
  write: (absolutePath: string) => Promise<void>,
): Promise<void> {
  const absolutePath = resolvePath(destination);
  await mkdir(splitPath(absolutePath).directory).catch(rethrowWriteError);
  await write(absolutePath).catch(rethrowWriteError);
}

/**
 * Rethrows `error`, as StorageFullError when the disk is full. Some failures do not state their
 * cause (iOS reports every failed writeFile as ENOENT), so the free space decides those.
 */
export async function rethrowWriteError(error: Error & { code?: string }): Promise<never> {
  const isDiskFull =
    error.code === IOS_OUT_OF_SPACE_CODE ||
    /\bENOSPC\b/.test(error.message) ||
    (await getFSInfo()).freeSpace < MINIMUM_FREE_BYTES;
  throw isDiskFull ? new StorageFullError() : error;
}
