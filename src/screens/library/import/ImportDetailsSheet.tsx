import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { CardList } from '../../../components/CardList';
import { ListRow } from '../../../components/ListRow';
import { NameText } from '../../../components/NameText';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetControl } from '../../../components/sheets/useSheet';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/tokens';
import {
  listOutcomes,
  type ImportedRecord,
  type ImportOutcome,
  type ImportReport,
} from '../../../domain/batches/importReport';
import { formatFailure } from '../../../domain/userError';

const STATUS_ORDER = ['failed', 'duplicate', 'skipped', 'imported'] as const;

const BADGE_BY_STATUS = {
  failed: { label: 'Failed', tone: 'danger' },
  duplicate: { label: 'Duplicate', tone: 'accent' },
  skipped: { label: 'Skipped', tone: 'neutral' },
  imported: { label: 'Imported', tone: 'success' },
} as const;

interface ImportDetailsSheetProps {
  control: SheetControl;
  report: ImportReport;
  onOpenRecord: (record: ImportedRecord) => void;
}

/** Lists what became of every file, failures first. */
export function ImportDetailsSheet({ control, report, onOpenRecord }: ImportDetailsSheetProps) {
  async function openRecord(record: ImportedRecord) {
    await control.close();
    onOpenRecord(record);
  }

  function renderRow(outcome: ImportOutcome) {
    const badge = BADGE_BY_STATUS[outcome.status];
    if ('record' in outcome) {
      const { record } = outcome;
      return (
        <ListRow
          title={record.name}
          isName
          subtitle={outcome.fileName}
          badge={badge}
          onPress={() => openRecord(record)}
        />
      );
    }
    return (
      <View accessible style={styles.row}>
        <View style={styles.labels}>
          <NameText name={outcome.fileName} />
          <Text variant="caption" color="muted">
            {outcome.status === 'failed' ? formatFailure(outcome.error) : outcome.reason}
          </Text>
        </View>
        <Badge {...badge} />
      </View>
    );
  }

  return (
    <Sheet control={control} title="Import details" layout="fill">
      <CardList
        items={STATUS_ORDER.flatMap(status => listOutcomes(report, status))}
        getKey={(_outcome, index) => String(index)}
        renderRow={renderRow}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1 },
});
