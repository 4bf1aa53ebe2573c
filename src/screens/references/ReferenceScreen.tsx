import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteReference } from '../../actions/references/deleteReference';
import { renameReference } from '../../actions/references/renameReference';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { NameText } from '../../components/NameText';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { describeFeature, describeReference } from '../../domain/reference/describeReference';
import { drawReferenceMap } from '../../domain/reference/map/drawReferenceMap';
import type { Feature, ReferenceRecord } from '../../domain/reference/reference';
import { useAppDispatch } from '../../state/hooks';
import { ALL_ROWS } from '../../storage/sql';
import { SavedCheckRow, type SavedCheck } from '../cloneCheck/SavedCheckRow';
import type { StackScreenProps } from '../routes';
import { RecordMenu } from '../shared/RecordMenu';
import { RecordStatus } from '../shared/RecordStatus';
import { useQuery } from '../shared/useQuery';
import { MapCanvas } from './MapCanvas';

const EMPTY_TEXTS = {
  features: { title: 'No features', detail: 'GenBank and SnapGene maps bring theirs along.' },
  checks: { title: 'No checks yet', detail: 'Check a clone to put its reads on this map.' },
};

export function ReferenceScreen({ navigation, route }: StackScreenProps<'Reference'>) {
  const { referenceId } = route.params;
  const dispatch = useAppDispatch();
  const query = useQuery(
    async ({ references, cloneChecks }) => {
      const reference = await references.get(referenceId);
      if (!reference?.isSaved) return null;
      return { reference, checks: await cloneChecks.list({ referenceId }, ALL_ROWS) };
    },
    [referenceId],
  );
  const reference = query.data?.reference;
  return (
    <Screen
      title={reference?.name ?? 'Reference'}
      subtitle={reference && describeReference(reference)}
      layout="fill"
      onBack={navigation.goBack}
      actions={
        <RecordMenu
          recordKind="reference"
          name={reference?.name}
          deleteMessage="Alignments and clone checks that used it are kept."
          onRename={name => dispatch(renameReference(referenceId, name))}
          onDelete={() => dispatch(deleteReference(referenceId))}
        />
      }
      footer={
        reference && (
          <Button
            label="Check a clone"
            onPress={() => navigation.navigate('NewCloneCheck', { referenceId })}
          />
        )
      }
    >
      {query.data ? (
        <ReferenceContent {...query.data} />
      ) : (
        <RecordStatus query={query} recordKind="reference" />
      )}
    </Screen>
  );
}

function ReferenceContent({
  reference,
  checks,
}: {
  reference: ReferenceRecord;
  checks: readonly SavedCheck[];
}) {
  const [chosenTab, setChosenTab] = useState<keyof typeof EMPTY_TEXTS>();
  const tab =
    chosenTab ?? (checks.length === 0 && reference.features.length > 0 ? 'features' : 'checks');
  const drawMap = useCallback(
    (widthPx: number) => drawReferenceMap(reference, widthPx),
    [reference],
  );
  const tabs = [
    { value: 'features', label: `Features (${reference.features.length})` },
    { value: 'checks', label: `Checks (${checks.length})` },
  ] as const;
  return (
    <CardList<Feature | SavedCheck>
      items={tab === 'features' ? reference.features : checks}
      getKey={(_, index) => `${tab} ${index}`}
      renderRow={item =>
        'parts' in item ? <FeatureRow feature={item} /> : <SavedCheckRow check={item} />
      }
      header={
        <>
          <Card layout="padded" style={styles.mapCard}>
            <MapCanvas label={`Map of ${reference.name}`} drawMap={drawMap} />
          </Card>
          <SegmentedControl label="Show" options={tabs} value={tab} onChange={setChosenTab} />
        </>
      }
      empty={<Notice tone="neutral" {...EMPTY_TEXTS[tab]} />}
    />
  );
}

function FeatureRow({ feature }: { feature: Feature }) {
  return (
    <View accessible style={styles.featureRow}>
      <NameText name={feature.name} />
      <Text variant="caption" color="muted">
        {describeFeature(feature)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mapCard: { padding: SPACING.md },
  featureRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
