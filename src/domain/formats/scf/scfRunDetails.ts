import type { RunDetails } from '../../trace/decodedTrace';
import { formatRunDate, normalizeRunText } from '../traceFields';

/** Real comment sections are under 2 KB. Text beyond this limit is not parsed. */
const MAXIMUM_COMMENTS_BYTE_LENGTH = 65_536;

/** Reads the comment section's KEY=value lines. Converters reuse ABIF's tag names as keys. */
export function readScfRunDetails(commentBytes: Uint8Array): RunDetails {
  const text = new TextDecoder().decode(commentBytes.subarray(0, MAXIMUM_COMMENTS_BYTE_LENGTH));
  const lines = text.split('\0')[0].split(/[\r\n]+/);

  function findValue(key: string): string | undefined {
    const prefix = `${key}=`;
    const line = lines.find(candidate => candidate.startsWith(prefix));
    return line && normalizeRunText(line.slice(prefix.length));
  }

  return {
    sampleName: findValue('NAME') ?? findValue('SMPL'),
    instrument: findValue('MODL') ?? findValue('MACH'),
    dyeSet: findValue('DySN') ?? findValue('DYEP'),
    runDate: parseRunDate(findValue('RUND')),
    lane: parseLane(findValue('LANE')),
    well: findValue('TUBE'),
  };
}

/** Accepts only io_lib's YYYYMMDD.HHMMSS: a date such as 6/7/2013 is ambiguous. */
function parseRunDate(text = ''): string | undefined {
  const match = /^(\d{4})(\d{2})(\d{2})\b/.exec(text);
  return match ? formatRunDate(Number(match[1]), Number(match[2]), Number(match[3])) : undefined;
}

function parseLane(text = ''): number | undefined {
  return /^[1-9]\d{0,4}$/.test(text) ? Number(text) : undefined;
}
