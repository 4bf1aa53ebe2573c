import type { ReferenceRecord } from '../../domain/reference/reference';
import { useQuery } from '../shared/useQuery';

/** Returns the reference of `referenceId`, or else the only saved one. Null until it has loaded. */
export function useInitialReference(referenceId?: string): ReferenceRecord | null {
  const query = useQuery(
    async ({ references }) => {
      if (referenceId) return references.get(referenceId);
      const summaries = await references.listSaved();
      return summaries.length === 1 ? references.get(summaries[0].id) : null;
    },
    [referenceId],
    { isImmutable: true },
  );
  return query.data ?? null;
}
