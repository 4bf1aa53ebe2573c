import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../components/theme/tokens';
import { listSettlementChoices } from '../../../domain/consensus/conflictSettlement';
import { GAP } from '../../../domain/sequence/iupac';
import type { ConflictReview } from './useConflictReview';

interface ConflictControlsProps {
  review: ConflictReview;
  canSettle: boolean;
  isUpdating: boolean;
}

export function ConflictControls({ review, canSettle, isUpdating }: ConflictControlsProps) {
  const { conflict, settlement, previousConflict, nextConflict } = review;
  const isBusy = isUpdating || review.operation.isRunning;
  return (
    <View style={styles.row}>
      <IconButton
        label="Previous conflict"
        icon={ChevronLeft}
        isDisabled={!previousConflict}
        onPress={() => previousConflict && review.selectConflict(previousConflict)}
      />
      <View style={styles.choices}>
        {canSettle &&
          conflict &&
          listSettlementChoices(conflict).map(code => (
            <Button
              key={code}
              label={code === GAP ? 'No base' : `Use ${code}`}
              variant="secondary"
              isDisabled={isBusy}
              onPress={() => review.settleAs(conflict, code)}
              style={styles.choice}
            />
          ))}
        {canSettle && settlement && (
          <Button
            label="Undo"
            icon={Undo2}
            variant="plain"
            isDisabled={isBusy}
            onPress={() => review.revertSettlement(settlement)}
          />
        )}
      </View>
      <IconButton
        label="Next conflict"
        icon={ChevronRight}
        isDisabled={!nextConflict}
        onPress={() => nextConflict && review.selectConflict(nextConflict)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  choices: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  choice: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
