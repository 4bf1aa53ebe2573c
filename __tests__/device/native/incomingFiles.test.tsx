import { PLATFORMS, setUpPhone } from '../../../test/native/setUpPhone';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createNativeServices } from '../../../src/device/native/createNativeServices';
import { nativeFileSystem } from '../../../src/device/native/nativeFileSystem';
import {
  copyToIosInbox,
  emitOpenedUrl,
  getIosTemporaryInbox,
  launchWithFiles,
  resumeApp,
  sendFilesToRunningApp,
} from '../../../test/native/otherApps';
import { phone } from '../../../test/native/phone';

const FORWARD = { name: 'Müller #1 F.ab1', bytes: Uint8Array.of(1, 2) };
const REVERSE = { name: 'Müller #1 R.ab1', bytes: Uint8Array.of(3) };
const DESTINATION = { area: 'cache', path: 'temporary/1/import' };

async function subscribeToFiles(incomingFiles = createNativeServices().incomingFiles) {
  const deliveries = [];
  const unsubscribe = incomingFiles.subscribe(files => deliveries.push(files));
  await flushPromises();
  return { deliveries, unsubscribe };
}

/** Waits for pending deliveries, and returns the file names of each. */
async function listDeliveredNames({ deliveries }) {
  await flushPromises();
  return deliveries.map(files => files.map(file => file.name));
}

async function readFirstDeliveredFile({ deliveries }) {
  await deliveries[0][0].copyTo(DESTINATION);
  return nativeFileSystem.readBytes(DESTINATION);
}

describe.each(PLATFORMS)('on %s', platform => {
  setUpPhone(platform);

  test('delivers nothing on an ordinary launch', async () => {
    expect(await listDeliveredNames(await subscribeToFiles())).toEqual([]);
  });

  test('delivers all files of a cold start together, under their real names', async () => {
    launchWithFiles([FORWARD, REVERSE]);
    expect(await listDeliveredNames(await subscribeToFiles())).toEqual([
      [FORWARD.name, REVERSE.name],
    ]);
  });

  test('delivers all files of a warm start together, under their real names', async () => {
    const subscription = await subscribeToFiles();
    sendFilesToRunningApp([FORWARD, REVERSE]);
    expect(await listDeliveredNames(subscription)).toEqual([[FORWARD.name, REVERSE.name]]);
  });

  test("delivers a file's content", async () => {
    launchWithFiles([FORWARD]);
    expect(await readFirstDeliveredFile(await subscribeToFiles())).toEqual(FORWARD.bytes);
  });

  test('does not repeat a file for a second subscription', async () => {
    launchWithFiles([FORWARD]);
    const { incomingFiles } = createNativeServices();
    (await subscribeToFiles(incomingFiles)).unsubscribe();
    expect(await listDeliveredNames(await subscribeToFiles(incomingFiles))).toEqual([]);
  });

  test('does not repeat a file after the JavaScript bundle reloads', async () => {
    launchWithFiles([FORWARD]);
    await subscribeToFiles(createNativeServices().incomingFiles);
    const subscription = await subscribeToFiles(createNativeServices().incomingFiles);
    expect(await listDeliveredNames(subscription)).toEqual([]);
  });

  test('does not repeat a file when the app returns to the foreground', async () => {
    launchWithFiles([FORWARD]);
    const subscription = await subscribeToFiles();
    resumeApp();
    expect(await listDeliveredNames(subscription)).toEqual([[FORWARD.name]]);
  });

  test('delivers a file again, under the same name, when the user opens it again', async () => {
    launchWithFiles([FORWARD]);
    const subscription = await subscribeToFiles();
    sendFilesToRunningApp([FORWARD]);
    expect(await listDeliveredNames(subscription)).toEqual([[FORWARD.name], [FORWARD.name]]);
  });

  test('buffers a file that arrives before the first subscription', async () => {
    const { incomingFiles } = createNativeServices();
    sendFilesToRunningApp([FORWARD]);
    await flushPromises();
    expect(await listDeliveredNames(await subscribeToFiles(incomingFiles))).toEqual([
      [FORWARD.name],
    ]);
  });

  test('retains a file when its subscriber unsubscribes before the delivery', async () => {
    launchWithFiles([FORWARD]);
    const { incomingFiles } = createNativeServices();
    const unsubscribe = incomingFiles.subscribe(jest.fn());
    unsubscribe();
    await flushPromises();
    expect(await listDeliveredNames(await subscribeToFiles(incomingFiles))).toEqual([
      [FORWARD.name],
    ]);
  });

  test('leaves no system copy after a file is released', async () => {
    launchWithFiles([FORWARD]);
    const { deliveries } = await subscribeToFiles();
    await deliveries[0][0].release();
    expect(phone.bytesByPath.size).toBe(0);
  });
});

describe('on Android only', () => {
  setUpPhone('android');

  test('delivers shared text as a file', async () => {
    phone.pendingContent.texts.push('>insert\nACGT');
    const bytes = await readFirstDeliveredFile(await subscribeToFiles());
    expect(Buffer.from(bytes).toString()).toBe('>insert\nACGT');
  });
});

describe('on iOS only', () => {
  setUpPhone('ios');

  test('delivers a launch file from the temporary inbox', async () => {
    phone.initialUrl = copyToIosInbox(FORWARD, getIosTemporaryInbox());
    expect(await listDeliveredNames(await subscribeToFiles())).toEqual([[FORWARD.name]]);
  });

  test('delivers a later file from the temporary inbox', async () => {
    const subscription = await subscribeToFiles();
    emitOpenedUrl(copyToIosInbox(FORWARD, getIosTemporaryInbox()));
    expect(await listDeliveredNames(subscription)).toEqual([[FORWARD.name]]);
  });
});
