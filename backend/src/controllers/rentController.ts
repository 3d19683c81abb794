import { getLeaseAccount } from '../services/rent/leases'
import { getRentBoard } from '../services/rent/rentBoard'
import { changeRentPeriod, listRentCandidates } from '../services/rent/rentPeriods'
import { pageFrom } from '../utils/paging'
import type { Controller } from './Controller'

export const board: Controller<'getRentBoard'> = ({ owner, query }) => getRentBoard(owner, query)

export const change: Controller<'changeRentPeriod'> = ({ owner, params, body }) => changeRentPeriod(owner, params.id, body)

export const candidates: Controller<'listRentCandidates'> = async ({ owner, params, query }) =>
  pageFrom(await listRentCandidates(owner, params.id), query)

export const leaseAccount: Controller<'getLeaseAccount'> = ({ owner, params }) => getLeaseAccount(owner, params.id)
