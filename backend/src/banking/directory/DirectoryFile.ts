import { Id } from '@mietfluss/types'
import { z } from 'zod'
import { BANKING_GROUPS } from './bankingGroups'
import { ClosedProfile, type Profile, Xs2aProfile } from './Profile'

export interface DirectoryBank {
  id: string
  name: string
  city: string | null
  blz: string | null
  bic: string | null
  /** Bank codes of merged banks, which live on in their customers' IBANs. */
  formerBlz: string[]
  sample: boolean
  profile: Profile
}

const Blz = z.string().regex(/^\d{8}$/, 'must be eight digits')

const DirectoryFile = z.object({
  /** Laid over the built-in profile of the same name, if there is one. */
  profiles: z.record(z.string(), z.record(z.string(), z.unknown())).default({}),
  banks: z.array(z.strictObject({
    id: Id,
    name: z.string().min(1),
    city: z.string().nullable().default(null),
    blz: Blz.nullable().default(null),
    bic: z.string().nullable().default(null),
    formerBlz: z.array(Blz).default([]),
    profile: z.string().nullable().default(null),
  })).refine((banks) => new Set(banks.map(({ id }) => id)).size === banks.length, 'each needs an id of its own'),
})
export type DirectoryFile = z.input<typeof DirectoryFile>

const NOT_SUPPORTED: Profile = { unavailable: 'not_supported' }

const Directory = DirectoryFile.transform((file, context): DirectoryBank[] => {
  const profiles = new Map<string, Profile>()
  for (const name of new Set([...Object.keys(BANKING_GROUPS), ...Object.keys(file.profiles)])) {
    const builtIn = BANKING_GROUPS[name]?.profile ?? {}
    const own = file.profiles[name]
    const fields = own && ('unavailable' in own || 'unavailable' in builtIn) ? own : { ...builtIn, ...own }
    const { data, error } = ('unavailable' in fields ? ClosedProfile : Xs2aProfile).safeParse(fields)
    for (const { path, message } of (own && error?.issues) ?? []) {
      context.addIssue({ code: 'custom', path: ['profiles', name, ...path], message })
    }
    profiles.set(name, data ?? NOT_SUPPORTED)
  }
  return file.banks.map((bank, index) => {
    const profile = bank.profile === null ? NOT_SUPPORTED : profiles.get(bank.profile)
    if (!profile) {
      context.addIssue({ code: 'custom', path: ['banks', index, 'profile'], message: `names no profile: ${bank.profile}` })
    }
    return { ...bank, sample: false, profile: profile ?? NOT_SUPPORTED }
  })
})

/** Reads the operator's directory into banks that each carry their whole profile. */
export const DirectoryText = z.string().transform((text, context): DirectoryBank[] => {
  try {
    return Directory.parse(JSON.parse(text.trim()))
  } catch (error) {
    const faults = error instanceof z.ZodError ? error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) : [String(error)]
    context.addIssue({ code: 'custom', message: `is no bank directory (${faults.slice(0, 5).join('; ')})` })
    return z.NEVER
  }
})
