import envPaths from 'env-paths'

/** The user's own data and cache folders, where each operating system expects them. */
export const userFolders = envPaths('mietfluss', { suffix: '' })
