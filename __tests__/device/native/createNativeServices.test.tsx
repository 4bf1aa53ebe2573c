import { PLATFORMS, setUpPhone } from '../../../test/native/setUpPhone';
import { screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { createNativeServices } from '../../../src/device/native/createNativeServices';
import { findTraceRow, importFiles, openTrace } from '../../../test/libraryActions';
import { launchWithFiles } from '../../../test/native/otherApps';
import { fillDisk, phone } from '../../../test/native/phone';
import { captureSharedFile, pressButton, renderApp } from '../../../test/renderApp';
import { buildAbifBytes } from '../../../test/traceBuilders';

const CALLS = 'ACGTTGCAAGGCTTACCGATAGCTAGGATCCATGCAAGTC';
const TRACE_FILE = { name: 'clone #7.ab1', bytes: buildAbifBytes({ calls: CALLS }) };

const launchPhoneApp = () => renderApp({ services: createNativeServices() });

async function exportTrace(formatLabel) {
  await openTrace('clone #7');
  await pressButton('Export');
  const sharedFile = await captureSharedFile(phone, () =>
    pressButton(new RegExp(`^${formatLabel}`)),
  );
  await screen.findByText(/ exported$/);
  return sharedFile;
}

describe.each(PLATFORMS)('the app on %s', platform => {
  setUpPhone(platform);

  test('imports a picked trace and shares its FASTA', async () => {
    await launchPhoneApp();
    await importFiles(phone, [TRACE_FILE]);
    expect(await exportTrace('FASTA')).toEqual({
      name: 'clone_7.fasta',
      type: 'text/plain',
      text: expect.stringMatching(new RegExp(`^>clone.*\n${CALLS}\n$`)),
    });
  });

  test('imports the trace that launched it and shares its PDF', async () => {
    launchWithFiles([TRACE_FILE]);
    await launchPhoneApp();
    expect(await exportTrace('PDF')).toMatchObject({
      type: 'application/pdf',
      text: expect.stringContaining('clone #7'),
    });
  });

  test('stores only the original trace of a zip', async () => {
    launchWithFiles([
      { name: 'plate.zip', bytes: zipSync({ [TRACE_FILE.name]: TRACE_FILE.bytes }) },
    ]);
    await launchPhoneApp();
    await findTraceRow('clone #7');
    await screen.findByRole('button', { name: 'Import', busy: false });
    expect([...phone.bytesByPath.values()]).toEqual([TRACE_FILE.bytes]);
  });

  test('reports a full disk and stores no file', async () => {
    await launchPhoneApp();
    fillDisk();
    await importFiles(phone, [TRACE_FILE]);
    expect(await screen.findByText(/Not enough storage space/)).toBeOnTheScreen();
    expect(phone.bytesByPath.size).toBe(0);
  });
});
