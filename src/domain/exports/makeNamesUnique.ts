import { formatSequenceHeader } from './sequenceHeader';

/** Numbers repeated identifiers (S1, S1_2), because aligners and indexers reject duplicates. */
export function makeNamesUnique<Named extends { name: string }>(
  records: readonly Named[],
): Named[] {
  const identifiers = records.map(({ name }) => formatSequenceHeader({ name }));
  const reservedNames = new Set(identifiers);
  const lastNumberByIdentifier = new Map<string, number>();
  return records.map((record, index) => {
    const identifier = identifiers[index];
    let copyNumber = (lastNumberByIdentifier.get(identifier) ?? 0) + 1;
    while (copyNumber > 1 && reservedNames.has(`${identifier}_${copyNumber}`)) copyNumber++;
    lastNumberByIdentifier.set(identifier, copyNumber);
    return copyNumber === 1 ? record : { ...record, name: `${identifier}_${copyNumber}` };
  });
}
