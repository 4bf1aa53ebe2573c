import { annotateVariants } from '../../../src/domain/annotation/annotateVariants';
import { describeAnnotation } from '../../../src/domain/annotation/describeAnnotation';
import { formatAssemblyFasta } from '../../../src/domain/cloneCheck/exports/formatAssemblyFasta';
import { formatDifferencesCsv } from '../../../src/domain/cloneCheck/exports/formatDifferencesCsv';
import { renderCheckReport } from '../../../src/domain/cloneCheck/exports/renderCheckReport';
import { decodeReference } from '../../../src/domain/reference/decodeReference';
import { drawReferenceMap } from '../../../src/domain/reference/map/drawReferenceMap';
import { ReferenceFormatError } from '../../../src/domain/reference/referenceErrors';
import { createRandom, drawInteger } from '../../../src/domain/sample/random';
import { buildJudgedCheck } from '../../../test/cloneChecks';
import { getRunCount } from '../../../test/propertyRuns';
import {
  buildSnapGeneBytes,
  SAMPLE_FASTA,
  SAMPLE_FEATURES_XML,
  SAMPLE_GENBANK,
  SAMPLE_SEQUENCE,
} from '../../../test/referenceSamples';
import { drawItem, spliceBases, substituteBase } from '../../../test/sequenceMutations';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

const EXTREME_NUMBERS = [0, 1, 2, 99, 100, 101, 255, 999_999_999, 2 ** 31, 2 ** 32 - 1];
const TOKENS = [
  '\n',
  '>',
  '//',
  '"',
  '(',
  ')',
  ',',
  '..',
  '-',
  '<',
  '&',
  '/',
  'é🧬',
  'join(',
  'complement(',
  '\nLOCUS ',
  '\nORIGIN\n',
  '<Feature/>',
  '<Q/>',
];
const READ = buildTestTraceRecord({ calls: substituteBase(SAMPLE_SEQUENCE, 20) });

const TEXT_MUTATIONS = [
  (text, index) => text.slice(0, index),
  (text, index, random) => spliceBases(text, index, drawInteger(random, 1, 40)),
  (text, index, random) => spliceBases(text, index, 0, drawItem(random, TOKENS)),
  (text, index, random) =>
    spliceBases(text, index, 0, text.slice(index, index + 60).repeat(drawInteger(random, 1, 20))),
  (text, _index, random) =>
    text.replace(/\d+/g, digits => (random() < 0.2 ? drawItem(random, EXTREME_NUMBERS) : digits)),
];

function mutateText(random, sample) {
  let text = sample;
  for (let count = drawInteger(random, 1, 3); count > 0; count--) {
    text = drawItem(random, TEXT_MUTATIONS)(text, drawInteger(random, 0, text.length), random);
  }
  return text;
}

function mutatePackets(random) {
  const bytes = buildSnapGeneBytes();
  const lengthOffsets = [1, 20, 26 + SAMPLE_SEQUENCE.length];
  if (random() < 0.3)
    bytes.writeUInt32BE(drawItem(random, EXTREME_NUMBERS), drawItem(random, lengthOffsets));
  bytes[drawInteger(random, 0, bytes.length - 1)] = drawInteger(random, 0, 255);
  return random() < 0.2 ? bytes.subarray(0, drawInteger(random, 0, bytes.length)) : bytes;
}

function decodeOrRefuse(bytes) {
  try {
    return decodeReference(bytes);
  } catch (error) {
    if (error instanceof ReferenceFormatError && error.detail) return [];
    throw error;
  }
}

function expectUsable(reference, random) {
  const { sequence, features } = reference;
  expect(sequence).toMatch(/^[ACGTRYSWKMBDHVN]+$/);
  const isInside = ({ start, end }) => start >= 0 && start < end && end <= sequence.length;
  expect(features.every(({ parts }) => parts.length > 0 && parts.every(isInside))).toBe(true);

  const start = drawInteger(random, 0, sequence.length - 1);
  const variants = [
    { start, end: start + 1, bases: 'A' },
    { start, end: start + 3, bases: '' },
    { start, end: start, bases: 'TAA' },
  ];
  const check = buildJudgedCheck([READ], reference, drawItem(random, [null, ...features.keys()]));
  const outputs = [
    ...annotateVariants(reference, variants).map(describeAnnotation),
    JSON.stringify(drawReferenceMap(reference, 320)),
    renderCheckReport(check, 0),
    formatDifferencesCsv(check),
    formatAssemblyFasta(check),
  ];
  expect(outputs.join()).not.toMatch(/NaN|Infinity|undefined/);
}

test.each([
  ['FASTA', random => Buffer.from(mutateText(random, SAMPLE_FASTA))],
  ['GenBank', random => Buffer.from(mutateText(random, SAMPLE_GENBANK))],
  [
    'SnapGene XML',
    random => buildSnapGeneBytes({ featuresXml: mutateText(random, SAMPLE_FEATURES_XML) }),
  ],
  ['SnapGene packets', mutatePackets],
])(
  'damaged %s is refused with a cause, or can be drawn, annotated and exported',
  (_format, drawInput) => {
    const runCount = getRunCount(200, 25_000);
    let decodedCount = 0;
    for (let seed = 0; seed < runCount; seed++) {
      const random = createRandom(seed);
      const references = decodeOrRefuse(drawInput(random));
      references.forEach(reference => expectUsable(reference, random));
      if (references.length > 0) decodedCount++;
    }
    expect(decodedCount / runCount).toBeGreaterThan(0.1);
    expect(decodedCount / runCount).toBeLessThan(0.9);
  },
);
