import { formatNumberRule, parseNumber, type NumberRule } from '../domain/text/parseNumber';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends TextFieldProps {
  rule: NumberRule;
  /** The typed text. The owner reads the number with `parseNumber(value, rule)`. */
  value: string;
}

/** A numeric input that states its range and shows an error while the text is outside it. */
export function NumberField({ rule, hint, errorText, ...fieldProps }: NumberFieldProps) {
  const rangeText = formatNumberRule(rule);
  const rangeError = `Enter ${rule.isInteger ? 'a whole number' : 'a number'} from ${rangeText}.`;
  return (
    <TextField
      inputMode={rule.isInteger ? 'numeric' : 'decimal'}
      enterKeyHint="done"
      selectTextOnFocus
      hint={hint ? `${rangeText}. ${hint}` : rangeText}
      errorText={parseNumber(fieldProps.value, rule) === null ? rangeError : errorText}
      {...fieldProps}
    />
  );
}
