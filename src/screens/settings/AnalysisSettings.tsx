import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  MIXED_PEAK_SHARE_RULE,
  QUALITY_GAP_RULE,
  type Settings,
} from '../../domain/settings/settings';
import {
  MINIMUM_MEAN_Q_RULE,
  MOTT_LIMIT_RULE,
  WINDOW_SIZE_RULE,
} from '../../domain/trimming/trimSettings';
import { QUALITY_TRIM_OPTIONS } from '../trace/sheets/QualityTrimInputs';
import { SettingNumberField } from './SettingNumberField';

interface AnalysisSettingsProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function AnalysisSettings({ settings, onChange }: AnalysisSettingsProps) {
  return (
    <>
      <Section title="Default trim" footnote="Used for new imports. Each trace keeps its own trim.">
        <Card layout="padded">
          <SegmentedControl
            label="Default trim method"
            options={QUALITY_TRIM_OPTIONS}
            value={settings.trimMethod}
            onChange={trimMethod => onChange({ trimMethod })}
          />
          {settings.trimMethod === 'mott' ? (
            <SettingNumberField
              label="Mott limit"
              hint="A lower error limit trims more."
              rule={MOTT_LIMIT_RULE}
              value={settings.mottLimit}
              onChange={mottLimit => onChange({ mottLimit })}
            />
          ) : (
            <>
              <SettingNumberField
                label="Window size"
                rule={WINDOW_SIZE_RULE}
                value={settings.windowSize}
                onChange={windowSize => onChange({ windowSize })}
              />
              <SettingNumberField
                label="Minimum mean Q"
                rule={MINIMUM_MEAN_Q_RULE}
                value={settings.minimumMeanQ}
                onChange={minimumMeanQ => onChange({ minimumMeanQ })}
              />
            </>
          )}
        </Card>
      </Section>
      <Section title="Flags and consensus">
        <Card layout="padded">
          <SettingNumberField
            label="Mixed-peak share"
            hint="A second peak this tall, relative to the called one, is flagged."
            rule={MIXED_PEAK_SHARE_RULE}
            value={settings.mixedPeakShare}
            onChange={mixedPeakShare => onChange({ mixedPeakShare })}
          />
          <SettingNumberField
            label="Disagreement quality gap"
            hint="A read settles a conflict when its Q leads by this much."
            rule={QUALITY_GAP_RULE}
            value={settings.qualityGap}
            onChange={qualityGap => onChange({ qualityGap })}
          />
        </Card>
      </Section>
    </>
  );
}
