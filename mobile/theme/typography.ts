import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { configureFonts, type MD3Theme } from 'react-native-paper'

export const fontFiles = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialCommunityIcons.font }

/** Each weight is a family of its own, since Android cannot pick a loaded font by `fontWeight`. */
export const fontFamily = { regular: 'Inter_400Regular', semiBold: 'Inter_600SemiBold', bold: 'Inter_700Bold' }

type Face = MD3Theme['fonts']['bodyMedium']

const face = (fontSize: number, lineHeight: number, weight: keyof typeof fontFamily, letterSpacing = 0): Face =>
  ({ fontFamily: fontFamily[weight], fontWeight: '400', fontSize, lineHeight, letterSpacing })

const scale = {
  displaySmall: face(40, 48, 'bold', -0.8),
  headlineSmall: face(26, 32, 'bold', -0.5),
  titleLarge: face(20, 26, 'semiBold', -0.2),
  titleMedium: face(16, 22, 'semiBold'),
  titleSmall: face(14, 20, 'semiBold'),
  bodyLarge: face(16, 24, 'regular'),
  bodyMedium: face(14, 20, 'regular'),
  bodySmall: face(12, 16, 'regular'),
  labelLarge: face(14, 20, 'semiBold'),
  labelMedium: face(12, 16, 'semiBold'),
  labelSmall: face(11, 16, 'regular'),
}

export type TextVariant = keyof typeof scale

export const fonts = { ...configureFonts({ config: { fontFamily: fontFamily.regular, fontWeight: '400', letterSpacing: 0 } }), ...scale }
