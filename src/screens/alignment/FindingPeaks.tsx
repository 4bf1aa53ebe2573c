import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { getTraceName } from '../../domain/alignmentReport/alignmentViews';
import type { AlignmentBody, PeakLocation } from '../../domain/results/alignmentRecord';
import { formatReadPosition } from '../../domain/trace/readPosition';
import { TraceExcerpt } from '../shared/TraceExcerpt';

interface FindingPeaksProps {
  body: AlignmentBody;
  locations: readonly PeakLocation[];
  onOpenTrace: (location: PeakLocation) => void;
}

/** The peaks of each read behind a finding, on the reference's strand. */
export function FindingPeaks({ body, locations, onOpenTrace }: FindingPeaksProps) {
  return locations.map(location => {
    const { traceId, orientation, position } = location;
    const traceName = getTraceName(body, traceId);
    const captionParts = [
      traceName,
      `base ${formatReadPosition(position)}`,
      orientation === 'rev' && 'complemented',
    ];
    return (
      <View key={traceId}>
        <Divider />
        <TraceExcerpt
          traceId={traceId}
          orientation={orientation}
          focus={position}
          label={captionParts.filter(Boolean).join(' · ')}
        />
        <Button
          label="Open in trace"
          accessibleName={locations.length > 1 ? `Open in trace ${traceName}` : undefined}
          variant="plain"
          style={styles.button}
          onPress={() => onOpenTrace(location)}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({ button: { justifyContent: 'flex-start' } });
