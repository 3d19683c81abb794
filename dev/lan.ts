import { networkInterfaces } from 'node:os'
import type { Settings } from '@mietfluss/backend/config/settings'

/** Home routers first: containers and VPNs mostly take the other private ranges. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./]

export const lanAddress = (interfaces = networkInterfaces()): string => {
  const addresses = Object.values(interfaces).flatMap((entries = []) => entries.map(({ address }) => address))
  const [address] = PRIVATE_RANGES.flatMap((range) => addresses.filter((candidate) => range.test(candidate)))
  if (!address) {
    throw new Error('This machine has no address in a local network. Join the phone\'s Wi-Fi, or name the address: --lan ADDRESS.')
  }
  return address
}

/** Moves a development server to its address in the local network, over plain HTTP, which no setting of the product allows. */
export const onLan = (settings: Settings, address: string): Settings => {
  const publicUrl = new URL(`http://${address}:${settings.port}`).origin
  return { ...settings, host: address, tls: undefined, publicUrl, webOrigins: [publicUrl, ...settings.webOrigins] }
}
