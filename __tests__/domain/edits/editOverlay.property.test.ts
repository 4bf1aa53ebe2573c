import fc from 'fast-check';
import { applyEditCommand } from '../../../src/domain/edits/applyEditCommand';
import {
  clampPosition,
  getInsertionPosition,
  stepPosition,
} from '../../../src/domain/edits/editPositions';
import { inspectBase } from '../../../src/domain/proofreading/inspectBase';
import { formatReadPosition } from '../../../src/domain/trace/readPosition';
import {
  buildTraceRead,
  buildWholeRead,
  listEditedIndexes,
  orientTraceRead,
} from '../../../src/domain/trace/traceRead';
import { createStepsArbitrary, getStepRange, signalArbitrary } from '../../../test/editArbitraries';
import { PlainEditModel } from '../../../test/PlainEditModel';
import { getRunCount } from '../../../test/propertyRuns';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

const FREQUENT_KINDS = ['change', 'insert', 'delete', 'flip'];
const STEP_KINDS = [...FREQUENT_KINDS, ...FREQUENT_KINDS, 'revert', 'revertAll', 'trim'];

/** Steps from the leftmost position on the screen to the rightmost. */
function listPositions({ trace, orientation }) {
  const lastPosition = clampPosition(trace, {
    baseIndex: trace.calls.length - 1,
    insertionOffset: Infinity,
  });
  const positions = [];
  let position = orientation === 'fwd' ? { baseIndex: 0, insertionOffset: 0 } : lastPosition;
  while (position) {
    positions.push(position);
    position = stepPosition(trace, position, 'next', orientation);
  }
  return positions;
}

function runCommand(trace, command) {
  return { ...trace, edits: applyEditCommand(trace, command, 0)?.edits ?? trace.edits };
}

function applyToView(view, step) {
  const { trace, orientation } = view;
  if (step.kind === 'flip') return { trace, orientation: orientation === 'fwd' ? 'rev' : 'fwd' };
  if (step.kind === 'trim') {
    return { trace: { ...trace, keptRange: getStepRange(step, trace.calls.length) }, orientation };
  }
  const positions = listPositions(view);
  const position = positions[step.index % positions.length];
  if (step.kind === 'insert' && !getInsertionPosition(trace, position, orientation)) return view;
  const command = { kind: step.kind, position, base: step.base, orientation };
  return { trace: runCommand(trace, command), orientation };
}

function applyToModel(model, step, baseCount) {
  const index = step.index % model.cells.length;
  const range = getStepRange(step, baseCount);
  if (step.kind === 'flip') model.flipView();
  if (step.kind === 'trim') model.keptNumbers = { first: range.start + 1, last: range.end };
  if (step.kind === 'change') model.changeCell(index, step.base);
  if (step.kind === 'insert' && model.canInsertAfter(index))
    model.insertCellAfter(index, step.base);
  if (step.kind === 'delete') model.deleteCell(index);
  if (step.kind === 'revert') model.revertCell(index);
  if (step.kind === 'revertAll') model.revertAllCells();
}

/** Calls `check` with the view and the model after each step of random runs. */
function checkAfterEachStep(check) {
  const property = fc.property(
    signalArbitrary,
    createStepsArbitrary(STEP_KINDS),
    (signal, steps) => {
      const baseCount = signal.calls.length;
      const model = new PlainEditModel(signal.calls, signal.quals);
      const trace = buildTestTraceRecord({ ...signal, keptRange: { start: 0, end: baseCount } });
      let view = { trace, orientation: 'fwd' };
      for (const step of steps) {
        view = applyToView(view, step);
        applyToModel(model, step, baseCount);
        check(view, model);
      }
    },
  );
  fc.assert(property, { seed: 4, numRuns: getRunCount(100, 2000) });
}

test('the kept read equals the plain model', () => {
  checkAfterEachStep(({ trace, orientation }, model) => {
    const read = orientTraceRead(buildTraceRead(trace, trace.keptRange), orientation);
    const cells = read.origins.map((origin, index) => ({
      letter: read.bases[index],
      label: formatReadPosition(origin),
      quality: read.quals[index],
      isEdited: origin.isEdited,
      isKept: true,
    }));
    expect(cells).toEqual(model.describeKeptCells());
  });
});

test('stepping and inspecting visits each cell of the plain model', () => {
  checkAfterEachStep((view, model) => {
    const cells = listPositions(view).map(position => {
      const { base, isEdited, isKept } = inspectBase(view.trace, [], position, view.orientation);
      return {
        label: formatReadPosition(position),
        letter: base === '-' ? null : base,
        isEdited,
        isKept,
      };
    });
    expect(model.describeCells()).toMatchObject(cells);
  });
});

test('listEditedIndexes agrees with the origins of the read', () => {
  checkAfterEachStep(({ trace }) => {
    const { origins } = buildTraceRead(trace, trace.keptRange);
    const expectedIndexes = origins.flatMap((origin, index) => (origin.isEdited ? [index] : []));
    expect(listEditedIndexes(trace.edits, trace.keptRange)).toEqual(expectedIndexes);
  });
});

test('reverting all bases restores the calls and their qualities', () => {
  checkAfterEachStep(({ trace }) => {
    const read = buildWholeRead(runCommand(trace, { kind: 'revertAll' }));
    expect(read).toMatchObject({ bases: trace.calls, quals: trace.quals });
  });
});

test('one revert for each edit leaves no edit', () => {
  checkAfterEachStep(({ trace }) => {
    const revertFirstEdit = current =>
      runCommand(current, { kind: 'revert', position: current.edits[0] });
    expect(trace.edits.reduce(revertFirstEdit, trace).edits).toEqual([]);
  });
});
