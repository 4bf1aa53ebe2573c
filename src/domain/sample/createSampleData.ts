import { buildAbifTags, encodeAbif } from '../formats/abif/encodeAbif';
import type { Reference } from '../reference/reference';
import { complementCode, isBase, type Base } from '../sequence/iupac';
import type { CalledSignal } from '../trace/measureTrace';
import { createSampleReference } from './createSampleReference';
import { createRandom, type Random } from './random';
import { drawOtherBase, simulateRun, type SimulatedCall } from './simulateRun';

interface SampleFile {
  /** A file name, with its extension. */
  name: string;
  bytes: Uint8Array;
}

interface SampleData {
  forward: SampleFile;
  reverse: SampleFile;
  reference: Reference;
}

const READ_LENGTH = 570;

/** Reference indexes at which the sequenced template differs from the reference. */
const SUBSTITUTION_INDEXES = [169, 433];
const DELETED_CODON_INDEX = 390;
const INSERTION_INDEX = 497;

/** Template indexes of the sites that a consensus lists. Both reads keep all three. */
const QUALITY_CONFLICT_INDEX = 214;
const HETEROZYGOUS_INDEX = 281;
const CODE_CONFLICT_INDEX = 347;

type PeakShape = Omit<SimulatedCall, 'primary' | 'secondary'>;

const HETEROZYGOUS_PEAK: PeakShape = { ratio: 0.6, relativeHeight: 0.75, quality: 22 };
const WEAK_PEAK: PeakShape = { ratio: 0.2, relativeHeight: 0.5, quality: 16 };
const MISCALLED_PEAK: PeakShape = { ratio: 0.27, relativeHeight: 0.45, quality: 11 };

/** Returns a read pair as ABIF files, and the reference that it nearly matches. */
export function createSampleData(seed: number): SampleData {
  const random = createRandom(seed);
  const reference = createSampleReference(random);
  const template = mutateReference(random, reference.sequence);

  function drawCall(index: number, shape: PeakShape): SimulatedCall {
    return {
      ...shape,
      primary: template[index],
      secondary: drawOtherBase(random, template[index]),
    };
  }

  function drawMiscall(index: number): SimulatedCall {
    const call = drawCall(index, MISCALLED_PEAK);
    return { ...call, primary: call.secondary, secondary: call.primary };
  }

  const heterozygousCall = drawCall(HETEROZYGOUS_INDEX, HETEROZYGOUS_PEAK);
  const forwardCalls = new Map([
    [HETEROZYGOUS_INDEX, heterozygousCall],
    [CODE_CONFLICT_INDEX, drawCall(CODE_CONFLICT_INDEX, WEAK_PEAK)],
  ]);
  const reverseCalls = new Map([
    [QUALITY_CONFLICT_INDEX, drawMiscall(QUALITY_CONFLICT_INDEX)],
    [HETEROZYGOUS_INDEX, heterozygousCall],
    [CODE_CONFLICT_INDEX, drawMiscall(CODE_CONFLICT_INDEX)],
  ]);

  const forwardRun = simulateRun(random, template.slice(0, READ_LENGTH), forwardCalls);
  const reverseRun = simulateReverseRun(random, template, reverseCalls);
  return {
    forward: encodeSampleFile(forwardRun, 'Sample_F', 1),
    reverse: encodeSampleFile(reverseRun, 'Sample_R', 2),
    reference,
  };
}

function mutateReference(random: Random, sequence: string): Base[] {
  const bases = sequence.split('').filter(isBase);
  for (const index of SUBSTITUTION_INDEXES) bases[index] = drawOtherBase(random, bases[index]);
  // The higher index goes first, so that the lower one is still a reference index.
  bases.splice(INSERTION_INDEX, 0, drawOtherBase(random, bases[INSERTION_INDEX - 1]));
  bases.splice(DELETED_CODON_INDEX, 3);
  return bases;
}

/** Reads the opposite strand. `callOverrides` has the forward strand's indexes and bases. */
function simulateReverseRun(
  random: Random,
  template: readonly Base[],
  callOverrides: ReadonlyMap<number, SimulatedCall>,
): CalledSignal {
  const reverseTemplate = template.map(base => complementCode(base)).reverse();
  const reverseOverrides = new Map<number, SimulatedCall>();
  callOverrides.forEach((call, index) =>
    reverseOverrides.set(template.length - 1 - index, {
      ...call,
      primary: complementCode(call.primary),
      secondary: complementCode(call.secondary),
    }),
  );
  return simulateRun(random, reverseTemplate.slice(0, READ_LENGTH), reverseOverrides);
}

function encodeSampleFile(signal: CalledSignal, sampleName: string, lane: number): SampleFile {
  const run = { sampleName, instrument: 'Simulated', lane, well: `A${lane}` };
  return { name: `${sampleName}.ab1`, bytes: encodeAbif(buildAbifTags({ ...signal, run })) };
}
