import { BASES, type Base } from '../../sequence/iupac';
import type { Channels, DecodedTrace } from '../../trace/decodedTrace';
import { swapByteOrder16 } from '../binaryData';
import { clampPeaks, decodeCalls, validateBaseCount, validateSampleCount } from '../traceFields';
import { TraceFormatError } from '../traceFormatError';
import {
  readAbifDirectory,
  requireTagData,
  type AbifDirectory,
  type AbifTag,
} from './abifDirectory';
import { CHANNEL_TAG_KEYS } from './abifLayout';
import { isFragmentAnalysis, readAbifRunDetails } from './abifRunDetails';

/** Set 2 holds the base caller's calls, and set 1 a copy that desktop editors may change. */
const CALL_SET_NUMBERS = [2, 1];

interface CallSet {
  number: number;
  calls: string;
}

export function decodeAbif(bytes: Uint8Array): DecodedTrace {
  const directory = readAbifDirectory(bytes);
  const callSet = readCallSet(directory);
  const peaks = readPeaks(directory, callSet);
  const channels = readChannels(directory);
  return {
    format: 'abif',
    calls: callSet.calls,
    quals: readQualities(directory, callSet),
    peaks: clampPeaks(peaks, channels.A.length),
    channels,
    run: readAbifRunDetails(directory),
    hasAlternateCalls: hasAlternateCalls(directory, callSet),
  };
}

function readCallSet(directory: AbifDirectory): CallSet {
  for (const number of CALL_SET_NUMBERS) {
    const tag = directory.findTag(`PBAS${number}`);
    if (tag?.elementSize === 1 && tag.elementCount > 0) {
      const callBytes = requireTagData(tag);
      validateBaseCount(callBytes.length);
      return { number, calls: decodeCalls(callBytes) };
    }
  }
  throw new TraceFormatError(isFragmentAnalysis(directory) ? 'fragmentAnalysis' : 'notBaseCalled');
}

/** Returns the tag of the calls' own set, or else the other set's, if it has one element per call. */
function findPerBaseTag(
  directory: AbifDirectory,
  callSet: CallSet,
  name: string,
  elementSize: number,
): AbifTag | undefined {
  const otherSetNumber = callSet.number === 2 ? 1 : 2;
  return [callSet.number, otherSetNumber]
    .map(number => directory.findTag(`${name}${number}`))
    .find(tag => tag?.elementSize === elementSize && tag.elementCount === callSet.calls.length);
}

function readPeaks(directory: AbifDirectory, callSet: CallSet): Uint16Array {
  const tag = findPerBaseTag(directory, callSet, 'PLOC', Uint16Array.BYTES_PER_ELEMENT);
  if (!tag) throw new TraceFormatError('peakCountMismatch');
  // PLOC is declared as signed, but long reads have positions above 32,767.
  return new Uint16Array(swapByteOrder16(requireTagData(tag)), 0, tag.elementCount);
}

function readQualities(directory: AbifDirectory, callSet: CallSet): number[] {
  const tag = findPerBaseTag(directory, callSet, 'PCON', Uint8Array.BYTES_PER_ELEMENT);
  return Array.from(tag ? requireTagData(tag) : new Uint8Array(callSet.calls.length));
}

function hasAlternateCalls(directory: AbifDirectory, { calls }: CallSet): boolean {
  const editedCallBytes = directory.findTag('PBAS1')?.data;
  if (!editedCallBytes?.length) return false;
  return editedCallBytes.length !== calls.length || decodeCalls(editedCallBytes) !== calls;
}

function readDyeOrder(directory: AbifDirectory): string {
  const data = directory.findTag('FWO_1')?.data;
  const dyeOrder = data ? decodeCalls(data.subarray(0, BASES.length)) : '';
  if (!BASES.every(base => dyeOrder.includes(base))) throw new TraceFormatError('invalidDyeOrder');
  return dyeOrder;
}

function readChannels(directory: AbifDirectory): Channels {
  const dyeOrder = readDyeOrder(directory);

  function readChannel(base: Base): Int16Array {
    const tag = directory.findTag(CHANNEL_TAG_KEYS[dyeOrder.indexOf(base)]);
    if (tag?.elementSize !== Int16Array.BYTES_PER_ELEMENT) {
      throw new TraceFormatError('invalidSignal');
    }
    const sampleBytes = requireTagData(tag);
    validateSampleCount(tag.elementCount);
    return new Int16Array(swapByteOrder16(sampleBytes), 0, tag.elementCount);
  }

  const [A, C, G, T] = BASES.map(readChannel);
  if ([C, G, T].some(samples => samples.length !== A.length)) {
    throw new TraceFormatError('invalidSignal');
  }
  return { A, C, G, T };
}
