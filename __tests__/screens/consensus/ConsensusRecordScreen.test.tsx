import { screen } from '@testing-library/react-native';
import { deleteTraces } from '../../../src/actions/library/deleteTraces';
import { startWithRecord } from '../../../test/consensusFixtures';
import { pressButton, pressControl, renderApp, typeText } from '../../../test/renderApp';

async function openRecord({ device }) {
  await renderApp(device);
  await pressControl('tab', 'Consensus');
  await pressButton(/^clone, /);
  await screen.findByText('Saved consensus');
}

test('settling a conflict updates the saved record', async () => {
  const app = await startWithRecord();
  await openRecord(app);
  await pressButton('Use A');
  await screen.findByText('Settled as A');
  expect((await app.getRecord()).body.conflicts).toEqual([]);
});

describe('a record whose read was edited earlier', () => {
  beforeEach(async () => {
    const app = await startWithRecord();
    await app.editForwardSite('C');
    await openRecord(app);
  });

  test('shows its old result without that read’s peaks', () => {
    expect(screen.getByRole('radio', { name: 'Conflicts (1)' })).toBeOnTheScreen();
    expect(screen.getByText(/forward read has changed since/)).toBeOnTheScreen();
  });

  test('runs again with one tap', async () => {
    await pressButton('Run again');
    await screen.findByRole('radio', { name: 'Conflicts (0)' });
    expect(screen.queryByText('Out of date')).toBeNull();
  });
});

test('shows a deleted source, and no longer offers to settle', async () => {
  const app = await startWithRecord();
  await app.dispatch(deleteTraces([app.forwardId]));
  await openRecord(app);
  expect(screen.getByRole('button', { name: 'Forward read: clone_F, deleted' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Use A' })).toBeNull();
});

test('renames the record', async () => {
  await openRecord(await startWithRecord());
  await pressButton('More');
  await pressButton('Rename');
  await typeText('Name', 'Isolate 7');
  await pressButton('Save name');
  expect(await screen.findByText('Isolate 7')).toBeOnTheScreen();
});

test('deletes the record after a confirmation', async () => {
  await openRecord(await startWithRecord());
  await pressButton('More');
  await pressButton('Delete');
  await screen.findByText(/^Its alignments are deleted with it/);
  await pressButton('Delete consensus');
  expect(await screen.findByText('No saved consensus yet')).toBeOnTheScreen();
});
