import { applyEditCommand } from '../../../src/domain/edits/applyEditCommand';

const position = { baseIndex: 1, insertionOffset: 0 };
const confirmCommand = { kind: 'confirm', position, base: 'C', orientation: 'fwd' };
const confirmation = { ...position, originalBase: 'C', newBase: 'C', editedAt: 7 };

test('confirming the call stores an edit', () => {
  expect(applyEditCommand({ calls: 'ACG', edits: [] }, confirmCommand, 7)).toMatchObject({
    edits: [confirmation],
    description: 'base 2 confirmed as C',
  });
});

test('confirming a confirmed call changes nothing', () => {
  expect(applyEditCommand({ calls: 'ACG', edits: [confirmation] }, confirmCommand, 8)).toBeNull();
});

test('reverting removes a confirmation', () => {
  const trace = { calls: 'ACG', edits: [confirmation] };
  expect(applyEditCommand(trace, { kind: 'revert', position }, 8).edits).toEqual([]);
});
