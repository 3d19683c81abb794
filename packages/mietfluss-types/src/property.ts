import { z } from 'zod'
import { Id, Instant, optionalText, text } from './common'
import { broken } from './messages'

export const PropertyInput = z.object({
  name: text(80),
  street: optionalText(120).optional(),
  postcode: optionalText(12).optional(),
  city: optionalText(80).optional(),
  units: z.array(text(60)).max(200).refine((units) => new Set(units).size === units.length, broken('unitTwice')).optional(),
})
export type PropertyInput = z.infer<typeof PropertyInput>

/** `units` alone cannot distinguish a rename from a removal plus an addition, so `renamedUnits` lists the renames. */
export const PropertyChange = PropertyInput.partial().extend({
  renamedUnits: z.array(z.object({ from: text(60), to: text(60) })).max(200).optional(),
})
export type PropertyChange = z.infer<typeof PropertyChange>

export const Property = z.object({
  id: Id,
  userId: Id,
  name: z.string(),
  street: z.string().nullable(),
  postcode: z.string().nullable(),
  city: z.string().nullable(),
  units: z.array(z.string()),
  createdAt: Instant,
})
export type Property = z.infer<typeof Property>

/** The owner's answer to "your own home, or a property?" about an address that bookings name. */
export const AddressAnswer = z.object({ street: text(120), use: z.enum(['property', 'home']) })
export type AddressAnswer = z.infer<typeof AddressAnswer>
export const AddressAnswered = z.object({ propertyId: Id.nullable(), homeId: Id.nullable() })

/** An address at which the owner lives, so that its costs are private. */
export const Home = z.object({ id: Id, street: z.string() })
export type Home = z.infer<typeof Home>
