import { Text } from './Text';
import { getCodeColor, useTheme } from './theme/theme';

/** A short run of IUPAC codes, each in its channel's colour. It mounts one node per code. */
export function BaseText({ bases }: { bases: string }) {
  const theme = useTheme();
  return (
    <Text variant="monoStrong">
      {[...bases].map((code, index) => (
        <Text key={index} variant="monoStrong" style={{ color: getCodeColor(theme, code) }}>
          {code}
        </Text>
      ))}
    </Text>
  );
}
