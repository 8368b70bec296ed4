import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F7F9FC',
  card: '#FFFFFF',
  /** The selected segment and other surfaces that stand on the track colour. */
  raised: '#FFFFFF',
  text: '#18181B',
  textSecondary: '#666672',
  border: '#E8EBF1',
  track: '#ECEFF5',
  outline: '#C9CEDA',
  primary: '#2563EB',
  /** Primary as text; it keeps a contrast of 4.5 on the tint. */
  primaryText: '#1D4ED8',
  primaryTint: '#E4EEFE',
  /** The secondary marks of a chart. */
  primarySoft: '#8AB8FA',
  /** A filled primary surface under `onAccent` text. */
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  onAccentSecondary: '#E4EEFE',
  onAccentTrack: 'rgba(255, 255, 255, 0.22)',
  protein: '#E11D48',
  carbs: '#D97706',
  fat: '#7C3AED',
  success: '#15803D',
  successTint: '#E3FBEB',
  warning: '#A1480A',
  warningTint: '#FEF3C7',
  danger: '#C81E1E',
  dangerTint: '#FEECEC',
  /** Filled surfaces under `onAccent` text. */
  successFill: '#15803D',
  dangerFill: '#DC2626',
  inverse: '#1B2130',
  onInverse: '#FFFFFF',
  onInverseAction: '#93C5FD',
  scrim: 'rgba(11, 17, 32, 0.6)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#121212',
  card: '#1E1E1E',
  raised: '#48484A',
  text: '#FFFFFF',
  textSecondary: '#B3B3B3',
  border: '#2D2D2D',
  track: '#303030',
  outline: '#55555A',
  primary: '#60A5FA',
  primaryText: '#60A5FA',
  primaryTint: '#1B2740',
  primarySoft: '#3A67B8',
  protein: '#FB7185',
  carbs: '#FBBF24',
  fat: '#A78BFA',
  success: '#4ADE80',
  successTint: '#14301F',
  warning: '#FBBF24',
  warningTint: '#362A0E',
  danger: '#F87171',
  dangerTint: '#3A1A1A',
  inverse: '#38383C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  gradient: readonly [string, string];
  shadows: { card: string; accent: string; floating: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  gradient: ['#2563EB', '#1E40AF'],
  shadows: {
    card: '0 2px 8px rgba(15, 23, 42, 0.04)',
    accent: '0 8px 20px rgba(37, 99, 235, 0.24)',
    floating: '0 8px 24px rgba(15, 23, 42, 0.14)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  gradient: ['#2563EB', '#1E3A8A'],
  shadows: {
    card: '0 2px 8px rgba(0, 0, 0, 0.2)',
    accent: '0 8px 20px rgba(37, 99, 235, 0.2)',
    floating: '0 8px 24px rgba(0, 0, 0, 0.55)',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = {
  tile: 14,
  control: 16,
  card: 20,
  summary: 24,
  sheet: 28,
  pill: 999,
} as const;
export const TOUCH_TARGET = 44;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  section: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  row: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  action: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
