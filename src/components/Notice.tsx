import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { ErrorDescription } from '../domain/userError';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';
import { TONES, type Tone } from './theme/tones';

const ICON_BY_TONE = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  title: string;
  detail?: string;
  /** Buttons that act on the notice. */
  children?: ReactNode;
}

/** A headline, warning or error, in the flow of the screen. */
export function Notice({ tone, title, detail, children }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.message}>
        <Icon icon={ICON_BY_TONE[tone]} color={foreground} />
        <View style={styles.labels}>
          <Text variant="bodyStrong" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

/** Shows `error` and announces it to screen readers. Renders nothing for null. */
export function ErrorNotice({
  error,
  children,
}: {
  error: ErrorDescription | null;
  children?: ReactNode;
}) {
  const message = error?.message;
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    error && (
      <Notice tone="danger" title={error.message} detail={error.detail}>
        {children}
      </Notice>
    )
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADII.card },
  message: { flexDirection: 'row', gap: SPACING.sm },
  labels: { flex: 1, gap: 2 },
});
