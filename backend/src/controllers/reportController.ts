import { Readable } from 'node:stream'
import type { Endpoints } from '@mietfluss/types'
import { type Edition, fileNameOf } from '../reports/content'
import { reportCsv } from '../reports/reportCsv'
import { getReport } from '../services/reports'
import type { Call, Controller } from './Controller'

export const show: Controller<'getReport'> = ({ owner, params, query }) => getReport(owner, params.year, query.propertyId)

const editionFor = async (call: Call<Endpoints['getReport']>): Promise<Edition> =>
  ({ report: await show(call), language: call.language, today: call.context.clock.today() })

export const pdf: Controller<'getReportPdf'> = async (call) => {
  const edition = await editionFor(call)
  return { fileName: `${fileNameOf(edition)}.pdf`, content: Readable.from([await call.context.workers.run('reportPdf', edition)]) }
}

export const csv: Controller<'getReportCsv'> = async (call) => {
  const edition = await editionFor(call)
  return { fileName: `${fileNameOf(edition)}.csv`, content: Readable.from([reportCsv(edition)]) }
}
