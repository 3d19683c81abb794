import type { Alert } from '@mietfluss/types'
import { owner, page } from './fakeApi'

export const missingRent: Alert = {
  id: 'rent',
  userId: owner.id,
  type: 'missing_rent',
  refId: 'period',
  month: '2026-11',
  title: 'Rent is missing',
  message: 'Jonas Brandhoff’s €780.00 was due on 3 Nov.',
  createdAt: '2026-12-09T11:00:00.000Z',
  readAt: null,
  settled: false,
}

export const inbox = (...alerts: Alert[]) => ({ ...page(alerts), unreadCount: alerts.filter(({ readAt }) => !readAt).length })
