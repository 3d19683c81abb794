import { hash } from 'node:crypto'

export const digestJson = (json: string | Uint8Array): string => hash('sha1', json, 'base64url')

/** A short fingerprint of plain data, to tell whether it has changed. */
export const digestOf = (value: unknown): string => digestJson(JSON.stringify(value))
