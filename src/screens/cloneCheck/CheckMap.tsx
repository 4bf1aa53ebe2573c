import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/theme/theme';
import { SPACING } from '../../components/theme/tokens';
import {
  drawCheckMap,
  getMapViewRange,
  listLegendEntries,
} from '../../domain/cloneCheck/drawCheckMap';
import { snapToFinding } from '../../domain/cloneCheck/findingOrder';
import type { JudgedCheck } from '../../domain/cloneCheck/judgedCheck';
import { toReferenceIndex } from '../../domain/reference/map/linearScale';
import { getRangeLength } from '../../domain/sequence/indexRange';
import { formatRange } from '../../domain/text/formatNumbers';
import { MapCanvas } from '../references/MapCanvas';
import { useAppNavigation } from '../routes';
import { ScopeRow } from './ScopeRow';

/** A tap within this share of the map's width of a finding means that finding. */
const SNAP_WIDTH_SHARE = 0.04;

export function CheckMap({ check }: { check: JudgedCheck }) {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const viewRange = getMapViewRange(check);
  const drawMap = useCallback((widthPx: number) => drawCheckMap(check, widthPx), [check]);

  function openStack(fraction: number) {
    const maximumDistance = getRangeLength(viewRange) * SNAP_WIDTH_SHARE;
    const referenceIndex = snapToFinding(
      check.record.body,
      toReferenceIndex(fraction, viewRange),
      maximumDistance,
    );
    navigation.navigate('ReadStack', { checkId: check.record.id, referenceIndex });
  }

  return (
    <Card>
      {check.reference.features.length > 0 && <ScopeRow check={check} />}
      <View style={styles.map}>
        <MapCanvas
          label={`Map of the reads on bases ${formatRange(viewRange)}`}
          drawMap={drawMap}
          onTap={openStack}
        />
        <View aria-hidden style={styles.legend}>
          {listLegendEntries(check).map(({ label, color }) => (
            <View key={label} style={styles.legendEntry}>
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <Text variant="small" color="muted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { padding: SPACING.md, gap: SPACING.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 8, height: 8, borderRadius: 2 },
});
