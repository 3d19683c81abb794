import type { PropsWithChildren, ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { t } from '@/lang/i18n'
import { layout, radius, space, useTheme } from '@/theme'
import { Link } from '../Link'
import { OverlayModal } from '../OverlayModal'
import { Text } from '../Text'

interface PickerSheetProps extends PropsWithChildren {
  title: string
  onDone: () => unknown
  onClose: () => void
}

/** The sheet in which iOS shows a wheel or a calendar. */
export const PickerSheet = ({ title, onDone, onClose, children }: PickerSheetProps): ReactNode => {
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const finish = (): void => {
    onClose()
    onDone()
  }
  return (
    <OverlayModal onRequestClose={onClose}>
      <View style={[layout.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable role="button" aria-label={t('common.cancel')} onPress={onClose} style={layout.fill} />
        <View style={[layout.column, styles.sheet, { backgroundColor: colors.surface, paddingBottom: bottom }]}>
          <View style={layout.row}>
            <Text role="heading" variant="titleMedium" style={layout.fill}>{title}</Text>
            <Link label={t('common.done')} onPress={finish} />
          </View>
          {children}
        </View>
      </View>
    </OverlayModal>
  )
}

const styles = StyleSheet.create({ sheet: { padding: space.lg, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card } })
