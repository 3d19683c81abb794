import type { Category } from '@mietfluss/types'
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme as usePaperTheme } from 'react-native-paper'
import { darkCategoryColors, darkColors, lightCategoryColors, lightColors } from './colors'
import { fonts } from './typography'

export { brand, type ColorName } from './colors'
export * from './measures'
export * from './symbols'
export { fontFamily, type TextVariant } from './typography'

interface Theme extends MD3Theme {
  colors: MD3Theme['colors'] & typeof lightColors
  categoryColors: Record<Category, string>
}

const themeFrom = (base: MD3Theme, colors: typeof lightColors, categoryColors: Theme['categoryColors']): Theme => {
  const { primary, primaryContainer, surface } = colors
  return {
    ...base,
    fonts,
    categoryColors,
    colors: {
      ...base.colors,
      ...colors,
      onPrimaryContainer: primary,
      secondary: primary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      onErrorContainer: colors.error,
      onBackground: colors.onSurface,
      surfaceDisabled: colors.outlineVariant,
      onSurfaceDisabled: colors.outline,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: base.dark ? colors.surfaceVariant : surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  }
}

export const lightTheme = themeFrom(MD3LightTheme, lightColors, lightCategoryColors)
export const darkTheme = themeFrom(MD3DarkTheme, darkColors, darkCategoryColors)

export const useTheme = (): Theme => usePaperTheme<Theme>()
