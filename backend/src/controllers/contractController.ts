import * as contracts from '../services/contracts/contracts'
import { pageFrom } from '../utils/paging'
import { type Controller, done } from './Controller'
import { contractPresenter, presentContract } from './presentContract'

export const list: Controller<'listContracts'> = async ({ owner, query }) => {
  const [rows, present] = await Promise.all([contracts.listContracts(owner, query.propertyId), contractPresenter(owner)])
  return pageFrom(rows.map(present), query)
}

export const create: Controller<'createContract'> = async ({ owner, body, idempotency }) =>
  presentContract(owner, await contracts.createContract(owner, body, idempotency))

export const change: Controller<'changeContract'> = async ({ owner, params, body }) =>
  presentContract(owner, await contracts.changeContract(owner, params.id, body))

export const remove: Controller<'deleteContract'> = ({ owner, params }) => contracts.deleteContract(owner, params.id).then(done)
