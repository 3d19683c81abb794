import { sumOf } from '@mietfluss/core/money'
import type { BlockContent } from '../models/TransactionBlock'
import type { DeriveRequest } from '../services/books/deriveChanges'
import { getUncompressedSize } from '../utils/compression'
import { countItems } from '../utils/packedList'
import type * as tasks from './tasks'

export type Tasks = typeof tasks
export type TaskInput<Name extends keyof Tasks> = Parameters<Tasks[Name]>[0]

export const LARGE_TASK_BOOKING_COUNT = 10_000
/** Typical for every statement format, once compressed. */
const GZIP_BYTES_PER_BOOKING = 60
/** Typical for CSV, the most compact format. */
const UNCOMPRESSED_BYTES_PER_BOOKING = 150

/** The second estimate applies to a small upload, whose gzip stream is not compressed. */
const estimateFileBookings = ({ gzipBytes }: { gzipBytes: Uint8Array }): number =>
  Math.min(gzipBytes.length / GZIP_BYTES_PER_BOOKING, getUncompressedSize(gzipBytes) / UNCOMPRESSED_BYTES_PER_BOOKING)
const countDerivedBookings = ({ snapshot, draft }: DeriveRequest): number =>
  countItems(snapshot.bookings) + countItems(draft.changed) + sumOf(draft.readings, ({ bookings }) => countItems(bookings))
const countBlockBookings = ({ blocks }: { blocks: BlockContent[] }): number => sumOf(blocks, ({ transactionCount }) => transactionCount)

const BOOKING_COUNTERS: { [Name in keyof Tasks]: (input: TaskInput<Name>) => number } = {
  readPackedStatements: estimateFileBookings,
  readReportPage: estimateFileBookings,
  deriveChanges: countDerivedBookings,
  buildReport: countBlockBookings,
  buildReportCsv: countBlockBookings,
  buildReportPdf: countBlockBookings,
  formatExportedTransactions: countBlockBookings,
}

export const isLargeTask = <Name extends keyof Tasks>(name: Name, input: TaskInput<Name>): boolean =>
  BOOKING_COUNTERS[name](input) > LARGE_TASK_BOOKING_COUNT
