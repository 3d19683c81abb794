import { leaseAccountOf } from '@mietfluss/core/rent/overview'
import type { Contract } from '@mietfluss/types'
import { screen } from '@testing-library/react-native'
import { page, TODAY } from './support/fakeApi'
import { lease } from './support/landlord'
import { renderApp } from './support/renderApp'

const pastLease: Contract = { ...lease, status: 'ended', startDate: '2020-01-01', endDate: '2021-12-31' }
const futureLease: Contract = { ...lease, startDate: '2027-06-01' }

const openEmptyAccount = (contract: Contract) => renderApp('LeaseAccount', {
  params: { contractId: contract.id },
  answers: { listContracts: page([contract]), getLeaseAccount: leaseAccountOf(contract.id, [], 0, TODAY) },
})

it('shows the start date of a future lease', async () => {
  await openEmptyAccount(futureLease)
  expect(screen.getByText('This lease starts on 1 Jun 2027.')).toBeOnTheScreen()
})

it('says that no bank data covers a past lease', async () => {
  await openEmptyAccount(pastLease)
  expect(screen.getByText(/No bank data covers this lease/)).toBeOnTheScreen()
})

it('shows no balance for a past lease', async () => {
  await openEmptyAccount(pastLease)
  expect(screen.queryByText('No arrears')).not.toBeOnTheScreen()
})
