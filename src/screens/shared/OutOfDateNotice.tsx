import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OperationStatus } from '../../components/OperationStatus';
import type { Operation } from '../../components/useOperation';

interface OutOfDateNoticeProps {
  detail: string;
  /** The operation that `onRunAgain` starts. */
  operation: Operation;
  progressLabel: string;
  /** Undefined when the result cannot be computed again. */
  onRunAgain: (() => void) | undefined;
}

/** Marks a saved result whose read has changed, and offers to run it again. */
export function OutOfDateNotice({
  detail,
  operation,
  progressLabel,
  onRunAgain,
}: OutOfDateNoticeProps) {
  return (
    <>
      <Notice tone="warning" title="Out of date" detail={detail}>
        {onRunAgain && (
          <Button
            label="Run again"
            variant="secondary"
            isBusy={operation.isRunning}
            onPress={onRunAgain}
          />
        )}
      </Notice>
      {onRunAgain && <OperationStatus operation={operation} label={progressLabel} />}
    </>
  );
}
