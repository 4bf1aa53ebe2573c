import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { getCodeColor, useTheme } from '../../../components/theme/theme';
import { SPACING } from '../../../components/theme/tokens';
import { expandCode, isBase } from '../../../domain/sequence/iupac';
import { KeypadKey, KeypadRow, MAXIMUM_KEY_FONT_SCALE } from './KeypadKey';

const CODE_ROWS = ['ACGTN', 'RYSWK', 'MBDHV'];

interface BaseKeypadProps {
  /** Starts each key's accessible name: "Change to" or "Insert". */
  actionLabel: string;
  currentCode?: string;
  suggestedCode?: string;
  onSelect: (code: string) => void;
}

export function BaseKeypad({ actionLabel, currentCode, suggestedCode, onSelect }: BaseKeypadProps) {
  const theme = useTheme();

  function getHighlight(code: string) {
    if (code === currentCode) return 'active';
    return code === suggestedCode ? 'suggested' : null;
  }

  return (
    <View style={styles.keypad}>
      {CODE_ROWS.map(codes => (
        <KeypadRow key={codes}>
          {[...codes].map(code => {
            const caption = isBase(code) || code === 'N' ? undefined : expandCode(code).join('');
            return (
              <KeypadKey
                key={code}
                accessibleName={[actionLabel, code, caption].filter(Boolean).join(' ')}
                caption={caption}
                highlight={getHighlight(code)}
                onPress={() => onSelect(code)}
              >
                <Text
                  variant="monoStrong"
                  maxFontSizeMultiplier={MAXIMUM_KEY_FONT_SCALE}
                  style={[
                    caption ? styles.letter : styles.largeLetter,
                    { color: getCodeColor(theme, code) },
                  ]}
                >
                  {code}
                </Text>
              </KeypadKey>
            );
          })}
        </KeypadRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: SPACING.xs },
  letter: { fontSize: 17, lineHeight: 22 },
  largeLetter: { fontSize: 22, lineHeight: 28 },
});
