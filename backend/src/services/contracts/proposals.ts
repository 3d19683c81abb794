import type { ContractChange, Proposal } from '@mietfluss/types'
import type { Owner } from '../../database/Owner'
import type { ContractRow } from '../../models/Contract'
import { changeBooks, deriveIfStale } from '../books/changeBooks'
import { updateContract } from './contracts'

export const listProposals = async (owner: Owner): Promise<Proposal[]> => {
  await deriveIfStale(owner)
  return (await owner.proposals.find({}, { sort: { key: 1 } })).map(({ value }) => value)
}

const changeFor = (proposal: Proposal, { terms, split }: ContractRow): ContractChange => {
  if (proposal.kind === 'end') {
    return { endDate: proposal.endDate }
  }
  const others = terms.filter(({ from }) => from !== proposal.term.from)
  return { split, terms: [...others, proposal.term].sort((a, b) => a.from.localeCompare(b.from)) }
}

export const acceptProposal = (owner: Owner, id: string): Promise<ContractRow> =>
  changeBooks(owner, async (books) => {
    const { value: proposal } = await books.proposals.get({ key: id })
    const contract = await books.contracts.get({ _id: proposal.contractId })
    return updateContract(books, contract, changeFor(proposal, contract))
  })

export const declineProposal = (owner: Owner, id: string): Promise<void> =>
  changeBooks(owner, async (books) => {
    const { value: { contractId } } = await books.proposals.get({ key: id })
    await books.contracts.updateMany({ _id: contractId }, { $addToSet: { declinedProposalIds: id } })
  })
