import { Children, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { layout, space } from '@/theme'
import { RowCard } from './Card'
import { Text } from './Text'

interface SectionTitleProps {
  title: string
  /** As large as a card's title. */
  large?: boolean
  right?: ReactNode
}

export const SectionTitle = ({ title, large, right }: SectionTitleProps): ReactNode => (
  <View style={[layout.spread, styles.title, !large && styles.small]}>
    <Text role="heading" aria-level={2} variant={large ? 'titleMedium' : 'labelMedium'} muted={!large} style={layout.shrink}>{title}</Text>
    {right}
  </View>
)

/** A titled card of rows, or nothing if there are none. */
export const RowSection = ({ title, children }: PropsWithChildren<Pick<SectionTitleProps, 'title'>>): ReactNode => Children.count(children) > 0 && (
  <>
    <SectionTitle title={title} />
    <RowCard>{children}</RowCard>
  </>
)

const styles = StyleSheet.create({ title: { marginTop: space.xs }, small: { marginBottom: -space.xs } })
