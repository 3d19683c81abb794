import type { ClientSession, Model } from 'mongoose'
import type { Context } from '../Context'
import { Account } from '../models/Account'
import { Alert } from '../models/Alert'
import { MailCode, SignIn } from '../models/auth'
import { BooksHead } from '../models/BooksHead'
import { Dismissal, Home, RentChoice, Rule, SuggestionChoice } from '../models/choices'
import { Connection, KeptRead } from '../models/Connection'
import { Contract } from '../models/Contract'
import { MonthTotals, Proposal, RentPeriod, Suggestion } from '../models/derived'
import { IdempotencyRecord } from '../models/IdempotencyRecord'
import type { Owned } from '../models/owned'
import { PendingConsent } from '../models/PendingConsent'
import { Property } from '../models/Property'
import { StatementImport } from '../models/StatementImport'
import { TransactionBlock } from '../models/TransactionBlock'
import { scoped, type Scoped } from './scoped'

/** Every collection that holds an owner's data. */
export const collectionsOf = (userId: string, session?: ClientSession) => {
  const own = <Row extends Owned>(model: Model<Row>): Scoped<Row> => scoped(model, userId, session)
  return {
    accounts: own(Account),
    alerts: own(Alert),
    connections: own(Connection),
    contracts: own(Contract),
    dismissals: own(Dismissal),
    head: own(BooksHead),
    homes: own(Home),
    idempotencyRecords: own(IdempotencyRecord),
    mailCodes: own(MailCode),
    keptReads: own(KeptRead),
    imports: own(StatementImport),
    monthTotals: own(MonthTotals),
    pendingConsents: own(PendingConsent),
    properties: own(Property),
    proposals: own(Proposal),
    rentChoices: own(RentChoice),
    rentPeriods: own(RentPeriod),
    rules: own(Rule),
    signIns: own(SignIn),
    suggestionChoices: own(SuggestionChoice),
    suggestions: own(Suggestion),
    transactionBlocks: own(TransactionBlock),
  }
}

/** What a service works with: the backend's parts, and the data of one owner and of nobody else. */
export interface Owner extends ReturnType<typeof collectionsOf> {
  context: Context
  userId: string
  /** The database transaction that its collections take part in. */
  session?: ClientSession
}

export const ownerOf = (context: Context, userId: string, session?: ClientSession): Owner =>
  ({ context, userId, session, ...collectionsOf(userId, session) })
