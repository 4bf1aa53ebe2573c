import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { badge: 6, control: 12, card: 14, sheet: 20 } as const;
export const MINIMUM_TOUCH_SIZE = 44;
/** Keeps lines readable on a tablet and in landscape. */
export const MAXIMUM_CONTENT_WIDTH = 720;

/** Each name is both the PostScript name (iOS) and the asset's file name (Android). */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  mono: 'JetBrainsMono-Regular',
  monoBold: 'JetBrainsMono-Bold',
} as const;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONTS.semiBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  figure: { fontFamily: FONTS.semiBold, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 21 },
  monoStrong: { fontFamily: FONTS.monoBold, fontSize: 14, lineHeight: 21 },
} satisfies Record<string, TextStyle>;

export const LIGHT_COLORS = {
  background: '#F5F6FA',
  card: '#FFFFFF',
  line: '#E2E5EE',
  pressed: '#ECEEF5',
  segmentTrack: '#E2E5EE',
  selectedSegment: '#FFFFFF',
  switchTrack: '#A3A9C7',
  scrim: 'rgba(15, 18, 24, 0.45)',
  text: '#1B1F27',
  muted: '#5E6678',
  accent: '#4F46E5',
  accentSoft: '#ECEBFD',
  onAccent: '#FFFFFF',
  success: '#08703D',
  successSoft: '#E1F5EA',
  warning: '#8A4B00',
  warningSoft: '#FDF0D5',
  danger: '#C01F2C',
  dangerSoft: '#FDEAEC',
  mixedPeak: '#F59E0B',
  onMixedPeak: '#1B1F27',
  ambiguousBase: '#7C3AED',
  qualityArea: '#928FDF',
  qualityBar: '#A3A9C7',
  lowQualityBar: '#DF8585',
  trimShade: 'rgba(94, 102, 120, 0.18)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0F1218',
  card: '#181C25',
  line: '#2A3040',
  pressed: '#222735',
  segmentTrack: '#1E232F',
  selectedSegment: '#394157',
  switchTrack: '#4A5268',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#E9ECF2',
  muted: '#9AA3B5',
  accent: '#9B96FF',
  accentSoft: '#27274A',
  onAccent: '#0F1218',
  success: '#3DD68C',
  successSoft: '#143026',
  warning: '#FBBF55',
  warningSoft: '#372B14',
  danger: '#FF8189',
  dangerSoft: '#3B1D24',
  mixedPeak: '#F59E0B',
  onMixedPeak: '#1B1F27',
  ambiguousBase: '#B794FF',
  qualityArea: '#7673B8',
  qualityBar: '#A3A9C7',
  lowQualityBar: '#DF8585',
  trimShade: 'rgba(154, 163, 181, 0.18)',
};
