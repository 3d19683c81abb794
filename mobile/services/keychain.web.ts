// A browser has no keychain; its storage is private to the origin.
export { default as keychain } from '@react-native-async-storage/async-storage'
