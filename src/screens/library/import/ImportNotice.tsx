import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import { useSheet } from '../../../components/sheets/useSheet';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../components/theme/tones';
import {
  formatImportHeadline,
  listExceptionCounts,
  listOutcomes,
  type ImportedRecord,
  type ImportOutcome,
  type ImportReport,
} from '../../../domain/batches/importReport';
import { formatFailure } from '../../../domain/userError';
import { useAppNavigation } from '../../routes';
import { ImportDetailsSheet } from './ImportDetailsSheet';

const MAXIMUM_INLINE_FAILURE_COUNT = 3;

interface ImportNoticeProps {
  report: ImportReport;
  onDismiss: () => void;
}

interface Headline {
  tone: Tone;
  title: string;
  detail?: string;
}

export function ImportNotice({ report, onDismiss }: ImportNoticeProps) {
  const navigation = useAppNavigation();
  const detailsSheet = useSheet();
  const onlyOutcome =
    report.outcomes.length === 1 && report.unprocessedCount === 0 ? report.outcomes[0] : null;
  const headline = describeUnimportedFile(onlyOutcome) ?? describeCounts(report);
  const inlineFailures = onlyOutcome
    ? []
    : listOutcomes(report, 'failed').slice(0, MAXIMUM_INLINE_FAILURE_COUNT);
  const hasDetails =
    report.outcomes.length > 1 && (headline.detail !== undefined || report.batches.length === 0);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(headline.title);
  }, [headline.title]);

  function openRecord({ kind, id }: ImportedRecord) {
    if (onlyOutcome) onDismiss();
    if (kind === 'trace') navigation.navigate('Trace', { traceId: id });
    else navigation.navigate('Reference', { referenceId: id });
  }

  function openBatch(batchId: string) {
    if (report.batches.length === 1 && inlineFailures.length === 0) onDismiss();
    navigation.navigate('Batch', { batchId });
  }

  return (
    <>
      <Notice {...headline}>
        {inlineFailures.map(({ fileName, error }, index) => (
          <Text key={index} variant="caption">
            <Text variant="captionStrong">{fileName}</Text>: {formatFailure(error)}
          </Text>
        ))}
        <ButtonRow>
          {report.batches.map(batch => (
            <Button
              key={batch.id}
              label={report.batches.length === 1 ? 'Open batch' : `Open ${batch.name}`}
              variant="secondary"
              onPress={() => openBatch(batch.id)}
            />
          ))}
          {onlyOutcome && 'record' in onlyOutcome && (
            <Button
              label={`Open ${onlyOutcome.status === 'duplicate' ? 'existing ' : ''}${onlyOutcome.record.kind}`}
              variant="secondary"
              onPress={() => openRecord(onlyOutcome.record)}
            />
          )}
          {hasDetails && <Button label="Details" variant="secondary" onPress={detailsSheet.open} />}
          <Button label="Dismiss" variant="secondary" onPress={onDismiss} />
        </ButtonRow>
      </Notice>
      <ImportDetailsSheet control={detailsSheet} report={report} onOpenRecord={openRecord} />
    </>
  );
}

function describeUnimportedFile(outcome: ImportOutcome | null): Headline | null {
  if (outcome?.status === 'failed') {
    const { message, detail } = outcome.error;
    return {
      tone: 'danger',
      title: message,
      detail: detail ? `${outcome.fileName}: ${detail}` : outcome.fileName,
    };
  }
  if (outcome?.status === 'duplicate') {
    const detail = `${outcome.fileName} was imported before.`;
    return { tone: 'accent', title: 'Already in your library', detail };
  }
  return null;
}

function describeCounts(report: ImportReport): Headline {
  const isComplete = report.unprocessedCount === 0 && listOutcomes(report, 'failed').length === 0;
  const completeTone = listOutcomes(report, 'imported').length > 0 ? 'success' : 'accent';
  return {
    tone: isComplete ? completeTone : 'warning',
    title: `${report.unprocessedCount > 0 ? 'Import stopped. ' : ''}${formatImportHeadline(report)}`,
    detail: listExceptionCounts(report).join(' · ') || undefined,
  };
}
