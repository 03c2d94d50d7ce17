/** Colours drawn on a photo or on a gradient. They are the same in both colour schemes. */
const fixedColors = {
  accent: '#10B981',
  flame: '#F59E0B',
  heroStart: '#047857',
  heroEnd: '#065F46',
  premiumHeroStart: '#6D28D9',
  premiumHeroEnd: '#4C1D95',
  onHero: '#FFFFFF',
  onHeroMuted: '#E3F8EE',
  heroTile: 'rgba(0, 0, 0, 0.18)',
  heroButton: '#FFFFFF',
  heroButtonEdge: '#C9E5DA',
  onHeroButton: '#065F46',
  photoLabel: '#FFFFFF',
  onPhotoLabel: '#111827',
  photoHalo: 'rgba(255, 255, 255, 0.45)',
  photoScrim: 'rgba(0, 0, 0, 0.55)',
  photoBackdrop: '#000000',
  backdrop: 'rgba(3, 7, 18, 0.55)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F9FAFB',
  surface: '#FFFFFF',
  surfaceMuted: '#F0F2F5',
  surfaceRaised: '#FFFFFF',
  text: '#111827',
  textMuted: '#5B6472',
  border: '#E5E7EB',
  borderStrong: '#CDD2DA',
  primary: '#047857',
  primaryEdge: '#065F46',
  onPrimary: '#FFFFFF',
  primaryTint: '#ECFDF5',
  highlight: '#D1FAE5',
  danger: '#B91C1C',
  dangerEdge: '#7F1D1D',
  dangerTint: '#FEF2F2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  info: '#1D4ED8',
  infoTint: '#EFF6FF',
  premium: '#6D28D9',
  premiumEdge: '#4C1D95',
  premiumTint: '#F3EFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** A colour that has a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'danger' | 'warning' | 'info' | 'premium';

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0B1220',
  surface: '#151E2E',
  surfaceMuted: '#1C2638',
  surfaceRaised: '#33415A',
  text: '#F3F4F6',
  textMuted: '#9CA3AF',
  border: '#263244',
  borderStrong: '#3A4860',
  primary: '#34D399',
  primaryEdge: '#059669',
  onPrimary: '#052E22',
  primaryTint: '#0C2F28',
  highlight: '#0F4436',
  danger: '#FCA5A5',
  dangerEdge: '#DC6B6B',
  dangerTint: '#3B1518',
  warning: '#FBBF24',
  warningTint: '#3A2A0B',
  info: '#93C5FD',
  infoTint: '#14264A',
  premium: '#C4B5FD',
  premiumEdge: '#8B6CF0',
  premiumTint: '#271A4A',
};

export const fonts = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.heavy, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 35 },
  exercise: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 36 },
  heading: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 27 },
  reading: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 28 },
  row: { fontFamily: fonts.heavy, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.heavy, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fonts.heavy, fontSize: 13, lineHeight: 18 },
  eyebrow: {
    fontFamily: fonts.heavy,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 };

export const radii = { tile: 12, button: 16, card: 20, sheet: 28, pill: 999 };

export const sizes = { touchTarget: 44, button: 54, buttonEdge: 4 };

export const shadows = {
  raised: '0 2px 8px rgba(0, 0, 0, 0.22)',
  card: '0 8px 24px rgba(0, 0, 0, 0.10)',
};

/** Milliseconds. */
export const durations = { fast: 150, normal: 220, slow: 300 };
