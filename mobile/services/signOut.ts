import { api } from './api'
import { endSession, readTokens } from './session'

/** Works offline too: the device forgets the owner at once, and the server is told if it can be reached. */
export const signOut = async (): Promise<void> => {
  const tokens = await readTokens()
  await endSession()
  if (tokens) {
    await api.signOut({ body: { refreshToken: tokens.refreshToken } }).catch(() => undefined)
  }
}
