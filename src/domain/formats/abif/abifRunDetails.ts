import type { RunDetails } from '../../trace/decodedTrace';
import { createDataView } from '../binaryData';
import { formatRunDate, normalizeRunText } from '../traceFields';
import type { AbifDirectory, AbifTag } from './abifDirectory';
import { ELEMENT_TYPES } from './abifLayout';

const MAXIMUM_TEXT_BYTE_LENGTH = 255;

/** A missing or malformed tag leaves its detail undefined. */
export function readAbifRunDetails({ findTag }: AbifDirectory): RunDetails {
  return {
    sampleName: readText(findTag('SMPL1')),
    // MODL 1 holds only the family: "3100" for a 3130xl.
    instrument: readText(findTag('HCFG3')) ?? readText(findTag('MODL1')),
    dyeSet: readText(findTag('DySN1')),
    runDate: readDate(findTag('RUND1')),
    lane: readLane(findTag('LANE1')),
    well: readText(findTag('TUBE1')),
  };
}

/** True when the file names a size standard, or a run module for fragment analysis. */
export function isFragmentAnalysis({ findTag }: AbifDirectory): boolean {
  const runModuleName = readText(findTag('MODF1')) ?? '';
  return findTag('StdF1') !== undefined || /^(Frag|HID|GeneScan|GS )/.test(runModuleName);
}

function readText(tag: AbifTag | undefined): string | undefined {
  if (!tag?.data) return undefined;
  const textBytes =
    tag.elementType === ELEMENT_TYPES.pascalString
      ? tag.data.subarray(1, 1 + tag.data[0])
      : tag.data.subarray(0, MAXIMUM_TEXT_BYTE_LENGTH);
  return normalizeRunText(new TextDecoder().decode(textBytes).split('\0')[0]);
}

function readDate(tag: AbifTag | undefined): string | undefined {
  if (tag?.data?.length !== 4) return undefined;
  const view = createDataView(tag.data);
  return formatRunDate(view.getUint16(0), view.getUint8(2), view.getUint8(3));
}

function readLane(tag: AbifTag | undefined): number | undefined {
  if (tag?.data?.length !== 2) return undefined;
  const lane = createDataView(tag.data).getInt16(0);
  return lane > 0 ? lane : undefined;
}
