import type { Operation } from '../../components/useOperation';

/**
 * The fields of an Operation that a successful run leaves unchanged. A memoised component that
 * receives only these does not render again when the run starts and when it ends.
 */
export type OperationProps = Pick<Operation, 'run' | 'error' | 'clearError'>;
