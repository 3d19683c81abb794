import { setTimeout as sleep } from 'node:timers/promises'
import type { mongo } from 'mongoose'
import { type Migration, migrations } from '../models/migrations'

const LEASE_MS = 60_000

interface Format {
  _id: 'format'
  version: number
  /** Real time. The process that migrates keeps moving it, so it passes only after a crash. */
  migratingUntil?: Date
  restoring?: true
}

export const FORMAT_VERSION = migrations.length + 1

/** Its one row says which format the stored data has. */
export const formatOf = (database: mongo.Db): mongo.Collection<Format> => database.collection<Format>('Format')

export const refuseNewer = (version: number, known = FORMAT_VERSION): void => {
  if (version > known) {
    throw new Error(`This data has format ${version}, from a newer Mietfluss. This one reads up to format ${known}: please update it.`)
  }
}

/** Runs one migration, unless another process is at it. */
const tryMigration = async (database: mongo.Db, version: number, migration: Migration): Promise<boolean> => {
  const format = formatOf(database)
  const lease = () => ({ $set: { migratingUntil: new Date(Date.now() + LEASE_MS) } })
  if (!await format.findOneAndUpdate({ version, migratingUntil: { $not: { $gt: new Date() } } }, lease())) {
    return false
  }
  const renewal = setInterval(() => format.updateOne({ version }, lease()).catch(() => {}), LEASE_MS / 6)
  let reached = version
  try {
    await migration(database)
    reached += 1
  } finally {
    clearInterval(renewal)
    await format.updateOne({ version }, { $set: { version: reached }, $unset: { migratingUntil: true } })
  }
  return true
}

/** Brings the stored data to this release's format. Of several processes that start together, one migrates and the others wait. */
export const migrate = async (database: mongo.Db, steps = migrations): Promise<void> => {
  const latest = steps.length + 1
  for (;;) {
    const stored = await formatOf(database).findOneAndUpdate({ _id: 'format' }, { $setOnInsert: { version: latest } }, { upsert: true })
    if (stored?.restoring) {
      throw new Error('A restore into this database has not finished. Run `mietfluss restore` again.')
    }
    const version = stored?.version ?? latest
    refuseNewer(version, latest)
    const step = steps[version - 1]
    if (!step) {
      return
    }
    if (!await tryMigration(database, version, step)) {
      await sleep(500)
    }
  }
}
