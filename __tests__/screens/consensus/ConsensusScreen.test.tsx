import { screen } from '@testing-library/react-native';
import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { complementCode } from '../../../src/domain/sequence/iupac';
import { mergePair, pickRead, saveMergedPair } from '../../../test/consensusActions';
import { insertTestTrace } from '../../../test/insertTestTrace';
import { buildPairOptions, LEFT_FLANK, RIGHT_FLANK } from '../../../test/readPairs';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { createTestDevice } from '../../../test/testDevice';

const PAIR = buildPairOptions({ call: 'A' }, { call: 'C' });

async function renderWithPair(reverseCalls = PAIR.reverse.calls) {
  const device = await createTestDevice();
  await insertTestTrace(device, PAIR.forward);
  await insertTestTrace(device, { ...PAIR.reverse, calls: reverseCalls });
  return renderApp(device);
}

async function renderMergedPair(reverseCalls?) {
  const device = await renderWithPair(reverseCalls);
  await mergePair('clone_F', 'clone_R');
  return device;
}

describe('with one read picked', () => {
  beforeEach(async () => {
    await renderWithPair();
    await pressControl('tab', 'Consensus');
    await pickRead('Forward', 'clone_F');
  });

  test('one tap on the offered mate merges the pair', async () => {
    await pressButton('clone_R, Use as the reverse read');
    expect(await screen.findByLabelText('Overlap: 121')).toBeOnTheScreen();
  });

  test('the same trace cannot be the other read', async () => {
    await pressButton(/^Reverse read:/);
    expect(
      await screen.findByRole('radio', { name: 'clone_F, Already the forward read' }),
    ).toBeDisabled();
  });
});

test('lists a conflict with both calls, the result and the reason', async () => {
  await renderMergedPair();
  const name = 'Position 61, A Q40, C Q40, M, Quality does not settle it';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('copies the sequence with a settled base', async () => {
  const device = await renderMergedPair();
  await pressButton('Use C');
  await screen.findByText('Settled as C');
  await pressControl('radio', 'Sequence');
  await pressButton('Copy consensus');
  expect(device.clipboardText).toBe(`${LEFT_FLANK}C${RIGHT_FLANK}`);
});

test('Undo brings a settled conflict back', async () => {
  await renderMergedPair();
  await pressButton('Use C');
  await pressButton('Undo');
  expect(await screen.findByText('Quality does not settle it')).toBeOnTheScreen();
});

test.each([
  ['Reads do not overlap', drawSequence(createRandom(5), PAIR.reverse.calls.length)],
  ['Both reads are from the same strand', PAIR.forward.calls],
])('says "%s" and offers no Save', async (message, reverseCalls) => {
  await renderMergedPair(reverseCalls);
  await screen.findByText(message);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

describe('Merge anyway', () => {
  beforeEach(async () => {
    const calls = Array.from(PAIR.reverse.calls, (call, index) =>
      index % 10 === 5 ? complementCode(call) : call,
    );
    await renderMergedPair(calls.join(''));
    await screen.findByText('These reads look like different samples');
    await pressButton('Merge anyway');
    await screen.findByText('Merged anyway');
  });

  test('is noted in the saved record', async () => {
    await saveMergedPair();
    expect(screen.getByText('Merged anyway')).toBeOnTheScreen();
  });

  test('is noted in the log', async () => {
    await pressControl('tab', 'Log');
    expect(await screen.findByText(/merged anyway although/)).toBeOnTheScreen();
  });
});

test('shows a failed save and keeps the result', async () => {
  const device = await renderMergedPair();
  await screen.findByLabelText('Overlap: 121');
  await device.driver.execute('PRAGMA query_only = ON');
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overlap: 121')).toBeOnTheScreen();
});

test('lists a saved consensus', async () => {
  await renderMergedPair();
  await saveMergedPair();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /^clone, .*121 bases/ })).toBeOnTheScreen();
});
