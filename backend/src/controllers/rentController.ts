import { ownerIpOf } from '../middlewares/ownerIp'
import { getLeaseAccount } from '../services/rent/leases'
import { getRentBoard } from '../services/rent/rentBoard'
import { changeRentPeriod, listRentCandidates } from '../services/rent/rentPeriods'
import { pageFrom } from '../utils/paging'
import type { Controller } from './Controller'

export const board: Controller<'getRentBoard'> = ({ owner, query, request }) => getRentBoard(owner, query, ownerIpOf(request))

export const change: Controller<'changeRentPeriod'> = ({ owner, params, body }) => changeRentPeriod(owner, params.id, body)

export const candidates: Controller<'listRentCandidates'> = async ({ owner, params, query }) =>
  pageFrom(await listRentCandidates(owner, params.id), query)

export const leaseAccount: Controller<'getLeaseAccount'> = ({ owner, params }) => getLeaseAccount(owner, params.id)
