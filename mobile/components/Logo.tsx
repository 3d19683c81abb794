import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { G, Path, Rect } from 'react-native-svg'
import { brand } from '@/theme'

interface LogoProps {
  size: number
  /** Blue on white, for the app bar. */
  inverted?: boolean
}

export const Logo = ({ size, inverted }: LogoProps): ReactNode => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={236} fill={inverted ? brand.white : brand.blue} />
      <G fill="none" strokeWidth={80} strokeLinecap="round" strokeLinejoin="round">
        <Path stroke={inverted ? brand.blue : brand.white} d="M248 584V400l132-132 132 132 132-132 132 132v184M512 400v184" />
        <Path stroke={inverted ? brand.riverOnWhite : brand.river} d="M248 732c88-56 176-56 264 0s176 56 264 0" />
      </G>
    </Svg>
  </View>
)
