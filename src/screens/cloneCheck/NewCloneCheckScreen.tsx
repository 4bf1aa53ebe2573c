import { useState } from 'react';
import { runCloneCheck } from '../../actions/cloneCheck/runCloneCheck';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OperationStatus } from '../../components/OperationStatus';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useSheet } from '../../components/sheets/useSheet';
import { useOperation } from '../../components/useOperation';
import { formatList } from '../../domain/text/formatList';
import { formatCount } from '../../domain/text/formatNumbers';
import { useAppDispatch } from '../../state/hooks';
import { ALL_ROWS } from '../../storage/sql';
import { ReferenceChooser } from '../references/ReferenceChooser';
import { useInitialReference } from '../references/useInitialReference';
import { useReferenceChooser } from '../references/useReferenceChooser';
import type { StackScreenProps } from '../routes';
import { TracePickerSheet } from '../shared/TracePickerSheet';
import { useQuery } from '../shared/useQuery';

const LISTED_NAME_COUNT = 4;

export function NewCloneCheckScreen({ navigation, route }: StackScreenProps<'NewCloneCheck'>) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const chooser = useReferenceChooser(useInitialReference(route.params.referenceId));
  const [traceIds, setTraceIds] = useState(route.params.traceIds ?? []);

  const runCheck = () =>
    operation.run(async options => {
      const choice = chooser.submit();
      if (!choice) return;
      const checkId = await dispatch(runCloneCheck({ traceIds, choice }, options));
      navigation.replace('CloneCheck', { checkId });
    });
  const footer = (
    <>
      <OperationStatus operation={operation} label="Aligning reads" />
      <Button label="Run check" isBusy={operation.isRunning} onPress={runCheck} />
    </>
  );
  return (
    <Screen title="Check a clone" onBack={navigation.goBack} footer={footer}>
      <ReadChooser
        traceIds={traceIds}
        onChange={newIds => {
          operation.clearError();
          setTraceIds(newIds);
        }}
      />
      <ReferenceChooser chooser={chooser} />
    </Screen>
  );
}

function ReadChooser({
  traceIds,
  onChange,
}: {
  traceIds: readonly string[];
  onChange: (traceIds: string[]) => void;
}) {
  const sheet = useSheet();
  const { data: summaries = [] } = useQuery(
    stores => stores.traceSummaries.list({ ids: traceIds }, 'name', ALL_ROWS),
    [traceIds],
    { keepPreviousData: true },
  );
  const nameList = formatList(
    summaries.map(summary => summary.name),
    LISTED_NAME_COUNT,
  );
  return (
    <Section title="Reads of one clone">
      <Card>
        {traceIds.length === 0 ? (
          <ListRow title="Choose reads" onPress={sheet.open} />
        ) : (
          <ListRow
            title={formatCount(traceIds.length, 'read')}
            subtitle={nameList}
            onPress={sheet.open}
          />
        )}
      </Card>
      <TracePickerSheet
        control={sheet}
        title="Choose reads"
        mode="multiple"
        selectedIds={traceIds}
        onPick={({ id }) =>
          onChange(
            traceIds.includes(id) ? traceIds.filter(otherId => otherId !== id) : [...traceIds, id],
          )
        }
      />
    </Section>
  );
}
