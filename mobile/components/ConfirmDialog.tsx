import type { PropsWithChildren, ReactNode } from 'react'
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useCramped } from '@/hooks/useCramped'
import { t } from '@/lang/i18n'
import { radius, space, useTheme } from '@/theme'
import { Button, ButtonRow } from './Button'
import { OverlayModal } from './OverlayModal'
import { Text } from './Text'
import { Toasts } from './Toasts'

export interface Question {
  title: string
  message?: string
  confirmLabel: string
  /** Null for a message with a single button. */
  cancelLabel?: string | null
  destructive?: boolean
}

interface ConfirmDialogProps extends Question, PropsWithChildren {
  busy?: boolean
  onConfirm: () => unknown
  onCancel: () => void
}

/** Open for as long as it is rendered. The system's modal keeps focus inside it, and closes on Escape and the back key. */
export const ConfirmDialog = ({
  title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive, busy, onConfirm, onCancel, children,
}: ConfirmDialogProps): ReactNode => {
  const { colors } = useTheme()
  const isCompact = useCramped()
  // `children` can hold unsaved input, and a tap outside a field is the usual way to dismiss the keyboard.
  const handleBackdropPress = (): void => (children ? Keyboard.dismiss() : onCancel())
  return (
    <OverlayModal aria-label={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View testID="dialog-backdrop" onStartShouldSetResponder={() => true} onResponderRelease={handleBackdropPress} style={StyleSheet.absoluteFill} />
        <View style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <Text role="heading" aria-level={2} variant="titleLarge">{title}</Text>
            {message ? <Text variant="bodyLarge" muted>{message}</Text> : null}
            {children}
          </ScrollView>
          <View style={styles.footer}>
            <ButtonRow>
              {cancelLabel !== null && <Button compact={isCompact} mode="outlined" label={cancelLabel} onPress={onCancel} />}
              <Button compact={isCompact} mode={destructive ? 'destructive' : 'contained'} label={confirmLabel} busy={busy} onPress={onConfirm} />
            </ButtonRow>
          </View>
        </View>
      </KeyboardAvoidingView>
      <Toasts inModal />
    </OverlayModal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  dialog: { width: '100%', maxWidth: 420, maxHeight: '85%', borderWidth: 1, borderRadius: radius.card },
  content: { padding: space.xl, paddingBottom: space.md, gap: space.md },
  footer: { padding: space.xl, paddingTop: space.md },
})
