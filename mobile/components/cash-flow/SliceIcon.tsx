import type { ReactNode } from 'react'
import { CategoryIcon, Chip, Icon } from '@/components'
import { useTheme } from '@/theme'
import { type Slice, sliceName } from '@/utils/slices'

export const useSliceColors = (): Record<Slice, string> => {
  const { categoryColors, colors } = useTheme()
  return { ...categoryColors, unsplit_loan: colors.unsplitLoan }
}

interface SliceIconProps {
  slice: Slice
  size?: number
}

export const SliceIcon = ({ slice, size }: SliceIconProps): ReactNode =>
  slice === 'unsplit_loan' ? <Icon name="bank-outline" size={size} color="unsplitLoan" /> : <CategoryIcon category={slice} size={size} />

export const SliceChip = ({ slice }: Pick<SliceIconProps, 'slice'>): ReactNode =>
  <Chip label={sliceName(slice)} color="onSurface" left={<SliceIcon slice={slice} size={14} />} />
