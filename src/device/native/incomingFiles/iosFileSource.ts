import { DocumentDirectoryPath, exists, readDir } from '@dr.pogodin/react-native-fs';
import { Linking } from 'react-native';
import type { ExternalFile } from '../../services';
import { claimIosInboxFile } from '../externalFiles';
import { parseFileUrl } from '../paths';
import type { IncomingFileSource } from './createIncomingFiles';

/** The app registers no URL scheme, so every URL from Linking is a copy of a file in an inbox. */
export function createIosFileSource(): IncomingFileSource {
  const openedUrls: string[] = [];
  return {
    addChangeListener(listener) {
      Linking.addEventListener('url', ({ url }) => {
        openedUrls.push(url);
        listener();
      });
    },

    async takeFiles() {
      const initialUrl = await Linking.getInitialURL();
      const urls = [...(initialUrl ? [initialUrl] : []), ...openedUrls.splice(0)];
      const files: ExternalFile[] = [];
      for (const path of [...urls.map(parseFileUrl), ...(await listInboxPaths())]) {
        // Claiming moves the file, so a path that is reported again no longer exists.
        if (await exists(path)) files.push(await claimIosInboxFile(path, null));
      }
      return files;
    },
  };
}

/** Linking reports only the first file of a launch, and none that arrives while the bundle loads. */
async function listInboxPaths(): Promise<string[]> {
  const inboxDirectory = `${DocumentDirectoryPath}/Inbox`;
  if (!(await exists(inboxDirectory))) return [];
  return (await readDir(inboxDirectory)).map(entry => entry.path);
}
