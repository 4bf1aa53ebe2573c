import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

interface FormatRow {
  title: string;
  subtitle: string;
  icon: LucideIcon;
}

interface ExportFormatListProps<Row> {
  rows: readonly Row[];
  isDisabled: boolean;
  onSelect: (row: Row) => void;
  /** Further rows, below the formats. */
  children?: ReactNode;
}

export function ExportFormatList<Row extends FormatRow>({
  rows,
  isDisabled,
  onSelect,
  children,
}: ExportFormatListProps<Row>) {
  return (
    <Card>
      {rows.map(row => (
        <ListRow
          key={row.title}
          kind="action"
          title={row.title}
          subtitle={row.subtitle}
          icon={row.icon}
          isDisabled={isDisabled}
          onPress={() => onSelect(row)}
        />
      ))}
      {children}
    </Card>
  );
}
