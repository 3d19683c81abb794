import { AppleAuthenticationButton, AppleAuthenticationButtonStyle, AppleAuthenticationButtonType } from 'expo-apple-authentication'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, Divider, Text } from '@/components'
import { signsIn } from '@/hooks/useOwner'
import { useRead } from '@/hooks/useRead'
import { useWrite } from '@/hooks/useWrite'
import { t } from '@/lang/i18n'
import { googleClientId, offersApple, signInWithApple, signInWithGoogle } from '@/services/identity'
import { layout, radius, size, useTheme } from '@/theme'
import { GoogleMark } from './GoogleMark'

/** A button for each provider that the server has settings for and that works on this platform. */
export const ProviderButtons = (): ReactNode => {
  const { dark } = useTheme()
  const { data: info } = useRead('serverInfo')
  const apple = useWrite(signInWithApple, signsIn)
  const google = useWrite(signInWithGoogle, signsIn)
  const withApple = info && offersApple(info)
  const clientId = info && googleClientId(info)
  if (!withApple && !clientId) {
    return null
  }

  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}><Divider /></View>
        <Text variant="bodySmall" muted>{t('auth.or')}</Text>
        <View style={layout.fill}><Divider /></View>
      </View>
      {withApple && (
        <AppleAuthenticationButton
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={dark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.WHITE_OUTLINE}
          cornerRadius={radius.control}
          style={styles.apple}
          onPress={() => void (apple.busy || apple.run())}
        />
      )}
      {clientId ? (
        <Button mode="neutral" left={<GoogleMark />} label={t('auth.withGoogle')} busy={google.busy} onPress={() => google.run(clientId)} />
      ) : null}
    </>
  )
}

const styles = StyleSheet.create({ apple: { width: '100%', height: size.control } })
