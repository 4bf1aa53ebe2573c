import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ShapeCanvas } from '../../../components/chromatogram/ShapeCanvas';
import { Text } from '../../../components/Text';
import { useMeasuredLength } from '../../../components/useMeasuredLength';
import { getChromatogramLayout } from '../../../domain/chromatogram/chromatogramLayout';
import { drawOverview } from '../../../domain/chromatogram/drawOverview';
import { previewTrim } from '../../../domain/edits/previewTrim';
import type { IndexRange } from '../../../domain/sequence/indexRange';
import type { TraceRecord } from '../../../domain/trace/traceRecord';
import type { TrimSettings } from '../../../domain/trimming/trimSettings';

const PROFILE_HEIGHT = 48;

interface TrimPreviewProps {
  trace: TraceRecord;
  /** Null while a field is invalid. */
  trim: TrimSettings | null;
}

export function TrimPreview({ trace, trim }: TrimPreviewProps) {
  const preview = trim && previewTrim(trace, trim);
  return (
    <Card layout="padded">
      <QualityProfile trace={trace} keptRange={preview?.keptRange ?? { start: 0, end: 0 }} />
      <View accessible aria-live="polite">
        <Text variant="figure" color={preview ? 'text' : 'muted'}>
          {preview?.headline ?? 'No preview'}
        </Text>
        <Text variant="caption" color="muted">
          {preview?.detail ?? 'Correct the value above.'}
        </Text>
      </View>
    </Card>
  );
}

function QualityProfile({ trace, keptRange }: { trace: TraceRecord; keptRange: IndexRange }) {
  const [widthPx, measureProps] = useMeasuredLength('width');
  const content = {
    trace: { ...trace, keptRange, edits: [] },
    layout: getChromatogramLayout(trace, 'fwd'),
    flagCodes: new Map(),
  };
  return (
    <View aria-hidden {...measureProps} style={styles.profile}>
      {widthPx > 0 && (
        <ShapeCanvas
          shapes={drawOverview(content, widthPx, PROFILE_HEIGHT)}
          widthPx={widthPx}
          heightPx={PROFILE_HEIGHT}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ profile: { height: PROFILE_HEIGHT } });
