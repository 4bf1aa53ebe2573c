import type { Orientation } from '../../domain/sequence/read';
import { formatCount } from '../../domain/text/formatNumbers';
import { useCopyText } from '../shared/useCopyText';

/** Copied bases have no header, so the confirmation states their orientation. */
export function useCopyBases(orientation: Orientation) {
  const copyText = useCopyText();
  const orientationSuffix = orientation === 'rev' ? ', reverse complement' : '';
  return (bases: string, noun: string) =>
    copyText(bases, formatCount(bases.length, noun) + orientationSuffix);
}
