import type { Request } from 'express'
import type { Context } from '../Context'
import { type SignedIn, verifyAccessToken } from '../services/auth/signIns'

/** Who the request's bearer token belongs to, or a 401. */
export const authenticate = (context: Context, request: Request): Promise<SignedIn> =>
  verifyAccessToken(context, /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '')
