import { copyFile, moveFile, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { uuid } from 'expo';
import type { ExternalFile } from '../services';
import { splitPath } from './paths';
import { runFileWrite } from './runFileWrite';

interface AndroidDocument {
  /** A content:// URI. */
  uri: string;
  name: string | null;
  size: number | null;
}

/** Android lends the app a document without copying it, so there is nothing to release. */
export function wrapAndroidDocument({ uri, name, size }: AndroidDocument): ExternalFile {
  return {
    name: name ?? 'Unnamed file',
    byteLength: size,
    copyTo: destination => runFileWrite(destination, path => copyFile(uri, path)),
    release: async () => undefined,
  };
}

/**
 * Moves the copy that iOS made for the app out of its inbox. The picker's inbox is emptied after
 * about a minute, and Documents/Inbox is backed up and renames a later file of the same name.
 * iOS clears the temporary directory if the app is killed before `release`.
 */
export async function claimIosInboxFile(
  inboxPath: string,
  byteLength: number | null,
): Promise<ExternalFile> {
  const temporaryPath = `${TemporaryDirectoryPath}/${uuid.v4()}`;
  // A file that cannot be moved is still delivered, so that its import reports any failure.
  const sourcePath = await moveFile(inboxPath, temporaryPath).then(
    () => temporaryPath,
    () => inboxPath,
  );
  return {
    // Foundation decomposes accented letters in file URLs.
    name: splitPath(inboxPath).fileName.normalize('NFC'),
    byteLength,
    copyTo: destination => runFileWrite(destination, path => moveFile(sourcePath, path)),
    release: () => unlink(sourcePath).catch(() => undefined),
  };
}
