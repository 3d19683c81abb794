export { deriveChanges } from '../services/books/deriveChanges'
export { reportPdf } from '../reports/reportPdf'
export { pairBookings } from '../banking/pairing/pairBookings'
export { readStatementFile } from '../banking/statements/readStatementFile'
