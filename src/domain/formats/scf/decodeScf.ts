// Source: the Staden package's description of SCF (Dear and Staden 1992). Values are big-endian.

import { BASES, isBase } from '../../sequence/iupac';
import type { BaseCalls, Channels, DecodedTrace } from '../../trace/decodedTrace';
import { createDataView, decodeLatin1, requireSection, swapByteOrder16 } from '../binaryData';
import { clampPeaks, decodeCalls, validateBaseCount, validateSampleCount } from '../traceFields';
import { TraceFormatError } from '../traceFormatError';
import { readScfRunDetails } from './scfRunDetails';

const HEADER_BYTE_LENGTH = 128;

/** A base has a 4-byte peak index, four probabilities in A, C, G, T order, a call and 3 spares. */
const BASE_BYTE_LENGTH = 12;
const BASE_FIELD_OFFSETS = { peak: 0, probabilities: 4, call: 8 };

interface ScfHeader {
  format: 'scf2' | 'scf3';
  sampleCount: number;
  samplesOffset: number;
  baseCount: number;
  basesOffset: number;
  commentsByteLength: number;
  commentsOffset: number;
  bytesPerSample: number;
}

export function decodeScf(bytes: Uint8Array): DecodedTrace {
  const header = readHeader(bytes);
  const { commentsOffset, commentsByteLength } = header;
  return {
    format: header.format,
    channels: readChannels(bytes, header),
    ...readBaseCalls(bytes, header),
    run: readScfRunDetails(bytes.subarray(commentsOffset, commentsOffset + commentsByteLength)),
    hasAlternateCalls: false,
  };
}

function readHeader(bytes: Uint8Array): ScfHeader {
  const view = createDataView(requireSection(bytes, 0, HEADER_BYTE_LENGTH));
  const majorVersion = parseInt(decodeLatin1(bytes.subarray(36, 40)), 10);
  if (majorVersion !== 2 && majorVersion !== 3) throw new TraceFormatError('unsupportedVersion');
  return {
    format: majorVersion === 2 ? 'scf2' : 'scf3',
    sampleCount: view.getUint32(4),
    samplesOffset: view.getUint32(8),
    baseCount: view.getUint32(12),
    basesOffset: view.getUint32(24),
    commentsByteLength: view.getUint32(28),
    commentsOffset: view.getUint32(32),
    bytesPerSample: view.getUint32(40),
  };
}

function readChannels(bytes: Uint8Array, header: ScfHeader): Channels {
  const { sampleCount, bytesPerSample } = header;
  if (bytesPerSample !== 1 && bytesPerSample !== 2) throw new TraceFormatError('invalidSignal');
  const byteLength = sampleCount * BASES.length * bytesPerSample;
  const section = requireSection(bytes, header.samplesOffset, byteLength);
  validateSampleCount(sampleCount);

  const values = bytesPerSample === 1 ? section : new Uint16Array(swapByteOrder16(section));
  const [A, C, G, T] = BASES.map((_, channelIndex) =>
    header.format === 'scf2'
      ? deinterleaveChannel(values, channelIndex)
      : decodeDeltaDeltas(
          values.subarray(channelIndex * sampleCount, (channelIndex + 1) * sampleCount),
        ),
  );
  return { A, C, G, T };
}

function deinterleaveChannel(values: Uint8Array | Uint16Array, channelIndex: number): Uint16Array {
  const channelCount = BASES.length;
  const sampleCount = values.length / channelCount;
  const samples = new Uint16Array(sampleCount);
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    samples[sampleIndex] = values[sampleIndex * channelCount + channelIndex];
  }
  return samples;
}

/** Sums twice, wrapping at the sample width as the encoder's unsigned subtraction did. */
function decodeDeltaDeltas(deltaDeltas: Uint8Array | Uint16Array): Uint16Array {
  const sampleMask = deltaDeltas.BYTES_PER_ELEMENT === 1 ? 0xff : 0xffff;
  const sampleCount = deltaDeltas.length;
  const samples = new Uint16Array(sampleCount);
  let delta = 0;
  let sample = 0;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    delta = (delta + deltaDeltas[sampleIndex]) & sampleMask;
    sample = (sample + delta) & sampleMask;
    samples[sampleIndex] = sample;
  }
  return samples;
}

function readBaseCalls(bytes: Uint8Array, header: ScfHeader): BaseCalls {
  const { baseCount } = header;
  const section = requireSection(bytes, header.basesOffset, baseCount * BASE_BYTE_LENGTH);
  validateBaseCount(baseCount);
  const view = createDataView(section);

  /** Version 2 stores one record per base, and version 3 one array per field. */
  function getFieldOffset(fieldOffset: number, fieldSize: number, baseIndex: number): number {
    return header.format === 'scf2'
      ? baseIndex * BASE_BYTE_LENGTH + fieldOffset
      : fieldOffset * baseCount + baseIndex * fieldSize;
  }

  function readQuality(call: string, baseIndex: number): number {
    const readProbability = (channelIndex: number) =>
      section[getFieldOffset(BASE_FIELD_OFFSETS.probabilities + channelIndex, 1, baseIndex)];
    return isBase(call)
      ? readProbability(BASES.indexOf(call))
      : Math.max(...BASES.map((_, channelIndex) => readProbability(channelIndex)));
  }

  const peaks = new Uint32Array(baseCount);
  const callBytes = new Uint8Array(baseCount);
  for (let baseIndex = 0; baseIndex < baseCount; baseIndex++) {
    peaks[baseIndex] = view.getUint32(getFieldOffset(BASE_FIELD_OFFSETS.peak, 4, baseIndex));
    callBytes[baseIndex] = section[getFieldOffset(BASE_FIELD_OFFSETS.call, 1, baseIndex)];
  }
  const calls = decodeCalls(callBytes);
  return {
    calls,
    quals: calls.split('').map(readQuality),
    peaks: clampPeaks(peaks, header.sampleCount),
  };
}
