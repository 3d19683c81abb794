import { fireEvent, screen } from '@testing-library/react-native'
import { signInAsync } from 'expo-apple-authentication'
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session'
import { Platform } from 'react-native'
import { readTokens } from '@/services/session'
import { owner, refusal, serverInfo } from './support/fakeApi'
import { press, renderApp, settle, type } from './support/renderApp'

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
  AppleAuthenticationButton: ({ onPress }: { onPress: () => void }) => {
    const { Text } = require('react-native')
    return <Text onPress={onPress}>Continue with Apple</Text>
  },
}))
jest.mock('expo-auth-session', () => ({ ...jest.requireActual('expo-auth-session'), exchangeCodeAsync: jest.fn() }))

const tokens = { accessToken: 'access', refreshToken: 'refresh' }
const session = { ...tokens, user: owner }
const PASSWORD = 'correct horse battery'
const withProviders = {
  serverInfo: { ...serverInfo, signIn: { apple: {}, google: { webClientId: 'web', iosClientId: 'ios', androidClientId: 'android' } } },
  signInNonce: { nonce: 'once' },
  signInWithApple: session,
  signInWithGoogle: session,
}

it('keeps what was typed after a wrong password, and leads to Portfolio after the right one', async () => {
  const app = await renderApp('Welcome', { user: null, answers: { signIn: refusal(401, 'Wrong e-mail or password.') } })
  await type('E-mail', ' Hanna.Vosskamp@example.com ')
  await type('Password', PASSWORD)
  await press('Sign in')
  expect(screen.getByText('Wrong e-mail or password.')).toBeOnTheScreen()

  app.answers.signIn = session
  await press('Sign in')
  expect(app.callsTo('signIn')[1]?.body).toEqual({ email: owner.email, password: PASSWORD })
  expect(app.currentRoute()?.name).toBe('Portfolio')
  expect(await readTokens()).toEqual(tokens)
})

it('checks a sign-up, shows the server\'s objection at its field, and then starts onboarding', async () => {
  const app = await renderApp('SignUp', { user: null, answers: { signUp: refusal(409, 'Taken.', { email: 'This address has an account.' }) } })
  await type('E-mail', owner.email)
  await type('Password', 'short')
  await press('Create account')
  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen()
  expect(app.callsTo('signUp')).toEqual([])

  await type('Password', PASSWORD)
  await press('Create account')
  expect(screen.getByText('This address has an account.')).toBeOnTheScreen()

  app.answers.signUp = { ...tokens, user: { ...owner, onboarded: false } }
  await press('Create account')
  expect(app.currentRoute()?.name).toBe('Onboarding')
})

it('sets a forgotten password by a mailed code', async () => {
  const app = await renderApp('ForgotPassword', { user: null, answers: { forgotPassword: { ok: true }, resetPassword: session } })
  await type('E-mail', owner.email)
  await press('Send code')
  await type('Six-digit code', '123 456')
  await type('New password', PASSWORD)
  await press('Save password')
  expect(app.callsTo('resetPassword')[0]?.body).toEqual({ email: owner.email, code: '123456', password: PASSWORD })
  expect(app.currentRoute()?.name).toBe('Portfolio')
})

it('shows no button for a provider without settings', async () => {
  await renderApp('Welcome', { user: null })
  expect(screen.queryByText(/Continue with/)).toBeNull()
})

it('hands Apple the server\'s nonce, on iOS only', async () => {
  jest.mocked(signInAsync).mockImplementation(async (options) => ({ identityToken: `apple-${options?.nonce}` }))
  const app = await renderApp('Welcome', { user: null, answers: withProviders })
  screen.queryAllByText('Continue with Apple').forEach((button) => fireEvent.press(button))
  await settle()
  expect(app.callsTo('signInWithApple')).toMatchObject(Platform.OS === 'ios' ? [{ body: { identityToken: 'apple-once', nonce: 'once' } }] : [])
})

it('stays quiet if the owner backs out of Google, and otherwise exchanges its code', async () => {
  const prompt = jest.spyOn(AuthRequest.prototype, 'promptAsync').mockResolvedValueOnce({ type: 'cancel' })
  const app = await renderApp('Welcome', { user: null, answers: withProviders })
  await press('Continue with Google')
  expect(screen.queryByText(/went wrong/)).toBeNull()
  expect(app.callsTo('signInWithGoogle')).toEqual([])

  prompt.mockResolvedValueOnce({ type: 'success', params: { code: 'code' } })
  jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'google' })
  await press('Continue with Google')
  expect(prompt.mock.contexts[1]).toMatchObject({ clientId: Platform.OS, usePKCE: true, extraParams: { nonce: 'once' } })
  expect(app.callsTo('signInWithGoogle')[0]?.body).toEqual({ identityToken: 'google', nonce: 'once' })
  expect(app.currentRoute()?.name).toBe('Portfolio')
})

it.each(['Welcome', 'SignUp'] as const)('keeps the keyboard open when its "next" key is pressed on %s', async (route) => {
  await renderApp(route, { user: null })
  expect(screen.getByLabelText('E-mail')).toHaveProp('submitBehavior', 'submit')
})
