import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { previewTrim } from '../../../domain/edits/previewTrim';
import type { TraceRecord } from '../../../domain/trace/traceRecord';
import type { TrimSettings } from '../../../domain/trimming/trimSettings';

interface TrimPreviewProps {
  trace: TraceRecord;
  /** Null while a field is invalid. */
  trim: TrimSettings | null;
}

export function TrimPreview({ trace, trim }: TrimPreviewProps) {
  const preview = trim && previewTrim(trace, trim);
  return (
    <Card layout="padded">
      <View accessible aria-live="polite">
        <Text variant="figure" color={preview ? 'text' : 'muted'}>
          {preview?.headline ?? 'No preview'}
        </Text>
        <Text variant="caption" color="muted">
          {preview?.detail ?? 'Correct the value below.'}
        </Text>
      </View>
    </Card>
  );
}
