import { listAt, textAt } from '@mietfluss/backend/banking/entries/tree'
import escapeHtml from 'escape-html'
import type { SandboxAccount } from './BankSetup'

/** Nests XML in the elements of a path such as `Id/IBAN`, and leaves them out if it is empty. */
const nest = (path: string, ...content: string[]): string =>
  content.join('') && path.split('/').reduceRight((inner, name) => `<${name}>${inner}</${name}>`, content.join(''))

const entryXml = (entry: unknown): string => {
  const field = (path: string, ...source: string[]): string => nest(path, escapeHtml(textAt(entry, ...source) ?? ''))
  const amount = textAt(entry, 'transactionAmount', 'amount') ?? ''
  const lines = [...listAt(entry, 'remittanceInformationUnstructured'), ...listAt(entry, 'remittanceInformationUnstructuredArray')]
  const parties = [
    field('Dbtr/Nm', 'debtorName'),
    field('DbtrAcct/Id/IBAN', 'debtorAccount', 'iban'),
    nest('Cdtr', field('Nm', 'creditorName'), field('Id/PrvtId/Othr/Id', 'creditorId')),
    field('CdtrAcct/Id/IBAN', 'creditorAccount', 'iban'),
  ]
  const details = [
    nest('Refs', field('EndToEndId', 'endToEndId'), field('MndtId', 'mandateId')),
    nest('RltdPties', ...parties),
    field('Purp/Cd', 'purposeCode'),
    nest('RmtInf', ...lines.map((line) => nest('Ustrd', escapeHtml(String(line))))),
  ]
  return nest(
    'Ntry',
    `<Amt Ccy="${escapeHtml(textAt(entry, 'transactionAmount', 'currency') ?? '')}">${escapeHtml(amount.replace(/^-/, ''))}</Amt>`,
    nest('CdtDbtInd', amount.startsWith('-') ? 'DBIT' : 'CRDT'),
    nest('Sts', 'BOOK'),
    field('BookgDt/Dt', 'bookingDate'),
    field('ValDt/Dt', 'valueDate'),
    nest('AcctSvcrRef', 'NONREF'),
    '<BkTxCd/>',
    nest('NtryDtls/TxDtls', ...details),
    field('AddtlNtryInf', 'additionalInformation'),
  )
}

/** A camt.052 report as Sparkassen send it: without ids. */
export const camtReport = (account: SandboxAccount, entries: unknown[], now: Date): string => {
  const created = nest('CreDtTm', now.toISOString())
  const owner = nest('Acct', nest('Id/IBAN', escapeHtml(String(account.iban))), nest('Ccy', escapeHtml(String(account.currency))))
  const report = nest('Rpt', nest('Id', 'report'), created, owner, entries.map(entryXml).join(''))
  const message = nest('BkToCstmrAcctRpt', nest('GrpHdr', nest('MsgId', String(now.getTime())), created), report)
  return `<?xml version="1.0" encoding="UTF-8"?>\n<Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.052.001.02">${message}</Document>`
}
