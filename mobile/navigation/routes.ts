import type { ContractType, TransactionQuery } from '@mietfluss/types'
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { type CompositeScreenProps, type NavigatorScreenParams, useNavigation as useAnyNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'

export type TransactionFilters = Omit<TransactionQuery, 'limit' | 'cursor'>

/** A screen on which a consent starts, and to which a failed one returns. */
type ConsentOrigin = { consentError?: string } | undefined

export type TabParams = {
  Portfolio: undefined
  Rent: { month?: string } | undefined
  Transactions: undefined
  Accounts: ConsentOrigin
}

export type StackParams = {
  Welcome: undefined
  SignUp: undefined
  ForgotPassword: undefined
  Onboarding: undefined
  Tabs: NavigatorScreenParams<TabParams> | undefined
  ConnectBank: ConsentOrigin
  ConsentReturn: { code?: string, error?: string } | undefined
  FirstSync: { connectionId: string }
  ImportStatement: { accountId?: string } | undefined
  PropertyDetail: { id: string, month?: string }
  PropertyForm: { id?: string } | undefined
  TransactionList: TransactionFilters | undefined
  TransactionDetail: { id: string }
  TransactionForm: { id?: string, propertyId?: string } | undefined
  DivideTransaction: { id: string }
  Rules: undefined
  Detections: undefined
  ContractForm: { id?: string, detectionId?: string, propertyId?: string, type?: ContractType, endDate?: string } | undefined
  LeaseAccount: { contractId: string }
  LinkPayment: { periodId: string, month: string }
  Report: { year?: number, propertyId?: string } | undefined
  Notifications: undefined
  ConfirmEmail: undefined
  Settings: undefined
  ChangePassword: undefined
  Privacy: undefined
}

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>
export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<BottomTabScreenProps<TabParams, Name>, ScreenProps<'Tabs'>>

export const useNavigation = (): NativeStackNavigationProp<StackParams> => useAnyNavigation<NativeStackNavigationProp<StackParams>>()
