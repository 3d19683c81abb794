import { z } from 'zod'
import { Account, AccountChange } from './account'
import { Alert, AlertChange, AlertInbox } from './alert'
import { CashFlow, CashFlowQuery } from './cashFlow'
import { Done, IdParams, pageOf, PageQuery } from './common'
import { Bank, BankQuery, Connection, ConnectionRemoval, ConsentFinish, ConsentLink, ConsentRenewal, ConsentStart } from './connection'
import { Contract, ContractChange, ContractInput, ContractQuery } from './contract'
import { Detection, DetectionChange, DetectionIds, DetectionQuery, Proposal } from './detection'
import { AddressAnswer, AddressAnswered, Home, Property, PropertyChange, PropertyInput } from './property'
import { LeaseAccount, RentBoard, RentCandidate, RentPeriod, RentPeriodChange, RentQuery } from './rent'
import { ReportParams, ReportQuery, YearlyReport } from './report'
import { ServerInfo } from './server'
import { ImportResult, ImportUndone, StatementImport, StatementUpload } from './statement'
import { ManualEntry, Rule, Transaction, TransactionChange, TransactionDetail, TransactionQuery } from './transaction'
import {
  EmailConfirmation, ForgotPassword, IdentitySignIn, PasswordChange, PasswordReset, RefreshToken, Session, SignIn, SignUp, User, UserChange,
} from './user'

export interface Endpoint {
  method: 'get' | 'post' | 'delete'
  path: string
  summary: string
  /** Needs no token. */
  open?: true
  params?: z.ZodObject
  query?: z.ZodObject
  body?: z.ZodObject
  /** The body is multipart, with a `file` beside the fields of `body`. */
  upload?: true
  /** Accepts the optional `Idempotency-Key` header. */
  acceptsIdempotencyKey?: true
  /** The JSON answer. */
  answer?: z.ZodType
  /** The media type of an answer that is a file. */
  download?: string
}

const params = IdParams
const acceptsIdempotencyKey = true

