import { Bank, Language } from '@mietfluss/types'
import { z } from 'zod'

const HttpsUrl = z.url({ protocol: /^https$/, error: 'must be an https:// address' })

const isPattern = (pattern: string): boolean => {
  try {
    return Boolean(new RegExp(pattern))
  } catch {
    return false
  }
}

/** How one banking group's XS2A interface differs from the others. docs/banks.md describes each field. */
export const Xs2aProfile = z.strictObject({
  baseUrl: HttpsUrl,
  access: z.enum(['chosenAtBank', 'allPsd2', 'namedIban']).optional(),
  reports: z.enum(['json', 'camt']).optional(),
  signed: z.boolean().optional(),
  customerNumber: z.strictObject({
    pattern: z.string().refine(isPattern, 'must be a regular expression'),
    hint: z.record(Language, z.string()),
    type: z.string().optional(),
  }).optional(),
  headers: z.record(z.string(), z.string()).optional(),
  dateHeader: z.boolean().optional(),
  stateHeader: z.string().optional(),
  registeredRedirectUri: z.boolean().optional(),
  preStep: z.discriminatedUnion('grant', [
    z.strictObject({ grant: z.literal('client_credentials'), tokenUrl: HttpsUrl }),
    z.strictObject({ grant: z.literal('authorization_code'), tokenUrl: HttpsUrl, authorizationUrl: HttpsUrl, scope: z.string() }),
  ]).optional(),
  clientId: z.string().optional(),
  tokenUrl: HttpsUrl.optional(),
  tokenHeader: z.string().optional(),
  oauthOrigins: z.array(HttpsUrl).optional(),
  oauthWithoutRedirectUri: z.boolean().optional(),
})
export type Xs2aProfile = z.infer<typeof Xs2aProfile>

export const ClosedProfile = z.strictObject({ unavailable: Bank.shape.unavailable.unwrap() })
export type Profile = Xs2aProfile | z.infer<typeof ClosedProfile>
