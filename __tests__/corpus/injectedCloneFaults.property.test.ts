import { listAlignmentColumns } from '../../src/domain/alignment/alignmentColumns';
import { listAffectedRanges } from '../../src/domain/annotation/variant';
import { buildConsensus } from '../../src/domain/consensus/buildConsensus';
import { createRandom, drawInteger, drawSequence } from '../../src/domain/sample/random';
import { containsIndex, getRangeLength, mergeRanges } from '../../src/domain/sequence/indexRange';
import { reverseComplement } from '../../src/domain/sequence/iupac';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { getKeptRead } from '../../src/domain/trace/getKeptRead';
import { checkAndJudge } from '../../test/cloneChecks';
import { readCorpusJson } from '../../test/corpus';
import { listReadableCorpusPaths, loadCorpusTrace } from '../../test/corpusTraces';
import { getRunCount } from '../../test/propertyRuns';
import { buildFeature } from '../../test/referenceSamples';
import { drawItem, spliceBases, substituteBase } from '../../test/sequenceMutations';

const BACKBONE = drawSequence(createRandom(1), 2000);
const MINIMUM_INSERT_LENGTH = 300;
const INSERT_MARGIN = 60;
/** Unrelated sequences match for a few bases by chance. */
const BOUNDARY_TOLERANCE = 20;
/** A miscall or a short repeat in the inserted bases can move an insertion. */
const INSERTION_TOLERANCE = 30;
const RUNS_PER_CLONE = getRunCount(2, 20);
const LONG_REPEAT = /(.{60}).*\1/;

/** Judges the `insert` range of a circular `sequence`. */
function checkInsert(traces, sequence, insert) {
  const features = [buildFeature('insert', [[insert.start, insert.end, 1]])];
  return checkAndJudge(traces, { name: 'plasmid', sequence, circular: true, features }, 0);
}

function mergeReads(traces): string {
  const [forward, reverse] = traces.map(trace =>
    getKeptRead(trace, DEFAULT_SETTINGS.mixedPeakShare),
  );
  const consensus = reverse && buildConsensus(forward, reverse, DEFAULT_SETTINGS.qualityGap);
  return consensus && 'sequence' in consensus ? consensus.sequence : forward.bases;
}

/** Builds a plasmid from real reads. Its insert is the longest stretch without any finding. */
function buildClone(paths) {
  const traces = paths.map(path => loadCorpusTrace(path).trace);
  const sequence = BACKBONE + mergeReads(traces).replace(/[^ACGT]/g, 'A');
  const check = checkInsert(traces, sequence, { start: 0, end: sequence.length });
  const findings = mergeRanges([
    ...check.uncoveredRanges,
    ...check.differences.flatMap(difference => listAffectedRanges(difference, sequence)),
    ...[...check.standingFlagIndexes, sequence.length].map(start => ({ start, end: start + 1 })),
  ]);
  const [insert] = findings
    .map((finding, index) => ({ start: findings[index - 1]?.end ?? 0, end: finding.start }))
    .sort((first, second) => getRangeLength(second) - getRangeLength(first));
  return { paths, traces, sequence, insert, reads: check.reads };
}

const pairPaths = readCorpusJson('workflows.json')
  .filter(workflow => workflow.kind === 'pair')
  .map(({ forward, reverse }) => [forward, reverse]);
const confirmedClones = [...pairPaths, ...listReadableCorpusPaths().map(path => [path])]
  .map(buildClone)
  // A fault inside a long repeat has no single position.
  .filter(({ sequence }) => !LONG_REPEAT.test(sequence.slice(BACKBONE.length)))
  .filter(({ insert }) => getRangeLength(insert) >= MINIMUM_INSERT_LENGTH)
  .filter(
    ({ traces, sequence, insert }) => checkInsert(traces, sequence, insert).verdict === 'confirmed',
  );

/** Runs `isReported` on seeded positions in every confirmed clone, and returns the failures. */
function listMissedFaults(isReported) {
  return confirmedClones.flatMap((clone, cloneIndex) =>
    Array.from({ length: RUNS_PER_CLONE }, (_, runIndex) => 1000 * cloneIndex + runIndex)
      .filter(seed => {
        const random = createRandom(seed);
        return !isReported(
          clone,
          drawInteger(
            random,
            clone.insert.start + INSERT_MARGIN,
            clone.insert.end - INSERT_MARGIN - 1,
          ),
          random,
        );
      })
      .map(seed => `${clone.paths} with seed ${seed}`),
  );
}

/** Returns the check against a map in which `removedCount` bases at `index` became `addedBases`. */
function checkAgainstEditedMap({ traces, sequence, insert }, index, removedCount, addedBases) {
  const mapSequence = spliceBases(sequence, index, removedCount, addedBases);
  const end = insert.end + addedBases.length - removedCount;
  return { mapSequence, ...checkInsert(traces, mapSequence, { start: insert.start, end }) };
}

/** True when the check establishes one difference, and applying it to the map gives the clone. */
function isRestored(clone, { verdict, differences, mapSequence }) {
  const established = differences.filter(({ status }) => status === 'established');
  if (verdict !== 'differs' || established.length !== 1) return false;
  const [{ start, end, bases }] = established;
  return spliceBases(mapSequence, start, end - start, bases) === clone.sequence;
}

