import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { AccountsScreen } from '@/screens/AccountsScreen'
import { PortfolioScreen } from '@/screens/PortfolioScreen'
import { RentScreen } from '@/screens/RentScreen'
import { TransactionsScreen } from '@/screens/TransactionsScreen'
import type { TabParams } from './routes'
import { ScreenFrame } from './ScreenFrame'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabParams>()

export const Tabs = (): ReactNode => (
  <Tab.Navigator
    tabBar={(props) => <TabBar {...props} />}
    screenOptions={{ headerShown: false }}
    screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
  >
    <Tab.Screen name="Portfolio" component={PortfolioScreen} />
    <Tab.Screen name="Rent" component={RentScreen} />
    <Tab.Screen name="Transactions" component={TransactionsScreen} />
    <Tab.Screen name="Accounts" component={AccountsScreen} />
  </Tab.Navigator>
)
