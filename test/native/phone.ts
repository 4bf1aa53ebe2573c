const IOS_CONTAINER = '/var/mobile/Containers/Data/Application/6F1C';
const ANDROID_CONTAINER = '/data/user/0/app.dyeline';

const DIRECTORIES_BY_PLATFORM = {
  ios: {
    documents: `${IOS_CONTAINER}/Documents`,
    library: `${IOS_CONTAINER}/Library`,
    caches: `${IOS_CONTAINER}/Library/Caches`,
    temporary: `${IOS_CONTAINER}/tmp`,
  },
  android: {
    documents: `${ANDROID_CONTAINER}/files`,
    caches: `${ANDROID_CONTAINER}/cache`,
    temporary: `${ANDROID_CONTAINER}/cache`,
  },
};

function createPhoneState(platform) {
  const directories = DIRECTORIES_BY_PLATFORM[platform];
  return {
    isIos: platform === 'ios',
    directories,
    directoryPaths: new Set(Object.values(directories)),
    bytesByPath: new Map(),
    bytesByContentUri: new Map(),
    backupExcludedPaths: new Set(),
    isDiskFull: false,
    reportedFreeBytes: 8e9,
    /** What the user selects in the next picker. Empty means that they cancel. */
    filesToPick: [],
    isPickerOpen: false,
    isShareCancelled: false,
    sharedFiles: [],
    isPdfRenderingBroken: false,
    /** Null when the clipboard holds an image. */
    clipboardText: '',
    initialUrl: null,
    urlListeners: new Set(),
    appStateListeners: new Set(),
    pendingContent: { documents: [], texts: [] },
  };
}

/** The operating system's state, shared by the doubles of the native libraries. */
export const phone = createPhoneState('ios');

export function resetPhone(platform) {
  Object.assign(phone, createPhoneState(platform));
}

export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Both platforms still report some free space when writes begin to fail. */
export function fillDisk(reportedFreeBytes = 20e6) {
  Object.assign(phone, { isDiskFull: true, reportedFreeBytes });
}
