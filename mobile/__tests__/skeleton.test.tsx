import { render } from '@testing-library/react-native'
import { Animated } from 'react-native'
import { CardsSkeleton } from '@/components'
import { settle } from './support/renderApp'

it('starts no animation after it has been unmounted', async () => {
  const animation = { start: jest.fn(), stop: jest.fn(), reset: jest.fn() }
  jest.spyOn(Animated, 'loop').mockReturnValue(animation)
  render(<CardsSkeleton />).unmount()
  await settle()
  expect(animation.start).not.toHaveBeenCalled()
})
