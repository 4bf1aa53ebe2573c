import { rerunCloneCheck } from '../../actions/cloneCheck/rerunCloneCheck';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OperationStatus } from '../../components/OperationStatus';
import { useOperation } from '../../components/useOperation';
import type { JudgedCheck } from '../../domain/cloneCheck/judgedCheck';
import {
  formatVerdictTitle,
  listVerdictReasons,
} from '../../domain/cloneCheck/text/describeVerdict';
import { formatList } from '../../domain/text/formatList';
import { useAppDispatch } from '../../state/hooks';
import { VERDICT_TONES } from './verdictBadge';

const MAXIMUM_NAME_COUNT = 3;

/** The verdict with its reasons. An out-of-date check has none until it is run again. */
export function VerdictNotice({ check }: { check: JudgedCheck }) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const { record, judgement } = check;
  const changedNames = record.sources
    .filter(source => source.status === 'changed')
    .map(source => source.name);
  if (changedNames.length === 0) {
    return (
      <Notice
        tone={VERDICT_TONES[judgement.verdict]}
        title={formatVerdictTitle(judgement)}
        detail={listVerdictReasons(check).join('\n')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title="Out of date"
      detail={`${formatList(changedNames, MAXIMUM_NAME_COUNT)} changed after this check. The findings below are from before.`}
    >
      <OperationStatus operation={operation} label="Aligning reads" />
      <Button
        label="Run again"
        isBusy={operation.isRunning}
        onPress={() => operation.run(options => dispatch(rerunCloneCheck(record.id, options)))}
      />
    </Notice>
  );
}
