import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { NameText } from '../../../components/NameText';
import { PressableRow } from '../../../components/PressableRow';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../components/theme/theme';
import { SPACING } from '../../../components/theme/tokens';
import { formatInteger } from '../../../domain/text/formatNumbers';
import type { TraceSummary } from '../../../domain/trace/traceRecord';
import { listTraceBadges } from './listTraceBadges';
import { QualityThumbnail } from './QualityThumbnail';

interface TraceRowProps {
  trace: TraceSummary;
  subtitle: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onLongPress: (() => void) | undefined;
}

/** `value` is emphasised. */
type Figure = [prefix: string, value: string, suffix: string];

function listFigures({
  baseCount,
  keptLength,
  hasQualities,
  meanQ,
  q20Count,
}: TraceSummary): Figure[] {
  const length: Figure = ['', formatInteger(baseCount), baseCount === 1 ? ' base' : ' bases'];
  if (keptLength === 0) return [length, ['', 'no usable sequence', '']];
  const kept: Figure = ['', formatInteger(keptLength), ' kept'];
  if (!hasQualities) return [length, kept, ['no quality values', '', '']];
  return [
    length,
    kept,
    ['mean ', `Q${Math.round(meanQ)}`, ''],
    ['', formatInteger(q20Count), '\u00a0≥Q20'],
  ];
}

export function TraceRow({ trace, subtitle, isSelected, onPress, onLongPress }: TraceRowProps) {
  const styles = useStyles();
  const badges = listTraceBadges(trace);
  const figures = listFigures(trace);
  const accessibleName = [
    trace.name,
    ...badges.map(badge => badge.label),
    subtitle,
    ...figures.map(figure => figure.join('')),
  ].join(', ');

  return (
    <PressableRow
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.row}
    >
      {isSelected !== undefined && (
        <Icon
          icon={isSelected ? SquareCheck : Square}
          color={isSelected ? 'accent' : 'muted'}
          size={22}
        />
      )}
      <View style={styles.content}>
        <View style={styles.heading}>
          <View style={styles.labels}>
            <View style={styles.nameLine}>
              <NameText name={trace.name} />
              {badges.map((badge, index) => (
                <Badge key={index} {...badge} />
              ))}
            </View>
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          </View>
          <QualityThumbnail trace={trace} />
        </View>
        <Text variant="caption" color="muted">
          {figures.map(([prefix, value, suffix], index) => (
            <Fragment key={index}>
              {index === 0 ? prefix : ` · ${prefix}`}
              <Text variant="captionStrong">{value}</Text>
              {suffix}
            </Fragment>
          ))}
        </Text>
      </View>
    </PressableRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    backgroundColor: colors.card,
  },
  content: { flex: 1, gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labels: { flex: 1 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
}));
