export { default as cacheStorage } from 'expo-sqlite/kv-store'
