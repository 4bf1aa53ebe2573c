import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { NameText } from './NameText';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

/** Both platforms limit how far their own bar titles follow the system's text size. */
const MAXIMUM_TITLE_SCALE = 1.25;

export interface ScreenHeaderProps {
  title: string;
  /** Shown on pushed screens only. */
  subtitle?: string;
  /** Given on a pushed screen. A screen without it is a tab and has a large title. */
  onBack?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps) {
  if (!onBack) {
    return (
      <View style={[styles.header, styles.tabHeader]}>
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAXIMUM_TITLE_SCALE}
          style={styles.tabTitle}
        >
          {title}
        </Text>
        {actions}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />
      <View style={styles.titles}>
        <View accessible role="heading" aria-label={title}>
          <NameText name={title} variant="heading" maxFontSizeMultiplier={MAXIMUM_TITLE_SCALE} />
        </View>
        {subtitle !== undefined && (
          <NameText
            name={subtitle}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={MAXIMUM_TITLE_SCALE}
          />
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  tabHeader: {
    minHeight: 68,
    flexWrap: 'wrap',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  tabTitle: { flexGrow: 1 },
  titles: { flex: 1 },
});
