import type { mongo } from 'mongoose'

/** Brings the data from one format to the next. After a crash it runs again, so it must be safe to repeat. */
export type Migration = (database: mongo.Db) => Promise<void>

/** Only ever added to. The first leads from format 1 to format 2. Indexes need none: they are made at each start. */
export const migrations: Migration[] = []
