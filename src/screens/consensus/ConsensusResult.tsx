import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StatRow } from '../../components/StatRow';
import {
  READ_ROLES,
  type ByRole,
  type Conflict,
  type ReadRole,
} from '../../domain/consensus/consensus';
import {
  listConsensusStats,
  listConsensusWarnings,
} from '../../domain/consensus/describeConsensus';
import { getSourcesByRole, type ConsensusDraft } from '../../domain/results/consensusRecord';
import type { ResolvedSource } from '../../domain/results/savedResult';
import { formatInteger } from '../../domain/text/formatNumbers';
import { ConflictCard } from './conflicts/ConflictCard';
import { ConflictRow, ConflictTableHeader } from './conflicts/ConflictRow';
import { useConflictReview } from './conflicts/useConflictReview';
import { ConsensusDetails } from './ConsensusDetails';
import { ReadRow } from './ReadRow';
import { listBlockStarts, SequenceBlock, SequenceLegend } from './SequenceBlock';

/** A row of the conflict table, or the index of the first base of a sequence block. */
type ResultItem = Conflict | number;

interface ConsensusResultProps {
  draft: ConsensusDraft;
  sourceStatuses?: ByRole<ResolvedSource['status']>;
  /** True while `draft` is about to be replaced, after a change to a read. */
  isUpdating: boolean;
  /** Scrolls above the two reads. */
  notice?: ReactNode;
  onPressRead: (role: ReadRole) => void;
}

/**
 * A consensus, saved or not: its reads and figures, then either its conflicts or its sequence.
 * Memoised, because its screen renders once for each step of a merge.
 */
export const ConsensusResult = memo(function ConsensusResult({
  draft,
  sourceStatuses = { forward: 'current', reverse: 'current' },
  isUpdating,
  notice,
  onPressRead,
}: ConsensusResultProps) {
  const { body } = draft;
  const [pane, setPane] = useState(body.conflicts.length > 0 ? 'conflicts' : 'sequence');
  const review = useConflictReview(draft);
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const paneOffset = useRef(0);
  const blockStarts = useMemo(() => listBlockStarts(body.sequence), [body]);

  const { selectConflict } = review;
  const showConflict = useCallback(
    (conflict: Conflict) => {
      setPane('conflicts');
      selectConflict(conflict);
      listRef.current?.scrollToOffset({ offset: paneOffset.current, animated: true });
    },
    [selectConflict],
  );

  function renderItem(item: ResultItem) {
    return typeof item === 'number' ? (
      <SequenceBlock consensus={body} start={item} onShowConflict={showConflict} />
    ) : (
      <ConflictRow
        consensus={body}
        conflict={item}
        isSelected={item === review.conflict}
        onPress={showConflict}
      />
    );
  }

  return (
    <CardList<ResultItem>
      ref={listRef}
      items={pane === 'conflicts' ? body.conflicts : blockStarts}
      getKey={item => (typeof item === 'number' ? `block-${item}` : `conflict-${item.columnIndex}`)}
      renderRow={renderItem}
      header={
        <>
          {notice}
          <Card>
            {READ_ROLES.map(role => (
              <ReadRow
                key={role}
                readRole={role}
                name={getSourcesByRole(draft)[role].name}
                status={sourceStatuses[role]}
                onPress={() => onPressRead(role)}
              />
            ))}
          </Card>
          {listConsensusWarnings(body).map(({ message, detail }) => (
            <Notice key={message} tone="warning" title={message} detail={detail} />
          ))}
          <StatRow stats={listConsensusStats(draft.summary)} />
          <View onLayout={event => (paneOffset.current = event.nativeEvent.layout.y)}>
            <SegmentedControl
              label="Result"
              options={[
                {
                  value: 'conflicts',
                  label: `Conflicts (${formatInteger(body.conflicts.length)})`,
                },
                { value: 'sequence', label: 'Sequence' },
              ]}
              value={pane}
              onChange={setPane}
            />
          </View>
          {pane === 'sequence' ? (
            <SequenceLegend sequence={body.sequence} />
          ) : (
            <>
              <ConflictCard
                draft={draft}
                review={review}
                sourceStatuses={sourceStatuses}
                isUpdating={isUpdating}
              />
              {body.conflicts.length > 0 && <ConflictTableHeader />}
            </>
          )}
        </>
      }
      footer={<ConsensusDetails draft={draft} />}
    />
  );
});