const drawIndelLength = random => drawInteger(random, 1, drawItem(random, [3, 30, 600]));

test('enough single reads and pairs give a confirmed insert', () => {
  expect(confirmedClones.length).toBeGreaterThanOrEqual(40);
  expect(confirmedClones.filter(clone => clone.traces.length === 2).length).toBeGreaterThanOrEqual(
    5,
  );
});

test('an injected substitution is reported exactly', () => {
  const isReported = (clone, index) =>
    isRestored(
      clone,
      checkAgainstEditedMap(clone, index, 1, substituteBase(clone.sequence, index)[index]),
    );
  expect(listMissedFaults(isReported)).toEqual([]);
});

test('an injected deletion is reported exactly', () => {
  const isReported = (clone, index, random) =>
    isRestored(
      clone,
      checkAgainstEditedMap(clone, index, 0, drawSequence(random, drawIndelLength(random))),
    );
  expect(listMissedFaults(isReported)).toEqual([]);
});

function checkWithInsertion(clone, index, random) {
  const length = Math.min(drawIndelLength(random), clone.insert.end - INSERT_MARGIN - index);
  return checkAgainstEditedMap(clone, index, length, '');
}

test('an injected insertion differs or needs a look, near its position', () => {
  const isReported = (clone, index, random) => {
    const { verdict, differences } = checkWithInsertion(clone, index, random);
    return (
      ['differs', 'needsLook'].includes(verdict) &&
      differences.some(
        ({ start, end }) => start === end && Math.abs(start - index) <= INSERTION_TOLERANCE,
      )
    );
  };
  expect(listMissedFaults(isReported)).toEqual([]);
});

test('at least 99% of injected insertions are reported exactly', () => {
  const isReported = (clone, index, random) =>
    isRestored(clone, checkWithInsertion(clone, index, random));
  expect(listMissedFaults(isReported).length).toBeLessThanOrEqual(
    0.01 * confirmedClones.length * RUNS_PER_CLONE,
  );
});

test('an injected wrong insert differs or needs a look, and its range is reported', () => {
  const isReported = (clone, index, random) => {
    const expectedInsert = drawSequence(random, drawInteger(random, 200, 800));
    const { verdict, differences, uncoveredRanges } = checkAgainstEditedMap(
      clone,
      index,
      clone.insert.end - index,
      expectedInsert,
    );
    const reportedRanges = mergeRanges([
      ...differences.filter(({ status }) => status !== 'overruled'),
      ...uncoveredRanges,
    ]);
    return (
      ['differs', 'needsLook'].includes(verdict) &&
      Math.abs(reportedRanges[0].start - index) <= BOUNDARY_TOLERANCE &&
      Math.abs(reportedRanges.at(-1).end - index - expectedInsert.length) <= BOUNDARY_TOLERANCE
    );
  };
  expect(listMissedFaults(isReported)).toEqual([]);
});

test('an injected inversion of all but the outer bases of the reads is never confirmed', () => {
  const isReported = ({ traces, reads, sequence, insert }, _index, random) => {
    const flankLength = drawInteger(random, 20, 39);
    const start = insert.start + flankLength;
    const end = insert.end - flankLength;
    const trimmedTraces = traces.flatMap((trace, traceIndex) =>
      trimToRanges(trace, reads[traceIndex].alignment, [insert]),
    );
    const invertedBases = reverseComplement(sequence.slice(start, end));
    const mapSequence = spliceBases(sequence, start, end - start, invertedBases);
    const { verdict } = checkInsert(trimmedTraces, mapSequence, { start, end });
    return ['differs', 'needsLook'].includes(verdict);
  };
  expect(listMissedFaults(isReported)).toEqual([]);
});

/** Returns copies of `trace` that are trimmed to each of the reference `ranges`. */
function trimToRanges(trace, alignment, ranges) {
  const columns = listAlignmentColumns(alignment).filter(
    column => column.referenceIndex !== null && column.readIndex !== null,
  );
  return ranges
    .map(range => columns.filter(column => containsIndex(range, column.referenceIndex)))
    .filter(sideColumns => sideColumns.length >= INSERT_MARGIN / 2)
    .map((sideColumns, sideIndex) => {
      const baseIndexes = sideColumns.map(column => trace.keptRange.start + column.readIndex);
      return {
        ...trace,
        id: `${trace.id} ${sideIndex}`,
        keptRange: { start: Math.min(...baseIndexes), end: Math.max(...baseIndexes) + 1 },
      };
    });
}

test('an injected coverage gap is reported exactly', () => {
  const isReported = ({ traces, reads, sequence, insert }, index, random) => {
    const gap = { start: index, end: index + drawInteger(random, 1, INSERT_MARGIN / 2) };
    const trimmedTraces = traces.flatMap((trace, traceIndex) =>
      trimToRanges(trace, reads[traceIndex].alignment, [
        { start: 0, end: gap.start },
        { start: gap.end, end: sequence.length },
      ]),
    );
    const { verdict, uncoveredRanges } = checkInsert(trimmedTraces, sequence, insert);
    return verdict === 'notCovered' && JSON.stringify(uncoveredRanges) === JSON.stringify([gap]);
  };
  expect(listMissedFaults(isReported)).toEqual([]);
});
