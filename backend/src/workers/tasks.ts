import type { Edition } from '../reports/content'

export { readReportPage } from '../banking/xs2a/readReportPage'
export { deriveChanges } from '../services/books/deriveChanges'
export { mergeReading } from '../services/books/mergeReading'
export { readPackedStatements } from './readPackedStatements'

/** PDFKit is imported on first use, because it is large and most threads never need it. */
export const reportPdf = async (edition: Edition): Promise<Uint8Array> => (await import('../reports/reportPdf')).reportPdf(edition)
