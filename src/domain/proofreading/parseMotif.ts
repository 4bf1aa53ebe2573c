import { getBaseMask, mergeCodes } from '../sequence/iupac';

const MAXIMUM_MOTIF_LENGTH = 200;

type ParsedMotif = { kind: 'motif'; motif: string } | { kind: 'invalid'; message: string };

const FASTA_HEADER = /^\s*>.*[\r\n]/;
/** Text before a colon or an equals sign, or a first word that cannot be bases, such as M13F. */
const LEADING_NAME = /^[^:=]+[:=]|^\s*[\w.-]*[\d_EFJLOPQXZ][\w.-]*\s+(?=\w)/i;
/** 5' or 3', with any of the characters that word processors use for the prime. */
const END_LABEL = /[35]\s?['’‘′ʹ´`]/g;
/** A mixed position written out, such as (A/G) or [CT]. */
const ALTERNATIVES = /\([ACGT](\/[ACGT])+\)|\[[ACGT](\/?[ACGT]){1,3}\]/g;
/** A supplier's modification, such as /5Phos/ or [6FAM]. */
const MODIFICATION = /\/[35I][^/]+\/|\[[^\]]*[^\]ACGT][^\]]*\]/g;
/** White space, dashes, invisible characters and the asterisk of a phosphorothioate bond. */
const SEPARATORS = /[\s*\p{Pd}\p{Cf}]/gu;

/** Reads a motif or primer as people paste it, and returns upper-case IUPAC codes from 5' to 3'. */
export function parseMotif(text: string): ParsedMotif {
  const labelledText = removeName(text);
  const codes = [
    ...labelledText
      .replace(END_LABEL, '')
      .normalize('NFKC')
      .toUpperCase()
      .replace(ALTERNATIVES, mergeAlternatives)
      .replace(MODIFICATION, '')
      .replace(SEPARATORS, '')
      .replace(/U/g, 'T')
      // Inosine pairs with any base.
      .replace(/I/g, 'N'),
  ];

  const invalidCode = codes.find(code => getBaseMask(code) === 0);
  if (invalidCode !== undefined) {
    return { kind: 'invalid', message: `“${invalidCode}” is not a base or an IUPAC code.` };
  }
  if (codes.length > MAXIMUM_MOTIF_LENGTH) {
    return { kind: 'invalid', message: `Enter ${MAXIMUM_MOTIF_LENGTH} bases or fewer.` };
  }
  const startsAtThreePrimeEnd = labelledText.startsWith('3');
  return { kind: 'motif', motif: (startsAtThreePrimeEnd ? codes.reverse() : codes).join('') };
}

/** When both ends are labelled, everything outside the labels is a name or a remark. */
function removeName(text: string): string {
  const labels = [...text.matchAll(END_LABEL)];
  if (labels.length === 2) return text.slice(labels[0].index, labels[1].index);
  return text.replace(FASTA_HEADER, '').replace(LEADING_NAME, '').trim();
}

function mergeAlternatives(alternatives: string): string {
  return [...alternatives.replace(/[^ACGT]/g, '')].reduce(mergeCodes);
}
