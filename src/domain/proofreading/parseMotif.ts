import { getBaseMask, mergeCodes } from '../sequence/iupac';

const MAXIMUM_MOTIF_LENGTH = 200;

type ParsedMotif = { kind: 'motif'; motif: string } | { kind: 'invalid'; message: string };

/** 5' or 3', with any of the characters that word processors use for the prime. */
const END_LABEL = /[35]\s?['’‘′ʹ´`]/g;
const END_LABEL_WITHOUT_PRIME = /^5-|-3$/g;
/** A one-line field turns the header's line break into a space. */
const FASTA_HEADER = /^>(.*[\r\n]|\S*)/;
/** Text before a colon, or a first word with a digit or an underscore, such as M13F. */
const LEADING_NAME = /^[^:]+:|^(?!5-)(?=\S*[\d_])[\w.-]+\s/;
/** A mixed position written out, such as (A/G) or [CT]. */
const ALTERNATIVES = /\([ACGT](\/[ACGT])+\)|\[[ACGT](\/?[ACGT]){1,3}\]/g;
/** A supplier's modification, such as /5Phos/ or [6FAM]. */
const MODIFICATION = /\/[35I][^/]+\/|\[(?![ACGT]*\])[^\]]*\]/g;
/** Catalogues write a DNA oligo as d(ACGT). */
const DEOXY_NOTATION = /^D\((.*)\)$/;
/** White space, dashes, invisible characters, punctuation and phosphorothioate asterisks. */
const SEPARATORS = /[\s\p{Pd}\u2212\p{Cf}"“”*]|[.,;]$/gu;

/** Reads a motif or primer as people paste it, and returns upper-case IUPAC codes from 5' to 3'. */
export function parseMotif(text: string): ParsedMotif {
  const endLabels = [...text.matchAll(END_LABEL)];
  if (endLabels.length > 2) return { kind: 'invalid', message: 'Enter one primer at a time.' };

  // When both ends are labelled, everything outside the labels is a name or a remark.
  const primerText =
    endLabels.length === 2 ? text.slice(endLabels[0].index, endLabels[1].index) : removeName(text);
  const codes = [...removeNotation(primerText)];

  const invalidCode = codes.find(code => getBaseMask(code) === 0);
  if (invalidCode !== undefined) {
    return { kind: 'invalid', message: `“${invalidCode}” is not a base or an IUPAC code.` };
  }
  if (codes.length > MAXIMUM_MOTIF_LENGTH) {
    return { kind: 'invalid', message: `Enter ${MAXIMUM_MOTIF_LENGTH} bases or fewer.` };
  }
  const startsAtThreePrimeEnd = primerText.startsWith('3');
  return { kind: 'motif', motif: (startsAtThreePrimeEnd ? codes.reverse() : codes).join('') };
}

function removeName(text: string): string {
  return text.trim().replace(FASTA_HEADER, '').replace(LEADING_NAME, '').trim();
}

/** U is read as T, and inosine (I), which pairs with any base, as N. */
function removeNotation(primerText: string): string {
  return primerText
    .replace(END_LABEL, '')
    .replace(END_LABEL_WITHOUT_PRIME, '')
    .normalize('NFKC')
    .toUpperCase()
    .replace(ALTERNATIVES, mergeAlternatives)
    .replace(MODIFICATION, '')
    .replace(SEPARATORS, '')
    .replace(DEOXY_NOTATION, '$1')
    .replace(/U/g, 'T')
    .replace(/I/g, 'N');
}

function mergeAlternatives(alternatives: string): string {
  return [...alternatives.replace(/[^ACGT]/g, '')].reduce(mergeCodes);
}
