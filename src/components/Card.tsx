import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';

interface CardProps {
  /** 'rows' draws a divider between the children. 'padded' insets and spaces them. */
  layout?: 'rows' | 'padded';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ layout = 'rows', style, children }: CardProps) {
  const styles = useStyles();
  if (layout === 'padded')
    return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.line },
}));
