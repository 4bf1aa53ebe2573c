import { describeReference } from '../../domain/reference/describeReference';
import type { ReferenceChoice } from '../../domain/reference/reference';
import type { Stores } from '../../storage/repository';

/**
 * Finds or inserts the row of `reference` and returns its id. Call it inside the transaction that
 * stores the result which needs the row: an unsaved row without a result is deleted.
 */
export async function storeReference(
  { references, log }: Stores,
  { reference, shouldSave }: ReferenceChoice,
  createId: () => string,
): Promise<string> {
  const sameRecord = 'id' in reference ? await references.get(reference.id) : null;
  const existing = sameRecord ?? (await references.findEqual(reference));
  if (existing && (existing.isSaved || !shouldSave)) return existing.id;

  const id = existing?.id ?? createId();
  await references.put({ ...reference, id, createdAt: Date.now(), isSaved: shouldSave });
  if (shouldSave) {
    const detail = `Reference ${reference.name}: ${describeReference(reference)}`;
    await log.append({ action: 'import', targetId: id, detail });
  }
  return id;
}
