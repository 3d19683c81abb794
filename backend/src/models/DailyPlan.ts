import { model, Schema } from 'mongoose'
import { required } from './owned'

/** The day whose daily syncs have been scheduled. */
export const DailyPlan = model<{ day: string }>('DailyPlan', new Schema<{ day: string }>(
  { day: required(String) },
  { collection: 'DailyPlan', versionKey: false },
))
