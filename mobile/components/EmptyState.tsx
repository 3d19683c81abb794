import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '@/lang/i18n'
import { type IconName, layout, space, type Tone } from '@/theme'
import { Button } from './Button'
import { Card } from './Card'
import { IconTile } from './IconTile'
import { Text } from './Text'

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName
  tone?: Tone
  title: string
  message: string
}

/** Says why there is nothing to see. Its children are the buttons for what to do next. */
export const EmptyState = ({ icon, tone, title, message, children }: EmptyStateProps): ReactNode => (
  <Card>
    <View style={styles.words}>
      <IconTile icon={icon} tone={tone} size={96} round />
      <Text role="heading" aria-level={2} variant="titleLarge" align="center" style={styles.title}>{title}</Text>
      <Text variant="bodyLarge" muted align="center">{message}</Text>
    </View>
    {children ? <View style={layout.stack}>{children}</View> : null}
  </Card>
)

interface ErrorStateProps extends PropsWithChildren {
  title?: string
  message: string
  onRetry: () => unknown
}

export const ErrorState = ({ title = t('common.failure.title'), message, onRetry, children }: ErrorStateProps): ReactNode => (
  <EmptyState icon="alert-circle" tone="error" title={title} message={message}>
    <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    {children}
  </EmptyState>
)

const styles = StyleSheet.create({
  words: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg, paddingHorizontal: space.sm },
  title: { marginTop: space.md },
})
