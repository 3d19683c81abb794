export type RefusalCode
  = | 'file_required' | 'file_too_large' | 'file_empty' | 'file_is_pdf' | 'file_is_spreadsheet' | 'unknown_format' | 'too_many_rows'
    | 'broken_zip' | 'broken_xml' | 'broken_quotes' | 'broken_row' | 'cut_off' | 'balance_mismatch'
    | 'no_day_column' | 'no_amount_column' | 'repeated_column' | 'no_bookings'
    | 'unreadable_day' | 'ambiguous_day' | 'unreadable_amount' | 'ambiguous_amount' | 'unreadable_direction' | 'unreadable_currency'
    | 'iban_required' | 'several_accounts'

/** Why a file imports nothing, as plain data that can leave a worker thread. */
export interface Refusal {
  code: RefusalCode
  /** As an editor counts. */
  line?: number
  value?: string
  /** The file inside a ZIP archive. */
  member?: string
}

export class RefusedFileError extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.code)
  }
}

const MAX_QUOTED_LENGTH = 40

export const refuse = (code: RefusalCode, line?: number, value?: string): never => {
  throw new RefusedFileError({ code, line, value: value?.trim().slice(0, MAX_QUOTED_LENGTH) })
}
