import { StackActions, useRoute } from '@react-navigation/native'
import { useNavigation } from '@/navigation/routes'

/**
 * Returns a function that removes `screenCount` screens from the stack, from the caller's screen downwards. It keeps the first
 * screen and those above the caller's, and does nothing if the caller's screen is already closed.
 * Use it after a request: `goBack` and `pop` remove whichever screen is on top when the response arrives.
 */
export const useCloseScreen = ({ screenCount = 1 } = {}): (() => void) => {
  const navigation = useNavigation()
  const route = useRoute()
  return () => {
    const stack = navigation.getState()
    if (stack.routes.some(({ key }) => key === route.key)) {
      navigation.dispatch({ ...StackActions.pop(screenCount), source: route.key, target: stack.key })
    }
  }
}
