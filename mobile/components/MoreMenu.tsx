import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Menu } from 'react-native-paper'
import { t } from '@/lang/i18n'
import { type IconName, layout, radius, size, space } from '@/theme'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface MenuAction {
  label: string
  icon: IconName
  destructive?: boolean
  onPress: () => unknown
}

interface MoreMenuProps {
  /** Tells a screen reader whose actions these are. */
  name: string
  actions: MenuAction[]
}

/** Three dots at the end of a line. Unlike those of Paper's own items, the labels wrap. */
export const MoreMenu = ({ name, actions }: MoreMenuProps): ReactNode => {
  const [open, setOpen] = useState(false)
  return (
    <View style={styles.overhang}>
      <Menu
        visible={open}
        onDismiss={() => setOpen(false)}
        anchorPosition="bottom"
        overlayAccessibilityLabel={t('common.close')}
        contentStyle={styles.menu}
        anchor={<IconButton icon="dots-vertical" label={t('common.moreFor', { name })} aria-expanded={open} onPress={() => setOpen(true)} />}
      >
        <View role="menu">
          {actions.map(({ label, icon, destructive, onPress }) => (
            <Touchable
              key={label}
              role="menuitem"
              style={styles.item}
              onPress={() => {
                setOpen(false)
                onPress()
              }}
            >
              <Icon name={icon} color={destructive ? 'error' : 'onSurfaceVariant'} />
              <Text variant="bodyLarge" color={destructive ? 'error' : 'onSurface'} style={layout.shrink}>{label}</Text>
            </Touchable>
          ))}
        </View>
      </Menu>
    </View>
  )
}

const styles = StyleSheet.create({
  overhang: { marginVertical: -space.xs, marginLeft: -space.md, marginRight: -space.lg },
  menu: { maxWidth: 300, borderRadius: radius.control },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch, paddingHorizontal: space.lg, paddingVertical: space.sm },
})
