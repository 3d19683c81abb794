import type { Request } from 'express'

/** The caller's address, for banks, in the IPv4 form that they expect wherever there is one. */
export const ownerIpOf = ({ ip = '::1' }: Request): string => (ip === '::1' ? '127.0.0.1' : ip.replace(/^::ffff:/i, ''))
