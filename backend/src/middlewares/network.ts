import type { Request } from 'express'
import ipaddr from 'ipaddr.js'

/** What a rate limit counts as one caller: an IPv4 address, or the /64 that one IPv6 subscriber has to choose from. */
export const networkOf = ({ ip = '' }: Pick<Request, 'ip'>): string => {
  if (!ipaddr.isValid(ip)) {
    return 'unknown'
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}
