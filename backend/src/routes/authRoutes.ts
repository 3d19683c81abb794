import * as auth from '../controllers/authController'
import { networkOf } from '../middlewares/network'
import { limitAuthRequests } from '../services/auth/rateLimits'
import { type Guard, route } from './route'

const limited: Guard = ({ context, request }) => limitAuthRequests(context, networkOf(request))

export const authRoutes = [
  route('signUp', auth.signUp, limited),
  route('signIn', auth.signIn, limited),
  route('signInNonce', auth.nonce, limited),
  route('signInWithApple', auth.withApple, limited),
  route('signInWithGoogle', auth.withGoogle, limited),
  route('forgotPassword', auth.forgotPassword, limited),
  route('resetPassword', auth.resetPassword, limited),
  // A refresh token cannot be guessed, and many phones share a mobile network's address.
  route('refresh', auth.refresh),
  route('signOut', auth.signOut),
]
