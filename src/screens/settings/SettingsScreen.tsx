import { useState } from 'react';
import { version } from '../../../package.json';
import { updateSettings } from '../../actions/settings/updateSettings';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import type { Settings } from '../../domain/settings/settings';
import { RESEARCH_USE_NOTICE } from '../../domain/text/researchNotice';
import { describeError, type ErrorDescription } from '../../domain/userError';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/settingsSlice';
import { useAppNavigation } from '../routes';
import { AnalysisSettings } from './AnalysisSettings';
import { LibrarySection } from './LibrarySection';
import { ScoringSection } from './ScoringSection';

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const settings = useAppSelector(selectSettings);
  const [saveError, setSaveError] = useState<ErrorDescription | null>(null);

  // Not useOperation, which would drop a change that arrives while the previous one is saved.
  function saveSettings(changes: Partial<Settings>) {
    dispatch(updateSettings(changes)).then(
      () => setSaveError(null),
      error => setSaveError(describeError(error)),
    );
  }

  return (
    <Screen title="Settings" footer={saveError && <ErrorNotice error={saveError} />}>
      <LibrarySection />
      <AnalysisSettings settings={settings} onChange={saveSettings} />
      <Section title="Chromatogram">
        <Card>
          <SwitchRow
            label="Colour-blind palette"
            description="Other colours, and a dash pattern for each channel"
            isChecked={settings.channelPalette === 'colorBlind'}
            onChange={isChecked =>
              saveSettings({ channelPalette: isChecked ? 'colorBlind' : 'standard' })
            }
          />
        </Card>
      </Section>
      <ScoringSection />
      <Section
        title="About"
        footnote="Dyeline works offline. Traces leave this device only when you share them."
      >
        <Notice tone="neutral" title="For research use only" detail={RESEARCH_USE_NOTICE} />
        <Card>
          <DetailRow label="Version" value={version} />
          <ListRow title="Licences" onPress={() => navigation.navigate('Licences')} />
        </Card>
      </Section>
    </Screen>
  );
}
