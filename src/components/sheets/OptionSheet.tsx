import { Card } from '../Card';
import { ListRow } from '../ListRow';
import type { Option } from '../SegmentedControl';
import { Sheet } from './Sheet';
import type { SheetControl } from './useSheet';

interface OptionSheetProps<Value> {
  control: SheetControl;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks one of a few options, then closes. */
export function OptionSheet<Value>({
  control,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>) {
  return (
    <Sheet control={control} title={title}>
      <Card>
        {options.map((option, index) => (
          <ListRow
            key={index}
            kind="radio"
            title={option.label}
            isChecked={option.value === value}
            onPress={() => {
              onChange(option.value);
              control.close();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
