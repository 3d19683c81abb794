import { fireEvent, screen, within } from '@testing-library/react-native'
import { Modal, Platform } from 'react-native'
import { page } from './support/fakeApi'
import { house, lease } from './support/landlord'
import { press, renderApp, settle, type } from './support/renderApp'

const MID_DISMISSAL_MS = 200

const confirmDialog = (name: string) => fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name }))

const endChangedContract = async () => {
  await renderApp('ContractForm', { params: { id: lease.id }, answers: { listContracts: page([lease]), listProperties: page([house]) } })
  await type('Base rent', '900')
  await press('End contract')
  confirmDialog('End contract')
}

const deleteAccount = async () => {
  await renderApp('Settings', { answers: { deleteUser: { ok: true } } })
  await press(/Delete my account/)
  confirmDialog('Delete everything')
}

describe.each([
  { flow: 'ending a contract with a changed amount', closeFirstDialog: endChangedContract, secondDialogButton: 'Cancel' },
  { flow: 'deleting the account', closeFirstDialog: deleteAccount, secondDialogButton: 'Close' },
])('the second dialog of $flow', ({ closeFirstDialog, secondDialogButton }) => {
  it('is deferred during the dismissal of the first, on iOS only', async () => {
    await closeFirstDialog()
    await settle(MID_DISMISSAL_MS)
    expect(screen.queryAllByRole('button', { name: secondDialogButton }).length).toBe(Platform.OS === 'ios' ? 0 : 1)
  })

  it('is presented after the dismissal of the first', async () => {
    await closeFirstDialog()
    await settle(1000)
    expect(screen.getByRole('button', { name: secondDialogButton })).toBeOnTheScreen()
  })
})
