import { FAULT_KINDS, injectFault } from '../../test/injectFault';
import { ATOMIC_ACTIONS, INCREMENTAL_ACTIONS } from '../../test/libraryActionCases';
import { assertLibraryIsConsistent, dumpLibrary } from '../../test/libraryState';
import { createPopulatedLibrary } from '../../test/populatedLibrary';
import { createTestDevice, startTestApp } from '../../test/testDevice';

let template;

beforeAll(async () => {
  // With a fixed clock and fixed ids, two runs of an action give identical rows.
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'] });
  template = await createPopulatedLibrary();
});

/** Runs an action on a copy of the template with one fault, then restarts the app. */
async function runWithFault({ prepare, run }, kind, faultIndex) {
  const device = await createTestDevice(template.device);
  let idCount = 0;
  device.services.createId = () => `id-${idCount++}`;
  const context = { ...template, ...(await startTestApp(device)) };
  const preparedValue = await prepare?.(context);
  const initialState = await dumpLibrary(device);

  const removeFault = injectFault(device, kind, faultIndex);
  const [{ status }] = await Promise.allSettled([context.dispatch(run(context, preparedValue))]);
  const callCount = removeFault();
  await device.driver.close();

  await assertLibraryIsConsistent(await startTestApp(device));
  const state = await dumpLibrary(device);
  device.driver.destroy();
  return { initialState, state, callCount, hasFailed: status === 'rejected' };
}

async function runWithEachFault(action, assertOutcome) {
  const faultFreeOutcome = await runWithFault(action, 'ioError', Infinity);
  expect(faultFreeOutcome.hasFailed).toBe(false);
  expect(faultFreeOutcome.state).not.toEqual(faultFreeOutcome.initialState);
  for (const kind of FAULT_KINDS) {
    for (let faultIndex = 0; faultIndex < faultFreeOutcome.callCount; faultIndex++) {
      assertOutcome(await runWithFault(action, kind, faultIndex), faultFreeOutcome.state);
    }
  }
}

function listRecordIds({ records }) {
  return [...records.traces, ...records.reference_sequences, ...records.results].map(row => row.id);
}

test.each(Object.keys(ATOMIC_ACTIONS))(
  '%s completes with its log entry, or fails and changes nothing',
  name =>
    runWithEachFault(ATOMIC_ACTIONS[name], ({ initialState, state, hasFailed }, completedState) => {
      expect(state).toEqual(hasFailed ? initialState : completedState);
    }),
);

test.each(Object.keys(INCREMENTAL_ACTIONS))('%s logs exactly the records that it adds', name =>
  runWithEachFault(INCREMENTAL_ACTIONS[name], ({ initialState, state }) => {
    const loggedIds = state.log
      .slice(initialState.log.length)
      .flatMap(entry => entry.target_id ?? []);
    expect(listRecordIds(state).sort()).toEqual(
      [...listRecordIds(initialState), ...loggedIds].sort(),
    );
  }),
);
