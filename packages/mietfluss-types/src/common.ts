import { electronicFormatIBAN, isValidIBAN } from 'ibantools'
import { z } from 'zod'
import { broken } from './messages'

const MAX_AMOUNT_CENTS = 1_000_000_000
export const MAX_PAGE_SIZE = 500
const MONTH = /^(19|20|21)\d\d-(0[1-9]|1[0-2])$/

export const Id = z.string().regex(/^[\w-]{1,64}$/)
export const Day = z.iso.date().refine((day) => day >= '1900' && day < '2200', broken('date'))
export const Month = z.string().refine((month) => MONTH.test(month), broken('month')).meta({ pattern: MONTH.source })
export const Instant = z.iso.datetime()
export const Cents = z.int()
/** An amount that an owner types. */
export const Amount = z.int().refine((cents) => cents >= 0 && cents <= MAX_AMOUNT_CENTS, broken('amount'))
  .meta({ minimum: 0, maximum: MAX_AMOUNT_CENTS })
export const SignedAmount = z.int().refine((cents) => cents !== 0 && Math.abs(cents) <= MAX_AMOUNT_CENTS, broken('signedAmount'))
  .meta({ minimum: -MAX_AMOUNT_CENTS, maximum: MAX_AMOUNT_CENTS, description: 'Not zero; negative when money leaves.' })
export const Iban = z.string().max(64)
  .overwrite((typed) => electronicFormatIBAN(typed.replace(/\s/g, '')) ?? '')
  .refine((iban) => isValidIBAN(iban), broken('iban'))

const line = (max: number) => z.string().trim().max(max).refine((typed) => !/\p{Cc}/u.test(typed), broken('oneLine'))
export const text = (max: number) => line(max).min(1)
export const searchText = line(100)
/** A text that may be left out; an empty one means none. */
export const optionalText = (max: number) => line(max).nullable().overwrite((typed) => typed || null)

/** A stretch of days, both ends included. */
export const DayRange = z.object({ from: Day, to: Day })
export type DayRange = z.infer<typeof DayRange>

export const IdParams = z.object({ id: Id })

export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key'

export const IdempotencyHeaders = z.object({
  [IDEMPOTENCY_KEY_HEADER]: z.string().regex(/^([!#-~]{1,255}|"[!#-~]{1,255}")$/).optional().meta({
    description: 'Makes the request safe to repeat for seven days. Up to 255 visible ASCII characters, such as a UUID, optionally in double quotes.',
  }),
})

export const PageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
  cursor: z.string().regex(/^[\w-]{1,100}$/).optional(),
})
export type PageQuery = z.infer<typeof PageQuery>

export const pageOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() })
export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export const Done = z.object({ ok: z.literal(true) })

export const ErrorAnswer = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    resourceId: Id.optional().meta({ description: 'With the code `idempotency_key_reused`: the id of the object that the key has created.' }),
  }),
})
export type ErrorAnswer = z.infer<typeof ErrorAnswer>
