import { model, Schema } from 'mongoose'
import { required } from './owned'

/** The latest heartbeat of one backend process. */
interface HeartbeatRow {
  /** The `appName` of the process's MongoDB client. */
  _id: string
  /** By the database's clock, so that clock skew between hosts has no effect. */
  receivedAt: Date
}

export const Heartbeat = model<HeartbeatRow>('Heartbeat', new Schema<HeartbeatRow>(
  { _id: required(String), receivedAt: { ...required(Date), expires: '1h' } },
  { collection: 'Heartbeat', versionKey: false },
))
