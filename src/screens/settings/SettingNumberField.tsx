import { useState } from 'react';
import { NumberField } from '../../components/NumberField';
import { parseNumber, type NumberRule } from '../../domain/text/parseNumber';

interface SettingNumberFieldProps {
  label: string;
  hint?: string;
  rule: NumberRule;
  value: number;
  onChange: (value: number) => void;
}

/**
 * Saves while the user types, because a number pad has no submit key on iOS. Invalid text restores
 * the value from before the edit, so that "500" does not leave its valid prefix "50" behind.
 */
export function SettingNumberField({ value, onChange, ...fieldProps }: SettingNumberFieldProps) {
  const [draft, setDraft] = useState<{ text: string; initialValue: number } | null>(null);

  function changeText(text: string) {
    const initialValue = draft?.initialValue ?? value;
    setDraft({ text, initialValue });
    onChange(parseNumber(text, fieldProps.rule) ?? initialValue);
  }

  return (
    <NumberField
      {...fieldProps}
      value={draft?.text ?? String(value)}
      onChangeText={changeText}
      onBlur={() => setDraft(null)}
    />
  );
}
