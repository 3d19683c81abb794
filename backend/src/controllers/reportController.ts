import { Readable } from 'node:stream'
import type { Endpoints } from '@mietfluss/types'
import { loadReportRequest } from '../services/reports'
import type { Call, Controller, Download } from './Controller'

export const getReport: Controller<'getReport'> = async ({ context, owner, params, query }) =>
  context.workers.run('buildReport', await loadReportRequest(owner, params.year, query.propertyId))

const buildDownload = async (task: 'buildReportPdf' | 'buildReportCsv', call: Call<Endpoints['getReport']>): Promise<Download> => {
  const { context, owner, params, query, language } = call
  const request = await loadReportRequest(owner, params.year, query.propertyId)
  const { fileName, content } = await context.workers.run(task, { ...request, language })
  return { fileName, content: Readable.from([content]) }
}

export const downloadPdf: Controller<'getReportPdf'> = (call) => buildDownload('buildReportPdf', call)

export const downloadCsv: Controller<'getReportCsv'> = (call) => buildDownload('buildReportCsv', call)
