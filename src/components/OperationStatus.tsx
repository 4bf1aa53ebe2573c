import { ErrorNotice } from './Notice';
import { ProgressRow } from './ProgressRow';
import type { Operation } from './useOperation';

/** Shows a running operation's progress and Cancel button, or its error. */
export function OperationStatus({ operation, label }: { operation: Operation; label: string }) {
  if (operation.progress === null) return <ErrorNotice error={operation.error} />;
  return <ProgressRow label={label} fraction={operation.progress} onCancel={operation.cancel} />;
}
