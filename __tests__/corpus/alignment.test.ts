import { dirname } from 'node:path';
import { alignOverlap } from '../../src/domain/alignment/alignOverlap';
import { alignRead } from '../../src/domain/alignment/alignRead';
import { reverseComplement } from '../../src/domain/sequence/iupac';
import { runTaskSync } from '../../src/domain/tasks/task';
import { buildTraceRead } from '../../src/domain/trace/traceRead';
import { readCorpusJson, readCorpusSequence } from '../../test/corpus';
import { loadCorpusTrace } from '../../test/corpusTraces';
import { alignByGotoh } from '../../test/gotohOracle';
import { scoreWithBiopython } from '../../test/peerAligners';

const workflows = readCorpusJson('workflows.json');

const cases = workflows
  .filter(workflow => workflow.reference)
  .flatMap(({ reference: referencePath, measured }) =>
    Object.entries(measured).map(([readPath, { orientation }]) => {
      const { trace } = loadCorpusTrace(readPath);
      return {
        readPath,
        referencePath,
        orientation,
        reference: readCorpusSequence(referencePath),
        keptRead: buildTraceRead(trace, trace.keptRange),
        wholeRead: buildTraceRead(trace, { start: 0, end: trace.calls.length }),
      };
    }),
  );
const referencePaths = [...new Set(cases.map(({ referencePath }) => referencePath))];

/** These two plasmids have about 190 bases in common. */
function sharesBackbone(readPath, referencePath) {
  return readPath.includes('/sangerseq_viewer/') && referencePath === 'traces/pearl/sample.fa';
}

function loadKeptBases(path) {
  const { trace } = loadCorpusTrace(path);
  return buildTraceRead(trace, trace.keptRange).bases;
}

describe.each(cases)(
  '$readPath',
  ({ readPath, referencePath, reference, keptRead, orientation }) => {
    test(`aligns to ${referencePath} as one segment, in the listed orientation`, async () => {
      expect(await alignRead(keptRead, reference)).toMatchObject({ orientation, largeEvents: [] });
    });

    test("has no significant alignment to another source's reference", async () => {
      for (const path of referencePaths.filter(path => dirname(path) !== dirname(readPath))) {
        const alignment = await alignRead(keptRead, readCorpusSequence(path));
        expect({ path, status: alignment?.coverage.status }).toEqual({
          path,
          status: sharesBackbone(readPath, path) ? 'partial' : undefined,
        });
      }
    });
  },
);

test.each(['keptRead', 'wholeRead'])("gives Biopython's score for every %s", async readKey => {
  const expectedScores = scoreWithBiopython(
    cases.map(entry => ({ read: entry[readKey].bases, reference: entry.reference })),
  );
  const alignments = await Promise.all(
    cases.map(entry => alignRead(entry[readKey], entry.reference)),
  );
  expect(alignments.map(alignment => alignment.score)).toEqual(expectedScores);
  expect(expectedScores.length).toBeGreaterThanOrEqual(25);
});

test.each(workflows.filter(workflow => workflow.kind === 'pair'))(
  'overlaps $forward with its mate as plain Gotoh does',
  ({ forward, reverse }) => {
    const first = loadKeptBases(forward);
    const second = reverseComplement(loadKeptBases(reverse));
    const { score, referenceRow, readRow } = alignByGotoh(second, first, 'overlap');
    expect({ overlap: runTaskSync(alignOverlap(first, second, 30)) }).toMatchObject({
      overlap: score >= 30 ? { score, firstRow: referenceRow, secondRow: readRow } : null,
    });
  },
);
