import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheet } from '../../components/sheets/useSheet';
import { describeReference } from '../../domain/reference/describeReference';
import type { Reference, ReferenceSummary } from '../../domain/reference/reference';

const INLINE_OPTION_COUNT = 3;

interface ReferenceOptionsProps {
  title: string;
  options: readonly (Reference | ReferenceSummary)[];
  /** -1 while none is chosen. */
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Radio rows for the first few references and the chosen one. A sheet lists them all. */
export function ReferenceOptions({
  title,
  options,
  selectedIndex,
  onSelect,
}: ReferenceOptionsProps) {
  const sheet = useSheet();
  const renderOption = (option: Reference | ReferenceSummary, index: number) => (
    <ListRow
      key={index}
      kind="radio"
      title={option.name}
      isName
      subtitle={describeReference(option)}
      isChecked={index === selectedIndex}
      onPress={() => {
        onSelect(index);
        sheet.close();
      }}
    />
  );
  return (
    <Section title={title}>
      <Card>
        {options.map(
          (option, index) =>
            (index < INLINE_OPTION_COUNT || index === selectedIndex) && renderOption(option, index),
        )}
        {options.length > INLINE_OPTION_COUNT && (
          <ListRow title={`Show all ${options.length}`} onPress={sheet.open} />
        )}
      </Card>
      <Sheet control={sheet} title={title} layout="fill">
        <CardList items={options} getKey={(_, index) => String(index)} renderRow={renderOption} />
      </Sheet>
    </Section>
  );
}
