import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { useMeasuredLength } from '../../components/useMeasuredLength';
import { formatList } from '../../domain/text/formatList';
import {
  getTraceInWell,
  listWells,
  listWellsToRepeat,
  type PlateMap,
} from '../../domain/batches/plateMap';
import { formatWell, type Well } from '../../domain/batches/wells';
import type { VerdictKind } from '../../domain/verdicts/readVerdict';
import { useAppNavigation } from '../routes';
import { getVerdictBadge } from '../shared/verdictBadge';
import { PlateDrawing } from './PlateDrawing';
import { computePlateGeometry, findNearestWell } from './plateGeometry';

const MAXIMUM_PLATE_WIDTH_PX = 480;
const MAXIMUM_LISTED_WELL_COUNT = 16;

interface PlateViewProps {
  plate: PlateMap;
  selectedVerdict: VerdictKind | undefined;
}

/** The plate map. Tapping a well is a shortcut: the list below it has every trace and its well. */
export function PlateView({ plate, selectedVerdict }: PlateViewProps) {
  const navigation = useAppNavigation();
  const [widthPx, measureProps] = useMeasuredLength('width');
  const [tappedWell, setTappedWell] = useState<Well | null>(null);
  const geometry = computePlateGeometry(plate, widthPx);
  const selectedTrace = tappedWell && getTraceInWell(plate, tappedWell);

  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: point => {
      const occupiedWells = listWells(plate).filter(well => getTraceInWell(plate, well));
      setTappedWell(findNearestWell(geometry, occupiedWells, point));
    },
  });

  const repeatWells = listWellsToRepeat(plate);
  return (
    <>
      <View style={styles.container}>
        <GestureDetector gesture={tapGesture} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={`Plate map with ${plate.rowCount * plate.columnCount} wells`}
            {...measureProps}
            style={styles.plate}
          >
            {widthPx > 0 && (
              <PlateDrawing
                plate={plate}
                geometry={geometry}
                selectedWell={selectedTrace ? tappedWell : null}
                selectedVerdict={selectedVerdict}
              />
            )}
          </View>
        </GestureDetector>
        <Text variant="caption" color="muted">
          <Text variant="captionStrong">
            {repeatWells.length > 0 ? 'To repeat: ' : 'No well to repeat'}
          </Text>
          {formatList(repeatWells, MAXIMUM_LISTED_WELL_COUNT)}
        </Text>
      </View>
      {tappedWell && selectedTrace && (
        <>
          <Divider />
          <ListRow
            title={selectedTrace.name}
            isName
            subtitle={`${formatWell(tappedWell)} · ${selectedTrace.verdict.reason}`}
            badge={getVerdictBadge(selectedTrace.verdict.kind)}
            onPress={() => navigation.navigate('Trace', { traceId: selectedTrace.id })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, padding: SPACING.md },
  plate: { width: '100%', maxWidth: MAXIMUM_PLATE_WIDTH_PX, alignSelf: 'center' },
});
