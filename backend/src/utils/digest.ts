import { hash } from 'node:crypto'

/** A short fingerprint of plain data, to tell whether it has changed. */
export const digestOf = (value: unknown): string => hash('sha1', JSON.stringify(value), 'base64url')
