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
import type { ReferenceRecord } from '../../domain/reference/reference';
import { formatList } from '../../domain/text/formatList';
import { formatCount } from '../../domain/text/formatNumbers';
import { useAppDispatch } from '../../state/hooks';
import type { Stores } from '../../storage/repository';
import { ALL_ROWS } from '../../storage/sql';
import { ReferenceChooser } from '../references/ReferenceChooser';
import { useReferenceChooser } from '../references/useReferenceChooser';
import { useAppNavigation, type StackScreenProps } from '../routes';
import { QueryStatus } from '../shared/QueryStatus';
import { TracePickerSheet } from '../shared/TracePickerSheet';
import { useQuery } from '../shared/useQuery';

const TITLE = 'Check a clone';
const LISTED_NAME_COUNT = 4;

export function NewCloneCheckScreen({ navigation, route }: StackScreenProps<'NewCloneCheck'>) {
  const { traceIds = [], referenceId } = route.params;
  const query = useQuery(stores => loadInitialReference(stores, referenceId), [referenceId], {
    isImmutable: true,
  });
  if (query.data === undefined) {
    return (
      <Screen title={TITLE} onBack={navigation.goBack}>
        <QueryStatus query={query} />
      </Screen>
    );
  }
  return <CloneCheckForm initialTraceIds={traceIds} initialReference={query.data} />;
}

/** Returns the reference of `referenceId`, or else the only saved one. */
async function loadInitialReference({ references }: Stores, referenceId: string | undefined) {
  if (referenceId) return references.get(referenceId);
  const summaries = await references.listSaved();
  return summaries.length === 1 ? references.get(summaries[0].id) : null;
}

interface CloneCheckFormProps {
  initialTraceIds: readonly string[];
  initialReference: ReferenceRecord | null;
}

function CloneCheckForm({ initialTraceIds, initialReference }: CloneCheckFormProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const operation = useOperation();
  const chooser = useReferenceChooser(initialReference);
  const [traceIds, setTraceIds] = useState(initialTraceIds);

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
    <Screen title={TITLE} onBack={navigation.goBack} footer={footer}>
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
