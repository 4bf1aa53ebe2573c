import { rerunCloneCheck } from '../../actions/cloneCheck/rerunCloneCheck';
import { Notice } from '../../components/Notice';
import { useOperation } from '../../components/useOperation';
import type { JudgedCheck } from '../../domain/cloneCheck/judgedCheck';
import {
  formatVerdictTitle,
  listVerdictReasons,
} from '../../domain/cloneCheck/text/describeVerdict';
import { formatList } from '../../domain/text/formatList';
import { useAppDispatch } from '../../state/hooks';
import { OutOfDateNotice } from '../shared/OutOfDateNotice';
import { CLONE_VERDICT_TONES } from './cloneVerdictBadge';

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
        tone={CLONE_VERDICT_TONES[judgement.verdict]}
        title={formatVerdictTitle(judgement)}
        detail={listVerdictReasons(check).join('\n')}
      />
    );
  }
  return (
    <OutOfDateNotice
      detail={`${formatList(changedNames, MAXIMUM_NAME_COUNT)} changed after this check. The findings below are from before.`}
      operation={operation}
      progressLabel="Aligning reads"
      onRunAgain={() => operation.run(options => dispatch(rerunCloneCheck(record.id, options)))}
    />
  );
}
