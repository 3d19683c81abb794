// In a browser, expo-sqlite fails as soon as a second tab is open.
export { default as cacheStorage } from '@react-native-async-storage/async-storage'
