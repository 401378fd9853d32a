/** Design tokens. tailwind.config.js derives its classes from this file. */

const fixedColors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  'white-soft': '#FFFFFFD9',
  'white-faint': '#FFFFFF2E',
  brand: '#005228',
  'brand-bright': '#006D37',
  'brand-deep': '#003D1E',
  'brand-mint': '#8FE0B4',
  alert: '#C81E1E',
  mild: '#CD9404',
  moderate: '#EA580C',
  severe: '#DC2626',
  backdrop: '#00000073',
};

const lightPalette = {
  ...fixedColors,
  background: '#F3F6F3',
  surface: '#FFFFFF',
  'surface-nested': '#F8FAF8',
  border: '#DDE5E0',
  'card-border': '#FFFFFF',
  foreground: '#122A23',
  secondary: '#5C6B64',
  primary: '#005228',
  'primary-tint': '#E6EFEA',
  'on-primary': '#FFFFFF',
  accent: '#0D7068',
  danger: '#991B1B',
  'danger-tint': '#FFDAD6',
  warning: '#92400E',
  'warning-tint': '#FEF3C7',
  info: '#075985',
  'info-tint': '#E0F2FE',
  toast: '#122A23',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

const darkPalette: Palette = {
  ...fixedColors,
  background: '#0C1613',
  surface: '#14211C',
  'surface-nested': '#1A2A23',
  border: '#2B3C35',
  'card-border': '#2B3C35',
  foreground: '#E2ECE7',
  secondary: '#93A59D',
  primary: '#54B683',
  'primary-tint': '#1B3327',
  'on-primary': '#00261A',
  accent: '#52B7AC',
  danger: '#FFB4AB',
  'danger-tint': '#4A1D1D',
  warning: '#F0B35A',
  'warning-tint': '#3A2A12',
  info: '#7DD3FC',
  'info-tint': '#0C2A3A',
  toast: '#2B3C35',
};

export const palettes = { light: lightPalette, dark: darkPalette };

export const fontFamilies = {
  sans: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  mono: 'IBMPlexMono_600SemiBold',
};

/** Font size and line height, in points. */
export const fontSizes = {
  label: [12, 16],
  caption: [13, 18],
  body: [15, 22],
  row: [16, 22],
  heading: [17, 24],
  lesson: [17, 26],
  title: [22, 28],
  headline: [28, 34],
  display: [32, 38],
} as const;

export const radii = { tile: 10, field: 14, card: 20, hero: 24, sheet: 28 };

export const spacing = { screen: 18, card: 16, gap: 12, touch: 48 };

export const durationsMs = { press: 120, fade: 180, sheet: 260, ring: 550 };

export const cardShadow = { boxShadow: '0 2px 8px rgba(18, 42, 35, 0.06)' };
