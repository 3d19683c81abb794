import { type ReactNode, useEffect, useState } from 'react'
import { Modal, type ModalProps, Platform } from 'react-native'

/** An upper bound for the fade-out. `onDismiss` cannot replace it, because an unmounted `Modal` receives no events. */
const IOS_DISMISSAL_MS = 500

let latestDismissal = Promise.resolve()

const recordDismissal = (): void => {
  latestDismissal = new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS))
}

/**
 * A transparent modal that is open while it is mounted. iOS rejects a presentation during another modal's dismissal,
 * and React Native does not retry it, so on iOS the presentation is deferred until that dismissal has ended.
 */
export const OverlayModal = (props: Pick<ModalProps, 'aria-label' | 'onRequestClose' | 'children'>): ReactNode => {
  const [isVisible, setIsVisible] = useState(Platform.OS !== 'ios')

  useEffect(() => {
    if (Platform.OS === 'ios') {
      void latestDismissal.then(() => setIsVisible(true))
      return recordDismissal
    }
  }, [])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      visible={isVisible}
      {...props}
    />
  )
}
