import { broken, ManualEntry, type Transaction } from '@mietfluss/types'
import { z } from 'zod'
import { FLOWS } from './slices'

/** The form asks for the direction and an amount without a sign, since a phone's number pad has no minus. */
export const EntryValues = ManualEntry.extend({
  flow: z.enum(FLOWS),
  amountCents: ManualEntry.shape.amountCents.refine((cents) => cents > 0, broken('signedAmount')),
})
export type EntryValues = z.infer<typeof EntryValues>

export const blankEntry = (today: string, propertyId: string | null): Partial<EntryValues> =>
  ({
    flow: 'expenses',
    bookingDate: today,
    amountCents: undefined,
    counterparty: '',
    remittance: '',
    category: 'operating_cost',
    propertyId,
    contractId: null,
    repair: false,
  })

export const valuesOfEntry = ({ bookingDate, amountCents, counterparty, remittance, category, propertyId, contractId, repair }: Transaction): EntryValues => ({
  flow: amountCents > 0 ? 'income' : 'expenses',
  amountCents: Math.abs(amountCents),
  counterparty: counterparty ?? '',
  bookingDate,
  remittance,
  category,
  propertyId,
  contractId,
  repair,
})

const signed = ({ flow, amountCents, remittance, ...entry }: EntryValues): ManualEntry =>
  ({ ...entry, remittance: remittance || null, amountCents: flow === 'income' ? amountCents : -amountCents })

/** An empty property or contract is left open, so that it can still be found, or the payment waits for review. */
export const newEntryOf = (values: EntryValues): ManualEntry =>
  ({ ...signed(values), propertyId: values.propertyId ?? undefined, contractId: values.contractId ?? undefined })

/** Overwrites an entry that was created from one of `earlierValues`. An empty property or contract is sent as null only if one of those had set it. */
export const buildEntryUpdate = (values: EntryValues, earlierValues: EntryValues[]): ManualEntry => ({
  ...newEntryOf(values),
  ...(earlierValues.some(({ propertyId }) => propertyId) && { propertyId: values.propertyId }),
  ...(earlierValues.some(({ contractId }) => contractId) && { contractId: values.contractId }),
})

/** Only the fields that differ from one of `possiblyStoredValues`: sending a category or property would join a divided payment again. */
export const buildEntryChange = (values: EntryValues, possiblyStoredValues: EntryValues[]): Partial<ManualEntry> => {
  const storedEntries: Record<string, unknown>[] = possiblyStoredValues.map(signed)
  return Object.fromEntries(Object.entries(signed(values)).filter(([field, value]) => storedEntries.some((entry) => value !== entry[field])))
}
