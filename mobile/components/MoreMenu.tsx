import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Menu } from 'react-native-paper'
import { t } from '@/lang/i18n'
import { type IconName, layout, radius, size, space } from '@/theme'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface MenuAction {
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

/**
 * Three dots at the end of a line. Paper's menu is mounted only while open, because a closed one takes the browser's focus,
 * and its own items are not used, because their labels do not wrap.
 */
export const MoreMenu = ({ name, actions }: MoreMenuProps): ReactNode => {
  const [open, setOpen] = useState(false)
  const choose = ({ onPress }: MenuAction): unknown => {
    setOpen(false)
    return onPress()
  }
  return (
    <View style={styles.overhang}>
      <IconButton icon="dots-vertical" label={t('common.moreFor', { name })} aria-expanded={open} onPress={() => setOpen(true)} />
      {open && (
        <Menu
          visible
          onDismiss={() => setOpen(false)}
          overlayAccessibilityLabel={t('common.close')}
          contentStyle={styles.menu}
          anchor={<View style={styles.anchor} />}
        >
          <View role="menu">
            {actions.map((action) => (
              <Touchable key={action.label} role="menuitem" style={styles.item} onPress={() => choose(action)}>
                <Icon name={action.icon} color={action.destructive ? 'error' : 'onSurfaceVariant'} />
                <Text variant="bodyLarge" color={action.destructive ? 'error' : 'onSurface'} style={layout.shrink}>{action.label}</Text>
              </Touchable>
            ))}
          </View>
        </Menu>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  overhang: { height: size.touch, marginVertical: -space.xs, marginLeft: -space.md, marginRight: -space.lg },
  anchor: { height: 1 },
  menu: { maxWidth: 300, borderRadius: radius.control },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch, paddingHorizontal: space.lg, paddingVertical: space.sm },
})
