import type { TextStyle } from 'react-native'

export const LIGHT_COLORS = {
  header: '#0B5C6B',
  onHeader: '#FFFFFF',
  primary: '#0B5C6B',
  onPrimary: '#FFFFFF',
  page: '#DFEDEF',
  card: '#FCFEFE',
  control: '#E6F1F3',
  text: '#14201F',
  secondaryText: '#4F6266',
  divider: '#DCE6E8',
  waveform: '#B4CBCF',
  selection: '#E8890C',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE9E7',
  warning: '#8A4F00',
  warningContainer: '#FDF0DB',
  success: '#1E7A4C',
  successContainer: '#DDF3E6',
  scrim: '#041A1E99',
}

export type Colors = typeof LIGHT_COLORS
export type ColorName = keyof Colors

export const DARK_COLORS: Colors = {
  header: '#10343B',
  onHeader: '#FFFFFF',
  primary: '#7FD2E0',
  onPrimary: '#00323B',
  page: '#0B1618',
  card: '#172629',
  control: '#213538',
  text: '#E2EDEE',
  secondaryText: '#9FB4B8',
  divider: '#27393D',
  waveform: '#3C565B',
  selection: '#FFB454',
  error: '#F2B8B5',
  onError: '#601410',
  errorContainer: '#43211F',
  warning: '#FFC57A',
  warningContainer: '#3A2C16',
  success: '#7BD8A4',
  successContainer: '#1B3B2B',
  scrim: '#000000B3',
}

export function getToolColors(hue: number, isDark: boolean): { tile: string; icon: string } {
  return isDark
    ? { tile: `hsl(${hue}, 38%, 21%)`, icon: `hsl(${hue}, 70%, 78%)` }
    : { tile: `hsl(${hue}, 62%, 91%)`, icon: `hsl(${hue}, 70%, 27%)` }
}

export const METRICS = {
  pagePadding: 16,
  cardPadding: 14,
  gap: 10,
  cardRadius: 14,
  controlRadius: 11,
  sheetRadius: 24,
  rowHeight: 64,
  touchTarget: 48,
  maxContentWidth: 720,
} as const

/** The fonts are embedded in the native build (app.json), under these names. */
export const FONT_FAMILIES = {
  sans: 'Lato-Regular',
  sansBold: 'Lato-Bold',
  serif: 'Vollkorn-Medium',
  serifBlack: 'Vollkorn-Black',
} as const

/** Vollkorn defaults to old-style figures. */
const FIGURES: TextStyle = { fontVariant: ['lining-nums', 'tabular-nums'] }
const { sans, sansBold, serif, serifBlack } = FONT_FAMILIES

export const TEXT_STYLES = {
  display: { ...FIGURES, fontFamily: serifBlack, fontSize: 60, lineHeight: 72 },
  figure: { ...FIGURES, fontFamily: serifBlack, fontSize: 40, lineHeight: 50 },
  wordmark: { fontFamily: serifBlack, fontSize: 29, lineHeight: 40 },
  title: { ...FIGURES, fontFamily: serif, fontSize: 24, lineHeight: 32 },
  heading: { ...FIGURES, fontFamily: serif, fontSize: 20, lineHeight: 28 },
  subheading: { ...FIGURES, fontFamily: serif, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: sansBold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: sansBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: sans, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: sansBold, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: sans, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: sans, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: sansBold, fontSize: 11.5, lineHeight: 16 },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof TEXT_STYLES
