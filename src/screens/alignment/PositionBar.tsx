import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/theme';
import { SPACING } from '../../components/theme/tokens';
import {
  formatReadSpan,
  formatReferenceSpan,
  type AlignmentView,
} from '../../domain/alignmentReport/alignmentViews';
import type { MixedSite } from '../../domain/genotype/mixedSites';
import { getRangeLength } from '../../domain/sequence/indexRange';
import { formatInteger } from '../../domain/text/formatNumbers';

/** Ticks closer together than one bin are drawn as one. */
const BIN_COUNT = 200;

interface PositionBarProps {
  view: AlignmentView;
  mixedSites: readonly MixedSite[];
}

/** Says and draws where the read lies on the reference, with a tick for each finding. */
export function PositionBar({ view, mixedSites }: PositionBarProps) {
  const styles = useStyles();
  const { alignment, differences } = view;
  const { referenceLength, referenceRanges } = alignment;
  const toPercent = (baseCount: number) => `${(100 * baseCount) / referenceLength}%` as const;
  const listTickOffsets = (referenceIndexes: number[]) => {
    const binLength = referenceLength / BIN_COUNT;
    const offsets = referenceIndexes.map(index =>
      toPercent(Math.round(index / binLength) * binLength),
    );
    return [...new Set(offsets)];
  };

  return (
    <View style={styles.container}>
      <Text variant="caption" color="muted">
        Reference <Text variant="captionStrong">{formatReferenceSpan(alignment)}</Text> of{' '}
        {formatInteger(referenceLength)} · {view.positions ? 'read' : 'consensus'}{' '}
        <Text variant="captionStrong">{formatReadSpan(view, alignment.readRange)}</Text>
      </Text>
      <View aria-hidden style={styles.bar}>
        <View style={styles.track} />
        {referenceRanges.map((range, index) => (
          <View
            key={index}
            style={[
              styles.span,
              { left: toPercent(range.start), width: toPercent(getRangeLength(range)) },
            ]}
          />
        ))}
        {listTickOffsets(differences.map(difference => difference.refPos - 1)).map(left => (
          <View key={left} style={[styles.tick, styles.differenceTick, { left }]} />
        ))}
        {listTickOffsets(mixedSites.map(site => site.referenceIndex)).map(left => (
          <View key={left} style={[styles.tick, styles.mixedSiteTick, { left }]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.sm },
  bar: { height: 16, justifyContent: 'center' },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.line },
  span: {
    position: 'absolute',
    minWidth: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
  tick: { position: 'absolute', width: 2, height: 16, marginLeft: -1, borderRadius: 1 },
  differenceTick: { backgroundColor: colors.danger },
  mixedSiteTick: { backgroundColor: colors.mixedPeak },
}));
