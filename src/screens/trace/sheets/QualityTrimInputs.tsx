import { NumberField } from '../../../components/NumberField';
import type { QualityTrimFields, QualityTrimMethod } from '../../../domain/edits/trimForm';
import {
  MINIMUM_MEAN_Q_RULE,
  MOTT_LIMIT_RULE,
  WINDOW_SIZE_RULE,
} from '../../../domain/trimming/trimSettings';
import { FieldRow } from './FieldRow';

export const QUALITY_TRIM_OPTIONS = [
  { value: 'mott', label: 'Mott' },
  { value: 'window', label: 'Window' },
] as const;

interface QualityTrimInputsProps {
  method: QualityTrimMethod;
  fields: QualityTrimFields;
  onChange: (changes: Partial<QualityTrimFields>) => void;
}

export function QualityTrimInputs({ method, fields, onChange }: QualityTrimInputsProps) {
  if (method === 'mott') {
    return (
      <NumberField
        label="Mott limit"
        hint="A lower error limit trims more."
        rule={MOTT_LIMIT_RULE}
        value={fields.limit}
        onChangeText={limit => onChange({ limit })}
      />
    );
  }
  return (
    <FieldRow>
      <NumberField
        label="Window size"
        rule={WINDOW_SIZE_RULE}
        value={fields.windowSize}
        onChangeText={windowSize => onChange({ windowSize })}
      />
      <NumberField
        label="Minimum mean Q"
        rule={MINIMUM_MEAN_Q_RULE}
        value={fields.minimumMeanQ}
        onChangeText={minimumMeanQ => onChange({ minimumMeanQ })}
      />
    </FieldRow>
  );
}
