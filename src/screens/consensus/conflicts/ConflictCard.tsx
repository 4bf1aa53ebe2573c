import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/tokens';
import { READ_ROLES, type ByRole, type Conflict } from '../../../domain/consensus/consensus';
import { listColumnPositions } from '../../../domain/consensus/consensusPositions';
import {
  describeConflict,
  formatCode,
  getConflictCall,
} from '../../../domain/consensus/describeConflict';
import { getSourcesByRole, type ConsensusDraft } from '../../../domain/results/consensusRecord';
import type { ResolvedSource } from '../../../domain/results/savedResult';
import { GAP, isBase } from '../../../domain/sequence/iupac';
import { formatInteger } from '../../../domain/text/formatNumbers';
import { ConflictControls } from './ConflictControls';
import { ReadPeaks } from './ReadPeaks';
import type { ConflictReview } from './useConflictReview';

interface ConflictCardProps {
  draft: ConsensusDraft;
  review: ConflictReview;
  sourceStatuses: ByRole<ResolvedSource['status']>;
  isUpdating: boolean;
}

/** The column under review: both traces lined up base for base, and the buttons that settle it. */
export function ConflictCard({ draft, review, sourceStatuses, isUpdating }: ConflictCardProps) {
  const { body } = draft;
  const { conflict, settlement } = review;
  const columnPositions = useMemo(() => listColumnPositions(body), [body]);
  if (!conflict && !settlement) {
    return (
      <Notice tone="success" title="No conflicts" detail="The reads agree wherever they overlap." />
    );
  }

  const areSourcesCurrent = READ_ROLES.every(role => sourceStatuses[role] === 'current');
  return (
    <>
      <Card>
        <View accessible aria-live="polite" style={styles.heading}>
          {conflict && <ConflictHeading conflicts={body.conflicts} conflict={conflict} />}
          {settlement && (
            <SettlementHeading
              code={settlement.code}
              editedReadCount={settlement.readChanges.length}
            />
          )}
        </View>
        <View>
          {READ_ROLES.map(role => (
            <ReadPeaks
              key={role}
              readRole={role}
              traceId={getSourcesByRole(draft)[role].id}
              status={sourceStatuses[role]}
              columnPositions={columnPositions}
              columnRange={review.columnRange}
              qualityText={conflict ? getConflictCall(body, conflict, role).qualityText : null}
            />
          ))}
        </View>
        <ConflictControls review={review} canSettle={areSourcesCurrent} isUpdating={isUpdating} />
      </Card>
      <ErrorNotice error={review.operation.error} />
    </>
  );
}

function ConflictHeading(props: { conflicts: readonly Conflict[]; conflict: Conflict }) {
  const { conflicts, conflict } = props;
  const counter = `${formatInteger(conflicts.indexOf(conflict) + 1)} of ${formatInteger(conflicts.length)}`;
  const positionLabel = conflict.result === GAP ? 'after position' : 'position';
  const isResolved = conflict.result === GAP || isBase(conflict.result);
  return (
    <>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{describeConflict(conflict)}</Text>
        <Text variant="caption" color="muted">
          {`${counter} · ${positionLabel} ${formatInteger(conflict.pos)}`}
        </Text>
      </View>
      <Badge label={formatCode(conflict.result)} tone={isResolved ? 'accent' : 'warning'} />
    </>
  );
}

function SettlementHeading({ code, editedReadCount }: { code: string; editedReadCount: number }) {
  return (
    <>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{`Settled as ${formatCode(code)}`}</Text>
        <Text variant="caption" color="muted">
          {editedReadCount === 1 ? 'One read edited' : 'Both reads edited'}
        </Text>
      </View>
      <Badge label={formatCode(code)} tone="success" />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
});
