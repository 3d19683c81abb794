import { User } from '@mietfluss/types'
import type { UserRow } from '../models/User'

/** The schema drops every field that it does not name, the secrets among them. */
export const presentUser = (row: UserRow): User =>
  User.parse({ ...row, id: row._id, hasPassword: Boolean(row.passwordHash), createdAt: row.createdAt.toISOString() })
