import { type Connection, type ContractType, type DayRange, type Findings, type ImportResult, SyncStep } from '@mietfluss/types'
import { formatDay, formatNumber } from '@/lang/format'
import { t } from '@/lang/i18n'

export interface ReadingLine {
  label: string
  state: 'done' | 'running' | 'waiting'
  /** A count, or a word in its place. */
  value?: number | string
}

/** How far a sync or an import has come. */
export interface Reading {
  headline: string
  /** From 0 to 1. */
  share: number
  lines: ReadingLine[]
  /** The contracts found, once it has ended. */
  found?: Record<ContractType, number>
}

/** The values for a plural text whose count may need a thousands separator. */
export const counted = (count: number): { count: number, figure: string } => ({ count, figure: formatNumber(count) })

export const periodOf = ({ from, to }: DayRange): string => `${formatDay(from)} – ${formatDay(to)}`

export const contractsIn = ({ leases, loans, maintenanceFees }: Findings): number => leases + loans + maintenanceFees

const resultOf = (transactions: number, findings: Findings): Omit<Reading, 'lines'> => {
  const count = contractsIn(findings)
  return {
    headline: `${t('banks.sync.read', counted(transactions))}\n${count > 0 ? t('banks.sync.found', { count }) : t('banks.sync.noneFound')}`,
    share: 1,
    found: { lease: findings.leases, loan: findings.loans, maintenance_fee: findings.maintenanceFees },
  }
}

/** The running line shows its count as it grows; those after it show none yet. */
const tickedOff = (done: number, lines: [label: string, value?: ReadingLine['value']][]): ReadingLine[] =>
  lines.map(([label, value], index) => {
    if (index === done) {
      return { label, state: 'running', value: value || undefined }
    }
    return index < done ? { label, state: 'done', value } : { label, state: 'waiting' }
  })

export const syncReading = ({ syncing, step, findings }: Connection): Reading => {
  const done = syncing ? SyncStep.options.indexOf(step) + 1 : Infinity
  const lines = tickedOff(done, [
    [t('banks.sync.consent'), t('banks.sync.readOnly')],
    [t('banks.sync.accounts'), findings.accounts],
    [t('banks.sync.transactions'), findings.transactions],
    [t('banks.sync.categorised'), findings.categorised],
    [t('banks.sync.contracts'), contractsIn(findings)],
  ])
  return { lines, ...(syncing ? { headline: t('banks.sync.running'), share: done / lines.length } : resultOf(findings.transactions, findings)) }
}

/** The upload fills the first half of the bar; the server's answer fills the rest. */
export const importReading = (sentShare: number, result?: ImportResult): Reading => {
  const lines = tickedOff(result ? Infinity : Math.floor(sentShare), [
    [t('statements.sent')],
    [t('statements.added'), result?.added],
    [t('statements.known'), result?.known],
    [t('banks.sync.contracts'), result && contractsIn(result.findings)],
  ])
  return { lines, ...(result ? resultOf(result.added + result.known, result.findings) : { headline: t('statements.running'), share: sentShare / 2 }) }
}

/** Why a first sync has brought nothing. One that has read some accounts shows its result, with the problem beside it. */
export const syncFailureOf = ({ syncing, problem, findings }: Connection): string | undefined =>
  (syncing || findings.transactions > 0 ? undefined : problem?.message)
