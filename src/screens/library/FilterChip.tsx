import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable } from 'react-native';
import { Icon } from '../../components/Icon';
import { NameText } from '../../components/NameText';
import type { Option } from '../../components/SegmentedControl';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useSheet } from '../../components/sheets/useSheet';
import { createThemedStyles } from '../../components/theme/theme';
import { MINIMUM_TOUCH_SIZE, RADII, SPACING } from '../../components/theme/tokens';

interface FilterChipProps<Value> {
  label: string;
  /** The label of the option that turns the filter off. */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Shows a filter's name, or its value while it is set, and opens the options. */
export function FilterChip<Value>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const styles = useStyles();
  const sheet = useSheet();
  const valueLabel = options.find(option => option.value === value)?.label;
  const isSet = valueLabel !== undefined;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueLabel ?? allLabel}`}
        onPress={() => sheet.open()}
        style={({ pressed }) => [styles.chip, isSet && styles.set, pressed && styles.pressed]}
      >
        <NameText name={valueLabel ?? label} variant="label" color={isSet ? 'accent' : 'text'} />
        <Icon icon={ChevronDown} color={isSet ? 'accent' : 'muted'} size={16} />
      </Pressable>
      <OptionSheet
        control={sheet}
        title={label}
        options={[{ value: undefined, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: MINIMUM_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  set: { borderColor: colors.accentSoft, backgroundColor: colors.accentSoft },
  pressed: { opacity: 0.65 },
}));
