// How each operating system delivers another app's files to Dyeline.
import { pathToFileURL } from 'node:url';
import { phone } from './phone';

/** Copies `file` into an inbox and returns its URL, with accents decomposed as Foundation does. */
export function copyToIosInbox(file, inboxDirectory = `${phone.directories.documents}/Inbox`) {
  const preferredPath = `${inboxDirectory}/${file.name.normalize('NFD')}`;
  const path = phone.bytesByPath.has(preferredPath)
    ? preferredPath.replace(/(\.\w+)$/, '-1$1')
    : preferredPath;
  phone.directoryPaths.add(inboxDirectory);
  phone.bytesByPath.set(path, file.bytes);
  return pathToFileURL(path).href;
}

export function getIosTemporaryInbox() {
  return `${phone.directories.temporary}/app.dyeline-Inbox`;
}

/** The URI says nothing of the name, and stops resolving if it is percent-decoded. */
export function provideAndroidDocument(file) {
  const uri = `content://downloads/document/msf%3A${phone.bytesByContentUri.size}`;
  phone.bytesByContentUri.set(uri, file.bytes);
  return { uri, name: file.name, size: file.bytes.length };
}

/** Arranges a cold start: call it before the services are created. */
export function launchWithFiles(files) {
  if (phone.isIos) [phone.initialUrl] = files.map(file => copyToIosInbox(file));
  else phone.pendingContent.documents.push(...files.map(provideAndroidDocument));
}

export function sendFilesToRunningApp(files) {
  if (phone.isIos) {
    files.map(file => copyToIosInbox(file)).forEach(emitOpenedUrl);
  } else {
    phone.pendingContent.documents.push(...files.map(provideAndroidDocument));
    resumeApp();
  }
}

export function emitOpenedUrl(url) {
  phone.urlListeners.forEach(listener => listener({ url }));
}

export function resumeApp() {
  for (const appState of ['background', 'active']) {
    phone.appStateListeners.forEach(listener => listener(appState));
  }
}
