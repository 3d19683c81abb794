import { Component, type PropsWithChildren, type ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { t } from '@/lang/i18n'
import { layout, space } from '@/theme'
import { Button } from './Button'
import { ErrorState } from './EmptyState'

interface ErrorBoundaryProps extends PropsWithChildren {
  onBack?: () => void
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError = (): { crashed: boolean } => ({ crashed: true })

  override render(): ReactNode {
    const { children, onBack } = this.props
    return this.state.crashed ? (
      <ScrollView contentContainerStyle={[layout.column, styles.page]}>
        <ErrorState title={t('common.failure.crashTitle')} message={t('common.failure.crashMessage')} onRetry={() => this.setState({ crashed: false })}>
          {onBack && <Button mode="tonal" label={t('common.back')} onPress={onBack} />}
        </ErrorState>
      </ScrollView>
    ) : children
  }
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: 'center', padding: space.lg } })