/** The whole API. The backend's routes, the app's client and the OpenAPI file are all made from this table. */
export const endpoints = {
  health: { method: 'get', path: '/health', summary: 'Answers once the server is ready', open: true, answer: Done },
  serverInfo: { method: 'get', path: '/info', summary: 'The day, sign-in providers and operator', open: true, answer: ServerInfo },

  signUp: { method: 'post', path: '/auth/signup', summary: 'Creates an owner', open: true, body: SignUp, answer: Session },
  signIn: { method: 'post', path: '/auth/login', summary: 'Signs in with a password', open: true, body: SignIn, answer: Session },
  signInNonce: { method: 'post', path: '/auth/nonce', summary: 'A single-use nonce for Apple or Google', open: true, answer: z.object({ nonce: z.string() }) },
  signInWithApple: { method: 'post', path: '/auth/apple', summary: 'Signs in with Apple', open: true, body: IdentitySignIn, answer: Session },
  signInWithGoogle: { method: 'post', path: '/auth/google', summary: 'Signs in with Google', open: true, body: IdentitySignIn, answer: Session },
  refresh: { method: 'post', path: '/auth/refresh', summary: 'Rotates the tokens', open: true, body: RefreshToken, answer: Session },
  signOut: { method: 'post', path: '/auth/logout', summary: 'Ends a sign-in', open: true, body: RefreshToken, answer: Done },
  forgotPassword: { method: 'post', path: '/auth/forgot-password', summary: 'Mails a reset code', open: true, body: ForgotPassword, answer: Done },
  resetPassword: { method: 'post', path: '/auth/reset-password', summary: 'Sets a password by code', open: true, body: PasswordReset, answer: Session },

  getUser: { method: 'get', path: '/account', summary: 'The signed-in owner', answer: User },
  changeUser: { method: 'post', path: '/account', summary: 'Changes the profile and alert toggles', body: UserChange, answer: User },
  deleteUser: { method: 'delete', path: '/account', summary: 'Revokes all consents and deletes all data', answer: Done },
  changePassword: { method: 'post', path: '/account/password', summary: 'Changes the password and ends other sign-ins', body: PasswordChange, answer: Done },
  sendEmailCode: { method: 'post', path: '/account/email-code', summary: 'Mails a confirmation code', answer: Done },
  confirmEmail: { method: 'post', path: '/account/confirm-email', summary: 'Confirms the address', body: EmailConfirmation, answer: User },
  exportData: { method: 'get', path: '/export', summary: 'All of the owner\'s data', download: 'application/json' },

  listBanks: { method: 'get', path: '/banks', summary: 'Finds banks by name, BLZ, BIC or IBAN', query: BankQuery, answer: pageOf(Bank) },
  listConnections: { method: 'get', path: '/connections', summary: 'Lists connections', query: PageQuery, answer: pageOf(Connection) },
  startConsent: { method: 'post', path: '/connections', summary: 'Starts a consent', body: ConsentStart, answer: ConsentLink },
  finishConsent: { method: 'post', path: '/connections/finish', summary: 'Finishes a consent and starts a sync', body: ConsentFinish, answer: Connection },
  renewConnection: { method: 'post', path: '/connections/:id/renew', summary: 'Starts a renewal', params, body: ConsentRenewal, answer: ConsentLink },
  syncConnection: { method: 'post', path: '/connections/:id/sync', summary: 'Starts a sync', params, answer: Connection },
  removeConnection: { method: 'delete', path: '/connections/:id', summary: 'Revokes and removes a connection', params, query: ConnectionRemoval, answer: Done },
  removeSample: { method: 'delete', path: '/sample', summary: 'Removes the sample banks with all that came from them', answer: Done },

  listAccounts: { method: 'get', path: '/accounts', summary: 'Lists bank accounts', query: PageQuery, answer: pageOf(Account) },
  changeAccount: { method: 'post', path: '/accounts/:id', summary: 'Sets an account\'s property', params, body: AccountChange, answer: Account },
  deleteAccount: { method: 'delete', path: '/accounts/:id', summary: 'Deletes an unconnected account and its bookings', params, answer: Done },

  listImports: { method: 'get', path: '/statements', summary: 'Lists imports, newest first', query: PageQuery, answer: pageOf(StatementImport) },
  importStatement: {
    method: 'post', path: '/statements', summary: 'Imports a statement file', acceptsIdempotencyKey, upload: true, body: StatementUpload, answer: ImportResult,
  },
  undoImport: { method: 'delete', path: '/statements/:id', summary: 'Undoes an import', params, answer: ImportUndone },

  listProperties: { method: 'get', path: '/properties', summary: 'Lists properties', query: PageQuery, answer: pageOf(Property) },
  createProperty: { method: 'post', path: '/properties', summary: 'Creates a property', acceptsIdempotencyKey, body: PropertyInput, answer: Property },
  changeProperty: { method: 'post', path: '/properties/:id', summary: 'Changes a property', params, body: PropertyChange, answer: Property },
  deleteProperty: { method: 'delete', path: '/properties/:id', summary: 'Deletes a property and unassigns what it had', params, answer: Done },
  answerAddress: { method: 'post', path: '/addresses', summary: 'Makes a found address a property or the owner\'s home', body: AddressAnswer, answer: AddressAnswered },
  listHomes: { method: 'get', path: '/homes', summary: 'Lists the owner\'s own addresses', query: PageQuery, answer: pageOf(Home) },
  deleteHome: { method: 'delete', path: '/homes/:id', summary: 'Takes back "my own home"', params, answer: Done },

  listTransactions: { method: 'get', path: '/transactions', summary: 'Lists transactions, newest first', query: TransactionQuery, answer: pageOf(Transaction) },
  createTransaction: {
    method: 'post', path: '/transactions', summary: 'Enters a payment by hand', acceptsIdempotencyKey, body: ManualEntry, answer: TransactionDetail,
  },
  getTransaction: { method: 'get', path: '/transactions/:id', summary: 'One transaction', params, answer: TransactionDetail },
  changeTransaction: { method: 'post', path: '/transactions/:id', summary: 'Corrects or divides a transaction', params, body: TransactionChange, answer: TransactionDetail },
  deleteTransaction: { method: 'delete', path: '/transactions/:id', summary: 'Deletes an entry by hand', params, answer: Done },
  listRules: { method: 'get', path: '/rules', summary: 'Lists the owner\'s rules', query: PageQuery, answer: pageOf(Rule) },
  deleteRule: { method: 'delete', path: '/rules/:id', summary: 'Deletes a rule', params, answer: Done },

  listDetections: { method: 'get', path: '/detections', summary: 'Lists suggested or dismissed contracts', query: DetectionQuery, answer: pageOf(Detection) },
  acceptDetections: { method: 'post', path: '/detections', summary: 'Accepts several suggestions as they are', body: DetectionIds, answer: pageOf(Contract) },
  changeDetection: { method: 'post', path: '/detections/:id', summary: 'Assigns a suggestion to a property', params, body: DetectionChange, answer: Detection },
  acceptDetection: {
    method: 'post', path: '/detections/:id/accept', summary: 'Accepts a suggestion', acceptsIdempotencyKey, params, body: ContractChange, answer: Contract,
  },
  dismissDetection: { method: 'post', path: '/detections/:id/dismiss', summary: 'Dismisses a suggestion', params, answer: Done },
  restoreDetection: { method: 'post', path: '/detections/:id/restore', summary: 'Undoes a dismissal', params, answer: Done },
  listProposals: { method: 'get', path: '/proposals', summary: 'Lists proposed changes to contracts', query: PageQuery, answer: pageOf(Proposal) },
  acceptProposal: { method: 'post', path: '/proposals/:id/accept', summary: 'Applies a proposed change', params, answer: Contract },
  dismissProposal: { method: 'post', path: '/proposals/:id/dismiss', summary: 'Declines a proposed change', params, answer: Done },

  listContracts: { method: 'get', path: '/contracts', summary: 'Lists active and ended contracts', query: ContractQuery, answer: pageOf(Contract) },
  createContract: { method: 'post', path: '/contracts', summary: 'Creates a contract', acceptsIdempotencyKey, body: ContractInput, answer: Contract },
  changeContract: { method: 'post', path: '/contracts/:id', summary: 'Changes or ends a contract', params, body: ContractChange, answer: Contract },
  deleteContract: { method: 'delete', path: '/contracts/:id', summary: 'Deletes a contract', params, answer: Done },
  getLeaseAccount: { method: 'get', path: '/contracts/:id/account', summary: 'A lease\'s dues and payments by month', params, answer: LeaseAccount },

  getRentBoard: { method: 'get', path: '/rent-periods', summary: 'A month\'s rent, most urgent first', query: RentQuery, answer: RentBoard },
  changeRentPeriod: { method: 'post', path: '/rent-periods/:id', summary: 'Marks rent as paid, or links transactions', params, body: RentPeriodChange, answer: RentPeriod },
  listRentCandidates: { method: 'get', path: '/rent-periods/:id/candidates', summary: 'Transactions to link, likely ones first', params, query: PageQuery, answer: pageOf(RentCandidate) },

  getCashFlow: { method: 'get', path: '/cash-flow', summary: 'A month\'s cash flow and the twelve months up to it', query: CashFlowQuery, answer: CashFlow },
  getReport: { method: 'get', path: '/reports/:year', summary: 'The yearly report', params: ReportParams, query: ReportQuery, answer: YearlyReport },
  getReportPdf: { method: 'get', path: '/reports/:year/pdf', summary: 'The yearly report as a PDF', params: ReportParams, query: ReportQuery, download: 'application/pdf' },
  getReportCsv: { method: 'get', path: '/reports/:year/csv', summary: 'The yearly report for a spreadsheet', params: ReportParams, query: ReportQuery, download: 'text/csv' },

  listAlerts: { method: 'get', path: '/alerts', summary: 'The inbox, newest first', query: PageQuery, answer: AlertInbox },
  changeAlerts: { method: 'post', path: '/alerts', summary: 'Marks all alerts as read', body: AlertChange, answer: Done },
  changeAlert: { method: 'post', path: '/alerts/:id', summary: 'Marks an alert as read', params, body: AlertChange, answer: Alert },
} as const satisfies Record<string, Endpoint>

export type Endpoints = typeof endpoints
export type EndpointName = keyof Endpoints
