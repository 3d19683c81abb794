import Papa from 'papaparse'
import { decodeFile } from '../decodeFile'
import { BANKING_GROUPS } from './bankingGroups'
import type { DirectoryFile } from './DirectoryFile'

interface BankCode {
  blz: string
  name: string
  city: string
  bic: string
  deleted: boolean
  successor: string
}

/** The thirteen fields of the fixed-width edition. The CSV edition has the same ones. */
const FIXED_WIDTH = /^(\d{8})(\d)(.{58})(.{5})(.{35})(.{27})(.{5})(.{11})(.{2})(.{6})(.)(.)(\d{8})/gm
const HEAD_OFFICE = '1'

const readBankCodes = (text: string): BankCode[] => {
  const fixed = [...text.matchAll(FIXED_WIDTH)].map((fields) => fields.slice(1))
  return (fixed.length > 0 ? fixed : Papa.parse<string[]>(text, { skipEmptyLines: true }).data).flatMap((row) => {
    const [blz = '', kind, name = '', , city = '', , , bic = '', , , change, , successor = ''] = row.map((field) => field.trim())
    return /^\d{8}$/.test(blz) && kind === HEAD_OFFICE ? [{ blz, name, city, bic, deleted: change === 'D', successor }] : []
  })
}

const groupOf = ({ bic, name, blz }: BankCode): string | null =>
  Object.entries(BANKING_GROUPS).find(([, { known }]) => known.bic?.test(bic) || known.name?.test(name) || known.blz?.test(blz))?.[0] ?? null

/** Makes the operator's directory from the Bundesbank's Bankleitzahlendatei, as TXT or CSV. */
export const buildDirectory = (file: Buffer): DirectoryFile => {
  const codes = readBankCodes(decodeFile(file) ?? '')
  if (codes.length === 0) {
    throw new Error('The file holds no bank code. Use the Bundesbank\'s Bankleitzahlendatei, as TXT or CSV and not zipped.')
  }
  const deleted = codes.filter((code) => code.deleted)
  const banks = codes.filter((code) => !code.deleted).map((code) => ({
    id: code.blz,
    name: code.name,
    city: code.city || null,
    blz: code.blz,
    bic: code.bic || null,
    formerBlz: deleted.filter(({ successor }) => successor === code.blz).map(({ blz }) => blz),
    profile: groupOf(code),
  }))
  return { profiles: {}, banks }
}
