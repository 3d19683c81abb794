import { act, renderHook, screen } from '@testing-library/react-native'
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import * as Notifications from 'expo-notifications'
import { defineTask } from 'expo-task-manager'
import { useAlertOffer } from '@/hooks/useAlertOffer'
import { changeDeviceState, deviceState } from '@/services/deviceState'
import { refreshAll } from '@/services/queryClient'
import { inbox, missingRent } from './support/alerts'
import { owner, refusal } from './support/fakeApi'
import { prepareDevice, press, renderApp, settle, type } from './support/renderApp'

const phone = jest.mocked(Notifications)
const runBackgroundTask = jest.mocked(defineTask).mock.calls[0][1]
const settledSync = { ...missingRent, id: 'sync', type: 'sync_error', title: 'Sync failed', readAt: missingRent.createdAt, settled: true }

const ownerAnswers = (status: string) => phone.requestPermissionsAsync.mockImplementation(async () => {
  phone.getPermissionsAsync.mockResolvedValue({ status, canAskAgain: true })
  return { status }
})

const allowed = () => ownerAnswers('granted')()

describe('the inbox', () => {
  it('counts unread alerts on the bell, and opens the month of a missing rent', async () => {
    const app = await renderApp('Accounts', { answers: { listAlerts: inbox(missingRent, settledSync), changeAlert: missingRent } })
    await press('Notifications, 1 unread')
    expect(screen.getByText('Settled')).toBeOnTheScreen()
    await press(/Open rent board/)
    expect(app.currentRoute()).toMatchObject({ name: 'Rent', params: { month: '2026-11' } })
    expect(app.callsTo('changeAlert')).toMatchObject([{ params: { id: 'rent' }, body: { read: true } }])
  })

  it('marks all as read', async () => {
    const app = await renderApp('Notifications', { answers: { listAlerts: inbox(missingRent), changeAlerts: { ok: true } } })
    app.answers.listAlerts = inbox({ ...missingRent, readAt: missingRent.createdAt })
    await press('Mark all read')
    expect(screen.getByText('Earlier')).toBeOnTheScreen()
    expect(screen.queryByText('Mark all read')).toBeNull()
  })

  it('offers to try again when it cannot be loaded', async () => {
    const app = await renderApp('Notifications', { answers: { listAlerts: refusal(503, 'Down for a moment.') } })
    await settle(5000)
    expect(screen.getByText('Down for a moment.')).toBeOnTheScreen()
    app.answers.listAlerts = inbox()
    await press('Try again')
    expect(screen.getByText('Nothing needs your attention')).toBeOnTheScreen()
  })

  it('saves a toggle, and moves it back if that fails', async () => {
    const app = await renderApp('Notifications')
    await press(/Missing rent/, 'switch')
    expect(app.callsTo('changeUser')[0]?.body).toEqual({ notifyMissingRent: false })
    app.answers.changeUser = refusal(503)
    await press(/Missing rent/, 'switch')
    expect(screen.getByRole('switch', { name: /Missing rent/ })).not.toBeChecked()
  })
})

describe('notifications', () => {
  it('are not asked for at launch', async () => {
    await renderApp('Notifications', { answers: { listAlerts: inbox(missingRent) } })
    expect(phone.requestPermissionsAsync).not.toHaveBeenCalled()
    expect(phone.scheduleNotificationAsync).not.toHaveBeenCalled()
  })

  it('show each alert once, without a name or an amount', async () => {
    await allowed()
    const app = await renderApp('Settings', { answers: { listAlerts: inbox(missingRent, settledSync) } })
    await act(() => refreshAll())
    await runBackgroundTask()
    expect(phone.scheduleNotificationAsync).toHaveBeenCalledTimes(1)
    expect(JSON.stringify(phone.scheduleNotificationAsync.mock.calls)).not.toMatch(/Brandhoff|780/)
    expect(registerTaskAsync).toHaveBeenCalled()
    expect(app.callsTo('changeUser')).toMatchObject([{ body: { pushToken: expect.any(String) } }])

    await press('Sign out')
    expect(unregisterTaskAsync).toHaveBeenCalled()
    expect(phone.dismissAllNotificationsAsync).toHaveBeenCalled()
  })

  it('come from the background task, with no screen open', async () => {
    await allowed()
    await prepareDevice({ answers: { listAlerts: inbox(missingRent) } })
    expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success)
    expect(phone.scheduleNotificationAsync.mock.calls).toMatchObject([[{ content: { title: 'Rent is missing' } }]])
  })

  it('lead to the alert\'s screen when a tap on one starts the app', async () => {
    const data = { id: 'renewal', type: 'connection_renewal' }
    phone.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: { content: { data } } } })
    const app = await renderApp('Portfolio')
    expect(app.currentRoute()?.name).toBe('Accounts')
  })

  it('can be asked for where the phone says "denied" before anyone has asked, and then explain a real denial', async () => {
    phone.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true })
    ownerAnswers('denied')
    await renderApp('Settings')
    expect(screen.queryByText('Notifications are turned off')).toBeNull()
    await press(/Not turned on yet/)
    expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen()
  })
})

describe('after the first lease', () => {
  const saveLease = async () => {
    await act(() => changeDeviceState({ alertOffer: 'due' }))
    await settle()
  }

  it('the owner is asked for the permission and to confirm the address', async () => {
    ownerAnswers('granted')
    const confirmEmail = refusal(400, 'Check the fields.', { code: 'This code is wrong.' })
    const app = await renderApp('Accounts', { user: { emailConfirmed: false }, answers: { sendEmailCode: { ok: true }, confirmEmail } })
    await saveLease()
    await press('Set up alerts')
    expect(phone.requestPermissionsAsync).toHaveBeenCalled()

    await press('Send code')
    await type('Six-digit code', '111111')
    await press('Confirm address')
    expect(screen.getByText('This code is wrong.')).toBeOnTheScreen()
    app.answers.confirmEmail = owner
    await press('Confirm address')
    expect(screen.getByText('Your address is confirmed')).toBeOnTheScreen()
  })

  it('nothing is asked if all is set up', async () => {
    await allowed()
    await renderApp('Accounts')
    await saveLease()
    expect(screen.queryByText('Set up alerts')).toBeNull()
  })

  it.each([['waiting', 'due'], ['made', 'made']])('an offer that is %s becomes %s', async (before, after) => {
    await changeDeviceState({ alertOffer: before })
    const { result } = renderHook(useAlertOffer)
    act(result.current)
    expect(deviceState().alertOffer).toBe(after)
  })
})
