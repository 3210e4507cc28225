import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper'
import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS, type Colors } from './tokens'

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Colors
  navigation: NavigationTheme
}

function createTheme(baseTheme: MD3Theme, colors: Colors, inverseColors: Colors): AppTheme {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.sans, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      outlineVariant: colors.divider,
      inverseSurface: inverseColors.control,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primary,
    },
    navigation: {
      ...DefaultTheme,
      dark: baseTheme.dark,
      colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.primary },
    },
  }
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS)
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS)

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>()
}

/** Builds a style sheet once per color scheme, and returns the hook that selects it. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS))
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS))
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles
  }
}
