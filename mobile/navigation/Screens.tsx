import type { User } from '@mietfluss/types'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { useDeviceState } from '@/hooks/useDeviceState'
import { ChangePasswordScreen } from '@/screens/ChangePasswordScreen'
import { ConfirmEmailScreen } from '@/screens/ConfirmEmailScreen'
import { ConnectBankScreen } from '@/screens/ConnectBankScreen'
import { ConsentReturnScreen } from '@/screens/ConsentReturnScreen'
import { ContractFormScreen } from '@/screens/ContractFormScreen'
import { DetectionsScreen } from '@/screens/DetectionsScreen'
import { DivideTransactionScreen } from '@/screens/DivideTransactionScreen'
import { FirstSyncScreen } from '@/screens/FirstSyncScreen'
import { ForgotPasswordScreen } from '@/screens/ForgotPasswordScreen'
import { ImportStatementScreen } from '@/screens/ImportStatementScreen'
import { LeaseAccountScreen } from '@/screens/LeaseAccountScreen'
import { LinkPaymentScreen } from '@/screens/LinkPaymentScreen'
import { NotificationsScreen } from '@/screens/NotificationsScreen'
import { OnboardingScreen } from '@/screens/OnboardingScreen'
import { PrivacyScreen } from '@/screens/PrivacyScreen'
import { PropertyDetailScreen } from '@/screens/PropertyDetailScreen'
import { PropertyFormScreen } from '@/screens/PropertyFormScreen'
import { ReportScreen } from '@/screens/ReportScreen'
import { RulesScreen } from '@/screens/RulesScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { SignUpScreen } from '@/screens/SignUpScreen'
import { TransactionDetailScreen } from '@/screens/TransactionDetailScreen'
import { TransactionFormScreen } from '@/screens/TransactionFormScreen'
import { TransactionListScreen } from '@/screens/TransactionListScreen'
import { WelcomeScreen } from '@/screens/WelcomeScreen'
import type { StackParams } from './routes'
import { ScreenFrame } from './ScreenFrame'
import { Tabs } from './Tabs'

const Stack = createNativeStackNavigator<StackParams>()

/** The screen at the bottom of the stack. */
export const homeOf = (user: User | null): 'Welcome' | 'Onboarding' | 'Tabs' => {
  if (!user) {
    return 'Welcome'
  }
  return user.onboarded ? 'Tabs' : 'Onboarding'
}

/** Only the screens that the owner may see exist, so signing in or out and finishing onboarding need no navigating. */
export const Screens = (): ReactNode => {
  const home = homeOf(useDeviceState().user)
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <ScreenFrame isNavigator={route.name === 'Tabs'}>{children}</ScreenFrame>}
    >
      {home === 'Tabs' && <Stack.Screen name="Tabs" component={Tabs} />}
      {home === 'Onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {home === 'Welcome' ? (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group navigationKey={home}>
          <Stack.Screen name="ConnectBank" component={ConnectBankScreen} />
          <Stack.Screen name="ConsentReturn" component={ConsentReturnScreen} />
          <Stack.Screen name="FirstSync" component={FirstSyncScreen} />
          <Stack.Screen name="ImportStatement" component={ImportStatementScreen} />
          <Stack.Screen name="PropertyDetail" component={PropertyDetailScreen} />
          <Stack.Screen name="PropertyForm" component={PropertyFormScreen} />
          <Stack.Screen name="TransactionList" component={TransactionListScreen} />
          <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
          <Stack.Screen name="TransactionForm" component={TransactionFormScreen} />
          <Stack.Screen name="DivideTransaction" component={DivideTransactionScreen} />
          <Stack.Screen name="Rules" component={RulesScreen} />
          <Stack.Screen name="Detections" component={DetectionsScreen} />
          <Stack.Screen name="ContractForm" component={ContractFormScreen} />
          <Stack.Screen name="LeaseAccount" component={LeaseAccountScreen} />
          <Stack.Screen name="LinkPayment" component={LinkPaymentScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="Privacy" component={PrivacyScreen} navigationKey={home} />
    </Stack.Navigator>
  )
}
