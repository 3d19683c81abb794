import { type IndexDefinition, type IndexOptions, model, type Model, Schema, type SchemaDefinition } from 'mongoose'

/** A row of one owner's data. */
export interface Owned {
  _id: string
  userId: string
}

export type NewRow<Row> = Omit<Row, keyof Owned> & { _id?: string }

export const required = <Type>(type: Type) => ({ type, required: true }) as const
export const nullable = <Type>(type: Type) => ({ type, default: null }) as const

/** Plain data from the core or a validated request, stored as it is. */
export const PlainData = Schema.Types.Mixed

/** A model whose rows belong to an owner. Each index is given `userId` as its first key. */
export const ownedModel = <Row extends Owned>(
  name: string,
  fields: Record<Exclude<keyof Row, keyof Owned>, SchemaDefinition[string]>,
  indexes: [IndexDefinition, IndexOptions?][] = [[{ _id: 1 }]],
): Model<Row> => {
  const schema = new Schema<Owned>({ _id: required(String), userId: required(String) }, { collection: name, versionKey: false, minimize: false })
  schema.add(fields as object)
  for (const [keys, options] of indexes) {
    schema.index({ userId: 1, ...keys }, options)
  }
  return model(name, schema) as unknown as Model<Row>
}
