import type { ReactNode } from 'react'
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FullWindowOverlay } from 'react-native-screens'
import { Button, Logo, Text } from '@/components'
import { useAppLock } from '@/hooks/useAppLock'
import { t } from '@/lang/i18n'
import { signOut } from '@/services/signOut'
import { layout, space, useTheme } from '@/theme'

/** Lies over the whole app, whose screens and typed text stay as they were. */
export const AppLock = (): ReactNode => {
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const { locked, covered, unlock } = useAppLock()
  if (!covered) {
    return null
  }

  const cover = (
    <View aria-modal style={[StyleSheet.absoluteFill, { backgroundColor: colors.appBar, paddingBottom: bottom }]}>
      <View style={styles.mark}>
        <Logo size={72} inverted />
        {locked && <Text role="heading" variant="titleLarge" color="onAppBar" align="center">{t('settings.lock.locked')}</Text>}
      </View>
      {locked && (
        <View style={[layout.column, styles.buttons]}>
          <Button mode="tonal" icon="lock-open-outline" label={t('settings.lock.unlock')} onPress={unlock} />
          <Button mode="text" color="onAppBar" label={t('settings.signOut')} onPress={signOut} />
        </View>
      )}
    </View>
  )

  // iOS shows no modal on top of a dialog that is already open.
  return Platform.OS === 'ios'
    ? <FullWindowOverlay>{cover}</FullWindowOverlay>
    : <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>{cover}</Modal>
}

const styles = StyleSheet.create({
  mark: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.xl },
  buttons: { padding: space.lg, gap: space.sm },
})
