import { ObjectId } from 'bson'

/** Ids are strings that sort by age. This module does not import Mongoose, so that worker threads can use it. */
export const createId = (): string => new ObjectId().toHexString()
