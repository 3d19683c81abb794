import { isPlaceholder, plainWords, tidy, truncateText } from './words'

/** One side of a booking, as the bank wrote it. */
export interface Side {
  name?: string
  iban?: string
  /** On whose behalf this side pays or collects. */
  ultimate?: string
}

export interface Sides {
  debtor?: Side
  creditor?: Side
  /** Replaces `debtor` and `creditor` in formats that name only the other party. */
  counterparty?: Side
}

export interface OwnAccount {
  iban: string | null
  ownerName: string | null
}

export interface Party {
  name: string | null
  iban: string | null
  ultimate: string | null
}

const NOBODY: Party = { name: null, iban: null, ultimate: null }
const MAX_NAME_LENGTH = 140
/** DKB pads the name to 70 characters and goes on with the address. */
const NAME_BEFORE_ADDRESS = /^(?=\S).{68} {2}(?=\S)/
const IBAN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/

/** Goes by shape alone: banks' test systems use IBANs with wrong check digits. */
export const readIban = (written: string | undefined): string | null => {
  if (!written || IBAN.test(written)) {
    return written || null
  }
  const iban = written.replace(/\s/g, '').toUpperCase()
  return IBAN.test(iban) ? iban : null
}

export const readName = (written: string | undefined): string | null => {
  const name = written && truncateText(tidy(NAME_BEFORE_ADDRESS.exec(written)?.[0] ?? written), MAX_NAME_LENGTH)
  return name && !isPlaceholder(name) ? name : null
}

const partyOf = (side: Side | undefined): Party =>
  side ? { name: readName(side.name), iban: readIban(side.iban), ultimate: readName(side.ultimate) } : NOBODY

/** Also with a title, a co-owner or the surname first. */
const namesOwner = ({ name }: Party, { ownerName }: OwnAccount): boolean => {
  if (!name || !ownerName) {
    return false
  }
  if (name === ownerName) {
    return true
  }
  const [fewer = [], more = []] = [name, ownerName]
    .map((text) => plainWords(text).filter((word) => word.length > 2))
    .sort((a, b) => a.length - b.length)
  return fewer.length > 0 && fewer.every((word) => more.includes(word))
}

const isSomeoneElse = (party: Party, account: OwnAccount): boolean =>
  party.iban ? party.iban !== account.iban : party.name !== null && !namesOwner(party, account)

/**
 * A credit's debtor, or a debit's creditor. Returns keep the roles of the original payment, and some banks mix the
 * roles up, so the other side stands in when that one is empty or this account.
 */
export const chooseCounterparty = (amountCents: number, sides: Sides, account: OwnAccount): Party => {
  const expected = partyOf(sides.counterparty ?? (amountCents < 0 ? sides.creditor : sides.debtor))
  const other = partyOf(amountCents < 0 ? sides.debtor : sides.creditor)
  if (isSomeoneElse(other, account)) {
    if (!isSomeoneElse(expected, account)) {
      return other
    }
    if (!expected.name && !other.iban && account.ownerName) {
      return { ...expected, name: other.name }
    }
  }
  if (expected.iban && expected.iban === account.iban) {
    return namesOwner(expected, account) || expected.name === other.name ? NOBODY : { ...expected, iban: null }
  }
  // The owner's name without an IBAN stays: it marks a transfer to another account of theirs.
  return expected
}
