import type { Orientation } from '../sequence/read';

const SEPARATOR = '[\\s_.-]';
const TOKEN_START = `(?<=^|${SEPARATOR})`;
const TOKEN_END = `(?=$|${SEPARATOR})`;

/** Returns a global, case-insensitive pattern that matches `source` as whole tokens of a name. */
export function buildTokenPattern(source: string): RegExp {
  return new RegExp(`${TOKEN_START}(?:${source})${TOKEN_END}`, 'gi');
}

const FORWARD_WORD = '(?:forward|forw|fwd|for|fw|fp|f)';
const REVERSE_WORD = '(?:reverse|rev|rvs|rv|rp|r)';
const VECTOR_PREFIX = `(?:m13|cmv|bgh)${SEPARATOR}?`;
/** As in M13F(-21), M13R-48 and M13R-pUC. */
const VECTOR_SUFFIX = '(?:_?-(?:puc|2[014679]|4[013789])){0,2}';
/** As in 8F, 27F and 1492R. */
const PRIMER_POSITION = '(?:[89]|\\d{2,4})';
/** As in F_oxysporum_ITS1. It is a direction only in a name without a primer. */
const GENUS_INITIAL = `^[fr]${SEPARATOR}`;

/** Primers that are named without a direction word. `locus` separates two amplicons of a sample. */
const NAMED_PRIMERS = [
  {
    locus: '',
    forward: `t7(?:${SEPARATOR}?(?:promoter|prom|pro)|p)?|m13uni${VECTOR_SUFFIX}|vf2`,
    reverse: `t7(?:${SEPARATOR}?(?:terminator|term|ter)|t)|sp6|t3|bgh|vr`,
  },
  { locus: 'COI', forward: 'lco(?:-?1490)?', reverse: 'hco(?:-?2198)?' },
  { locus: 'ITS', forward: 'its-?[135]f?', reverse: 'its-?[24][br]?' },
  { locus: 'LSU', forward: 'nl-?1|lr0r', reverse: 'nl-?4|lr[357]' },
];

interface DirectionPattern {
  /** Group 1 captures a reverse token. Any other match is a forward token. */
  pattern: RegExp;
  locus: string;
}

function buildDirectionPattern(forward: string, reverse: string, locus = ''): DirectionPattern {
  return { pattern: buildTokenPattern(`(${reverse})|${forward}`), locus };
}

function buildExplicitSource(word: string): string {
  return `${VECTOR_PREFIX}${word}${VECTOR_SUFFIX}|(?!${GENUS_INITIAL})${PRIMER_POSITION}?${word}`;
}

/** In order of precedence: T3 or F1 is part of the sample's name when a plain F or R is present. */
const DIRECTION_PATTERNS: DirectionPattern[] = [
  buildDirectionPattern(buildExplicitSource(FORWARD_WORD), buildExplicitSource(REVERSE_WORD)),
  ...NAMED_PRIMERS.map(({ forward, reverse, locus }) =>
    buildDirectionPattern(forward, reverse, locus),
  ),
  buildDirectionPattern('^f', '^r'),
  buildDirectionPattern(`${FORWARD_WORD}[1-9]`, `${REVERSE_WORD}[1-9]`),
  // A suffix without a separator, as in 11cF, 16SR and seqRev. Case matters: "primer" is no match.
  {
    pattern: new RegExp(
      `(?<=[A-Za-z\\d])(?:(Reverse|[Rr]ev|REV|Rv|R|(?<=\\d[Ss]?)r)|Forward|[Ff]wd|FWD|For|FOR|Fw|F|(?<=\\d[Ss]?)f)[1-9]?${TOKEN_END}`,
      'g',
    ),
    locus: '',
  },
];

const NUMBERED_PRIMER_PATTERN = new RegExp(`^(?:${FORWARD_WORD}|${REVERSE_WORD})(\\d)$`, 'i');

export interface DirectionToken {
  direction: Orientation;
  /** Offset of `text` in the name. */
  index: number;
  text: string;
  /** The 27 of 27F, or ''. */
  leadingNumber: string;
  /** The locus of a named primer, or ''. */
  locus: string;
  /** The 2 of F2, or ''. */
  primerNumber: string;
}

/** Returns the last token of the highest precedence, or null when `name` states no direction. */
export function findDirectionToken(name: string): DirectionToken | null {
  for (const { pattern, locus } of DIRECTION_PATTERNS) {
    const match = [...name.matchAll(pattern)].pop();
    if (!match) continue;
    const [text, reverseText] = match;
    return {
      direction: reverseText === undefined ? 'fwd' : 'rev',
      index: match.index,
      text,
      leadingNumber: /^\d+/.exec(text)?.[0] ?? '',
      locus,
      primerNumber: NUMBERED_PRIMER_PATTERN.exec(text)?.[1] ?? '',
    };
  }
  return null;
}
