import * as detections from '../services/contracts/detections'
import * as proposals from '../services/contracts/proposals'
import { pageFrom } from '../utils/paging'
import { type Controller, done } from './Controller'
import { contractPresenter, presentContract, presentSuggestion } from './presentContract'

export const list: Controller<'listDetections'> = async ({ owner, query }) => {
  const suggestions = await (query.status === 'dismissed' ? detections.listDismissed(owner) : detections.listSuggestions(owner))
  return pageFrom(suggestions.map((suggestion) => presentSuggestion(owner, suggestion, query.status)), query)
}

export const assign: Controller<'changeDetection'> = async ({ owner, params, body }) =>
  presentSuggestion(owner, await detections.assignSuggestion(owner, params.id, body.propertyId))

export const accept: Controller<'acceptDetection'> = async ({ owner, params, body, idempotency }) =>
  presentContract(owner, await detections.acceptSuggestion(owner, params.id, body, idempotency))

export const acceptAll: Controller<'acceptDetections'> = async ({ owner, body }) => {
  const contracts = await detections.acceptSuggestions(owner, body.ids)
  return { items: contracts.map(await contractPresenter(owner)), nextCursor: null }
}

export const dismiss: Controller<'dismissDetection'> = ({ owner, params }) => detections.dismissSuggestion(owner, params.id).then(done)

export const restore: Controller<'restoreDetection'> = ({ owner, params }) => detections.restoreSuggestion(owner, params.id).then(done)

export const listProposals: Controller<'listProposals'> = async ({ owner, query }) => pageFrom(await proposals.listProposals(owner), query)

export const acceptProposal: Controller<'acceptProposal'> = async ({ owner, params }) =>
  presentContract(owner, await proposals.acceptProposal(owner, params.id))

export const declineProposal: Controller<'dismissProposal'> = ({ owner, params }) => proposals.declineProposal(owner, params.id).then(done)
