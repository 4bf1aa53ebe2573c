import { useMemo, useState } from 'react';
import { cleanName } from '../../domain/reference/cleanName';
import { parseReferenceText } from '../../domain/reference/parseReferenceText';
import type { Reference, ReferenceChoice, ReferenceRecord } from '../../domain/reference/reference';
import { describeError, formatFailure } from '../../domain/userError';

/** Where the reference comes from. Typed text is retained while another source is chosen. */
type ReferenceSource =
  | { kind: 'text' }
  | { kind: 'loaded'; records: readonly Reference[] }
  | { kind: 'saved'; record: ReferenceRecord };

export type ReferenceChooserState = ReturnType<typeof useReferenceChooser>;

function getInitialSource(record: ReferenceRecord | null): ReferenceSource {
  if (!record) return { kind: 'text' };
  return record.isSaved ? { kind: 'saved', record } : { kind: 'loaded', records: [record] };
}

function listRecords(
  source: ReferenceSource,
  text: string,
): { records: readonly Reference[]; textError?: string } {
  if (source.kind === 'saved') return { records: [source.record] };
  if (source.kind === 'loaded') return { records: source.records };
  try {
    return { records: parseReferenceText(text) };
  } catch (error) {
    return { records: [], textError: formatFailure(describeError(error)) };
  }
}

/** The state of a ReferenceChooser or ReferenceInput. Its owner calls `submit` from its button. */
export function useReferenceChooser(initialReference: ReferenceRecord | null = null) {
  const [text, setText] = useState('');
  const [chosenSource, setChosenSource] = useState<ReferenceSource | null>(null);
  const [recordIndex, setRecordIndex] = useState(-1);
  const [name, setName] = useState('');
  const [shouldSave, setShouldSave] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const source = useMemo(
    () => chosenSource ?? getInitialSource(initialReference),
    [chosenSource, initialReference],
  );
  const { records, textError } = useMemo(() => listRecords(source, text), [source, text]);
  const reference = records.find((_, index) => records.length === 1 || index === recordIndex);
  const hasText = text.trim() !== '';

  function changeSource(newSource: ReferenceSource) {
    setChosenSource(newSource);
    setRecordIndex(-1);
    setIsSubmitted(false);
  }

  return {
    text,
    source,
    records,
    recordIndex,
    /** Undefined while no valid reference is chosen. */
    reference,
    name,
    shouldSave,
    textError: hasText || isSubmitted ? textError : undefined,
    isRecordMissing: isSubmitted && records.length > 1 && !reference,
    hasUnusedText: hasText && !(isSubmitted && reference),
    changeSource,
    setRecordIndex,
    setName,
    setShouldSave,
    changeText(newText: string) {
      setText(newText);
      changeSource({ kind: 'text' });
    },
    reset() {
      setText('');
      setName('');
      changeSource({ kind: 'text' });
    },
    /** Returns the choice, or null after making the chooser show what is missing. */
    submit(): ReferenceChoice | null {
      setIsSubmitted(true);
      if (!reference) return null;
      if (source.kind === 'saved') return { reference, shouldSave: false };
      return { reference: { ...reference, name: cleanName(name, reference.name) }, shouldSave };
    },
  };
}
