// A worker thread does not inherit tsx's hooks, so it loads the backend's TypeScript by itself.
import { tsImport } from 'tsx/esm/api'

export const {
  buildReport, buildReportCsv, buildReportPdf, deriveChanges, formatExportedTransactions, readPackedStatements, readReportPage,
} = await tsImport('../backend/src/workers/tasks.ts', import.meta.url)
