import type { LinkingOptions } from '@react-navigation/native'
import { createURL } from 'expo-linking'
import { Platform } from 'react-native'
import type { StackParams } from './routes'

/** The address of every screen. A link opens its screen on top of `home`, so that "back" always leads somewhere. */
export const linkingFrom = (home: keyof StackParams): LinkingOptions<StackParams> => ({
  prefixes: [createURL('/', { scheme: 'mietfluss' }), 'mietfluss://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: home,
    screens: {
      Tabs: { screens: { Portfolio: '', Rent: 'rent', Transactions: 'transactions', Accounts: 'accounts' } },
      Welcome: 'welcome',
      SignUp: 'sign-up',
      ForgotPassword: 'forgot-password',
      Onboarding: 'onboarding',
      ConnectBank: 'connect-bank',
      ConsentReturn: 'consent',
      FirstSync: 'first-sync/:connectionId',
      ImportStatement: 'import',
      PropertyDetail: 'properties/:id',
      PropertyForm: 'property-form',
      TransactionList: 'transaction-list',
      TransactionDetail: 'transactions/:id',
      TransactionForm: 'transaction-form',
      DivideTransaction: 'transactions/:id/divide',
      Rules: 'rules',
      Detections: 'detections',
      ContractForm: 'contract-form',
      LeaseAccount: 'leases/:contractId',
      LinkPayment: 'rent/:month/:periodId/link',
      Report: { path: 'report', parse: { year: Number } },
      Notifications: 'notifications',
      ConfirmEmail: 'confirm-email',
      Settings: 'settings',
      ChangePassword: 'change-password',
      Privacy: 'privacy',
    },
  },
})
