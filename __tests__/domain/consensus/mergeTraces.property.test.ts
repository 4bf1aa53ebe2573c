import fc from 'fast-check';
import {
  listSettlementChoices,
  planSettlement,
} from '../../../src/domain/consensus/conflictSettlement';
import { mapRoles, ORIENTATION_BY_ROLE, READ_ROLES } from '../../../src/domain/consensus/consensus';
import {
  listBasePositions,
  listColumnPositions,
} from '../../../src/domain/consensus/consensusPositions';
import { mergeTraces } from '../../../src/domain/consensus/mergeTraces';
import { applyEditCommand } from '../../../src/domain/edits/applyEditCommand';
import { createRandom, drawInteger, drawSequence } from '../../../src/domain/sample/random';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { runTaskSync } from '../../../src/domain/tasks/task';
import { buildTraceRead, orientTraceRead } from '../../../src/domain/trace/traceRead';
import { getRunCount } from '../../../test/propertyRuns';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

function applyCommand(trace, command) {
  const result = command && applyEditCommand(trace, command, 0);
  return result ? { ...trace, edits: result.edits } : trace;
}

/** Random edits make the read differ from its mate, and shift its positions. */
function drawEditedTrace(random, calls) {
  const quals = Array.from(calls, (_, index) => (index < 5 ? 4 : drawInteger(random, 15, 50)));
  let trace = buildTestTraceRecord({ calls, quals, samplesPerBase: 4 });
  for (let count = drawInteger(random, 2, 6); count > 0; count--) {
    trace = applyCommand(trace, {
      kind: ['change', 'insert', 'delete'][drawInteger(random, 0, 2)],
      position: { baseIndex: drawInteger(random, 0, calls.length - 1), insertionOffset: 0 },
      base: 'ACGTNY'[drawInteger(random, 0, 5)],
      orientation: 'fwd',
    });
  }
  return trace;
}

function assertForRandomPairs(checkPair) {
  const property = fc.property(fc.noShrink(fc.nat()), seed => {
    const random = createRandom(seed);
    const template = drawSequence(random, 180);
    const drawPart = () =>
      template.slice(drawInteger(random, 0, 30), drawInteger(random, 150, 180));
    const traces = {
      forward: drawEditedTrace(random, drawPart()),
      reverse: drawEditedTrace(random, reverseComplement(drawPart())),
    };
    const options = { id: 'consensus', createdAt: 0, allowDifferentSamples: true };
    checkPair(runTaskSync(mergeTraces(traces, DEFAULT_SETTINGS, options)).draft.body, traces);
  });
  fc.assert(property, { seed: 1, numRuns: getRunCount(40, 2000) });
}

function getOrientedRead(trace, role) {
  return orientTraceRead(buildTraceRead(trace, trace.keptRange), ORIENTATION_BY_ROLE[role]);
}

const removePadding = row => row.replace(/[- ]/g, '');

test('the sequence is the rows, with each disagreement replaced by its listed result', () =>
  assertForRandomPairs(({ rows, conflicts, sequence }) => {
    const codes = Array.from(rows.forward, (forwardCode, columnIndex) => {
      const conflict = conflicts.find(candidate => candidate.columnIndex === columnIndex);
      return conflict?.result ?? [...new Set([forwardCode, rows.reverse[columnIndex]])].join('');
    });
    expect(sequence).toBe(removePadding(codes.join('')));
  }));

test('each base has one quality and one position entry per read', () =>
  assertForRandomPairs(body => {
    const { forward, reverse } = listBasePositions(body);
    for (const values of [body.quals, forward, reverse])
      expect(values).toHaveLength(body.sequence.length);
  }));

test('the positions derived from the record equal those of the live reads', () =>
  assertForRandomPairs((body, traces) => {
    for (const role of READ_ROLES) {
      const positions = listColumnPositions(body)[role].filter(Boolean);
      expect(getOrientedRead(traces[role], role).origins).toMatchObject(positions);
    }
  }));

test('settling gives both reads the chosen code in that column and changes no other', () =>
  assertForRandomPairs((body, traces) => {
    for (const conflict of body.conflicts) {
      for (const code of listSettlementChoices(conflict)) {
        const commands = planSettlement(body, conflict, code);
        expect(
          mapRoles(role => getOrientedRead(applyCommand(traces[role], commands[role]), role).bases),
        ).toEqual(
          mapRoles(role =>
            removePadding([...body.rows[role]].with(conflict.columnIndex, code).join('')),
          ),
        );
      }
    }
  }));
