import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetControl } from '../../../components/sheets/useSheet';
import { Text } from '../../../components/Text';
import { TextField, type TextInputHandle } from '../../../components/TextField';
import { FONTS } from '../../../components/theme/tokens';
import { getMismatchLimit } from '../../../domain/proofreading/findMotif';
import {
  searchTrace,
  type SearchResult,
  type TraceMatch,
} from '../../../domain/proofreading/searchTrace';
import { getRangeLength, type IndexRange } from '../../../domain/sequence/indexRange';
import type { Orientation } from '../../../domain/sequence/read';
import { formatCount, formatRange } from '../../../domain/text/formatNumbers';
import type { TraceRecord } from '../../../domain/trace/traceRecord';

const STRAND_LABELS = { same: 'Strand shown', opposite: 'Opposite strand', both: 'Both strands' };

interface FindSheetProps {
  control: SheetControl;
  trace: TraceRecord;
  orientation: Orientation;
  /** Called once the sheet has closed, with indexes in the file's calls. */
  onShowRange: (range: IndexRange) => void;
}

export function FindSheet({ control, trace, orientation, onShowRange }: FindSheetProps) {
  const inputRef = useRef<TextInputHandle>(null);
  // The query outlives the open sheet, so that the other matches are there when it opens again.
  const [query, setQuery] = useState('');
  const result = useMemo(() => searchTrace(trace, orientation, query), [trace, orientation, query]);

  async function showRange(range: IndexRange) {
    // A second tap can arrive while the sheet fades out.
    if (!control.isOpen) return;
    await control.close();
    onShowRange(range);
  }

  function showFirstResult() {
    if (result.kind === 'position') showRange(result.range);
    if (result.kind === 'motif' && result.matchCount > 0) showRange(result.bestMatches[0].range);
  }

  return (
    <Sheet
      control={control}
      title="Find"
      onShow={() => inputRef.current?.focus()}
      footer={
        <TextField
          label="Position, motif or primer"
          placeholder="250 or GAATTC"
          ref={inputRef}
          autoCapitalize="characters"
          enterKeyHint="search"
          selectTextOnFocus
          spellCheck={false}
          value={query}
          errorText={result.kind === 'invalid' ? result.message : undefined}
          onChangeText={setQuery}
          onSubmitEditing={showFirstResult}
          style={styles.query}
        />
      }
    >
      <SearchResults result={result} onSelect={showRange} />
    </Sheet>
  );
}

interface SearchResultsProps {
  result: SearchResult;
  onSelect: (range: IndexRange) => void;
}

function SearchResults({ result, onSelect }: SearchResultsProps) {
  if (result.kind === 'position') {
    return (
      <Card>
        <ListRow
          title={`Go to ${formatBases(result.range).toLowerCase()}`}
          onPress={() => onSelect(result.range)}
        />
      </Card>
    );
  }
  if (result.kind !== 'motif') {
    return (
      <Text variant="caption" color="muted">
        Go to a base, or search both strands. IUPAC codes work.
      </Text>
    );
  }

  const { motif, matchCount, bestMatches } = result;
  if (matchCount === 0) {
    return (
      <Notice
        tone="neutral"
        title="No match on either strand"
        detail={describeFailedSearch(motif)}
      />
    );
  }
  const footnote =
    matchCount > bestMatches.length
      ? `The first ${bestMatches.length} are listed. Add bases to narrow the search.`
      : undefined;
  return (
    <Section
      title={`${formatCount(matchCount, 'match', 'matches')} for ${motif}`}
      footnote={footnote}
    >
      <Card>
        {bestMatches.map((match, index) => (
          <ListRow
            key={index}
            title={formatBases(match.range)}
            subtitle={describeMatch(match)}
            badge={match.isKept ? undefined : { label: 'Trimmed', tone: 'neutral' }}
            onPress={() => onSelect(match.range)}
          />
        ))}
      </Card>
    </Section>
  );
}

function formatBases(range: IndexRange): string {
  return `${getRangeLength(range) === 1 ? 'Base' : 'Bases'} ${formatRange(range)}`;
}

function formatMismatches(count: number): string {
  return formatCount(count, 'mismatch', 'mismatches');
}

function describeMatch({ strand, mismatchCount }: TraceMatch): string {
  const strandLabel = STRAND_LABELS[strand];
  return mismatchCount === 0 ? strandLabel : `${strandLabel} · ${formatMismatches(mismatchCount)}`;
}

function describeFailedSearch(motif: string): string {
  const limit = getMismatchLimit(motif);
  const tolerance = limit === 0 ? '' : `, even with ${formatMismatches(limit)}`;
  return `${motif} is not in this read${tolerance}. Try a shorter part of it.`;
}

const styles = StyleSheet.create({ query: { fontFamily: FONTS.mono } });
