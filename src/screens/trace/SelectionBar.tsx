import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/theme';
import { RADII, SPACING } from '../../components/theme/tokens';
import type { Letter } from '../../domain/chromatogram/chromatogramLayout';
import { joinLetters, listSelectedLetters } from '../../domain/chromatogram/selection';
import { REVIEW_REASON_LABELS, type ReviewItem } from '../../domain/proofreading/listReviewItems';
import { formatCount, formatInteger } from '../../domain/text/formatNumbers';
import {
  compareReadPositions,
  formatReadPosition,
  pickReadPosition,
} from '../../domain/trace/readPosition';
import { useAppSelector } from '../../state/hooks';
import { selectReviewItems } from '../../state/openTraceSelectors';
import type { BaseSelection } from './useBaseSelection';
import { useCopyBases } from './useCopyBases';
import type { TraceView } from './useTraceView';

const PROMPTS = { anchor: 'Tap the first base', head: 'Tap the last base' };

interface SelectionBarProps {
  view: TraceView;
  selection: BaseSelection;
}

/** Names the highlighted base or stretch and offers its one action: Edit or Copy. */
export function SelectionBar({ view: { trace, layout }, selection }: SelectionBarProps) {
  const copyBases = useCopyBases(layout.orientation);
  const reviewItems = useAppSelector(state => selectReviewItems(state, trace.id));
  if (selection.pendingEnd)
    return <Bar title={PROMPTS[selection.pendingEnd]} onClear={selection.clear} />;
  if (!selection.range) return null;

  const letters = listSelectedLetters(layout, selection.range);
  const [first] = letters;
  const firstNumber = formatReadPosition(first);
  if (letters.length === 1) {
    const quality = trace.hasQualities ? ` · Q${first.quality}` : '';
    const state = first.edit === 'deleted' ? 'deleted' : `${first.code}${quality}`;
    return (
      <Bar
        title={`Base ${firstNumber} · ${state}`}
        detail={describeReviewItem(reviewItems, first)}
        onClear={selection.clear}
      >
        <Button
          label="Edit"
          accessibleName={`Edit base ${firstNumber}`}
          variant="plain"
          onPress={() => selection.activateBase(pickReadPosition(first))}
        />
      </Bar>
    );
  }

  const bases = joinLetters(letters);
  return (
    <Bar
      title={`Bases ${firstNumber}–${formatReadPosition(letters[letters.length - 1])}`}
      detail={formatCount(bases.length, 'base')}
      onClear={selection.clear}
    >
      <Button
        label="Copy"
        accessibleName="Copy selection"
        variant="plain"
        isDisabled={bases === ''}
        onPress={() => copyBases(bases, 'base')}
      />
    </Bar>
  );
}

function describeReviewItem(items: readonly ReviewItem[], letter: Letter): string | undefined {
  const index = items.findIndex(item => compareReadPositions(item.position, letter) === 0);
  if (index < 0) return undefined;
  return `${REVIEW_REASON_LABELS[items[index].reason]} · ${formatInteger(index + 1)} of ${formatInteger(items.length)}`;
}

interface BarProps {
  title: string;
  detail?: string;
  onClear(): void;
  children?: ReactNode;
}

function Bar({ title, detail, onClear, children }: BarProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View accessible style={styles.labels}>
        <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.25}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.25}>
            {detail}
          </Text>
        )}
      </View>
      {children}
      <IconButton label="Clear selection" icon={X} color="muted" onPress={onClear} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.accentSoft,
  },
  labels: { flex: 1, paddingLeft: SPACING.md },
}));
