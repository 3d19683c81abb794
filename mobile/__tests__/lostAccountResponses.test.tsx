import { screen } from '@testing-library/react-native'
import { noAnswer, owner, refusal } from './support/fakeApi'
import { press, renderApp, type } from './support/renderApp'

const OLD_PASSWORD = 'the old password'
const NEW_PASSWORD = 'the new password'
const EDITED_PASSWORD = 'the edited password'
const SAVED_MESSAGE = 'Your new password is saved.'

const session = { accessToken: 'access', refreshToken: 'refresh', user: owner }

describe('a password change', () => {
  /** The fake server stores each valid change, and loses the responses to the first `lostResponseCount` of them. */
  const submitChange = async ({ currentPassword = OLD_PASSWORD, lostResponseCount = 1 } = {}) => {
    const storedPasswords = [OLD_PASSWORD]
    const changePassword = ({ body }) => {
      if (body.currentPassword !== storedPasswords.at(-1)) {
        return refusal(400, 'Check your entries.', { currentPassword: 'Wrong password.' })
      }
      storedPasswords.push(body.password)
      return storedPasswords.length - 1 <= lostResponseCount ? noAnswer : { ok: true }
    }
    const app = await renderApp('ChangePassword', { answers: { changePassword } })
    await type('Current password', currentPassword)
    await type('New password', NEW_PASSWORD)
    await press('Save password')
    return { app, storedPasswords }
  }

  it('succeeds when it is repeated after a lost response', async () => {
    await submitChange()
    await press('Save password')
    expect(screen.getByText(SAVED_MESSAGE)).toBeOnTheScreen()
  })

  it('stores a password that was edited after the lost response', async () => {
    const { storedPasswords } = await submitChange()
    await type('New password', EDITED_PASSWORD)
    await press('Save password')
    expect(storedPasswords.at(-1)).toBe(EDITED_PASSWORD)
  })

  it('succeeds after the response to the edited password is lost too', async () => {
    await submitChange({ lostResponseCount: 2 })
    await type('New password', EDITED_PASSWORD)
    await press('Save password')
    await press('Save password')
    expect(screen.getByText(SAVED_MESSAGE)).toBeOnTheScreen()
  })

  it('shows the rejection if the server has none of the submitted passwords', async () => {
    const { storedPasswords } = await submitChange()
    storedPasswords.push('another password')
    await press('Save password')
    expect(screen.getByText('Wrong password.')).toBeOnTheScreen()
  })

  it('sends one request per attempt if no response was lost', async () => {
    const { app } = await submitChange({ currentPassword: 'a wrong password' })
    await press('Save password')
    expect(app.callsTo('changePassword')).toHaveLength(2)
  })
})

const openSignUpForm = async (answers) => {
  const app = await renderApp('SignUp', { user: null, answers })
  await type('E-mail', owner.email)
  return app
}

const openResetForm = async (answers) => {
  const app = await renderApp('ForgotPassword', { user: null, answers: { forgotPassword: { ok: true }, ...answers } })
  await type('E-mail', owner.email)
  await press('Send code')
  await type('Six-digit code', '123456')
  return app
}

describe.each([
  { endpoint: 'signUp', openForm: openSignUpForm, label: 'Password', button: 'Create account', status: 409, field: 'email' },
  { endpoint: 'resetPassword', openForm: openResetForm, label: 'New password', button: 'Save password', status: 400, field: 'code' },
])('a repeated $endpoint that the server rejects', ({ endpoint, openForm, label, button, status, field }) => {
  const rejection = refusal(status, 'Check your entries.', { [field]: 'Already used.' })

  const submitTwice = async ({ firstResponse = noAnswer, secondPassword = NEW_PASSWORD, signIn = session } = {}) => {
    const app = await openForm({ [endpoint]: firstResponse, signIn })
    await type(label, NEW_PASSWORD)
    await press(button)
    app.answers[endpoint] = rejection
    await type(label, secondPassword)
    await press(button)
    return app
  }

  it('signs in after a lost response', async () => {
    expect((await submitTwice()).currentRoute()?.name).toBe('Portfolio')
  })

  it('shows the rejection if that sign-in fails', async () => {
    await submitTwice({ signIn: refusal(401) })
    expect(screen.getByText('Already used.')).toBeOnTheScreen()
  })

  it('does not sign in if the password was edited', async () => {
    expect((await submitTwice({ secondPassword: EDITED_PASSWORD })).callsTo('signIn')).toEqual([])
  })

  it('does not sign in if no response was lost', async () => {
    expect((await submitTwice({ firstResponse: rejection })).callsTo('signIn')).toEqual([])
  })
})

describe('an account deletion', () => {
  const accountDeleted = refusal(401, 'Deleted.', undefined, 'account_deleted')

  const submitDeletion = async (deleteUser) => {
    await renderApp('Settings', { answers: { deleteUser, refresh: refusal(401) } })
    await press(/Delete my account/)
    await press('Delete everything')
  }

  it('is confirmed if an earlier request has deleted the account', async () => {
    await submitDeletion(accountDeleted)
    expect(screen.getByText(/Your data is gone from our server/)).toBeOnTheScreen()
  })

  it('is not confirmed if only the sign-in has ended', async () => {
    await submitDeletion(refusal(401, 'Please sign in again.'))
    expect(screen.getByText(/Please sign in again/)).toBeOnTheScreen()
    expect(screen.queryByText(/has been deleted/)).toBeNull()
  })

  it('is named as the cause when another request signs the owner out', async () => {
    await renderApp('Settings', { answers: { getUser: accountDeleted, refresh: refusal(401) } })
    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen()
  })
})
