import { UIManager } from 'react-native'
import 'react-native-gesture-handler/jestSetup'

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'))
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>()
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  }
})

jest.mock('expo-sqlite/kv-store', () => {
  const rows = new Map<string, string>()
  return {
    getItem: async (key: string) => rows.get(key) ?? null,
    setItem: async (key: string, value: string) => void rows.set(key, value),
    removeItem: async (key: string) => void rows.delete(key),
  }
})

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}))
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null, DateTimePickerAndroid: { open: jest.fn() } }))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-local-authentication', () => ({ SecurityLevel: { NONE: 0 }, getEnrolledLevelAsync: async () => 3, authenticateAsync: jest.fn() }))
jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), randomUUID: jest.requireActual('node:crypto').randomUUID }))
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => undefined, useFonts: () => [true, null] }))
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: (path: string) => `mietfluss://${path.replace(/^\//, '')}` }))
jest.mock('@/services/saveFile', () => ({ saveFile: jest.fn(), wipeSavedFiles: jest.fn() }))

// Android's picker looks up its native commands before it opens.
jest.mocked(UIManager.getViewManagerConfig).mockReturnValue({})

process.env.EXPO_PUBLIC_API_URL = 'https://mietfluss.test'

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2026-12-10T10:24:00') })
})

beforeEach(() => {
  jest.clearAllMocks()
  jest.requireMock('expo-notifications').getPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true })
})
