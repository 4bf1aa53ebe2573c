import type { LucideIcon } from 'lucide-react-native';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';
import type { SheetControl } from './useSheet';

export interface MenuItem {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Called once the menu has closed, so it may open another sheet. */
  onSelect: () => void;
}

interface MenuSheetProps {
  control: SheetControl;
  title: string;
  items: readonly MenuItem[];
}

export function MenuSheet({ control, title, items }: MenuSheetProps) {
  async function selectItem(item: MenuItem) {
    // A second tap can arrive while the sheet fades out.
    if (!control.isOpen) return;
    await control.close();
    item.onSelect();
  }
  return (
    <Sheet control={control} title={title}>
      <Card>
        {items.map(item => (
          <ListRow
            key={item.label}
            kind={item.isDestructive ? 'destructive' : 'action'}
            title={item.label}
            subtitle={item.description}
            icon={item.icon}
            onPress={() => selectItem(item)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
