import type { Alert, Language } from '@mietfluss/types'
import { alertMessage, alertTitles } from '../lang/alerts'
import type { AlertRow } from '../models/Alert'
import * as inbox from '../services/alerts/inbox'
import { pageFrom } from '../utils/paging'
import { type Controller, done } from './Controller'

const presentAlert = ({ _id, userId, refId, facts, createdAt, readAt, settled }: AlertRow, language: Language, today: string): Alert => ({
  id: _id,
  userId,
  type: facts.type,
  refId,
  month: facts.type === 'missing_rent' ? facts.month : null,
  title: alertTitles[facts.type][language],
  message: alertMessage(facts, today)[language],
  createdAt: createdAt.toISOString(),
  readAt: readAt?.toISOString() ?? null,
  settled,
})

export const list: Controller<'listAlerts'> = async ({ context, owner, query, language }) => {
  const alerts = await inbox.listAlerts(owner)
  const { items, nextCursor } = pageFrom(alerts, query)
  const today = context.clock.today()
  const unreadCount = alerts.filter(({ readAt }) => !readAt).length
  return { items: items.map((alert) => presentAlert(alert, language, today)), nextCursor, unreadCount }
}

export const changeAll: Controller<'changeAlerts'> = ({ owner, body }) => inbox.markAlerts(owner, body.read).then(done)

export const change: Controller<'changeAlert'> = async ({ context, owner, params, body, language }) =>
  presentAlert(await inbox.markAlert(owner, params.id, body.read), language, context.clock.today())
